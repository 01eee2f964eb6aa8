import { isSameKind, isValueKind, type CellKind } from '../cellKinds';
import { isBlank } from '../cells';
import { SOURCE_NOTE } from './closingWords';
import { kindsBelow, type SampleRow } from './sample';

/**
 * Numbers that rise evenly are the names of columns, as in "Name, 1, 2, 3", "Sample, 400, 450, 500" and "Name,
 * 2023, 2024".
 */
function countsUp({ cells, kinds }: SampleRow): boolean {
  const numbers = cells.filter((_, column) => isValueKind(kinds()[column])).map(Number);
  const [first = NaN, second = NaN] = numbers;
  return (
    second > first &&
    (numbers.length > 2 || (kinds().includes('year') && second === first + 1)) &&
    numbers.every((number, step) => number === first + step * (second - first))
  );
}

/** Data has a number over numbers or a date over dates. A clear header has only names over them. */
export function roleOf(row: SampleRow, rows: readonly SampleRow[]): 'data' | 'header' | 'unclear' {
  let role: 'header' | 'unclear' = 'unclear';
  for (const [column, below] of kindsBelow(rows, row.index).entries()) {
    const kind = row.kinds()[column];
    if (!isValueKind(below)) continue;
    if (kind === below && !countsUp(row)) return 'data';
    if (kind === 'text' || kind === 'date') role = 'header';
  }
  return role;
}

/** A line about the file is no part of its table, as with "Exported by Ledger, version 2" and "Account:, Household". */
export function isAboutTheFile({ cells, extent }: SampleRow): boolean {
  const first = cells[0]?.trim() ?? '';
  return (SOURCE_NOTE.test(first) || first.endsWith(':')) && !cells[extent - 1]?.endsWith(':');
}

export function looksLikeTitle({ cells, filled }: SampleRow, next: SampleRow): boolean {
  const names = cells.filter((cell) => !isBlank(cell));
  const isGroupNames = new Set(names).size * 1.5 <= filled;
  return (filled === 1 && next.filled > 1) || isGroupNames || /^#.|:$/.test(names[0]?.trim() ?? '');
}

/** Names, all different, right above the first of a column of dates. Such a row cannot be data. */
export function startsSeries(row: SampleRow, rows: readonly SampleRow[]): boolean {
  return (
    row.filled > 1 &&
    new Set(row.cells.filter((_, column) => row.kinds()[column] === 'text')).size === row.extent &&
    rows.findIndex(({ kinds }, at) => at > row.index + 1 || kinds()[0] === 'date') === row.index + 1 &&
    kindsBelow(rows, row.index).filter(isValueKind).length > 1
  );
}

/** Where two downloads were joined, the second header may still have its byte order mark. */
export function isSameRow(first: readonly string[], second: readonly string[]): boolean {
  const bare = (cells: readonly string[]): string => cells.join().replace(/[\ufeff"]/g, '');
  return bare(first) === bare(second);
}

/** Whether a row could be one of those that have these kinds. Among numbers or dates, text may be missing. */
export function hasKinds(row: SampleRow, kinds: readonly CellKind[]): boolean {
  const own = row.kinds();
  const matters = (kind: CellKind): boolean => isValueKind(kind) || !kinds.some(isValueKind);
  return (
    own.length === kinds.length && kinds.every((kind, at) => !matters(kind) || isSameKind(kind, own[at]))
  );
}
