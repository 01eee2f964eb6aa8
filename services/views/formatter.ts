import {
  gregorianDateFormat,
  memoize,
  MONDAY,
  writePlainNumber,
  plainWallTime,
  rulesOf,
  truncateWallTime,
  type LocaleFormats,
  type Period,
  type Value,
  type ValueType,
  type WallTime,
} from '@rowlark/core';
import { periodWords, valueWords } from '../../locales/en';

/** Shows and orders values as one locale does. */
export interface Formatter extends LocaleFormats {
  /** The time of day alone. */
  time(time: WallTime): string;
  /** A stored value in full. Blanks, pictures and movies give `''`. */
  value(property: ValueType, value: Value): string;
}

// A phone's Intl names earlier days by the Julian calendar, so that the year 1500 would start in 1499.
const GREGORIAN_SINCE = Date.UTC(1583, 0);

const CLOCK = { hour: 'numeric', minute: '2-digit' } as const;

// On a phone each Intl call goes out to the operating system, so the two formats below ask once for each
// shape of number, each day and each time of day.

function createNumberFormat(locale: string, style?: Intl.NumberFormatOptions): Formatter['number'] {
  const patternOf = memoize((shape: string) => {
    const decimals = Math.min(shape.split('.')[1]?.length ?? 0, 20);
    const options = { ...style, minimumFractionDigits: decimals, maximumFractionDigits: decimals };
    return new Intl.NumberFormat(locale, options).format(
      Number(shape) / (style?.style === 'percent' ? 100 : 1),
    );
  });
  return (value, minDecimals) => {
    const plain = writePlainNumber(value, minDecimals);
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
  const year = format({ year: 'numeric' });
  const day = format({ year: 'numeric', month: 'short', day: 'numeric' });
  const clock = format(CLOCK);
  const dayAndClock = (time: WallTime): string => {
    const midnight = truncateWallTime(time, 'day');
    return `${day(midnight)}, ${clock(time - midnight)}`;
  };
  const formats: Record<Period, (start: WallTime) => string> = {
    year,
    quarter: (start) => periodWords.quarter(new Date(start).getUTCMonth() / 3 + 1, year(start)),
    month: format({ year: 'numeric', month: 'short' }),
    week: (start) => periodWords.week(day(start)),
    day,
    hour: dayAndClock,
    minute: dayAndClock,
  };
  return (start, period) => (start < GREGORIAN_SINCE ? plainWallTime(start, period) : formats[period](start));
}

const formattersIn = memoize((locale: string) => {
  const amountIn = memoize((currency: string) => createNumberFormat(locale, { style: 'currency', currency }));
  const showPeriod = createDateFormat(locale);
  const shared: Omit<Formatter, 'firstWeekday' | 'date' | 'value'> = {
    number: createNumberFormat(locale),
    money: (amount, currency, minDecimals) => amountIn(currency)(amount, minDecimals),
    percent: createNumberFormat(locale, { style: 'percent' }),
    time: gregorianDateFormat(locale, CLOCK),
    compareText: new Intl.Collator(locale, { numeric: true }).compare,
    words: valueWords,
  };
  return memoize((firstWeekday: number) => {
    const formatter: Formatter = {
      ...shared,
      firstWeekday,
      date: (time, period) => showPeriod(truncateWallTime(time, period, firstWeekday), period),
      value: (property, value) => (value === null ? '' : rulesOf(property).show(value, formatter)),
    };
    return formatter;
  });
});

/** A phone's first weekday is a setting beside its locale. It matters only to weeks. */
export function formatterFor(locale: string, firstWeekday = MONDAY): Formatter {
  return formattersIn(locale)(firstWeekday);
}
