import { SEPARATORS } from '@rowlark/core';
import { isBlank } from '../cells';
import { excerpt, type LeftOutReason } from '../messages';
import type { Steps } from '../steps';
import { checkTableSize, toSourceColumns, type LayoutChoices, type LeftOutLines, type Table } from '../table';
import { findFooter } from './footer';
import { isUnitsRow } from './header';
import { extentOf, visitRows } from './rows';
import { kindsBelow, type CellKind } from './sample';
import { findSeparator, splitWith, type Split } from './separator';

const SEPARATOR_LINE = /^"?sep=(.)"?[,;\t]*(?=[\r\n])/i;
const MARKDOWN_RULE = /^[|: ]*---[-|: ]*$/;

interface Head {
  /** 0 without a header. */
  headerLine: number;
  headers: string[];
  firstDataLine: number;
  unitsLine: number | undefined;
  kinds: CellKind[];
}

function readHead({ rows, start }: Split, chosenLine: number | undefined): Head {
  const index = chosenLine
    ? rows.findLastIndex(({ line }, at) => at === 0 || line <= chosenLine)
    : start.index;
  const { line = 1, cells = [] } = rows[index] ?? {};
  const kinds = kindsBelow(rows, index);
  if (chosenLine === 0 || (chosenLine === undefined && !start.isHeader)) {
    return { headerLine: 0, headers: cells.map(() => ''), firstDataLine: line, unitsLine: undefined, kinds };
  }
  const next = rows[index + 1];
  const hasUnits = isUnitsRow(rows, index + 1) || MARKDOWN_RULE.test(next?.cells.join('|') ?? '');
  return {
    headerLine: line,
    headers: cells,
    firstDataLine: line + 1,
    unitsLine: hasUnits ? next?.line : undefined,
    kinds,
  };
}

function reasonToLeaveOut(cells: readonly string[], line: number, head: Head): LeftOutReason | undefined {
  if (line < head.firstDataLine) return 'aboveHeader';
  if (line === head.unitsLine) return 'unitsRow';
  if (cells.every(isBlank)) return 'emptyLines';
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

export function* readCsvTable(
  source: string,
  layout: LayoutChoices,
  knownHeaders: ReadonlySet<string>,
): Steps<Table> {
  const [separatorLine = '', named] = SEPARATOR_LINE.exec(source) ?? [];
  const text = source.slice(separatorLine.length);
  const given = layout.separator ?? SEPARATORS.find((separator) => separator === named);
  const split = given ? splitWith(text, given, knownHeaders) : findSeparator(text, knownHeaders);
  const head = readHead(split, layout.headerLine);
  const { headers, headerLine } = head;
  const width = headers.length;
  const namedWidth = extentOf(headers) || width;
  checkTableSize(0, width);

  const kept = new Set(layout.keptLines);
  const columns = headers.map((): string[] => []);
  const lines: number[] = [];
  const skippedLines: number[] = [];
  const leftOut: LeftOutLines[] = [];
  yield* visitRows(text, split.separator, (cells, line) => {
    if (line === headerLine || (line === 1 && separatorLine)) return;
    const reason = reasonToLeaveOut(cells, line, head);
    if (reason && !kept.has(line)) leaveOut(leftOut, reason, cells, line);
    else if (cells.length > width && extentOf(cells) > namedWidth) skippedLines.push(line);
    else {
      checkTableSize(lines.push(line), width);
      for (let column = 0; column < width; column++) columns[column]?.push(cells[column] ?? '');
    }
  });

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
