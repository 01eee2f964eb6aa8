import { ACCENTS } from '../../../theme';
import type { TemplateClass } from '../template';
import {
  AVERAGE,
  BARS,
  DURATION,
  LAST_USED,
  LINES,
  MONTHLY,
  newest,
  REQUIRED,
  SUM,
  TENTHS,
  TEXT,
  TODAY,
} from './parts';

// prettier-ignore
export const WORKOUTS: TemplateClass = {
  name: 'workouts',
  icon: 'barbell',
  color: ACCENTS.pink.light,
  properties: {
    date: TODAY,
    activity: { choice: ['run', 'ride', 'walk', 'swim', 'strength'], ...LAST_USED },
    time: { ...DURATION, ...REQUIRED },
    distance: { quantity: 'distance' },
    notes: TEXT,
    speed: { quantity: 'speed', formula: '[distance] / HOURS([time])' },
  },
  views: [
    {
      name: 'log',
      slots: [
        ['date', newest('week')], ['date', newest('day')], ['time', SUM], ['activity'], ['distance', { ...SUM, ...TENTHS }],
      ],
    },
    { name: 'time', ...BARS, slots: [['activity'], ['date', MONTHLY], ['time', SUM], ['distance', TENTHS], ['notes']] },
    { name: 'speed', ...LINES, slots: [['activity'], ['date'], ['speed', AVERAGE], ['distance', TENTHS], ['time']] },
  ],
  answer: { viewIndex: 0, measure: 'sum', of: 'time', by: 'date', period: 'week' },
  examples: [
    [-33, 'run', 1980, 5],
    [-26, 'ride', 4500, 27],
    [-19, 'run', 2280, 6],
    [-15, 'strength', 2700],
    [-12, 'ride', 5400, 34.5],
    [-7, 'run', 3000, 8.2],
    [0, 'run', 1800, 5.2],
  ],
};
