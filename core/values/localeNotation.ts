import { DAY_MS } from '../limits';
import { systemDateFormat } from './localeDates';
import type { Notation } from './notation';

/** In no calendar is this the last day of a month. */
const SAMPLE_DAY = Date.UTC(2024, 2, 14);

/** Goes by how the first number behaves and not by its value, which depends on the locale's calendar. */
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
