import { excerpt, lineAt, type LeftOutReason } from './messages';
import type { LeftOutLines } from './table';

// A chat's answer may have a sentence before its fence. After a quote, the fence would be inside a cell.
const OPENING_FENCE = /^(?:[^"`]{0,300}[\r\n])? {0,8}```[\w-]* {0,8}(?=[\r\n])/;
const FENCE = /^\s*```[\w-]*/;

/** Blanks a code fence and lists what stands around it, so that every line keeps its number. */
export function withoutFence(
  text: string,
  keptLines: readonly number[] = [],
): { text: string; around: LeftOutLines[] } {
  const opening = OPENING_FENCE.exec(text)?.[0];
  const around: LeftOutLines[] = [];
  if (!opening) return { text, around };

  const blank = (part: string, firstLine: number, reason: LeftOutReason): string =>
    part
      .split(/\r\n?|\n/)
      .map((written, index) => {
        const [line, content] = [firstLine + index, written.replace(FENCE, '').trim()];
        if (keptLines.includes(line)) return content;
        if (content) around.push({ reason, line, lastLine: line, text: excerpt(content) });
        return '';
      })
      .join('\n');
  const lastFence = text.lastIndexOf('```');
  const closing = lastFence < opening.length ? text.length : lastFence;
  const before = blank(opening, 1, 'aboveHeader');
  const after = blank(text.slice(closing), lineAt(text, closing), 'closingNote').trimEnd();
  return { text: before + text.slice(opening.length, closing) + after, around };
}
