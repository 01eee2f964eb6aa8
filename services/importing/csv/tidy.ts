import { ImportError, lineAt } from '../messages';

const CHUNK_LENGTH = 32_768;
const LINE_END = /\r\n?|\n/g;

interface Piece {
  text: string;
  /** Where it ends in the file. */
  end: number;
}

function endOfLine(text: string, from: number): number {
  LINE_END.lastIndex = from;
  return LINE_END.test(text) ? LINE_END.lastIndex : text.length;
}

function withLineFeeds(text: string): string {
  return text.includes('\r') ? text.replace(/\r\n?/g, '\n') : text;
}

function isCellEdge(character: string | undefined, separator: string): boolean {
  return character === separator || character === '\n' || character === '\r' || character === undefined;
}

function pastSpaces(text: string, from: number, direction: 1 | -1): number {
  let at = from;
  while (text[at] === ' ') at += direction;
  return at;
}

/** Mends `"Weird Al" Yankovic` and `"a 12" pizza"`, whose inner quotes were not doubled. */
function mendQuotedCell(text: string, open: number, stray: number, separator: string): Piece | undefined {
  // A quote that starts another cell, or stands on a later line, shows that this one was never closed.
  if (text[pastSpaces(text, stray - 1, -1)] === separator || /[\r\n]/.test(text.slice(open, stray)))
    return undefined;
  let end = stray;
  while (!isCellEdge(text[end], separator)) end++;
  const cell = text.slice(open, end).trimEnd();
  const content = cell.endsWith('"') ? cell.slice(1, -1).replaceAll('\\"', '"') : cell;
  return { text: `"${content.replaceAll('"', '""')}"`, end };
}

function readQuotedCell(text: string, open: number, separator: string): Piece | undefined {
  let close = text.indexOf('"', open + 1);
  while (close !== -1 && text[close + 1] === '"') close = text.indexOf('"', close + 2);
  if (close === -1) return undefined;
  const end = pastSpaces(text, close + 1, 1);
  return isCellEdge(text[end], separator)
    ? { text: text.slice(open, close + 1), end }
    : mendQuotedCell(text, open, close, separator);
}

/**
 * Cuts CSV into chunks of whole rows in the strict form that papaparse needs: one kind of line end between rows,
 * no space before an opening quote and no stray quote. Line ends inside quotes stay as they are.
 */
export function* tidyChunks(text: string, separator: string): Generator<Piece, undefined> {
  let quote = text.indexOf('"');
  let copied = 0;
  while (copied < text.length) {
    let end = endOfLine(text, copied + CHUNK_LENGTH);
    let chunk = '';
    for (; quote !== -1 && quote < end; quote = text.indexOf('"', Math.max(quote + 1, copied))) {
      const before = pastSpaces(text, quote - 1, -1);
      if (!isCellEdge(text[before], separator)) continue;
      chunk += withLineFeeds(text.slice(copied, before + 1));
      const cell = readQuotedCell(text, quote, separator);
      if (!cell) {
        // Choosing a separator needs only the rows so far, and never asks for more.
        yield { text: chunk, end: quote };
        throw new ImportError({ code: 'unclosedQuote', line: lineAt(text, quote) });
      }
      chunk += cell.text;
      copied = cell.end;
      if (copied >= end) end = endOfLine(text, copied);
    }
    yield { text: chunk + withLineFeeds(text.slice(copied, end)), end };
    copied = end;
  }
  return undefined;
}
