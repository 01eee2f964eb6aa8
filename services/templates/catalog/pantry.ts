import { ACCENTS } from '../../../theme';
import type { TemplateClass } from '../template';
import {
  DATE,
  GROUP_COUNTS,
  GROUP_TOTALS,
  INTEGER,
  LAST_USED,
  redIf,
  REQUIRED,
  STARTS_AT_ONE,
  STRING,
  SUM,
} from './parts';

const COUNT = { type: 'integer', format: { kind: 'count' } } as const;
const USE_BY = redIf('lt', 'today');

// prettier-ignore
export const PANTRY: TemplateClass = {
  name: 'pantry',
  icon: 'basket',
  color: ACCENTS.amber.light,
  properties: {
    item: { ...STRING, ...REQUIRED },
    place: { choice: ['fridge', 'freezer', 'cupboard'], ...LAST_USED },
    kind: { choice: ['dairy', 'greens', 'bread', 'protein', 'drinks', 'staples'] },
    count: { ...COUNT, ...STARTS_AT_ONE },
    useBy: DATE,
    keepAtLeast: INTEGER,
    toBuy: { ...INTEGER, formula: 'MAX(IFBLANK([keepAtLeast], 0) - IFBLANK([count], 0), 0)' },
  },
  views: [
    { name: 'all', ...GROUP_COUNTS, slots: [['place'], ['item'], ['kind'], ['useBy', USE_BY], ['count']] },
    {
      name: 'expiring', ...GROUP_COUNTS, filters: [['useBy', 'lte', 'in 7 days'], ['count', 'gt', '0']],
      orderedBy: ['useBy', 'asc'],
      slots: [['place'], ['item'], ['kind'], ['useBy', USE_BY], ['count']],
    },
    { name: 'low', ...GROUP_TOTALS, filters: [['toBuy', 'gt', '0']], slots: [['kind'], ['item'], ['toBuy', SUM], ['place'], ['count']] },
  ],
  answer: { viewIndex: 1, measure: 'count' },
  examples: [
    ['Yogurt', 'fridge', 'dairy', 4, -1, 2],
    ['Spinach', 'fridge', 'greens', 1, 2],
    ['Butter', 'fridge', 'dairy', 1, 24, 2],
    ['Peas', 'freezer', 'greens', 2, 200],
    ['Tortillas', 'cupboard', 'bread', 1, 5],
    ['Oat milk', 'cupboard', 'drinks', 6, 60, 4],
    ['Rice', 'cupboard', 'staples', 0, null, 2],
  ],
};
