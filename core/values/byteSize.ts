import memoizeOne from 'memoize-one';
import type { Value } from './value';

const NUMBER_BYTES = 8;
const LONG_TEXT = 1_000;
const BEYOND_ASCII = /[^\0-\x7f]/;

function utf8Length(text: string): number {
  if (!BEYOND_ASCII.test(text)) return text.length;
  let bytes = 0;
  for (let i = 0; i < text.length; i++) {
    const code = text.charCodeAt(i);
    const isHalfOfPair = code >= 0xd800 && code <= 0xdfff;
    if (code < 0x80) bytes += 1;
    else bytes += code < 0x800 || isHalfOfPair ? 2 : 3;
  }
  return bytes;
}

// A bulk edit gives one text to thousands of objects.
const longTextLength = memoizeOne(utf8Length);

/** What a value counts toward the account's limit: text by its length in UTF-8, and a number as 8 bytes. */
export function byteSizeOf(value: Value | undefined): number {
  if (typeof value !== 'string') return typeof value === 'number' ? NUMBER_BYTES : 0;
  return value.length < LONG_TEXT ? utf8Length(value) : longTextLength(value);
}
