import { parseLines, parseStrayQuotes } from './quotes';

export const CHUNK_LENGTH = 32_768;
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

/** The rows of whole lines, up to the first with a fault in its quotes. */
function parseChunk(
  chunk: string,
  separator: string,
  firstLine: number,
): ParsedRows & { nextLine: number; fault: string | undefined } {
  // papaparse takes one kind of line end. Those inside cells get their own kind back.
  const withLf = chunk.replaceAll('\r\n', '\n').replaceAll('\r', '\n');
  const { data, errors } = parseLines(withLf, separator);
  const rows = data.slice(0, errors[0]?.row ?? -1);
  const hasLongCells = rows.length < withLf.slice(0, -1).split('\n').length;
  const lineEnds = (hasLongCells && chunk.match(LINE_END)) || [];

  let line = firstLine;
  const restore = (cell: string): string => cell.replace(/\n/g, () => lineEnds[line++ - firstLine] ?? '');
  const lines = rows.map((cells, index) => {
    const start = line;
    if (hasLongCells && cells.join('').includes('\n')) rows[index] = cells.map(restore);
    line++;
    return start;
  });
  return { rows, lines, nextLine: line, fault: errors[0]?.code };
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
      const lineEnd = endOfLine(text, start);
      const cells = parseStrayQuotes(text.slice(start, lineEnd).replace(LINE_END, ''), separator);
      if (!cells) return yield { rows, lines, end: start, unclosedLine: line };
      rows.push(cells);
      lines.push(line++);
      // The next line may have the same fault, and all that is parsed beyond it is wasted.
      [start, length] = [lineEnd, 1];
    }
    yield { rows, lines, end: start };
  }
}
