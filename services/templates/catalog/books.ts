import { ACCENTS } from '../../../theme';
import type { TemplateClass } from '../template';
import {
  AVERAGE,
  DATE,
  DAYS,
  GROUP_COUNTS,
  INTEGER,
  newest,
  PICTURE,
  REQUIRED,
  SECTORS,
  STARS,
  STRING,
  SUM,
  TEXT,
  TODAY,
} from './parts';

// prettier-ignore
export const BOOKS: TemplateClass = {
  name: 'books',
  icon: 'book',
  color: ACCENTS.violet.light,
  properties: {
    title: { ...STRING, ...REQUIRED },
    author: STRING,
    genre: { choice: ['novel', 'mystery', 'scienceFiction', 'fantasy', 'nonFiction'] },
    pages: INTEGER,
    started: TODAY,
    finished: DATE,
    rating: STARS,
    cover: PICTURE,
    notes: TEXT,
    readingTime: { ...DAYS, formula: '[finished] - [started] + 1' },
  },
  views: [
    { name: 'authors', ...GROUP_COUNTS, slots: [['author'], ['title'], ['rating', AVERAGE], ['genre'], ['cover']] },
    {
      name: 'read', ...GROUP_COUNTS, filters: [['finished', 'notEmpty']], orderedBy: ['finished', 'desc'],
      slots: [['finished', newest('year')], ['title'], ['pages', SUM], ['readingTime'], ['cover']],
    },
    { name: 'genres', ...SECTORS, slots: [['genre'], ['title'], ['rating', AVERAGE], ['author'], ['finished']] },
  ],
  answer: { viewIndex: 1, measure: 'count', by: 'finished', period: 'year' },
  examples: [
    ['Emma', 'Jane Austen', 'novel', 474, -420, -391, 4],
    ['Persuasion', 'Jane Austen', 'novel', 249, -130, -119, 5],
    ['Death on the Nile', 'Agatha Christie', 'mystery', 352, -70, -64, 4],
    ['Silent Spring', 'Rachel Carson', 'nonFiction', 368, -55, -31, 4],
    ['Dune', 'Frank Herbert', 'scienceFiction', 412, -17, 0, 5],
    ['Dune Messiah', 'Frank Herbert', 'scienceFiction', 256, 0],
  ],
};
