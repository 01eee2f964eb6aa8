import { getBOMEncoding, TextDecoder } from '@exodus/bytes/encoding.js';
import { LIMITS, toMegabytes } from '@rowlark/core';
import type { Steps } from '../async/steps';
import { ImportError, type ImportProblem } from './messages';

/** A file's bytes, or pasted text. */
export type ImportSource = Uint8Array | string;

export const ENCODINGS = [
  'utf-8',
  'windows-1252',
  'macintosh',
  'windows-1250',
  'windows-1251',
  'windows-1253',
  'windows-1254',
  'windows-1255',
  'windows-1256',
  'windows-1257',
  'shift-jis',
  'gb18030',
  'big5',
  'euc-kr',
  'utf-16le',
  'utf-16be',
] as const;

const BYTES_PER_STEP = 131_072;

export const TOO_LARGE: ImportProblem = { code: 'tooLarge', limit: toMegabytes(LIMITS.importBytes) };

// How PDF, PNG, JPEG, gzip and SQLite start.
const BINARY_STARTS = ['%PDF-', '\x89PNG', '\xff\xd8\xff', '\x1f\x8b', 'SQLite format'];

export function startsWithMark(bytes: Uint8Array, marks: readonly string[]): boolean {
  const start = String.fromCharCode(...bytes.subarray(0, 16));
  return marks.some((mark) => start.startsWith(mark));
}

/** A byte order mark decides the encoding, else the one chosen. */
function* toText(bytes: Uint8Array, encoding = 'utf-8'): Steps<string> {
  const decoder = new TextDecoder(getBOMEncoding(bytes) ?? encoding);
  const parts: string[] = [];
  for (let from = 0; from < bytes.length; from += BYTES_PER_STEP) {
    const to = from + BYTES_PER_STEP;
    parts.push(decoder.decode(bytes.subarray(from, to), { stream: to < bytes.length }));
    yield from / bytes.length;
  }
  return parts.join('');
}

/** Garbled text waits until an encoding is chosen. */
export function* decode(
  source: ImportSource,
  encoding: string | undefined,
): Steps<{ text: string; isGarbled: boolean }> {
  const isFile = typeof source !== 'string';
  if (isFile && startsWithMark(source, BINARY_STARTS)) throw new ImportError({ code: 'notText' });
  const text = isFile ? yield* toText(source, encoding) : source.replace(/^\ufeff/, '');
  // UTF-16 read as anything else has a NUL beside each letter.
  const isGarbled = text.includes('\ufffd') || /^\0?(?:[^\0]\0){3}/.test(text);
  if (isGarbled && isFile && !encoding) throw new ImportError({ code: 'needsEncoding' });
  return { text, isGarbled };
}
