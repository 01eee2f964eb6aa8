import { SAMPLE_ROWS, sampleOf, type SampleRow } from '../grid/sample';
import { CHUNK_LENGTH, rowBatchesOf } from './rows';

/** The top of a text as one separator splits it. */
export function sampleText(text: string, separator: string): SampleRow[] {
  const rows: string[][] = [];
  const lines: number[] = [];
  for (const batch of rowBatchesOf(text, separator)) {
    rows.push(...batch.rows);
    lines.push(...batch.lines);
    if (batch.end >= CHUNK_LENGTH || rows.length >= SAMPLE_ROWS) break;
  }
  return sampleOf({ lines, rowAt: (row) => rows[row] ?? [] }, 0, rows.length);
}
