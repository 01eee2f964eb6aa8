import { ACCENTS } from '../../../theme';
import type { TemplateClass } from '../template';
import { DATE, LINES, newest, POINTS, redIf, REQUIRED, STRING, TEXT, WHOLE_AVERAGE } from './parts';

const PRESSURE = { type: 'integer', format: { kind: 'unit', unit: 'mmHg' }, ...REQUIRED } as const;

// prettier-ignore
export const BLOOD_PRESSURE: TemplateClass = {
  name: 'bloodPressure',
  icon: 'heart',
  color: ACCENTS.red.light,
  properties: {
    when: { ...DATE, default: { kind: 'now' } },
    systolic: PRESSURE,
    diastolic: PRESSURE,
    pulse: { type: 'integer', format: { kind: 'unit', unit: 'bpm' } },
    notes: TEXT,
    reading: {
      ...STRING, isTitle: true,
      formula: 'IF(AND([systolic] > 0, [diastolic] > 0), [systolic] & "/" & [diastolic])',
    },
  },
  views: [
    {
      name: 'log',
      slots: [
        ['when', newest('month')],
        ['when', newest('minute')],
        ['systolic', { ...WHOLE_AVERAGE, ...redIf('gte', '140') }],
        ['diastolic', { ...WHOLE_AVERAGE, ...redIf('gte', '90') }],
        ['pulse', WHOLE_AVERAGE],
      ],
    },
    {
      name: 'trend', ...LINES, plotsExtraSlots: true,
      slots: [[], ['when'], ['systolic', WHOLE_AVERAGE], ['diastolic', WHOLE_AVERAGE]],
      rulers: [{ axis: 'y', value: 120, label: 'normal' }, { axis: 'y', value: 80, label: 'normal' }],
    },
    {
      name: 'spread', ...POINTS,
      slots: [[], ['diastolic'], ['systolic'], ['when', newest('minute')], ['notes']],
      rulers: [{ axis: 'y', value: 120, label: 'normal' }, { axis: 'x', value: 80, label: 'normal' }],
    },
  ],
  answer: { viewIndex: 0, measure: 'latest', of: 'reading', by: 'when' },
  examples: [
    [-35, 142, 91, 74],
    [-28, 136, 88, 71],
    [-21, 138, 86, 72],
    [-14, 129, 84, 68],
    [-7, 126, 81, 66],
    [0, 121, 79, 64],
  ],
};
