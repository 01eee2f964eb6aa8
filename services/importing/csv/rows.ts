import Papa from 'papaparse';
import { chunksOf, type Chunk } from './chunks';

/** The rows of one chunk, and the line that each starts on. The last line is the one after them. */
interface RowBatch {
  rows: string[][];
  lines: number[];
  done: number;
}

function parseChunk({ plain, quoted }: Chunk, delimiter: string, firstLine: number): Omit<RowBatch, 'done'> {
  const rows = Papa.parse<string[]>(plain, { delimiter, newline: '\n', fastMode: true }).data;
  if (plain.endsWith('\n')) rows.pop();
  const allQuoted = quoted.join(delimiter);
  const [contents = []] = allQuoted.includes('""')
    ? Papa.parse<string[]>(allQuoted, { delimiter, newline: '\n' }).data
    : [quoted.map((cell) => cell.slice(1, -1))];
  const hasTallRows = allQuoted.includes('\n');

  let next = 0;
  let line = firstLine;
  const lines = rows.map((cells) => {
    const start = line++;
    for (let at = cells.indexOf('"'); at !== -1; at = cells.indexOf('"', at + 1)) {
      const content = contents[next++] ?? '';
      cells[at] = content;
      if (hasTallRows) line += content.split('\n').length - 1;
    }
    return start;
  });
  return { rows, lines: lines.concat(line) };
}

export function* rowBatchesOf(text: string, separator: string): Generator<RowBatch, undefined> {
  let line = 1;
  for (const chunk of chunksOf(text, separator)) {
    const batch = parseChunk(chunk, separator, line);
    line = batch.lines.at(-1) ?? line;
    yield { ...batch, done: chunk.end / text.length };
  }
  return undefined;
}
