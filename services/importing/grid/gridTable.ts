import { asPart, type Steps } from '../../async/steps';
import {
  toSourceColumns,
  type FoundTable,
  type KnownHeaders,
  type LayoutChoices,
  type TableChoice,
} from '../table';
import { columnsOf, readBody } from './body';
import type { Grid } from './grid';
import { readHead } from './head';
import { chooseSection, toSections, type Section } from './sections';
import { findTableBreaks } from './tableBreaks';

/** The part of a grid to read, among how many, and the others to offer. */
export interface Placement {
  section: Section;
  tableCount: number;
  tables: TableChoice[];
}

export function* placeTable(grid: Grid, layout: LayoutChoices, knownHeaders: KnownHeaders): Steps<Placement> {
  const breaks = layout.tableCount === 1 ? [] : yield* asPart(0, 2, findTableBreaks(grid));
  const sections = yield* asPart(1, 2, toSections(grid, breaks, knownHeaders));
  return { ...chooseSection(grid, sections, layout.headerLine), tableCount: sections.length };
}

/** Parts a table's header and rows from the lines around them. `rows` are the rows of the grid that it holds. */
export function* readGridTable(
  grid: Grid,
  { section, tableCount, tables }: Placement,
  layout: LayoutChoices,
  knownHeaders: KnownHeaders,
): Steps<{ table: FoundTable; rows: number[] }> {
  const head = readHead(section, knownHeaders);
  const { headers, headerLine, usualLength } = head;
  const { rows, leftOut } = yield* asPart(0, 2, readBody(grid, section, head, layout));
  const columns = yield* asPart(1, 2, columnsOf(grid, rows, headers.length, layout.separator ?? ' '));
  const lineOf = (row: number): number => grid.lines[row] ?? 0;
  const isUneven = (row: number): boolean =>
    grid.lengths[row] !== usualLength && grid.lengths[row] !== headers.length;
  const table = {
    layout: { separator: layout.separator, headerLine, tableCount },
    columns: toSourceColumns(
      columns.map((cells, column) => ({ header: headers[column] ?? '', cells, isClean: grid.isClean })),
      grid.margin,
    ),
    lines: rows.map(lineOf),
    leftOut,
    unevenLines: rows.filter(isUneven).map(lineOf),
    tables: tables.map((choice) => (choice.isChosen ? { ...choice, rowCount: rows.length } : choice)),
  };
  return { table, rows };
}
