import { cleanText, LIMITS } from '@rowlark/core';
import type { Steps } from '../../steps';
import { ImportError } from '../messages';
import { checkTableSize } from '../table';
import { rowBatchesOf } from './rows';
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

function usualWidth(rows: readonly string[][]): number {
  const lengths = rows.map(({ length }) => length).filter((length) => length > 1);
  const median = lengths.sort((a, b) => a - b)[lengths.length >> 1] ?? 0;
  return Math.max(2, Math.min(median, LIMITS.importColumns));
}

function isSparse(cells: readonly string[]): boolean {
  let filled = 0;
  for (let at = 0; at < cells.length && filled < 2; at++) if (cells[at]?.trim()) filled++;
  return filled < 2;
}

export function* readGrid(text: string, separator: string, firstLine: number): Steps<Grid> {
  let columnParts: string[][][] = [];
  const longRows = new Map<number, string[]>();
  const sparseRows: number[] = [];
  const lengths: number[] = [];
  const lines: number[] = [];
  let [start, isClean] = [0, true];

  for (const batch of rowBatchesOf(text, separator, firstLine)) {
    if (batch.unclosedLine) throw new ImportError({ code: 'unclosedQuote', line: batch.unclosedLine });
    const chunk = text.slice(start, batch.end);
    // One row stands for a chunk of empty lines, so that millions of those take no room.
    const from = chunk.trim() === '' ? -1 : 0;
    const rows = batch.rows.slice(from);
    if (lines.length === 0) columnParts = Array.from({ length: usualWidth(rows) }, () => []);
    const width = columnParts.length;
    lines.push(...batch.lines.slice(from));
    checkTableSize(lines.length, width);
    rows.forEach((cells) => {
      if (isSparse(cells)) sparseRows.push(lengths.length);
      if (cells.length > width) longRows.set(lengths.length, cells);
      lengths.push(cells.length);
    });
    columnParts.forEach((parts, column) => parts.push(rows.map((cells) => cells[column] ?? '')));
    isClean &&= cleanText(chunk) === chunk;
    start = batch.end;
    yield start / text.length;
  }

  const columns: string[][] = [];
  for (const parts of columnParts) {
    columns.push(([] as string[]).concat(...parts));
    yield 1;
  }
  const rowAt = (row: number): string[] =>
    longRows.get(row) ?? columns.slice(0, lengths[row] ?? 0).map((cells) => cells[row] ?? '');
  return { columns, lengths, lines, rowAt, sparseRows, isClean };
}
