import { ACCENTS } from '../../../theme';
import type { TemplateClass } from '../template';
import { AVERAGE, BARS, LINES, MONTHLY, newest, REQUIRED, SUM, TENTHS, TEXT, TODAY } from './parts';

// prettier-ignore
export const WEIGHT: TemplateClass = {
  name: 'weight',
  icon: 'scale',
  color: ACCENTS.teal.light,
  properties: {
    date: TODAY,
    weight: { quantity: 'weight', ...REQUIRED },
    notes: TEXT,
    change: { quantity: 'weight', formula: '[weight] - PREVIOUS([weight], [date])' },
    smoothed: { quantity: 'weight', formula: 'ROUND(MOVINGAVERAGE([weight], 7, [date]), 1)' },
  },
  views: [
    { name: 'log', slots: [['date', newest('month')], ['date', newest('day')], ['weight', AVERAGE], ['change', { ...SUM, ...TENTHS }], ['notes']] },
    { name: 'trend', ...LINES, plotsExtraSlots: true, slots: [[], ['date'], ['weight', AVERAGE], ['smoothed', { ...AVERAGE, color: ACCENTS.amber.light }]] },
    { name: 'months', ...BARS, slots: [[], ['date', MONTHLY], ['change', { ...SUM, ...TENTHS }], ['weight', AVERAGE]] },
  ],
  answer: { viewIndex: 0, measure: 'latest', of: 'weight', by: 'date' },
  examples: [[-49, 81.4], [-42, 80.9], [-35, 81.1], [-28, 80.2], [-21, 79.6], [-14, 79.8], [-7, 78.9], [0, 78.2]],
};
