import type { Notation } from './notation';

/** How a locale, such as "de-DE", writes numbers and short dates. It asks `Intl`, so keep the answer. */
export function notationOfLocale(locale: string): Notation {
  const date = new Intl.DateTimeFormat(locale, {
    year: 'numeric',
    month: 'numeric',
    day: 'numeric',
    calendar: 'gregory',
    numberingSystem: 'latn',
    timeZone: 'UTC',
  }).format(Date.UTC(2033, 10, 22));
  const [year, month, day] = [date.indexOf('33'), date.indexOf('11'), date.indexOf('22')];
  const yearLastOrder = month < day ? 'mdy' : 'dmy';
  return {
    decimalMark: new Intl.NumberFormat(locale).format(1.5).includes(',') ? ',' : '.',
    dateOrder: year < month ? 'ymd' : yearLastOrder,
  };
}
