import { withLatinDigits } from './latinDigits';

const BEYOND_ASCII = /[^ -~]/g;
const FULL_WIDTH_SHIFT = 0xfee0;

const DASHES = '\u2212\u2010\u2011\u2012\u2013';
/** The zero-width space, and the marks that set the direction of text. */
const INVISIBLE_MARKS = '\u200b\u200e\u200f\u061c\u202a\u202c';
/** The Swiss and the Arabic one. */
const THOUSANDS_MARKS = '\u2019\u066c';
const ARABIC_DECIMAL_MARK = '\u066b';

function plainForm(character: string): string {
  const code = character.charCodeAt(0);
  const isFullWidth = code >= 0xff01 && code <= 0xff5e;
  if (isFullWidth) return String.fromCharCode(code - FULL_WIDTH_SHIFT);
  if (DASHES.includes(character)) return '-';
  if (INVISIBLE_MARKS.includes(character)) return '';
  if (THOUSANDS_MARKS.includes(character)) return "'";
  if (character === ARABIC_DECIMAL_MARK) return '.';
  return withLatinDigits(character).trim() || ' ';
}

/** Trims, and spells digits, minus signs and spaces in ASCII. NFKC would go too far: it makes 52 of 5². */
export function withPlainDigits(text: string): string {
  return text.replace(BEYOND_ASCII, plainForm).trim();
}
