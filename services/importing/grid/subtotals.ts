import { isValueKind, kindOf } from '../cellKinds';
import { cellText, countFilled } from '../cells';
import { MENTIONS_TOTAL } from './closingWords';
import { addsUp, LONGEST_FOOTER, type BodyRows } from './footer';

/** A table with subtotals ends in one, so the last rows show where to look. */
function rowsCalledTotal({ rowCount, rowAt, columnAt, kinds }: BodyRows): number[] {
  const closing = Array.from({ length: Math.min(rowCount, LONGEST_FOOTER) }, (_, up) =>
    rowAt(rowCount - 1 - up),
  );
  const rows = [...kinds.keys()]
    .filter((column) => closing.some((cells) => MENTIONS_TOTAL.test(cells[column] ?? '')))
    .flatMap((column) => columnAt(column).flatMap((cell, row) => (MENTIONS_TOTAL.test(cell) ? row : [])));
  return [...new Set(rows)].sort((a, b) => a - b);
}

/** It lacks a cell that its group's last row has, or is named after that group, as "East Total" is. */
function standsApart(cells: readonly string[], above: readonly string[]): boolean {
  const namesGroup = (cell: string, column: number): boolean => {
    const group = cellText(above[column] ?? '');
    return kindOf(group) === 'text' && MENTIONS_TOTAL.test(cell) && cell.includes(group);
  };
  return countFilled(cells) < countFilled(above) || cells.some(namesGroup);
}

/**
 * The rows that a spreadsheet's Subtotal command or a pivot table puts under each group, and the total of them all.
 * Sums happen by chance, so it takes two groups that add up.
 */
export function findSubtotals(body: BodyRows): number[] {
  const called = rowsCalledTotal(body);
  if (called.length < 2) return [];
  const columns = body.kinds.flatMap((kind, column) => (isValueKind(kind) ? [body.columnAt(column)] : []));
  const subtotals = called.filter((row, at) => {
    const from = (called[at - 1] ?? -1) + 1;
    return (
      from < row &&
      standsApart(body.rowAt(row), body.rowAt(row - 1)) &&
      columns.some((cells) => addsUp(cells.slice(from, row + 1), row - from))
    );
  });
  if (subtotals.length < 2) return [];

  const found = new Set(subtotals);
  const last = called.at(-1) ?? 0;
  const isPart = (_: string, row: number): boolean => row <= last && !found.has(row);
  const isGrandTotal = columns.some((cells) => addsUp(cells.filter(isPart), last - found.size));
  return isGrandTotal && !found.has(last) ? [...subtotals, last] : subtotals;
}
