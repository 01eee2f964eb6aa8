import { withLatinDigits } from './latinDigits';

const BEYOND_ASCII = /[^ -~]/g;
const FULL_WIDTH_SHIFT = 0xfee0;

function plainForm(character: string): string {
  const code = character.charCodeAt(0);
  if (code >= 0xff01 && code <= 0xff5e) return String.fromCharCode(code - FULL_WIDTH_SHIFT);
  if ('\u2212\u2010\u2011\u2012\u2013'.includes(character)) return '-';
  if ('\u200b\u200e\u200f\u061c\u202a\u202c'.includes(character)) return '';
  if (character === '\u2019' || character === '\u066c') return "'";
  if (character === '\u066b') return '.';
  return withLatinDigits(character).trim() || ' ';
}

/** Trims, and spells digits, minus signs and spaces in ASCII. NFKC would go too far: it makes 52 of 5². */
export function withPlainDigits(text: string): string {
  return text.replace(BEYOND_ASCII, plainForm).trim();
}
