import { ACCENTS } from '../../../theme';
import type { TemplateClass } from '../template';
import {
  DATE,
  GROUP_TOTALS,
  LAST_USED,
  MONEY,
  PICTURE,
  REQUIRED,
  SHARES_OF_SLOT_2,
  STRING,
  SUM,
} from './parts';

// prettier-ignore
export const INVENTORY: TemplateClass = {
  name: 'inventory',
  icon: 'home',
  color: ACCENTS.olive.light,
  properties: {
    item: { ...STRING, ...REQUIRED },
    room: { choice: ['livingRoom', 'kitchen', 'bedroom', 'study', 'garage'], ...LAST_USED },
    value: MONEY,
    bought: DATE,
    warranty: { type: 'integer', format: { kind: 'unit', unit: 'months' } },
    serial: STRING,
    photo: PICTURE,
    coveredUntil: { ...DATE, formula: 'EDATE([bought], [warranty])' },
  },
  views: [
    { name: 'rooms', ...GROUP_TOTALS, slots: [['room'], ['item'], ['value', SUM], ['bought'], ['photo']] },
    {
      name: 'covered', ...GROUP_TOTALS, filters: [['coveredUntil', 'gte', 'today']],
      slots: [['coveredUntil', { precision: 0 }], ['item'], ['value', SUM], ['coveredUntil'], ['serial']],
    },
    { name: 'worth', ...SHARES_OF_SLOT_2, slots: [['room'], ['item'], ['value', SUM], ['bought'], ['serial']] },
  ],
  answer: { viewIndex: 0, measure: 'sum', of: 'value' },
  examples: [
    ['Sofa', 'livingRoom', 1290, -900, 24],
    ['Television', 'livingRoom', 699, -400, 24, 'TV-55-20417'],
    ['Fridge', 'kitchen', 749, -610, 60, 'RF-88213'],
    ['Espresso machine', 'kitchen', 420, -500, 12],
    ['Laptop', 'study', 1399, -120, 12, 'C02-7741'],
    ['Bicycle', 'garage', 1150, -1100],
  ],
};
