import type { Highlight, Property, Slot } from '@rowlark/core';
import { filledColumns, type Column, type Columns, type ValueColumn } from './columns';
import {
  columnToCompare,
  isApplied,
  prepareTest,
  readCondition,
  type Condition,
  type Moment,
} from './conditions';
import type { Row } from './rows';

/** The colour that a highlight of the column's slot gives to a row's value, if any. */
export type HighlightReader = (row: Row, column: ValueColumn) => string | undefined;

const noHighlight: HighlightReader = () => undefined;

/** A number is compared as its slot shows it. */
export function readHighlight(highlight: Highlight, { property, grain }: Column, moment: Moment): Condition {
  const compared = columnToCompare(property, highlight, moment.formatter, grain.precision);
  return readCondition(highlight, compared, moment);
}

export function planHighlights(slots: readonly Slot[], columns: Columns, moment: Moment): HighlightReader {
  const highlights = filledColumns(columns).flatMap((column) =>
    (slots[column.index]?.highlights ?? []).flatMap((highlight) => {
      const condition = readHighlight(highlight, column, moment);
      return isApplied(condition) ? { column, color: highlight.color, passes: prepareTest(condition) } : [];
    }),
  );
  if (highlights.length === 0) return noHighlight;
  return (row, column) => highlights.find((one) => one.column === column && one.passes(row))?.color;
}

/** The colour that the first of a property's slots to have one gives to the row's value. */
export function highlightIn(
  row: Row,
  property: Property,
  { columns, highlightOf }: { columns: Columns; highlightOf: HighlightReader },
): string | undefined {
  return columns
    .map((column) => (column?.property.id === property.id ? highlightOf(row, column) : undefined))
    .find(Boolean);
}
