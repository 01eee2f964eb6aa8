import { readerOf, roundDecimal, roundSum, type Aggregation } from '@rowlark/core';
import { isKeyed, type ValueColumn } from './columns';
import type { Row } from './rows';

/** Each is given at least one value. */
const AGGREGATIONS: Record<Aggregation, (values: readonly number[], decimals: number) => number> = {
  count: (values) => values.length,
  sum: (values, decimals) => roundSum(values, 1, decimals),
  min: (values, decimals) => roundDecimal(values.reduce(lesser), decimals),
  max: (values, decimals) => roundDecimal(values.reduce(greater), decimals),
  average: (values, decimals) => roundSum(values, values.length, decimals),
  median(values, decimals) {
    const sorted = new Float64Array(values).sort();
    const middle = [sorted[(values.length - 1) >> 1], sorted[values.length >> 1]] as number[];
    return roundSum(middle, 2, decimals);
  },
};

function lesser(a: number, b: number): number {
  return b < a ? b : a;
}

function greater(a: number, b: number): number {
  return b > a ? b : a;
}

/** The stored values that are not null. They pass for numbers, since other types are only ever counted. */
export function storedValues(rows: readonly Row[], column: ValueColumn): number[] {
  const { property, blankKey } = column;
  const index = isKeyed(column) ? column.index : undefined;
  const values: number[] = [];
  const read = readerOf(property);
  for (let i = 0; i < rows.length; i++) {
    const row = rows[i] as Row;
    // A key is much quicker to reach than the value that it was made from.
    const value =
      (row.isRounded || index === undefined ? read(row.object) : row.keys[index]) ?? blankKey ?? null;
    if (value !== null) values.push(value as number);
  }
  return values;
}

export function aggregateValues(
  values: readonly number[],
  column: ValueColumn,
  aggregation: Aggregation,
): number | null {
  if (values.length === 0) return aggregation === 'count' ? 0 : null;
  return AGGREGATIONS[aggregation](values, column.aggregateRules(aggregation).decimals ?? 0);
}

/**
 * Aggregates the stored values that are not null, and rounds once to the column's precision. With no values the
 * count is 0 and every other aggregate is null.
 */
export function aggregate(
  rows: readonly Row[],
  column: ValueColumn,
  aggregation: Aggregation,
): number | null {
  return aggregateValues(storedValues(rows, column), column, aggregation);
}
