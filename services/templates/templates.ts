import { BLOOD_PRESSURE } from './catalog/bloodPressure';
import { BOOKS } from './catalog/books';
import { CLIENTS, HOURS } from './catalog/clients';
import { COLLECTION } from './catalog/collection';
import { EXPENSES } from './catalog/expenses';
import { FUEL } from './catalog/fuel';
import { INVENTORY } from './catalog/inventory';
import { PANTRY } from './catalog/pantry';
import { WEIGHT } from './catalog/weight';
import { WORKOUTS } from './catalog/workouts';
import type { Template, TemplateName } from './template';

export const TEMPLATES: Record<TemplateName, Template> = {
  expenses: [EXPENSES],
  pantry: [PANTRY],
  fuel: [FUEL],
  clients: [CLIENTS, HOURS],
  weight: [WEIGHT],
  collection: [COLLECTION],
  books: [BOOKS],
  workouts: [WORKOUTS],
  bloodPressure: [BLOOD_PRESSURE],
  inventory: [INVENTORY],
};

export const TEMPLATE_NAMES = Object.keys(TEMPLATES) as TemplateName[];
