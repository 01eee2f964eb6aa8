import { ACCENTS } from '../../../theme';
import type { TemplateClass } from '../template';
import {
  AVERAGE,
  BARS,
  LAST_USED,
  LINES,
  MONEY,
  MONTHLY,
  newest,
  REQUIRED,
  STARTS_AT_ONE,
  SUM,
  TENTHS,
  TICK,
  TODAY,
} from './parts';

// A tank that was not filled up says nothing by itself, so both count from the last full one.
const FILLED = 'RUNNINGSUM([fuel], [odometer], [car])';
const USED = `(${FILLED} - PREVIOUS(IF([fullTank], ${FILLED}), [odometer], [car]))`;
const DRIVEN = '([odometer] - PREVIOUS(IF([fullTank], [odometer]), [odometer], [car]))';

const THOUSANDTHS = { precision: 3 };

// prettier-ignore
export const FUEL: TemplateClass = {
  name: 'fuel',
  icon: 'car',
  color: ACCENTS.blue.light,
  properties: {
    date: TODAY,
    // Fill-ups without a car would count as those of another one.
    car: { choice: ['myCar'], ...LAST_USED, ...REQUIRED },
    odometer: { quantity: 'distance', isWhole: true, ...REQUIRED },
    fuel: { quantity: 'volume', ...REQUIRED },
    cost: MONEY,
    fullTank: { ...TICK, ...STARTS_AT_ONE },
    price: { ...MONEY, formula: 'ROUND([cost] / [fuel], 3)' },
    distance: { quantity: 'distance', isWhole: true, formula: '[odometer] - PREVIOUS([odometer], [odometer], [car])' },
    consumption: {
      quantity: 'consumption',
      formula: {
        metric: `IF([fullTank], ROUND(${USED} / ${DRIVEN} * 100, 1))`,
        us: `IF([fullTank], ROUND(${DRIVEN} / ${USED}, 1))`,
        uk: `IF([fullTank], ROUND(${DRIVEN} / ${USED} * 4.54609, 1))`,
      },
    },
  },
  views: [
    {
      name: 'log',
      slots: [['date', newest('year')], ['date', newest('day')], ['cost', SUM], ['consumption', TENTHS], ['distance', SUM]],
    },
    { name: 'trend', ...LINES, slots: [['car'], ['date'], ['consumption', AVERAGE], ['distance'], ['price', THOUSANDTHS]] },
    { name: 'costs', ...BARS, slots: [['car'], ['date', MONTHLY], ['cost', SUM], ['fuel', SUM], ['price', THOUSANDTHS]] },
  ],
  answer: { viewIndex: 0, measure: 'latest', of: 'consumption', by: 'date' },
  examples: [
    [-84, 'myCar', 63600, 41, 70.9, 1],
    [-70, 'myCar', 64200, 42, 73.5, 1],
    [-55, 'myCar', 64820, 41.5, 71.8, 1],
    [-43, 'myCar', 65300, 20, 35.6, 0],
    [-31, 'myCar', 65820, 46, 79.1, 1],
    [-15, 'myCar', 66430, 41.5, 73, 1],
    [-1, 'myCar', 67030, 38.4, 67.2, 1],
  ],
};
