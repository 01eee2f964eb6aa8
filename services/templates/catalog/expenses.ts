import { ACCENTS } from '../../../theme';
import type { TemplateClass } from '../template';
import {
  BARS,
  GROUP_TOTALS,
  MONEY,
  MONTHLY,
  newest,
  PICTURE,
  REQUIRED,
  SHARES_OF_SLOT_2,
  STRING,
  SUM,
  TODAY,
} from './parts';

// prettier-ignore
export const EXPENSES: TemplateClass = {
  name: 'expenses',
  icon: 'wallet',
  color: ACCENTS.green.light,
  properties: {
    date: TODAY,
    payee: STRING,
    amount: { ...MONEY, ...REQUIRED },
    category: { choice: ['groceries', 'eatingOut', 'transport', 'home', 'health', 'leisure'] },
    receipt: PICTURE,
    shareOfMonth: {
      type: 'double', format: { kind: 'percent' },
      formula: '[amount] / TOTAL([amount], YEAR([date]) * 100 + MONTH([date]))',
    },
  },
  views: [
    {
      name: 'months', ...GROUP_TOTALS, orderedBy: ['date', 'desc'],
      slots: [['date', newest('month')], ['payee'], ['amount', SUM], ['category'], ['date']],
    },
    { name: 'split', ...SHARES_OF_SLOT_2, slots: [['category'], ['payee'], ['amount', SUM], ['date'], ['receipt']] },
    { name: 'trend', ...BARS, slots: [[], ['date', MONTHLY], ['amount', SUM], ['payee'], ['category']] },
  ],
  answer: { viewIndex: 0, measure: 'sum', of: 'amount', by: 'date', period: 'month' },
  examples: [
    [-66, 'Supermarket', 71.35, 'groceries'],
    [-62, 'Cinema', 27, 'leisure'],
    [-38, 'Electricity', 86.5, 'home'],
    [-33, 'Supermarket', 48.9, 'groceries'],
    [-16, 'Pharmacy', 18.75, 'health'],
    [-4, 'Train ticket', 31, 'transport'],
    [0, 'Supermarket', 54.2, 'groceries'],
    [0, 'Café', 8.6, 'eatingOut'],
  ],
};
