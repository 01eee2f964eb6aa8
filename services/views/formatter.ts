import {
  DATE_PRECISIONS,
  granularityOf,
  gregorianDateFormat,
  memoize,
  plainNumber,
  plainWallTime,
  rulesOf,
  truncateWallTime,
  type LocaleFormats,
  type Value,
  type ValueType,
  type WallTime,
} from '@rowlark/core';
import { valueWords } from '../../locales/en';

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
    clock: format(CLOCK),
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

export const formatterFor = memoize((locale: string): Formatter => {
  const amountIn = memoize((currency: string) => createNumberFormat(locale, { style: 'currency', currency }));
  const formats: LocaleFormats = {
    number: createNumberFormat(locale),
    money: (amount, currency, minDecimals) => amountIn(currency)(amount, minDecimals),
    percent: createNumberFormat(locale, { style: 'percent' }),
    date: createDateFormat(locale),
    compareText: new Intl.Collator(locale, { numeric: true }).compare,
    words: valueWords,
  };
  return {
    ...formats,
    time: gregorianDateFormat(locale, CLOCK),
    value: (property, value) => (value === null ? '' : rulesOf(property).show(value, formats)),
  };
});
