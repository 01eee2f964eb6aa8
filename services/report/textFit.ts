// A report is divided into pages before anything has set its text, so widths are estimated. They err on the wide side,
// for Helvetica, Arial and Roboto.

const EM = { usual: 0.57, capital: 0.73, otherAlphabet: 0.66, ideograph: 1.02, halfAnEmoji: 0.68 };
const FIRST_IDEOGRAPH = 0x1100;
const BOLD = 1.09;
const LINE_FEED = 10;
const SPACE = 32;

const ASCII_EMS = Array.from({ length: 128 }, (_, code) => {
  const sign = String.fromCharCode(code);
  if (" ijl.,:;'|!".includes(sign)) return 0.29;
  if ('ftrI()[]-/'.includes(sign)) return 0.36;
  if ('mwMW@%'.includes(sign)) return 0.96;
  return /[A-Z&]/.test(sign) ? EM.capital : EM.usual;
});

function emsOf(code: number): number {
  if (code < FIRST_IDEOGRAPH) return ASCII_EMS[code] ?? EM.otherAlphabet;
  return code >= 0xd800 && code <= 0xdfff ? EM.halfAnEmoji : EM.ideograph;
}

export function boldSize(size: number): number {
  return size * BOLD;
}

export function printedWidth(text: string, size: number): number {
  let ems = 0;
  for (let at = 0; at < text.length; at++) ems += emsOf(text.charCodeAt(at));
  return ems * size;
}

export interface FittedText {
  text: string;
  lineCount: number;
  isShortened: boolean;
}

/** Counts the lines that a text takes, breaking at spaces and else anywhere. What passes `mostLines` becomes "…". */
export function fitText(text: string, size: number, width: number, mostLines: number): FittedText {
  const room = width / size;
  let lineCount = 1;
  let line = 0;
  let word = 0;
  for (let at = 0; at < text.length; at++) {
    const code = text.charCodeAt(at);
    const ems = emsOf(code);
    const isBreak = code === LINE_FEED;
    const isSpace = code === SPACE;
    if (isBreak || (!isSpace && line > 0 && line + ems > room)) {
      if (lineCount === mostLines) return { text: cutBefore(text, at), lineCount, isShortened: true };
      lineCount++;
      // A word moves to the next line whole, unless it fills this one.
      const fillsLine = word === line;
      if (isBreak || fillsLine) word = 0;
      line = word;
    }
    if (isBreak) continue;
    line += ems;
    word = isSpace ? 0 : word + ems;
  }
  return { text, lineCount, isShortened: false };
}

/** Leaves room for the mark, and no half of an emoji. */
function cutBefore(text: string, end: number): string {
  return `${text.slice(0, Math.max(end - 4, 0)).replace(/[\ud800-\udbff]$/, '')}…`;
}
