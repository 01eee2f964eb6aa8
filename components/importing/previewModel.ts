import { holdsFractions, rulesOf } from '@rowlark/core';
import { textAt, type ReadColumn } from '../../services/importing';
import type { Formatter } from '../../services/views';
import { PREVIEW_ROWS, type GridColumn } from '../PreviewGrid';

const MOST_DECIMALS = 2;

/** The first rows of a column as they will be stored. A cell that cannot be read shows its original text. */
export function previewColumn(column: ReadColumn, formatter: Formatter): GridColumn {
  const { property } = column;
  const { family } = rulesOf(property);
  const values = column.values.slice(0, PREVIEW_ROWS);
  // Amounts line up on their cents.
  const decimalCounts = values.map((value) => String(value).split('.')[1]?.length ?? 0);
  const decimals = Math.min(MOST_DECIMALS, Math.max(0, ...decimalCounts));

  const cells = values.map((value, row) => {
    const original = textAt(column, row);
    let text = value === null || family === 'media' ? original : formatter.value(property, value);
    if (holdsFractions(property) && !property.format && typeof value === 'number')
      text = formatter.number(value, decimals);
    return { text, isUnreadable: value === null && original !== '' };
  });
  return { name: property.name, isNumeric: family === 'number', cells };
}
