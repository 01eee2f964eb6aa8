import { DATE_PRECISIONS, PERIODS, type Highlight, type Slot } from '@rowlark/core';
import { ACCENTS } from '../../../theme';

export const STRING = { type: 'string' } as const;
export const INTEGER = { type: 'integer' } as const;
export const DATE = { type: 'date' } as const;
export const TEXT = { type: 'text' } as const;
export const PICTURE = { type: 'picture' } as const;
export const MONEY = { quantity: 'money' } as const;
export const TICK = { type: 'integer', format: { kind: 'yesNo' } } as const;
export const STARS = { type: 'integer', format: { kind: 'rating', max: 5 } } as const;
export const DURATION = { type: 'double', format: { kind: 'duration' } } as const;
export const DAYS = { type: 'integer', format: { kind: 'unit', unit: 'days' } } as const;

export const TODAY = { ...DATE, default: { kind: 'today' } } as const;
export const LAST_USED = { default: { kind: 'last' } } as const;
export const STARTS_AT_ONE = { default: { kind: 'value', value: 1 } } as const;
export const REQUIRED = { required: true } as const;

export const SUM = { aggregation: 'sum' } as const;
export const TENTHS = { precision: 1 } as const;
export const AVERAGE = { aggregation: 'average', ...TENTHS } as const;
export const WHOLE_AVERAGE = { aggregation: 'average', precision: 0 } as const;
export const MONTHLY = { precision: DATE_PRECISIONS.month };

export const LINES = { displayMode: 'chart', chartKind: 'line' } as const;
export const BARS = { displayMode: 'chart', chartKind: 'bar' } as const;
export const POINTS = { displayMode: 'chart', chartKind: 'point' } as const;
export const SECTORS = { displayMode: 'chart', chartKind: 'sector' } as const;
export const SHARES_OF_SLOT_2 = { ...SECTORS, sectorMode: 'aggregate', sectorSlot: 2 } as const;

// For lists: what the switch to Chart shows.
export const GROUP_COUNTS = { chartKind: 'groupBar' } as const;
export const GROUP_TOTALS = { ...GROUP_COUNTS, sectorMode: 'aggregate', sectorSlot: 2 } as const;

export function newest(period: keyof typeof PERIODS): Partial<Slot> {
  return { ...PERIODS[period].grain, sort: 'desc' };
}

export function redIf(op: Highlight['op'], operand: string): Partial<Slot> {
  return { highlights: [{ op, operand, color: ACCENTS.red.light }] };
}
