import { isValueKind, type CellKind } from '../cellKinds';
import { cellText, isBlank } from '../cells';
import { isUnitLabel } from '../units';
import type { SampleRow } from './sample';

/** The row's texts over the columns that hold numbers or dates, or over the others. */
function textsOver(
  { cells, kinds }: SampleRow,
  below: readonly CellKind[],
  columns: 'values' | 'others',
): string[] {
  return cells
    .filter(
      (_, column) => kinds()[column] === 'text' && isValueKind(below[column]) === (columns === 'values'),
    )
    .map(cellText);
}

export function isUnitsRow(row: SampleRow, below: readonly CellKind[]): boolean {
  if (row.kinds().some(isValueKind)) return false;
  const { cells } = row;
  // Nothing but dashes: columns without units, or the rule under a Markdown header.
  if (cells.every((cell) => /^[-+: ]*$/.test(cell)))
    return (
      below.length > 1 &&
      cells.some((cell, column) => cell.includes(isValueKind(below[column]) ? '-' : '---'))
    );

  const words = textsOver(row, below, 'values');
  // "Ann, (not measured), (declined)" is a row with unreadable cells.
  const hasName = textsOver(row, below, 'others').some((text) => !/^(?:[([]|units?$)/i.test(text));
  // No list has every unit, but a nameless row of words over numbers holds nothing that could be stored.
  const isNameless = !hasName && isBlank(cells[0] ?? '') && words.length > 0;
  if (hasName) return words.filter(isUnitLabel).length > 1;
  return isNameless || words.some((word) => isUnitLabel(word) || /^[([].{1,20}[)\]]$/.test(word));
}

/** The rows of units that start `body`. A logger may add a second, with "Avg" or "Max" over each number. */
export function findUnitsRows(body: readonly SampleRow[], kinds: readonly CellKind[]): SampleRow[] {
  const [first, second] = body;
  if (!first || !isUnitsRow(first, kinds)) return [];
  const isLabels = (row: SampleRow): boolean => textsOver(row, kinds, 'values').length === row.filled;
  return second && isLabels(second) ? [first, second] : [first];
}
