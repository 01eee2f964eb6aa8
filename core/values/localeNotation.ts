import { DAY_MS } from '../limits';
import { systemDateFormat } from './localeDates';
import type { Notation } from './notation';

/** The day after it is in the same month, in every calendar. */
const SAMPLE_DAY = Date.UTC(2024, 2, 14);

/**
 * Looks at the first number of a short date: a long one is the year, and one that changes overnight is the day. Its
 * value would not tell, since the locale may have another calendar.
 */
function dateOrderOf(locale: string): Notation['dateOrder'] {
  const format = systemDateFormat(locale, { year: 'numeric', month: 'numeric', day: 'numeric' });
  const firstNumberOn = (day: number): string => /\d+/.exec(format(day))?.[0] ?? '';
  const first = firstNumberOn(SAMPLE_DAY);
  if (first.length > 2) return 'ymd';
  return first === firstNumberOn(SAMPLE_DAY + DAY_MS) ? 'mdy' : 'dmy';
}

/** How a locale, such as "de-DE", writes numbers and short dates. It asks `Intl`, so keep the answer. */
export function notationOfLocale(locale: string): Notation {
  return {
    decimalMark: new Intl.NumberFormat(locale).format(1.5).includes(',') ? ',' : '.',
    dateOrder: dateOrderOf(locale),
  };
}
