import Big from 'big.js';

// More decimals than these are left to exact arithmetic.
const POWERS_OF_TEN = [1, 10, 100, 1e3, 1e4, 1e5, 1e6, 1e7, 1e8];
// Keeps each term within the 15 digits that a float always holds.
const MAX_UNITS = 4e14;

// Quotients are cut rather than rounded, so that the final rounding is the only one.
const Exact = Big();
Exact.RM = Big.roundDown;

/** Rounds a float that is within `error` of the true value, unless it is too near a half to tell which way. */
function roundEstimate(estimate: number, error: number, decimals: number): number | undefined {
  const scale = POWERS_OF_TEN[decimals] ?? NaN;
  const scaled = estimate * scale;
  const rounded = Math.round(scaled);
  const distance = scaled < rounded ? rounded - scaled : scaled - rounded;
  // Adding zero turns -0 into 0.
  return distance + error * scale < 0.5 ? rounded / scale + 0 : undefined;
}

/** Terms with no more decimals than the result add up exactly as whole units, such as cents. */
function roundInUnits(terms: readonly number[], divisor: number, decimals: number): number | undefined {
  const scale = POWERS_OF_TEN[decimals] ?? NaN;
  let sum = 0;
  for (const term of terms) {
    const units = Math.round(term * scale);
    sum += units;
    if (units / scale !== term || Math.abs(sum) > MAX_UNITS) return undefined;
  }
  return (Math.sign(sum) * Math.round(Math.abs(sum) / divisor)) / scale + 0;
}

function roundExactly(terms: readonly number[], divisor: number, decimals: number): number {
  const sum = terms.reduce((total, term) => total.plus(term), Exact(0));
  Exact.DP = decimals + 1;
  return sum.div(divisor).round(decimals, Big.roundHalfUp).toNumber() + 0;
}

/** Rounds half away from zero as the number is written in decimal, so 1.005 gives 1.01. Never gives -0. */
export function roundDecimal(value: number, decimals: number): number {
  const scale = POWERS_OF_TEN[decimals] ?? NaN;
  // Most values have no more decimals than they are shown with.
  if (value !== 0 && Math.round(value * scale) / scale === value) return value;
  const error = Math.abs(value) * 2 * Number.EPSILON;
  return roundEstimate(value, error, decimals) ?? Big(value).round(decimals, Big.roundHalfUp).toNumber() + 0;
}

/** A sum in floats, and that of its negative terms. Together they bound its error. */
export interface FloatSum {
  sum: number;
  negatives: number;
}

export function floatSum(terms: readonly number[]): FloatSum {
  let sum = 0;
  let negatives = 0;
  for (let i = terms.length - 1; i >= 0; i--) {
    const term = terms[i] as number;
    sum += term;
    if (term < 0) negatives += term;
  }
  return { sum, negatives };
}

/** The decimal sum of `terms`, divided by `divisor` and rounded once. Their float sum may be added up in any order. */
export function roundSum(
  terms: readonly number[],
  divisor: number,
  decimals: number,
  { sum, negatives } = floatSum(terms),
): number {
  const magnitude = sum - 2 * negatives;
  const error = (magnitude / divisor) * (terms.length + 2) * Number.EPSILON;
  return (
    roundEstimate(sum / divisor, error, decimals) ??
    roundInUnits(terms, divisor, decimals) ??
    roundExactly(terms, divisor, decimals)
  );
}

export function countDecimals(value: number): number {
  const { c: digits, e: exponent } = Exact(value);
  return Math.max(0, digits.length - exponent - 1);
}

/** With a point, no separators and at least `minDecimals` decimals. Unlike `toFixed`, it adds no binary noise. */
export function writePlainNumber(value: number, minDecimals = 0): string {
  const text = String(value);
  if (minDecimals === 0 || text.includes('e') || !Number.isFinite(value)) return text;
  const point = text.indexOf('.');
  return point < 0 ? `${text}.${'0'.repeat(minDecimals)}` : text.padEnd(point + 1 + minDecimals, '0');
}
