import { isSameKind, isValueKind, kindOf } from '../cellKinds';
import { countFilled, extentOf, isBlank } from '../cells';
import { excerpt, type LeftOutReason } from '../messages';
import type { LeftOutLines } from '../table';
import { ONLY_TOTAL } from './closingWords';
import type { Grid } from './grid';
import type { Head } from './head';
import { isSameRow } from './rowRoles';
import type { Section } from './sections';

/** Empty surplus cells are harmless, unless a value stands one column to the right of its kind. */
function hasTooManyCells(cells: readonly string[], { headers, kinds, usualLength }: Head): boolean {
  if (extentOf(cells) > (extentOf(headers) || headers.length)) return true;
  const isShifted = (cell: string, column: number): boolean => {
    const kind = kindOf(cell);
    const isTelling = isValueKind(kind) || (kind === 'text' && isValueKind(kinds[column]));
    return isTelling && !isSameKind(kind, kinds[column]) && isSameKind(kind, kinds[column - 1]);
  };
  return cells.length > usualLength && cells.some(isShifted);
}

/** Says why a row of the grid is not data, where that shows without a look at the whole table. */
export function createRowJudge(
  { columns: [firstCells = [], secondCells = []], lengths, lines, rowAt }: Grid,
  { from, to }: Section,
  head: Head,
): (row: number) => LeftOutReason | undefined {
  const { headers, kinds, firstDataLine, lastUnitsLine } = head;
  const isDated = kinds[0] === 'date';
  const repeatsHeader = (row: number): boolean =>
    secondCells[row] === headers[1] && isSameRow(rowAt(row), headers);
  // A lone cell such as "Page 2" may stand above a repeated header.
  const isTitleOfRepeat = (row: number): boolean =>
    repeatsHeader(row + 1) &&
    countFilled(rowAt(row)) === 1 &&
    (isValueKind(kinds[0]) ? kindOf(firstCells[row] ?? '') === 'text' : countFilled(rowAt(row - 1)) === 0);

  return (row) => {
    const first = firstCells[row] ?? '';
    const line = lines[row] ?? 0;
    if (line < firstDataLine && row >= from) return 'aboveHeader';
    if (!first.trim() && rowAt(row).every(isBlank)) return 'emptyLines';
    if (row < from || row >= to) return 'otherTable';
    if (line <= lastUnitsLine) return 'unitsRow';
    if (isDated && ONLY_TOTAL.test(first)) return 'totalRow';
    if (repeatsHeader(row) || (!secondCells[row] && isTitleOfRepeat(row))) return 'repeatedHeader';
    return (lengths[row] ?? 0) > headers.length && hasTooManyCells(rowAt(row), head)
      ? 'tooManyCells'
      : undefined;
  };
}

export function toLeftOut(reason: LeftOutReason, cells: readonly string[], line: number): LeftOutLines {
  return { reason, line, lastLine: line, text: excerpt(cells.filter((cell) => !isBlank(cell)).join(' · ')) };
}
