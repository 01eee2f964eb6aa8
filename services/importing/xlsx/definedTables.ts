import { sumOf } from '@rowlark/core';
import { isSameKind, isValueKind, kindOf } from '../cellKinds';
import type { Grid } from '../grid/grid';
import type { Placement } from '../grid/gridTable';
import { commonKinds, sampleOf } from '../grid/sample';
import { headerKey, type KnownHeaders, type LeftOutLines, type TableChoice } from '../table';
import type { DefinedTable, SourceSheet } from './sheet';
import { rowFrom, type SheetCells } from './sheetCells';
import { columnsIn } from './sheetGrid';

function countCells(cells: SheetCells, table: DefinedTable): number {
  const [from, to] = [rowFrom(cells, table.firstLine), rowFrom(cells, table.lastLine + 1)];
  return sumOf(columnsIn(cells, table), ({ texts }) => texts.slice(from, to).filter(Boolean).length);
}

function countKnown(cells: SheetCells, table: DefinedTable, knownHeaders: KnownHeaders): number {
  const row = rowFrom(cells, table.firstLine);
  const known = columnsIn(cells, table).filter(({ texts }) => knownHeaders.has(headerKey(texts[row] ?? '')));
  return known.length > 1 ? known.length : 0;
}

/** The one with most of the class's names, or else the largest. None where most of the sheet lies outside them. */
export function likeliestTable(
  { cells, definedTables }: SourceSheet,
  knownHeaders: KnownHeaders,
): DefinedTable | undefined {
  const ranked = definedTables
    .map((table) => ({
      table,
      known: countKnown(cells, table, knownHeaders),
      size: countCells(cells, table),
    }))
    .sort((a, b) => b.known - a.known || b.size - a.size);
  const holdMost = sumOf(ranked, ({ size }) => size) * 2 >= sumOf(cells.filled, (count) => count);
  return holdMost ? ranked[0]?.table : undefined;
}

/** There is nothing to choose where one table takes all of a sheet's columns. */
export function tableChoices(
  { cells, definedTables }: SourceSheet,
  chosen: DefinedTable | undefined,
): TableChoice[] {
  const isAlone = definedTables.length === 1 && columnsIn(cells, chosen).length === columnsIn(cells).length;
  if (definedTables.length === 0 || (chosen && isAlone)) return [];
  const choices = definedTables.map((table) => ({
    layout: { range: table.reference, headerLine: undefined },
    name: table.name,
    rowCount: table.lastLine - table.firstLine + 1 - Number(table.hasHeader) - Number(table.hasTotal),
    isChosen: table === chosen,
  }));
  const rowCount = cells.filled.filter(Boolean).length;
  return [
    ...choices,
    { layout: { range: '', headerLine: undefined }, name: '', rowCount, isChosen: !chosen },
  ];
}

/** Rows that a program adds under a table do not become part of it. They show by their numbers and dates. */
function endOf(grid: Grid, table: DefinedTable, first: number): number {
  let end = rowFrom(grid, table.lastLine + (table.hasTotal ? 0 : 1));
  if (table.hasTotal) return end;
  const kinds = commonKinds(sampleOf(grid, Math.max(first + 1, end - 8), end));
  const goesOn = (cell: string, column: number): boolean =>
    isValueKind(kinds[column])
      ? isSameKind(kindOf(cell), kinds[column])
      : cell !== '' && !kinds.some(isValueKind);
  while (grid.rowAt(end).some(goesOn)) end++;
  return end;
}

export function placeDefinedTable(grid: Grid, table: DefinedTable): Omit<Placement, 'tables'> {
  const first = rowFrom(grid, table.firstLine);
  const to = endOf(grid, table, first);
  const start = { index: 0, isHeader: table.hasHeader, knownCount: 0 };
  return {
    section: { from: 0, to, title: table.name, sample: sampleOf(grid, first, to), start },
    tableCount: 1,
  };
}

/** Says what a line under a defined table is, where that is known better than "another table". */
export function withOwnReason(
  lines: LeftOutLines,
  table: DefinedTable,
  { definedTables }: SourceSheet,
): LeftOutLines {
  if (lines.reason !== 'otherTable') return lines;
  if (table.hasTotal && lines.line === table.lastLine) return { ...lines, reason: 'totalRow' };
  return definedTables.length === 1 ? { ...lines, reason: 'closingNote' } : lines;
}
