import Papa from 'papaparse';
import { chunksOf, type Chunk } from './chunks';

/** The rows of one chunk, and the line that each starts on. The last line is the one after them. */
interface RowBatch {
  rows: string[][];
  lines: number[];
  done: number;
}

function parseChunk(
  { plain, newline, quoted }: Chunk,
  delimiter: string,
  firstLine: number,
): Omit<RowBatch, 'done'> {
  const rows = Papa.parse<string[]>(plain, { delimiter, newline, fastMode: true }).data;
  if (plain.endsWith('\n')) rows.pop();
  const [contents = []] = quoted.some((cell) => cell.includes('"'))
    ? Papa.parse<string[]>(`"${quoted.join('","')}"`, { delimiter: ',', newline: '\n' }).data
    : [quoted];

  let next = 0;
  let line = firstLine;
  const lines = rows.map((cells) => {
    const start = line++;
    for (let at = cells.indexOf('"'); at !== -1; at = cells.indexOf('"', at + 1)) {
      const content = contents[next++] ?? '';
      cells[at] = content;
      if (content.includes('\n')) line += content.split('\n').length - 1;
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
