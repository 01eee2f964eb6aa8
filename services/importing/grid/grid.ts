import { isBlank } from '../cells';
import type { NumberedRows } from './sample';

/** Every row of a file. The cells are kept by column, since an array for each row costs much time and room. */
export interface Grid extends NumberedRows {
  /** As many as a usual row has cells, and two at least. Short rows are padded. */
  columns: string[][];
  /** How many cells each row has. */
  lengths: number[];
  /** The rows with fewer than two filled cells, such as titles and empty lines. */
  sparseRows: number[];
  /** `cleanText` would change none of them. */
  isClean: boolean;
  /** How many empty columns before these were left off. */
  margin?: number;
}

export function rowsBetween({ rowAt }: NumberedRows, from: number, to: number): string[][] {
  return Array.from({ length: to - from }, (_, index) => rowAt(from + index));
}

/** A sheet whose table starts in column C is saved with two empty cells before each row. */
export function withoutMargin(grid: Grid): Grid {
  const { columns, lengths, rowAt } = grid;
  const margin = Math.min(
    columns.findIndex((cells) => !cells.every(isBlank)),
    columns.length - 2,
  );
  if (margin <= 0) return grid;
  return {
    ...grid,
    margin,
    columns: columns.slice(margin),
    lengths: lengths.map((length) => Math.max(1, length - margin)),
    rowAt: (row) => rowAt(row).slice(margin),
  };
}
