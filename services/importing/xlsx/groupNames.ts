import { cellText } from '../cells';
import { headerKey, oneLine, type FoundTable, type SourceColumn } from '../table';
import { rowFrom } from './sheetCells';
import type { SheetGrid } from './sheetGrid';

/** Under a header of two tiers, a name that repeats takes its group's: "2023 Units" and "2024 Units". */
export function withGroupNames({ columns, layout }: FoundTable, grid: SheetGrid): SourceColumn[] {
  const upperTier = grid.rowAt(rowFrom(grid, layout.headerLine ?? 0) - 1).map(cellText);
  const named = columns.map((column) => {
    const repeats = columns.some((other) => other !== column && other.header === column.header);
    // A group's name stands over its first column.
    const group = upperTier.slice(0, column.position).findLast(Boolean);
    if (!column.header || !repeats || !group) return column;
    const header = oneLine(`${group} ${column.header}`);
    return { ...column, header, key: header };
  });
  const areDistinct = new Set(named.map(({ key }) => headerKey(key))).size === named.length;
  return areDistinct ? named : columns;
}
