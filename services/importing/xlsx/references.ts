/** Lines count from 1, as a sheet shows them, and columns from 0. The last of each belongs to the range. */
export interface CellRange {
  firstLine: number;
  lastLine: number;
  firstColumn: number;
  lastColumn: number;
}

const BEFORE_A = 64;

/** "A" is 0 and "AA" is 26. */
export function columnIndexOf(letters: string): number {
  return (
    [...letters.toUpperCase()].reduce((index, letter) => index * 26 + letter.charCodeAt(0) - BEFORE_A, 0) - 1
  );
}

/** Reads "B4:E9", or "B4" for one cell. */
export function readRange(text = ''): CellRange | undefined {
  const [, left, top, right = left, bottom = top] =
    /^([A-Z]{1,3})(\d{1,9})(?::([A-Z]{1,3})(\d{1,9}))?$/i.exec(text.replaceAll('$', '')) ?? [];
  if (!left || !right) return undefined;
  return {
    firstLine: Number(top),
    lastLine: Number(bottom),
    firstColumn: columnIndexOf(left),
    lastColumn: columnIndexOf(right),
  };
}
