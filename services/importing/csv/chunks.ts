import { ImportError, lineAt } from '../messages';
import { checkTableSize } from '../table';

const CHUNK_LENGTH = 32_768;
const LINE_END = /\r\n?|\n/g;

/** Whole rows of a file, with their quoted cells set aside. */
export interface Chunk {
  /** Rows that end in a line feed. A lone quote stands in the place of each quoted cell. */
  plain: string;
  /** Those cells, quoted as RFC 4180 has it. */
  quoted: string[];
  /** Where the chunk ends in the file. */
  end: number;
}

function endOfLine(text: string, from: number): number {
  LINE_END.lastIndex = from;
  return LINE_END.test(text) ? LINE_END.lastIndex : text.length;
}

function isCellEdge(character: string | undefined, separator: string): boolean {
  return character === separator || character === '\n' || character === '\r' || character === undefined;
}

function closingQuote(text: string, open: number): number {
  let close = text.indexOf('"', open + 1);
  while (close !== -1 && text[close + 1] === '"') close = text.indexOf('"', close + 2);
  return close;
}

/** Mends `"Weird Al" Yankovic` and `"a 12" pizza"`, whose inner quotes were not doubled. */
function mendQuotes(quotedPart: string, rest: string, separator: string): string | undefined {
  if (rest === '') return quotedPart;
  // A quote that starts another cell, or stands on a later line, shows that this one was never closed.
  if (
    quotedPart.endsWith(`${separator}"`) ||
    quotedPart.endsWith(`${separator} "`) ||
    /[\r\n]/.test(quotedPart)
  )
    return undefined;
  const cell = quotedPart + rest;
  const content = cell.endsWith('"') ? cell.slice(1, -1).replaceAll('\\"', '"') : cell;
  return `"${content.replaceAll('"', '""')}"`;
}

function toChunk(between: readonly string[], quoted: string[], end: number): Chunk {
  return { plain: between.join('"').replaceAll('\r\n', '\n').replaceAll('\r', '\n'), quoted, end };
}

/**
 * Prepares CSV for papaparse, which needs one kind of line end, no space before an opening quote and no stray
 * quote. With the quoted cells set aside, their own line ends stay as they are, and the rest parses in its fast mode.
 */
export function* chunksOf(text: string, separator: string): Generator<Chunk, undefined> {
  let open = text.indexOf('"');
  let copied = 0;
  while (copied < text.length) {
    const between: string[] = [];
    const quoted: string[] = [];
    let end = endOfLine(text, copied + CHUNK_LENGTH);
    for (; open !== -1 && open < end; open = text.indexOf('"', open < copied ? copied : open + 1)) {
      let start = open;
      while (text[start - 1] === ' ') start--;
      if (!isCellEdge(text[start - 1], separator)) continue;
      between.push(text.slice(copied, start));

      const afterClose = closingQuote(text, open) + 1;
      let cell = afterClose > 0 ? text.slice(open, afterClose) : undefined;
      for (copied = afterClose; !isCellEdge(text[copied], separator);) copied++;
      if (cell && copied > afterClose)
        cell = mendQuotes(cell, text.slice(afterClose, copied).trimEnd(), separator);
      if (!cell) {
        // Choosing a separator needs only the rows so far, and never asks for more.
        yield toChunk(between, quoted, open);
        throw new ImportError({ code: 'unclosedQuote', line: lineAt(text, open) });
      }
      // Only a line that never ends can make a chunk hold more cells than characters.
      if (quoted.push(cell) > CHUNK_LENGTH) checkTableSize(1, quoted.length);
      if (copied >= end) end = endOfLine(text, copied);
    }
    yield toChunk(between.concat(text.slice(copied, end)), quoted, end);
    copied = end;
  }
  return undefined;
}
