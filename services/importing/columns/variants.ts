import { holdsDates, holdsNumbers, memoize, type ValueType } from '@rowlark/core';
import type { CellUnits, CellOptions, SourceColumn } from '../table';

const variantsOf = memoize(
  (column: SourceColumn) =>
    memoize((reading: string): SourceColumn => ({ ...column, ...(JSON.parse(reading) as CellOptions) })),
  new WeakMap(),
);

/** The column with options for reading it. Equal options give the same object, since conversions are cached by that. */
export function variantOf(column: SourceColumn, reading: CellOptions): SourceColumn {
  return variantsOf(column)(JSON.stringify(reading));
}

/** The column as a property reads it. For plain numbers and dates, the column's format says it all. */
export function asValuesOf(
  column: SourceColumn,
  property: ValueType,
  { bareUnit, clockForm }: CellUnits = {},
): SourceColumn {
  const { type, format } = property;
  if (!format && (holdsNumbers(property) || holdsDates(property))) return column;
  return variantOf(column, { valueType: { type, format }, bareUnit, clockForm });
}
