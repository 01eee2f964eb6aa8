// Released, and frozen like a migration: stored changes of type are read through this folder, so no file in it
// may change or import code that can.
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import { readDate } from './dates';
import { NEUTRAL_NOTATION, type Notation } from './notation';
import { readNumber } from './numbers';
import { cleanText } from './text';

type Type = 'integer' | 'double' | 'string' | 'date' | 'text' | 'picture' | 'movie';
type Reader = (text: string, notation: Notation) => number | string | undefined;

const HTTP_URL = /^https?:\/\/[^\s/?#]+(?:[/?#].*)?$/i;

function readInteger(text: string, notation: Notation): number | undefined {
  const number = readNumber(text, notation);
  return Number.isSafeInteger(number) ? number : undefined;
}

function readText(given: string, maxLength: number): string | undefined {
  const text = cleanText(given).trim();
  return text !== '' && text.length <= maxLength ? text : undefined;
}

function readMediaKey(text: string, kind: Type): string | undefined {
  const url = readText(text, 2_000);
  if (!url || !HTTP_URL.test(url)) return undefined;
  return `url-${bytesToHex(sha256(utf8ToBytes(`${kind} ${url}`))).slice(0, 24)}`;
}

const READERS: Record<Type, Reader> = {
  integer: readInteger,
  double: readNumber,
  string: (text) => readText(text, 2_000),
  date: readDate,
  text: (text) => readText(text, 100_000),
  picture: (text) => readMediaKey(text, 'picture'),
  movie: (text) => readMediaKey(text, 'movie'),
};

export function convertAsVersion1(
  value: number | string,
  from: Type,
  to: Type,
  notation: Notation,
): number | string | null {
  const text = String(value);
  if (from === 'picture' || from === 'movie' || text.trim() === '') return null;
  return READERS[to](text, typeof value === 'number' ? NEUTRAL_NOTATION : notation) ?? null;
}
