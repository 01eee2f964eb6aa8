import { ImportError, lineAt } from '../messages';
import { checkTableSize } from '../table';

export const CHUNK_LENGTH = 32_768;
const LINE_END = /\r\n?|\n/g;

/** Whole rows of a file, with their quoted cells set aside. */
export interface Chunk {
  /** A lone quote stands in the place of each quoted cell. */
  plain: string;
  newline: '\n' | '\r\n';
  /** What stands between those cells' quotes, with inner quotes doubled as RFC 4180 has it. */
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
  if (rest === '') return quotedPart.slice(1, -1);
  // A quote that starts another cell, or stands on a later line, shows that this one was never closed.
  if (
    quotedPart.endsWith(`${separator}"`) ||
    quotedPart.endsWith(`${separator} "`) ||
    /[\r\n]/.test(quotedPart)
  )
    return undefined;
  const cell = quotedPart + rest;
  const content = cell.endsWith('"') ? cell.slice(1, -1).replaceAll('\\"', '"') : cell;
  return content.replaceAll('"', '""');
}

function hasOnlyCrLf(text: string): boolean {
  for (let from = 0; ;) {
    const cr = text.indexOf('\r', from);
    const lf = text.indexOf('\n', from);
    if (cr === -1 || lf !== cr + 1) return cr === lf;
    from = lf + 1;
  }
}

function toChunk(between: readonly string[], quoted: string[], end: number): Chunk {
  const plain = between.join('"');
  if (hasOnlyCrLf(plain)) return { plain, newline: '\r\n', quoted, end };
  return { plain: plain.replaceAll('\r\n', '\n').replaceAll('\r', '\n'), newline: '\n', quoted, end };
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
      for (copied = afterClose; !isCellEdge(text[copied], separator);) copied++;
      const cell =
        copied === afterClose
          ? text.slice(open + 1, afterClose - 1)
          : mendQuotes(text.slice(open, afterClose), text.slice(afterClose, copied).trimEnd(), separator);
      if (afterClose === 0 || cell === undefined) {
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
