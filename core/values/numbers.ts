import type { Notation } from './notation';

const PLAIN_NUMBER = /^[-+]?(?:\d+(?:\.\d*)?|\.\d+)(?:e[-+]?\d+)?$/i;

/** Reads a typed number. The point is always taken as a decimal mark, beside the notation's own. */
export function readNumber(text: string, { decimalMark }: Notation): number | undefined {
  const plain = text.trim().replace('−', '-').replace(decimalMark, '.');
  return PLAIN_NUMBER.test(plain) ? Number(plain) : undefined;
}
