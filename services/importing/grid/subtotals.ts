import { isValueKind, kindOf } from '../cellKinds';
import { cellText, countFilled } from '../cells';
import { MENTIONS_TOTAL } from './closingWords';
import { addsUp, LONGEST_FOOTER, type BodyRows } from './footer';

/** As many as Excel's outline has. */
const MOST_LEVELS = 8;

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

/** Those of `called` that add up the rows since the one before, in some column. Rows in `found` do not count. */
function addingUp(
  called: readonly number[],
  columns: readonly string[][],
  found: ReadonlySet<number>,
): number[] {
  return called.filter((row, at) => {
    const from = (called[at - 1] ?? -1) + 1;
    return columns.some((cells) => {
      const group = cells.slice(from, row + 1).filter((_, down) => !found.has(from + down));
      return addsUp(group, group.length - 1);
    });
  });
}

/**
 * The rows that a spreadsheet's Subtotal command or a pivot table puts under each group, and under the groups of those.
 * Sums happen by chance, so it takes two groups that add up.
 */
export function findSubtotals(body: BodyRows): number[] {
  const called = rowsCalledTotal(body);
  if (called.length < 2) return [];
  const columns = body.kinds.flatMap((kind, column) => (isValueKind(kind) ? [body.columnAt(column)] : []));
  const found = new Set<number>();
  let totals = addingUp(called, columns, found).filter((row) =>
    standsApart(body.rowAt(row), body.rowAt(row - 1)),
  );
  if (totals.length < 2) return [];
  for (let level = 0; level < MOST_LEVELS && totals.length > 0; level++) {
    for (const row of totals) found.add(row);
    totals = addingUp(
      called.filter((row) => !found.has(row)),
      columns,
      found,
    );
  }
  return [...found];
}
