import { holdsFractions, rulesOf } from '@rowlark/core';
import { textAt, type ReadColumn } from '../../services/importing';
import type { Formatter } from '../../services/views';

export const PREVIEW_ROWS = 10;
const LONGEST_CELL = 26;

export interface PreviewColumn {
  id: string;
  name: string;
  isNumeric: boolean;
  /** In characters. */
  width: number;
  cells: { text: string; isUnreadable: boolean }[];
}

/** The first rows of a column as they will be stored. A cell that cannot be read shows its original text. */
export function previewColumn(column: ReadColumn, formatter: Formatter): PreviewColumn {
  const { property } = column;
  const { id, name } = property;
  const { family } = rulesOf(property);
  const values = column.values.slice(0, PREVIEW_ROWS);
  // Amounts line up on their cents.
  const decimals = Math.min(
    2,
    Math.max(0, ...values.map((value) => String(value).split('.')[1]?.length ?? 0)),
  );

  const cells = values.map((value, row) => {
    const original = textAt(column, row);
    let text = value === null || family === 'media' ? original : formatter.value(property, value);
    if (holdsFractions(property) && !property.format && typeof value === 'number')
      text = formatter.number(value, decimals);
    return { text: text.slice(0, LONGEST_CELL * 2), isUnreadable: value === null && original !== '' };
  });
  const longest = Math.max(name.length, ...cells.map(({ text }) => text.length));
  return { id, name, isNumeric: family === 'number', width: Math.min(longest, LONGEST_CELL), cells };
}
