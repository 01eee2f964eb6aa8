import { withProgress, type Steps } from '../../async/steps';
import { placeTable, readGridTable, type Placement } from '../grid/gridTable';
import { asList, type ImportNotice } from '../messages';
import type { FoundTable, KnownHeaders, LayoutChoices, SourceColumn } from '../table';
import { likeliestTable, placeDefinedTable, tableChoices, withOwnReason } from './definedTables';
import { withGroupNames } from './groupNames';
import type { SourceSheet } from './sheet';
import { rowFrom } from './sheetCells';
import { toGrid, type SheetGrid } from './sheetGrid';
import { withCellTypes } from './typedColumns';

const TALLEST_HEADER = 3;

/** In a header of two tiers, the names without a group are merged down, and the lower tier has them all. */
function* placeInGrid(
  grid: SheetGrid,
  { merges }: SourceSheet,
  layout: LayoutChoices,
  knownHeaders: KnownHeaders,
): Steps<Placement> {
  const found = yield* placeTable(grid, layout, knownHeaders);
  const { sample, start } = found.section;
  const { line = 0 } = sample[start.index] ?? {};
  const tall = merges.find(({ firstLine, lastLine }) => firstLine === line && lastLine > line);
  if (!tall || !start.isHeader || layout.headerLine !== undefined || tall.lastLine - line >= TALLEST_HEADER)
    return found;
  const hasLowerTier = grid.rowAt(rowFrom(grid, tall.lastLine)).some(Boolean);
  return hasLowerTier
    ? yield* placeTable(grid, { ...layout, headerLine: tall.lastLine }, knownHeaders)
    : found;
}

function noticesOf({ hiddenLines, uncalculatedLines }: SourceSheet, { lines }: FoundTable): ImportNotice[] {
  const hidden = hiddenLines.size > 0 ? lines.filter((line) => hiddenLines.has(line)) : [];
  const notices: ImportNotice[] = [];
  if (uncalculatedLines.size > 0) notices.push({ code: 'uncalculated', ...asList([...uncalculatedLines]) });
  if (hidden.length > 0) notices.push({ code: 'hiddenRows', ...asList(hidden) });
  return notices;
}

/** A sheet is read as its CSV file would be, unless it says itself where its table lies. */
export function* readSheetTable(
  sheet: SourceSheet,
  layout: LayoutChoices,
  knownHeaders: KnownHeaders,
): Steps<FoundTable> {
  const defined =
    layout.range === undefined
      ? likeliestTable(sheet, knownHeaders)
      : sheet.definedTables.find(({ reference }) => reference === layout.range);
  const grid = yield* toGrid(sheet.cells, defined);
  const placement =
    defined && layout.headerLine === undefined
      ? { ...placeDefinedTable(grid, defined), tables: [] }
      : yield* withProgress(1, placeInGrid(grid, sheet, layout, knownHeaders));
  const tables = placement.tables.length > 0 ? placement.tables : tableChoices(sheet, defined);
  const { table, rows } = yield* withProgress(
    1,
    readGridTable(grid, { ...placement, tables }, layout, knownHeaders),
  );

  const columns: SourceColumn[] = [];
  for (const column of withGroupNames(table, grid, knownHeaders)) {
    const source = grid.sources[column.position - 1];
    columns.push(source ? withCellTypes(column, source, rows) : column);
    yield 1;
  }
  return {
    ...table,
    columns,
    leftOut: defined ? table.leftOut.map((lines) => withOwnReason(lines, defined, sheet)) : table.leftOut,
    keptLines: layout.keptLines,
    notices: noticesOf(sheet, table),
  };
}
