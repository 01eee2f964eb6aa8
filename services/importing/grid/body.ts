import { inBatches, type Steps } from '../../async/steps';
import { extentOf } from '../cells';
import type { LeftOutReason } from '../messages';
import { checkTableSize, type LayoutChoices, type LeftOutLines } from '../table';
import { findFooter, type BodyRows } from './footer';
import type { Grid } from './grid';
import type { Head } from './head';
import { createRowJudge, toLeftOut } from './leftOut';
import type { Section } from './sections';
import { findSubtotals } from './subtotals';

/** A line that looks like one of these could be data all the same, so a plan's `leavesOut` says which of them apply. */
const GUESSES: readonly LeftOutReason[] = ['unitsRow', 'totalRow', 'closingNote'];

/** Every row of a grid but the header is in one of `rows` and `leftOut`. */
interface Body {
  rows: number[];
  leftOut: LeftOutLines[];
}

type LeftOutTest = (reason: LeftOutReason, line: number) => boolean;

function* judgeRows(grid: Grid, section: Section, head: Head, isLeftOut: LeftOutTest): Steps<Body> {
  const { lines, rowAt } = grid;
  const judge = createRowJudge(grid, section, head);
  const rows: number[] = [];
  const leftOut: LeftOutLines[] = [];
  let lastEmptyRow = NaN;
  yield* inBatches(lines.length, (from, to) => {
    for (let row = from; row < to; row++) {
      const line = lines[row] ?? 0;
      if (line === head.headerLine) continue;
      const reason = judge(row);
      if (!reason || !isLeftOut(reason, line)) {
        rows.push(row);
        continue;
      }
      const entry = toLeftOut(reason, rowAt(row), line);
      const emptyRun = entry.text === '' && lastEmptyRow === row - 1 ? leftOut.at(-1) : undefined;
      if (emptyRun) emptyRun.lastLine = line;
      else leftOut.push(entry);
      if (entry.text === '') lastEmptyRow = row;
    }
  });
  return { rows, leftOut };
}

/** Leaves out the rows that only the whole table shows to be no data. */
function leaveOutTotalsAndNotes(body: Body, grid: Grid, { kinds }: Head, isLeftOut: LeftOutTest): void {
  const lineOf = (row = 0): number => grid.lines[row] ?? 0;
  const asBodyRows = (rows: readonly number[]): BodyRows => ({
    rowCount: rows.length,
    rowAt: (index) => grid.rowAt(rows[index] ?? -1),
    columnAt: (column) => columnOf(grid, rows, column),
    kinds,
  });
  const subtotals = findSubtotals(asBodyRows(body.rows)).map((index) => body.rows[index] ?? 0);
  const reasons = new Map<number, LeftOutReason>(subtotals.map((row) => [row, 'totalRow']));

  const rows = reasons.size > 0 ? body.rows.filter((row) => !reasons.has(row)) : body.rows;
  const lastLine = lineOf(rows.at(-1));
  const lastGap = body.leftOut.findLast(({ reason, line }) => reason === 'emptyLines' && line < lastLine);
  const rowAfterGap = lastGap ? rows.findLastIndex((row) => lineOf(row) < lastGap.line) + 1 : 0;
  findFooter({ ...asBodyRows(rows), rowAfterGap }).forEach((reason, fromEnd) =>
    reasons.set(rows.at(-1 - fromEnd) ?? 0, reason),
  );

  for (const [row, reason] of reasons) {
    if (isLeftOut(reason, lineOf(row))) body.leftOut.push(toLeftOut(reason, grid.rowAt(row), lineOf(row)));
    else reasons.delete(row);
  }
  if (reasons.size > 0) body.rows = body.rows.filter((row) => !reasons.has(row));
  body.leftOut.sort((a, b) => a.line - b.line);
}

function columnOf({ columns, lengths, rowAt }: Grid, rows: readonly number[], column: number): string[] {
  const cells = columns[column];
  if (!cells) return rows.map((row) => ((lengths[row] ?? 0) > column && rowAt(row)[column]) || '');
  const [first = 0] = rows;
  const isUnbroken = rows.at(-1) === first + rows.length - 1;
  return isUnbroken ? cells.slice(first, first + rows.length) : rows.map((row) => cells[row] ?? '');
}

/** A row with too many cells that was taken back in keeps its surplus in the last column. */
export function* columnsOf(
  grid: Grid,
  rows: readonly number[],
  width: number,
  separator: string,
): Steps<string[][]> {
  checkTableSize(rows.length, width);
  const columns: string[][] = [];
  for (let column = 0; column < width; column++) {
    columns.push(columnOf(grid, rows, column));
    yield column / width;
  }
  const last = columns.at(-1) ?? [];
  rows.forEach((row, index) => {
    if ((grid.lengths[row] ?? 0) <= width) return;
    const cells = grid.rowAt(row);
    last[index] = cells.slice(width - 1, Math.max(width, extentOf(cells))).join(separator);
  });
  return columns;
}

export function* readBody(
  grid: Grid,
  section: Section,
  head: Head,
  { keptLines, leavesOut }: LayoutChoices,
): Steps<Body> {
  const kept = new Set(keptLines);
  const isLeftOut: LeftOutTest = (reason, line) =>
    !kept.has(line) && (!leavesOut || leavesOut.includes(reason) || !GUESSES.includes(reason));
  const body = yield* judgeRows(grid, section, head, isLeftOut);
  leaveOutTotalsAndNotes(body, grid, head, isLeftOut);
  return body;
}
