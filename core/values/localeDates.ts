import { memoize } from '../collections';
import { withLatinDigits } from './latinDigits';

type DateFormat = (wallTime: number) => string;

/** In whichever calendar the system gives: Hermes ignores the one that is asked for, on both phones. */
export function systemDateFormat(locale: string, options: Intl.DateTimeFormatOptions): DateFormat {
  // eslint-disable-next-line no-restricted-syntax -- every shown date passes through here
  const intl = new Intl.DateTimeFormat(locale, { calendar: 'gregory', ...options, timeZone: 'UTC' });
  return (wallTime) => withLatinDigits(intl.format(wallTime));
}

const gregorianLocaleFor = memoize((locale: string) =>
  systemDateFormat(locale, { year: 'numeric' })(Date.UTC(2024, 6)).includes('2024') ? locale : 'en-GB',
);

/**
 * Dates are typed and grouped by the Gregorian calendar, so they are named by it too: in English where the locale's own
 * words come only with a Buddhist, Persian or Islamic date. The digits are 0 to 9, as in numbers.
 */
export function gregorianDateFormat(locale: string, options: Intl.DateTimeFormatOptions): DateFormat {
  return systemDateFormat(gregorianLocaleFor(locale), options);
}

/** How far the years of a locale's own calendar are ahead of the Gregorian ones: 543 in Thailand, and mostly 0. */
const eraOffsetOf = memoize((locale: string) => {
  const shown = systemDateFormat(locale, { year: 'numeric', calendar: undefined })(Date.UTC(2024, 6));
  return Number(/\d+/.exec(shown)?.[0] ?? 2024) - 2024;
});

/** Whether a year of two or four digits is nearer to the present by the locale's own calendar than by the Gregorian. */
export function isYearOfLocalEra(written: string, locale: string): boolean {
  const cycle = 10 ** written.length;
  function distanceTo(year: number): number {
    const apart = Math.abs(Number(written) - (year % cycle));
    return Math.min(apart, cycle - apart);
  }
  const thisYear = new Date().getUTCFullYear();
  return distanceTo(thisYear + eraOffsetOf(locale)) < distanceTo(thisYear);
}
