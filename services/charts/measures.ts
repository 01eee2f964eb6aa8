import { aggregateTypeOf, periodOf, type Aggregation, type Period, type ValueType } from '@rowlark/core';
import { mean } from 'd3-array';
import { aggregate, formatAggregate, type Column, type Row } from '../views';

export type Scale = 'number' | 'date';

/** What an axis or a sector shows: a slot's own values, or an aggregate of them. */
export interface Measure {
  column: Column;
  aggregation: Aggregation | null;
}

/** Past these, the length of an axis overflows or leaves the calendar. */
const LARGEST: Record<Scale, number> = { number: 1e300, date: Date.UTC(10_001, 0) };

export function isDrawable(value: number, scale: Scale = 'number'): boolean {
  return Math.abs(value) <= LARGEST[scale];
}

export function scaleOf({ column, aggregation }: Measure): Scale {
  return column.family === 'date' && aggregation !== 'count' ? 'date' : 'number';
}

/** What each mark on a date axis stands for. */
export function periodOn(measure: Measure): Period | undefined {
  return scaleOf(measure) === 'date' ? periodOf(measure.column.grain) : undefined;
}

export function valueTypeOf({ column: { property }, aggregation }: Measure): ValueType {
  return aggregation ? aggregateTypeOf(property, aggregation) : property;
}

/** Null when the rows hold no value. Without an aggregation there is only one row. */
export function measureRows(rows: readonly Row[], measure: Measure): number | null {
  const { column, aggregation } = measure;
  if (!aggregation) return rows[0]?.keys[column.index] as number | null;
  if (scaleOf(measure) === 'number') return aggregate(rows, column, aggregation);
  const middle = mean(rows, ({ keys }) => keys[column.index] as number | null);
  return middle === undefined ? null : (column.startOf?.(middle) as number);
}

export function formatMeasure(value: number, { column, aggregation }: Measure): string {
  return aggregation ? formatAggregate(value, column, aggregation) : column.format(value);
}

export function isAdditive({ aggregation }: Measure): boolean {
  return aggregation === 'sum' || aggregation === 'count';
}
