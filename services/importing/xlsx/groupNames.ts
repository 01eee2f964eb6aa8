import { cellText } from '../cells';
import { headerKey, oneLine, type FoundTable, type KnownHeaders, type SourceColumn } from '../table';
import { rowFrom } from './sheetCells';
import type { SheetGrid } from './sheetGrid';

/**
 * Under a header of two tiers, a name that repeats takes its group's: "2023 Units" and "2024 Units". A class that
 * knows them by their numbers, as "Units" and "Units (2)", gets those.
 */
export function withGroupNames(
  { columns, layout }: FoundTable,
  grid: SheetGrid,
  knownHeaders: KnownHeaders,
): SourceColumn[] {
  const repeated = columns.filter((column) =>
    columns.some((other) => other !== column && column.header && other.header === column.header),
  );
  if (repeated.every(({ key }) => knownHeaders.has(headerKey(key)))) return columns;

  const upperTier = grid.rowAt(rowFrom(grid, layout.headerLine ?? 0) - 1).map(cellText);
  const named = columns.map((column) => {
    // A group's name stands over its first column.
    const group = upperTier.slice(0, column.position).findLast(Boolean);
    if (!group || !repeated.includes(column)) return column;
    const header = oneLine(`${group} ${column.header}`);
    return { ...column, header, key: header };
  });
  const areDistinct = new Set(named.map(({ key }) => headerKey(key))).size === named.length;
  return areDistinct ? named : columns;
}
