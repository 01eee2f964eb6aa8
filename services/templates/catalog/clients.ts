import { ACCENTS } from '../../../theme';
import type { TemplateClass } from '../template';
import {
  BARS,
  DURATION,
  GROUP_TOTALS,
  INTEGER,
  LAST_USED,
  MONEY,
  MONTHLY,
  newest,
  REQUIRED,
  SHARES_OF_SLOT_2,
  STRING,
  SUM,
  TEXT,
  TICK,
  TODAY,
} from './parts';

// prettier-ignore
export const CLIENTS: TemplateClass = {
  name: 'clients',
  icon: 'people',
  color: ACCENTS.teal.light,
  properties: {
    name: { ...STRING, ...REQUIRED },
    rate: { ...MONEY, ...REQUIRED },
    email: { ...STRING, format: { kind: 'email' } },
    phone: { ...STRING, format: { kind: 'phone' } },
    notes: TEXT,
    time: { ...DURATION, formula: 'SUM([hours].[time])' },
    earned: { ...MONEY, formula: 'SUM([hours].[pay])' },
    unbilled: { ...MONEY, formula: 'SUM([hours].[unbilled])' },
    // A client who still lacks a rate is to be billed too.
    openEntries: { ...INTEGER, formula: 'COUNT([hours].[client]) - SUM([hours].[billed])' },
  },
  views: [
    { name: 'all', slots: [[], ['name'], ['earned', SUM], ['time', SUM], ['rate']] },
    { name: 'toBill', filters: [['openEntries', 'gt', '0']], slots: [[], ['name'], ['unbilled', SUM], ['email'], ['phone']] },
    { name: 'split', ...SHARES_OF_SLOT_2, slots: [['name'], ['name'], ['earned', SUM], ['time', SUM], ['rate']] },
  ],
  answer: { viewIndex: 1, measure: 'count' },
  examples: [
    ['Corner bakery', 60, 'bakery@example.com'],
    ['Harbour museum', 85, 'museum@example.com'],
    ['Riverside gym', 70, 'gym@example.com'],
  ],
};

// prettier-ignore
export const HOURS: TemplateClass = {
  name: 'hours',
  icon: 'time',
  color: ACCENTS.violet.light,
  properties: {
    date: TODAY,
    client: { linkTo: 'clients', ...LAST_USED, ...REQUIRED },
    task: STRING,
    time: { ...DURATION, ...REQUIRED },
    billed: TICK,
    otherRate: MONEY,
    pay: { ...MONEY, formula: 'ROUND(HOURS([time]) * IFBLANK([otherRate], [client].[rate]), 2)' },
    unbilled: { ...MONEY, formula: 'IF([billed], 0, [pay])' },
  },
  views: [
    { name: 'log', ...GROUP_TOTALS, orderedBy: ['date', 'desc'], slots: [['date', newest('week')], ['client'], ['time', SUM], ['task'], ['date']] },
    {
      name: 'unbilled', ...GROUP_TOTALS, filters: [['billed', 'eq', 'no']], orderedBy: ['date', 'desc'],
      slots: [['client'], ['task'], ['pay', SUM], ['time', SUM], ['billed']],
    },
    { name: 'income', ...BARS, slots: [['client'], ['date', MONTHLY], ['pay', SUM], ['time', SUM], ['task']] },
  ],
  answer: { viewIndex: 1, measure: 'sum', of: 'pay' },
  examples: [
    [-45, 2, 'Timetable page', 14400, 1],
    [-36, 1, 'Catalogue layout', 21600, 1],
    [-33, 0, 'New menu', 9000, 1],
    [-8, 1, 'Exhibition poster', 12600, 0],
    [-3, 0, 'Shop sign', 7200, 0, 75],
    [0, 1, 'Proofs', 5400, 0],
  ],
};
