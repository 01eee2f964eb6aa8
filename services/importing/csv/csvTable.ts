import { asPart, type Steps } from '../../steps';
import { toSourceColumns, type KnownHeaders, type LayoutChoices, type Table } from '../table';
import { columnsOf, readBody } from './body';
import { readGrid } from './grid';
import { readHead } from './head';
import { chooseSection, toSections } from './sections';
import { findSeparator } from './separator';
import { findTableBreaks } from './tableBreaks';

const SEPARATOR_LINE = /^(?:"(?=sep=."))?sep=([\t -!#-~])"?[,;\t]*(?:\r\n?|\n)/i;

export function* readCsvTable(
  source: string,
  layout: LayoutChoices,
  knownHeaders: KnownHeaders,
): Steps<Table> {
  const hint = SEPARATOR_LINE.exec(source);
  const [separatorLine = '', named] = hint && !knownHeaders.has(`sep=${hint[1]}`) ? hint : [];
  // Old Windows programs end a file with Ctrl-Z.
  const text = source.slice(separatorLine.length, source.endsWith('\x1a') ? -1 : undefined);
  const separator = layout.separator ?? named ?? findSeparator(text, knownHeaders);

  const grid = yield* asPart(0, 2, readGrid(text, separator, separatorLine ? 2 : 1));
  const breaks = layout.tableCount === 1 ? [] : yield* asPart(4, 8, findTableBreaks(grid));
  const sections = yield* asPart(5, 8, toSections(grid, breaks, knownHeaders));
  const { section, tables } = chooseSection(grid, sections, layout.headerLine);
  const head = readHead(section, knownHeaders);
  const { headers, headerLine, usualLength } = head;

  const { rows, leftOut } = yield* asPart(6, 8, readBody(grid, section, head, layout));
  const columns = yield* asPart(7, 8, columnsOf(grid, rows, headers.length, separator));
  const lineOf = (row: number): number => grid.lines[row] ?? 0;
  const isUneven = (row: number): boolean =>
    grid.lengths[row] !== usualLength && grid.lengths[row] !== headers.length;
  return {
    layout: { separator, headerLine, tableCount: sections.length },
    columns: toSourceColumns(
      columns.map((cells, column) => ({ header: headers[column] ?? '', cells, isClean: grid.isClean })),
    ),
    lines: rows.map(lineOf),
    leftOut,
    unevenLines: rows.filter(isUneven).map(lineOf),
    tables: tables.map((table) => (table.isChosen ? { ...table, rowCount: rows.length } : table)),
  };
}
