import { gregorianDateFormat, isCalendarDay, memoize, type PropertyType, type Value } from '@rowlark/core';
import { plainNumber } from './decimals';
import {
  DATE_PRECISIONS,
  granularityOf,
  plainWallTime,
  toWallTime,
  truncateWallTime,
  type WallTime,
} from './wallTime';

/** Shows and orders values as one locale does. */
export interface Formatter {
  /** Every digit of the number, padded to `minDecimals`. It does not round. */
  number(value: number, minDecimals?: number): string;
  date(time: WallTime, precision: number): string;
  /** A stored value in full. Blanks, pictures and movies give `''`. */
  value(type: PropertyType, value: Value): string;
  /** "Book 2" comes before "Book 10". */
  compareText(a: string, b: string): number;
}

// A phone's Intl names earlier days by the Julian calendar, so that the year 1500 would start in 1499.
const GREGORIAN_SINCE = Date.UTC(1583, 0);

// On a phone each Intl call goes out to the operating system, so the two formats below ask once for each
// shape of number, each day and each time of day.

function createNumberFormat(locale: string): Formatter['number'] {
  const patternOf = memoize((shape: string) => {
    const decimals = Math.min(shape.split('.')[1]?.length ?? 0, 20);
    const options = { minimumFractionDigits: decimals, maximumFractionDigits: decimals };
    return new Intl.NumberFormat(locale, options).format(Number(shape));
  });
  return (value, minDecimals) => {
    const plain = plainNumber(value, minDecimals);
    if (plain.includes('e')) return plain;
    const shape = plain.replace(/\d/g, '1');
    const pattern = patternOf(shape);
    if (pattern === shape) return plain;
    const digits = plain.replace(/\D/g, '');
    let next = 0;
    return pattern.replace(/\p{Nd}/gu, () => digits.charAt(next++));
  };
}

function createDateFormat(locale: string): Formatter['date'] {
  const format = (options: Intl.DateTimeFormatOptions): ((time: WallTime) => string) =>
    memoize(gregorianDateFormat(locale, options));
  const formats = {
    year: format({ year: 'numeric' }),
    month: format({ year: 'numeric', month: 'short' }),
    day: format({ year: 'numeric', month: 'short', day: 'numeric' }),
    clock: format({ hour: 'numeric', minute: '2-digit' }),
  };
  return (time, precision) => {
    if (time < GREGORIAN_SINCE) return plainWallTime(truncateWallTime(time, precision), precision);
    const granularity = granularityOf(precision);
    const start = truncateWallTime(time, precision);
    if (granularity !== 'hour' && granularity !== 'minute') return formats[granularity](start);
    const day = truncateWallTime(time, DATE_PRECISIONS.day);
    return `${formats.day(day)}, ${formats.clock(start - day)}`;
  };
}

/** Integers of four digits go without a separator, or the year 1965 would read "1,965". */
function mayBeYear(value: number): boolean {
  return Number.isInteger(value) && Math.abs(value) < 10_000;
}

export const formatterFor = memoize((locale: string): Formatter => {
  const number = createNumberFormat(locale);
  const date = createDateFormat(locale);
  return {
    number,
    date,
    value(type, value) {
      if (typeof value === 'number')
        return type === 'integer' && mayBeYear(value) ? String(value) : number(value);
      if (value === null || type === 'picture' || type === 'movie') return '';
      if (type !== 'date') return value;
      return date(toWallTime(value), isCalendarDay(value) ? DATE_PRECISIONS.day : DATE_PRECISIONS.minute);
    },
    compareText: new Intl.Collator(locale, { numeric: true }).compare,
  };
});
