import { memoize } from '../collections';

const DIGIT = /\p{Nd}/u;
const OTHER_DIGITS = /(?![0-9])\p{Nd}/gu;

// Unicode lays out each script's digits in a row from 0 to 9, and some such rows follow one another.
const latinDigitOf = memoize((digit: string) => {
  const code = digit.codePointAt(0) as number;
  let zero = code;
  while (DIGIT.test(String.fromCodePoint(zero - 1))) zero -= 1;
  return String((code - zero) % 10);
});

/** Writes the digits of every script as 0 to 9, and leaves all else. */
export function withLatinDigits(text: string): string {
  return text.replace(OTHER_DIGITS, latinDigitOf);
}
