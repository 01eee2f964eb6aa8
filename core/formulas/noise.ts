// A float holds 15 decimal digits, and what lies beyond them is noise. Products and quotients keep theirs, so that
// 1 / 3 * 3 is 1, and lose it only where a number is shown, compared or rounded.

const DIGITS = 15;
const LAST_DIGIT = 10 ** (1 - DIGITS);
const TOLERANCE = 2 * Number.EPSILON;
// Most numbers have at most nine digits before the point and six after it, and those are quick to tell.
const SHORT_LIMIT = 1e9;
const SHORT_SCALE = 1e6;

const { abs, round } = Math;
const { isFinite } = Number;

export function withoutNoise(value: number): number {
  const short = round(value * SHORT_SCALE) / SHORT_SCALE;
  if (short === value && value && value < SHORT_LIMIT && value > -SHORT_LIMIT) return value;
  const size = abs(value);
  // Adding zero turns -0 into 0.
  if (size < SHORT_LIMIT && abs(short - value) <= size * TOLERANCE) return short + 0;
  return Number.isSafeInteger(value) ? value : (finite(Number(value.toPrecision(DIGITS))) ?? value);
}

/** A difference inherits the noise of its larger terms, which would make 0.100000000000023 of 1000.1 − 1000. */
export function add(a: number, b: number): number {
  const sum = a + b;
  const short = round(sum * SHORT_SCALE) / SHORT_SCALE;
  if (short === sum) return sum;
  const size = abs(a) + abs(b);
  if (size < SHORT_LIMIT && abs(short - sum) <= size * TOLERANCE) return short;
  if (Number.isInteger(sum)) return sum;
  const scale = 10 ** (DIGITS - 1 - Math.floor(Math.log10(size)));
  const near = round(sum * scale) / scale;
  return abs(near - sum) <= size * TOLERANCE ? near : sum;
}

export function compareNumbers(a: number, b: number): number {
  const difference = a - b;
  const isClear = abs(difference / a) > LAST_DIGIT;
  return isClear ? difference : withoutNoise(a) - withoutNoise(b);
}

/** Blank for what overflows or is no number. */
export function finite(value: number): number | null {
  return isFinite(value) ? value : null;
}
