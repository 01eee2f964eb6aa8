import {
  currencyIn,
  readNumberWith,
  rulesOf,
  withoutNoise,
  type DigitReader,
  type Notation,
  type Value,
  type ValueType,
} from '@rowlark/core';
import type { CellUnits } from '../table';

/** Hours and minutes, or minutes and seconds. Only the latter have a fraction. */
export const TWO_PART_CLOCK = /^(-?\d+):([0-5]\d)([.,]\d+)?$/;

/** Takes thousands marks and accounting signs, but no currency, which only a money property can vouch for. */
export function digitReader(decimalMark: Notation['decimalMark']): DigitReader {
  return (text) => (currencyIn(text) ? undefined : readNumberWith(decimalMark, text.trim()));
}

function withClockUnits(text: string, { clockForm }: CellUnits): string {
  return text.replace(TWO_PART_CLOCK, (clock, first: string, second: string, fraction = '') =>
    fraction || clockForm === 'minutesSeconds' ? `${first}m ${second}${fraction}s` : clock,
  );
}

/** Reads cells into a number property that has a format. A bare number that needs a unit stays unread without one. */
export function formattedNumberReader(
  valueType: ValueType,
  decimalMark: Notation['decimalMark'],
  units: CellUnits,
): (text: string) => Value | undefined {
  const { bareUnits, check, parseWith } = rulesOf(valueType);
  const readDigits = digitReader(decimalMark);
  if (!bareUnits) return (text) => parseWith?.(text, readDigits);

  const size = units.bareUnit && bareUnits.sizes.get(units.bareUnit);
  return (text) => {
    const bare = readDigits(text);
    if (bare === undefined) return parseWith?.(withClockUnits(text, units), readDigits);
    if (bare === 0 || size === 1) return check(bare);
    return size && check(withoutNoise(bare * size));
  };
}
