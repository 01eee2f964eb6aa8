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
  const [lineFeeds, returns] = [countOf('\n', chunk), countOf('\r', chunk)];
  const isCrLf = lineFeeds === returns && countOf('\r\n', chunk) === returns;
  // papaparse takes one kind of line end. Those inside cells get their own kind back.
  const uniform = isCrLf || returns === 0 ? chunk : chunk.replace(LINE_END, '\n');
  const { data, errors } = parseLines(uniform, separator, isCrLf ? '\r\n' : '\n');
  const rows = data.slice(0, errors[0]?.row ?? -1);
  const hasLongCells = uniform !== chunk || rows.length !== lineFeeds || !chunk.endsWith('\n');
  const lineEnds = (hasLongCells && chunk.match(LINE_END)) || [];

  let line = firstLine;
  const restore = (cell: string): string => cell.replace(/\r?\n/g, () => lineEnds[line++ - firstLine] ?? '');
  const lines = rows.map((cells, index) => {
    const start = line;
    if (hasLongCells && cells.join('').includes('\n')) rows[index] = cells.map(restore);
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
  for (let [end, lineCount] = [start, 1]; end < text.length && lineCount <= LONGEST_STRAY_ROW; lineCount++) {
    end = endOfLine(text, end);
    const cells = parseStrayQuotes(
      text.slice(start, end).replace(LINE_END, '\n').replace(/\n$/, ''),
      separator,
    );
    if (cells) return { cells, end, lineCount };
  }
  return undefined;
}

export function* rowBatchesOf(text: string, separator: string, firstLine = 1): Generator<RowBatch, void> {
  let [start, line, length] = [0, firstLine, CHUNK_LENGTH];
  while (start < text.length) {
    const end = endOfLine(text, start + length);
    const { rows, lines, nextLine, fault } = parseChunk(text.slice(start, end), separator, line);
    if (fault) for (; line < nextLine; line++) start = endOfLine(text, start);
    else [start, line] = [end, nextLine];

    if (!fault) length = Math.min(length * 2, CHUNK_LENGTH);
    // The chunk ended inside a cell.
    else if (fault === 'MissingQuotes' && end < text.length) length *= rows.length === 0 ? 2 : 1;
    else {
      const row = readStrayRow(text, start, separator);
      if (!row) return yield { rows, lines, end: start, unclosedLine: line };
      rows.push(row.cells);
      lines.push(line);
      // The next line may have the same fault, and all that is parsed beyond it is wasted.
      [start, line, length] = [row.end, line + row.lineCount, 1];
    }
    yield { rows, lines, end: start };
  }
}
