import type { Steps } from '../../steps';
import { isBlank } from '../cells';
import { excerpt, type LeftOutReason } from '../messages';
import {
  checkTableSize,
  toSourceColumns,
  type KnownHeaders,
  type LayoutChoices,
  type LeftOutLines,
  type Table,
} from '../table';
import { findFooter } from './footer';
import { readHead, type Head } from './head';
import { extentOf, rowBatchesOf } from './rows';
import { findSeparator, splitWith } from './separator';

const SEPARATOR_LINE = /^(?:"(?=sep=."))?sep=([\t -!#-~])"?[,;\t]*(?=[\r\n])/i;

function reasonToLeaveOut(cells: readonly string[], line: number, head: Head): LeftOutReason | undefined {
  if (line < head.firstDataLine) return 'aboveHeader';
  if (line === head.unitsLine) return 'unitsRow';
  if (!cells[0]?.trim() && cells.every(isBlank)) return 'emptyLines';
  const { headers } = head;
  return headers.length > 1 && cells[0] === headers[0] && cells.join() === headers.join()
    ? 'repeatedHeader'
    : undefined;
}

function leaveOut(
  leftOut: LeftOutLines[],
  reason: LeftOutReason,
  cells: readonly string[],
  line: number,
): void {
  const text = excerpt(cells.filter((cell) => !isBlank(cell)).join(' · '));
  const last = leftOut[leftOut.length - 1];
  if (text === '' && last?.text === '' && last.lastLine === line - 1) last.lastLine = line;
  else leftOut.push({ reason, line, lastLine: line, text });
}

/** Pads short rows, and drops the empty surplus of long ones. */
function appendRows(columns: readonly string[][], rows: readonly string[][]): void {
  const count = rows.length;
  columns.forEach((cells, column) => {
    for (let row = 0, at = cells.length; row < count; row++)
      cells[at++] = (rows[row] as string[])[column] ?? '';
  });
}

export function* readCsvTable(
  source: string,
  layout: LayoutChoices,
  knownHeaders: KnownHeaders,
): Steps<Table> {
  const hint = SEPARATOR_LINE.exec(source);
  const [separatorLine = '', named] = hint && !knownHeaders.has(`sep=${hint[1]}`) ? hint : [];
  // Old Windows programs end a file with Ctrl-Z.
  const text = source.slice(separatorLine.length, source.endsWith('\x1a') ? -1 : undefined);
  const given = layout.separator ?? named;
  const split = given ? splitWith(text, given, knownHeaders) : findSeparator(text, knownHeaders);
  const head = readHead(split, layout.headerLine, knownHeaders);
  const { headers, headerLine } = head;
  const width = headers.length;
  const namedWidth = extentOf(headers) || width;
  checkTableSize(0, width);

  const kept = new Set(layout.keptLines);
  const columns = headers.map((): string[] => []);
  const lines: number[] = [];
  const skippedLines: number[] = [];
  const leftOut: LeftOutLines[] = [];
  for (const batch of rowBatchesOf(text, split.separator)) {
    const rows = batch.rows.filter((cells, index) => {
      const line = batch.lines[index] ?? 0;
      if (line === headerLine || (line === 1 && separatorLine)) return false;
      const reason = reasonToLeaveOut(cells, line, head);
      if (reason && !kept.has(line)) leaveOut(leftOut, reason, cells, line);
      else if (cells.length > width && extentOf(cells) > namedWidth) skippedLines.push(line);
      else return lines.push(line);
      return false;
    });
    checkTableSize(lines.length, width);
    appendRows(columns, rows);
    yield batch.done;
  }

  const lastGap = leftOut.findLast(
    ({ reason, line }) => reason === 'emptyLines' && line < (lines.at(-1) ?? 0),
  );
  const rowAfterGap = lastGap && lines.findLastIndex((line) => line < lastGap.line) + 1;
  const rowCount = lines.length;
  findFooter({ columns, kinds: head.kinds, rowAfterGap }).forEach((reason, fromEnd) => {
    const row = rowCount - 1 - fromEnd;
    const line = lines[row] ?? 0;
    if (kept.has(line)) return;
    lines.splice(row, 1);
    leaveOut(
      leftOut,
      reason,
      columns.flatMap((cells) => cells.splice(row, 1)),
      line,
    );
  });

  return {
    layout: { separator: split.separator, headerLine },
    columns: toSourceColumns(columns.map((cells, column) => ({ header: headers[column] ?? '', cells }))),
    lines,
    leftOut: leftOut.sort((a, b) => a.line - b.line),
    skippedLines,
    jsonTables: [],
  };
}
