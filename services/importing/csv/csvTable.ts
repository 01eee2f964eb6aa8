import { cleanText } from '@rowlark/core';
import type { Steps } from '../../steps';
import { extentOf } from '../cells';
import {
  checkTableSize,
  toSourceColumns,
  type KnownHeaders,
  type LayoutChoices,
  type LeftOutLines,
  type Table,
} from '../table';
import { findFooter } from './footer';
import { readHead } from './head';
import { createRowJudge, leaveOut } from './leftOut';
import { rowBatchesOf } from './rows';
import { findSeparator, splitWith } from './separator';

const SEPARATOR_LINE = /^(?:"(?=sep=."))?sep=([\t -!#-~])"?[,;\t]*(?=[\r\n])/i;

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
  const { separator } = split;
  const { headers, headerLine } = head;
  const width = headers.length;
  const namedWidth = extentOf(headers) || width;
  checkTableSize(0, width);

  const reasonToLeaveOut = createRowJudge(head);
  const kept = new Set(layout.keptLines);
  const columnParts = headers.map((): string[][] => []);
  const lines: number[] = [];
  const leftOut: LeftOutLines[] = [];
  for (const batch of rowBatchesOf(text, separator)) {
    const rows = batch.rows.filter((cells, index) => {
      const line = batch.lines[index] ?? 0;
      if (line === headerLine || (line === 1 && separatorLine)) return false;
      const isTooLong = cells.length > width && extentOf(cells) > namedWidth;
      const reason = reasonToLeaveOut(cells, line) ?? (isTooLong ? 'tooManyCells' : undefined);
      if (reason && !kept.has(line)) {
        leaveOut(leftOut, reason, cells, line);
        return false;
      }
      if (isTooLong) cells.push(cells.splice(namedWidth - 1).join(separator));
      return lines.push(line);
    });
    checkTableSize(lines.length, width);
    // This pads short rows, and drops the empty surplus of long ones.
    columnParts.forEach((parts, column) => parts.push(rows.map((cells) => cells[column] ?? '')));
    yield batch.done;
  }

  const columns = columnParts.map((parts) => ([] as string[]).concat(...parts));
  const lastGap = leftOut.findLast(
    ({ reason, line }) => reason === 'emptyLines' && line < (lines.at(-1) ?? 0),
  );
  const rowAfterGap = lastGap && lines.findLastIndex((line) => line < lastGap.line) + 1;
  const rowCount = lines.length;
  findFooter({ ...head, text, separator, columns, rowAfterGap }).forEach((reason, fromEnd) => {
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

  const isClean = cleanText(text) === text;
  return {
    layout: { separator, headerLine },
    columns: toSourceColumns(
      columns.map((cells, column) => ({ header: headers[column] ?? '', cells, isClean })),
    ),
    lines,
    leftOut: leftOut.sort((a, b) => a.line - b.line),
    jsonTables: [],
  };
}
