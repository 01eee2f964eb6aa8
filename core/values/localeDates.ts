import { memoize } from '../collections';
import { withLatinDigits } from './latinDigits';

type DateFormat = (wallTime: number) => string;

/** In whichever calendar the system gives: Hermes ignores the one that is asked for, on both phones. */
export function systemDateFormat(locale: string, options: Intl.DateTimeFormatOptions): DateFormat {
  // eslint-disable-next-line no-restricted-syntax -- every shown date passes through here
  const intl = new Intl.DateTimeFormat(locale, { ...options, calendar: 'gregory', timeZone: 'UTC' });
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
