import type { Aggregation } from '@rowlark/core';
import type { Column } from './columns';
import { roundDecimal, roundSum } from './decimals';
import type { Row } from './rows';

/** Each is given at least one value. */
const AGGREGATIONS: Record<Aggregation, (values: number[], decimals: number) => number> = {
  count: (values) => values.length,
  sum: (values, decimals) => roundSum(values, 1, decimals),
  min: (values, decimals) =>
    roundDecimal(
      values.reduce((a, b) => (b < a ? b : a)),
      decimals,
    ),
  max: (values, decimals) =>
    roundDecimal(
      values.reduce((a, b) => (b > a ? b : a)),
      decimals,
    ),
  average: (values, decimals) => roundSum(values, values.length, decimals),
  median(values, decimals) {
    const sorted = new Float64Array(values).sort();
    const middle = [sorted[(values.length - 1) >> 1], sorted[values.length >> 1]] as number[];
    return roundSum(middle, 2, decimals);
  },
};

/**
 * Aggregates the stored values that are not null, and rounds once to the slot's precision. With no values the
 * count is 0 and every other aggregate is null.
 */
export function aggregate(rows: readonly Row[], column: Column, aggregation: Aggregation): number | null {
  const { id } = column.property;
  const values: number[] = [];
  for (let i = 0; i < rows.length; i++) {
    const value = (rows[i] as Row).object.values[id] ?? null;
    // Other types offer only the count, which does not look at the values.
    if (value !== null) values.push(value as number);
  }
  if (values.length === 0 && aggregation !== 'count') return null;
  return AGGREGATIONS[aggregation](values, column.slot.precision);
}
