import { ACCENTS } from '../../../theme';
import type { TemplateClass } from '../template';
import {
  GROUP_TOTALS,
  LAST_USED,
  MONEY,
  newest,
  PICTURE,
  REQUIRED,
  SHARES_OF_SLOT_2,
  STARS,
  STRING,
  SUM,
  TEXT,
  TODAY,
} from './parts';

// prettier-ignore
export const COLLECTION: TemplateClass = {
  name: 'collection',
  icon: 'diamond',
  color: ACCENTS.violet.light,
  properties: {
    item: { ...STRING, ...REQUIRED },
    series: { choice: [], ...LAST_USED },
    condition: { choice: ['mint', 'good', 'worn'] },
    rating: STARS,
    acquired: TODAY,
    paid: MONEY,
    worth: MONEY,
    photo: PICTURE,
    notes: TEXT,
    gain: { ...MONEY, formula: '[worth] - [paid]' },
  },
  views: [
    { name: 'gallery', ...GROUP_TOTALS, layout: 'gallery', slots: [['series'], ['item'], ['worth', SUM], ['rating'], ['photo']] },
    {
      name: 'gains', ...GROUP_TOTALS, orderedBy: ['acquired', 'desc'],
      slots: [['acquired', newest('year')], ['item'], ['gain', SUM], ['paid', SUM], ['photo']],
    },
    { name: 'worth', ...SHARES_OF_SLOT_2, slots: [['series'], ['item'], ['worth', SUM], ['condition'], ['photo']] },
  ],
  answer: { viewIndex: 0, measure: 'sum', of: 'worth' },
  examples: [
    ['Blue Train', 'Records', 'good', 5, -700, 28, 65],
    ['Kind of Blue', 'Records', 'mint', 5, -380, 45, 90],
    ['Time Out', 'Records', 'worn', 4, -90, 22, 18],
    ['Rangefinder, 1962', 'Cameras', 'good', 5, -240, 180, 260],
    ['Instant camera', 'Cameras', 'worn', 3, -12, 40, 35],
  ],
};
