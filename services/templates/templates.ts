import { DATE_PRECISIONS, type PropertyType, type Ruler, type Slot } from '@rowlark/core';
import type { templates as texts } from '../../locales/en';
import { ACCENTS } from '../../theme';
import type { NewView } from '../views';

// Templates name everything by the key of its text.
type Texts = typeof texts;
type PropertyName = keyof Texts['properties'];
export type TemplateName = keyof Texts['names'];

type TemplateSlot = [property?: PropertyName, settings?: Partial<Slot>];

interface TemplateView extends Partial<Omit<NewView, 'slots'>> {
  name: keyof Texts['views'];
  slots: TemplateSlot[];
  rulers?: (Ruler & { label: keyof Texts['rulers'] })[];
}

interface Template {
  icon: string;
  color: string;
  properties: Partial<Record<PropertyName, PropertyType>>;
  views: [TemplateView, TemplateView, TemplateView];
}

const SUM = { aggregation: 'sum' } as const;
const WHOLE_AVERAGE = { aggregation: 'average', precision: 0 } as const;
const MONTHLY = { precision: DATE_PRECISIONS.month };
const SHARE_OF_SUM = {
  displayMode: 'chart',
  chartKind: 'sector',
  sectorMode: 'aggregate',
  sectorSlot: 2,
} as const;

function newest(period: keyof typeof DATE_PRECISIONS): Partial<Slot> {
  return { precision: DATE_PRECISIONS[period], sort: 'desc' };
}

function chart(chartKind: NewView['chartKind']): Pick<NewView, 'displayMode' | 'chartKind'> {
  return { displayMode: 'chart', chartKind };
}

// prettier-ignore
export const TEMPLATES: Record<TemplateName, Template> = {
  books: {
    icon: 'book',
    color: ACCENTS.violet.light,
    properties: {
      title: 'string', author: 'string', genre: 'string', pages: 'integer', rating: 'integer', read: 'date',
      cover: 'picture', notes: 'text',
    },
    views: [
      { name: 'authors', slots: [['author'], ['title'], ['pages', WHOLE_AVERAGE], ['genre'], ['cover']] },
      { name: 'years', slots: [['read', newest('year')], ['title'], ['pages', SUM], ['author'], ['cover']] },
      {
        name: 'genres', ...chart('sector'),
        slots: [['genre'], ['title'], ['rating', { aggregation: 'average', precision: 1 }], ['author'], ['read']],
      },
    ],
  },
  expenses: {
    icon: 'wallet',
    color: ACCENTS.green.light,
    properties: { date: 'date', payee: 'string', amount: 'double', category: 'string', receipt: 'picture' },
    views: [
      {
        name: 'months',
        slots: [['date', newest('month')], ['date', newest('day')], ['amount', SUM], ['payee'], ['category']],
      },
      { name: 'split', ...SHARE_OF_SUM, slots: [['category'], ['payee'], ['amount', SUM], ['date'], ['receipt']] },
      { name: 'trend', ...chart('bar'), slots: [[], ['date', MONTHLY], ['amount', SUM], ['payee'], ['category']] },
    ],
  },
  bloodPressure: {
    icon: 'heart',
    color: ACCENTS.red.light,
    properties: { when: 'date', systolic: 'integer', diastolic: 'integer', pulse: 'integer', notes: 'text' },
    views: [
      {
        name: 'log',
        slots: [
          ['when', newest('month')], ['when', newest('minute')],
          ['systolic', WHOLE_AVERAGE], ['diastolic', WHOLE_AVERAGE], ['pulse', WHOLE_AVERAGE],
        ],
      },
      {
        name: 'trend', ...chart('line'), plotsExtraSlots: true,
        slots: [[], ['when'], ['systolic', WHOLE_AVERAGE], ['diastolic', WHOLE_AVERAGE]],
        rulers: [{ axis: 'y', value: 120, label: 'normal' }, { axis: 'y', value: 80, label: 'normal' }],
      },
      {
        name: 'spread', ...chart('point'),
        slots: [[], ['diastolic'], ['systolic'], ['when', newest('minute')], ['notes']],
        rulers: [{ axis: 'y', value: 120, label: 'normal' }, { axis: 'x', value: 80, label: 'normal' }],
      },
    ],
  },
  inventory: {
    icon: 'home',
    color: ACCENTS.amber.light,
    properties: { item: 'string', room: 'string', value: 'double', bought: 'date', serial: 'string', photo: 'picture' },
    views: [
      { name: 'rooms', slots: [['room'], ['item'], ['value', SUM], ['bought'], ['photo']] },
      { name: 'years', slots: [['bought', newest('year')], ['item'], ['value', SUM], ['room'], ['serial']] },
      { name: 'worth', ...SHARE_OF_SUM, slots: [['room'], ['item'], ['value', SUM], ['bought'], ['serial']] },
    ],
  },
  workouts: {
    icon: 'barbell',
    color: ACCENTS.teal.light,
    properties: { date: 'date', activity: 'string', minutes: 'integer', distance: 'double', notes: 'text' },
    views: [
      {
        name: 'log',
        slots: [
          ['date', newest('month')], ['date', newest('day')],
          ['minutes', SUM], ['activity'], ['distance', { ...SUM, precision: 1 }],
        ],
      },
      { name: 'time', ...chart('bar'), slots: [['activity'], ['date', MONTHLY], ['minutes', SUM], ['distance'], ['notes']] },
      { name: 'pace', ...chart('point'), slots: [['activity'], ['minutes'], ['distance', { precision: 1 }], ['date'], ['notes']] },
    ],
  },
};

export const TEMPLATE_NAMES = Object.keys(TEMPLATES) as TemplateName[];

export function propertiesOf(template: TemplateName): [PropertyName, PropertyType][] {
  return Object.entries(TEMPLATES[template].properties) as [PropertyName, PropertyType][];
}
