import { parseLines, parseStrayQuotes } from './quotes';

export const CHUNK_LENGTH = 32_768;
/** In lines. */
const LONGEST_STRAY_ROW = 20;
const LINE_END = /\r\n?|\n/g;

interface ParsedRows {
  rows: string[][];
  /** For each row, the line that it starts on. */
  lines: number[];
}

interface RowBatch extends ParsedRows {
  /** Where these rows end in the text. */
  end: number;
  /** Set on the last batch of a text that cannot be read to its end. */
  unclosedLine?: number;
}

function endOfLine(text: string, from: number): number {
  LINE_END.lastIndex = from;
  return LINE_END.test(text) ? LINE_END.lastIndex : text.length;
}

function countOf(part: string, text: string): number {
  let count = 0;
  for (let at = text.indexOf(part); at !== -1; at = text.indexOf(part, at + 1)) count++;
  return count;
}

/** The rows of whole lines, up to the first with a fault in its quotes. */
function parseChunk(
  chunk: string,
  separator: string,
  firstLine: number,
): ParsedRows & { nextLine: number; fault: string | undefined } {
  const lineFeeds = countOf('\n', chunk);
  const returns = countOf('\r', chunk);
  const isCrLf = lineFeeds === returns && countOf('\r\n', chunk) === returns;
  // papaparse takes one kind of line end. Those inside cells get their own kind back.
  const uniform = isCrLf || returns === 0 ? chunk : chunk.replace(LINE_END, '\n');
  const { data, errors } = parseLines(uniform, separator, isCrLf ? '\r\n' : '\n');
  // Without a fault, only the empty row after the last line end is left off.
  const rows = data.slice(0, errors[0]?.row ?? -1);
  const cellsMaySpanLines = uniform !== chunk || rows.length !== lineFeeds || !chunk.endsWith('\n');
  const lineEnds = cellsMaySpanLines ? (chunk.match(LINE_END) ?? []) : [];

  let line = firstLine;
  // Each line end inside a cell also moves `line` on.
  const restoreLineEnds = (cell: string): string =>
    cell.replace(/\r?\n/g, () => lineEnds[line++ - firstLine] ?? '');
  const lines = rows.map((cells, index) => {
    const start = line;
    if (cellsMaySpanLines && cells.join('').includes('\n')) rows[index] = cells.map(restoreLineEnds);
    line++;
    return start;
  });
  return { rows, lines, nextLine: line, fault: errors[0]?.code };
}

/** The row that starts at `start` and has stray quotes. Another of its cells may span lines. */
function readStrayRow(
  text: string,
  start: number,
  separator: string,
): { cells: string[]; end: number; lineCount: number } | undefined {
  let end = start;
  for (let lineCount = 1; end < text.length && lineCount <= LONGEST_STRAY_ROW; lineCount++) {
    end = endOfLine(text, end);
    const rowText = text.slice(start, end).replace(LINE_END, '\n').replace(/\n$/, '');
    const cells = parseStrayQuotes(rowText, separator);
    if (cells) return { cells, end, lineCount };
  }
  return undefined;
}

function skipLines(text: string, from: number, count: number): number {
  let end = from;
  for (let skipped = 0; skipped < count; skipped++) end = endOfLine(text, end);
  return end;
}

/** Parses a text in chunks of whole lines. A row with stray quotes is read by itself, and parsing goes on after it. */
export function* rowBatchesOf(text: string, separator: string, firstLine = 1): Generator<RowBatch, void> {
  let start = 0;
  let line = firstLine;
  let chunkLength = CHUNK_LENGTH;
  while (start < text.length) {
    const end = endOfLine(text, start + chunkLength);
    const { rows, lines, nextLine, fault } = parseChunk(text.slice(start, end), separator, line);
    start = fault ? skipLines(text, start, nextLine - line) : end;
    line = nextLine;

    const endsInsideCell = fault === 'MissingQuotes' && end < text.length;
    if (!fault) {
      chunkLength = Math.min(chunkLength * 2, CHUNK_LENGTH);
    } else if (endsInsideCell) {
      // The next chunk starts at that cell's row, and must be longer if the row filled this one.
      if (rows.length === 0) chunkLength *= 2;
    } else {
      const row = readStrayRow(text, start, separator);
      if (!row) return yield { rows, lines, end: start, unclosedLine: line };
      rows.push(row.cells);
      lines.push(line);
      start = row.end;
      line += row.lineCount;
      // The next line may have the same fault, and all that is parsed beyond it is wasted.
      chunkLength = 1;
    }
    yield { rows, lines, end: start };
  }
}
