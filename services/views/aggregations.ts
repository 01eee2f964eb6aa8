import {
  concatenate,
  floatSum,
  readerOf,
  roundDecimal,
  roundSum,
  sumOf,
  type Aggregation,
  type FloatSum,
} from '@rowlark/core';
import { isKeyed, type ValueColumn } from './columns';
import type { Row } from './rows';

/** Some rows' stored values that are not null. They pass for numbers, since other types are only ever counted. */
export class ColumnValues {
  private added: FloatSum | undefined;

  constructor(
    readonly values: readonly number[],
    private readonly parts?: readonly ColumnValues[],
  ) {}

  static unite(parts: readonly ColumnValues[]): ColumnValues {
    return new ColumnValues(concatenate(parts.map(({ values }) => values)), parts);
  }

  /** A total adds up its groups' sums, and not all of their values again. */
  floatSum(): FloatSum {
    if (!this.parts) return (this.added ??= floatSum(this.values));
    const sums = this.parts.map((part) => part.floatSum());
    return { sum: sumOf(sums, ({ sum }) => sum), negatives: sumOf(sums, ({ negatives }) => negatives) };
  }
}

/** Each is given at least one value. */
const AGGREGATIONS: Record<Aggregation, (present: ColumnValues, decimals: number) => number> = {
  count: ({ values }) => values.length,
  sum: (present, decimals) => roundSum(present.values, 1, decimals, present.floatSum()),
  min: ({ values }, decimals) => roundDecimal(values.reduce(lesser), decimals),
  max: ({ values }, decimals) => roundDecimal(values.reduce(greater), decimals),
  average: (present, decimals) =>
    roundSum(present.values, present.values.length, decimals, present.floatSum()),
  median({ values }, decimals) {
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

export function collectValues(rows: readonly Row[], column: ValueColumn): ColumnValues {
  const { property, blankKey = null } = column;
  const index = isKeyed(column) ? column.index : -1;
  const read = readerOf(property);
  const { length } = rows;
  const values: number[] = [];
  for (let i = 0; i < length; i++) {
    const row = rows[i] as Row;
    // A key is much quicker to reach than the value that it was made from, and equals it unless it was rounded.
    const value = index < 0 || row.isRounded ? (read(row.object) ?? blankKey) : row.keys[index];
    if (value !== null) values.push(value as number);
  }
  return new ColumnValues(values);
}

export function aggregateValues(
  present: ColumnValues,
  column: ValueColumn,
  aggregation: Aggregation,
): number | null {
  if (present.values.length === 0) return aggregation === 'count' ? 0 : null;
  return AGGREGATIONS[aggregation](present, column.aggregateRules(aggregation).decimals ?? 0);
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
  return aggregateValues(collectValues(rows, column), column, aggregation);
}
