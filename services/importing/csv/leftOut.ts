import { isValueKind, kindOf } from '../cellKinds';
import { isBlank } from '../cells';
import { excerpt, type LeftOutReason } from '../messages';
import type { LeftOutLines } from '../table';
import type { Head } from './head';

type Judge = (cells: readonly string[], line: number) => LeftOutReason | undefined;

/** Nothing but names, two or more where this table has numbers or dates, and not just a row with unreadable cells. */
function headsAnotherTable(cells: readonly string[], { headers, kinds }: Head): boolean {
  if (cells.length === headers.length && !isValueKind(kinds[0])) return false;
  if (cells.some((cell) => isValueKind(kindOf(cell)))) return false;
  const overValues = cells.filter((_, column) => isValueKind(kinds[column])).map(kindOf);
  return overValues[0] === 'text' && overValues[1] === 'text';
}

/** Where two downloads were joined, the second header may still have its byte order mark. */
function repeatsHeader(cells: readonly string[], { headers }: Head): boolean {
  const bare = (row: readonly string[]): string => row.join().replace(/[\ufeff"]/g, '');
  return headers.length > 1 && bare(cells) === bare(headers);
}

/** Says why a row is not data. It must be shown the rows in file order. */
export function createRowJudge(head: Head): Judge {
  const { headers, firstDataLine, lastUnitsLine } = head;
  let lastEmptyLine = -Infinity;
  let isInOtherTable = false;

  return (cells, line) => {
    if (line < firstDataLine) return 'aboveHeader';
    if (!cells[0]?.trim() && cells.every(isBlank)) {
      lastEmptyLine = line;
      return 'emptyLines';
    }
    if (line <= lastUnitsLine) return 'unitsRow';
    if (cells[1] === headers[1] && repeatsHeader(cells, head)) {
      isInOtherTable = false;
      return 'repeatedHeader';
    }
    // A title may stand between the empty line and the next header.
    if (line - lastEmptyLine < 3) isInOtherTable ||= headsAnotherTable(cells, head);
    return isInOtherTable ? 'otherTable' : undefined;
  };
}

/** Lists a line as left out. A run of empty lines is one entry. */
export function leaveOut(
  leftOut: LeftOutLines[],
  reason: LeftOutReason,
  cells: readonly string[],
  line: number,
): void {
  const text = excerpt(cells.filter((cell) => !isBlank(cell)).join(' · '));
  const last = leftOut.at(-1);
  if (text === '' && last?.text === '' && last.lastLine === line - 1) last.lastLine = line;
  else leftOut.push({ reason, line, lastLine: line, text });
}
