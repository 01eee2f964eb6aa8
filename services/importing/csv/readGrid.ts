import { cleanText, concatenate, LIMITS } from '@rowlark/core';
import type { Steps } from '../../async/steps';
import type { Grid } from '../grid/grid';
import { ImportError } from '../messages';
import { checkTableSize } from '../table';
import { rowBatchesOf } from './rows';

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
  let start = 0;
  let isClean = true;

  for (const batch of rowBatchesOf(text, separator, firstLine)) {
    if (batch.unclosedLine) throw new ImportError({ code: 'unclosedQuote', line: batch.unclosedLine });
    const chunk = text.slice(start, batch.end);
    // One row stands for a chunk of empty lines, so that millions of those take no room.
    const firstKept = chunk.trim() === '' ? batch.rows.length - 1 : 0;
    const rows = batch.rows.slice(firstKept);
    if (lines.length === 0) columnParts = Array.from({ length: usualWidth(rows) }, () => []);
    const width = columnParts.length;
    lines.push(...batch.lines.slice(firstKept));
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
    columns.push(concatenate(parts));
    yield 1;
  }
  const rowAt = (row: number): string[] =>
    longRows.get(row) ?? columns.slice(0, lengths[row] ?? 0).map((cells) => cells[row] ?? '');
  return { columns, lengths, lines, rowAt, sparseRows, isClean };
}
