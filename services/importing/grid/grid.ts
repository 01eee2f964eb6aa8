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
}

export function rowsBetween({ rowAt }: NumberedRows, from: number, to: number): string[][] {
  return Array.from({ length: to - from }, (_, index) => rowAt(from + index));
}
