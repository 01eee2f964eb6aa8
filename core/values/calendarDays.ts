import { isFillerWord, monthNamed } from './dateWords';
import type { Notation } from './notation';

export type DateOrder = Notation['dateOrder'];

/** Not yet checked against the calendar. */
export interface DayParts {
  /** As written, with two digits or four. */
  year: string;
  month: number;
  day: number;
}

// Two-digit years run from 1950 to 2049. The range is fixed, so that a file gives the same dates in every year.
const FIRST_SHORT_YEAR = 1950;

/** "1/3/24", "2024-03-01" and "1. 3. 2024". */
const THREE_NUMBERS = /^(\d{1,4})([-/.]) ?(\d\d?)\2 ?(\d{1,4})\.?$/;
/** "20240301", and the month "2024-03". */
const YEAR_FIRST = /^((?:1[6-9]|2[01])\d\d)(?:(\d\d)(\d\d)|-(\d\d))$/;
/** "01032024". */
const EIGHT_DIGITS_YEAR_LAST = /^(\d\d)(\d\d)((?:19|20)\d\d)$/;
/** 2024年3月1日, and a camera's 2024:03:01. */
const OTHER_MARKS = /^(\d{4}) ?[年년:] ?(\d\d?) ?[月월:] ?(\d\d?) ?[日일]?$/;

/** Accents, once they are split from their letters, and the Russian " г." for "year". */
const IGNORED_MARKS = /[\u0300-\u036f]| г\./g;
/** The day and the year in either order, or the year alone, as they are left when the month's name is taken out. */
const NUMBERS_BESIDE_MONTH = /^[ ,]*(\d+)(?:[-/., ']+(\d+))?[., ]*$/;
/** French and Spanish shorten Tuesday to "mar", which is also March: "mar. 2 avr. 2024". */
const LEADING_TUESDAY = /^mart?\.?,? (?=\d)/i;

function toParts(year = '', month: string | number = '', day = ''): DayParts | undefined {
  if ((year.length !== 2 && year.length !== 4) || `${month}`.length > 2 || day.length > 2) return undefined;
  return { year, month: +month, day: +day };
}

function inOrder(order: DateOrder, first = '', second = '', third = ''): DayParts | undefined {
  if (first.length === 4 || order === 'ymd') return toParts(first, second, third);
  return order === 'dmy' ? toParts(third, second, first) : toParts(third, first, second);
}

function readNumericDay(text: string, order: DateOrder): DayParts | undefined {
  const spaced = THREE_NUMBERS.exec(text);
  if (spaced) return inOrder(order, spaced[1], spaced[3], spaced[4]);
  const compact = YEAR_FIRST.exec(text);
  // "20122024" starts like a year, but then its month would be 20.
  if (compact && !(Number(compact[2]) > 12))
    return toParts(compact[1], compact[2] ?? compact[4], compact[3] ?? '1');
  const other = EIGHT_DIGITS_YEAR_LAST.exec(text) ?? OTHER_MARKS.exec(text);
  return other ? inOrder(order, other[1], other[2], other[3]) : undefined;
}

/** The months that a text names, and the text with a space in place of each month, weekday and joining word. */
function takeOutWords(text: string): { months: number[]; rest: string } {
  const months: number[] = [];
  const plain = text.normalize('NFD').replace(IGNORED_MARKS, '').toLowerCase();
  const rest = plain.replace(/[a-z]+\.?/g, (found) => {
    const word = found.replace('.', '');
    const month = monthNamed(word);
    if (month) months.push(month);
    return month || isFillerWord(word) ? ' ' : found;
  });
  return { months, rest };
}

function readWordedDay(text: string, order: DateOrder): DayParts | undefined {
  const { months, rest } = takeOutWords(text);
  const [month, otherMonth] = months;
  if (!month) return readNumericDay(rest.replaceAll(',', ' ').trim(), order);
  if (otherMonth) return undefined;

  // "Mar-01-2024" has left its first dash behind.
  const numbers = rest.replace(/^ [-/]/, '');
  const [, first = '', second] = NUMBERS_BESIDE_MONTH.exec(numbers) ?? [];
  const startsWithYear = first.length === 4;
  // A month with one number needs the full year: "Mar 24" could name a day as well.
  if (second === undefined) return startsWithYear ? toParts(first, month, '1') : undefined;
  return startsWithYear ? toParts(first, month, second) : toParts(second, month, first);
}

/** Reads a date without a time. A month alone stands for its first day. */
export function readDayParts(text: string, order: DateOrder): DayParts | undefined {
  const parts = readNumericDay(text, order) ?? readWordedDay(text, order);
  if (parts || !LEADING_TUESDAY.test(text)) return parts;
  return readWordedDay(text.replace(LEADING_TUESDAY, ''), order);
}

/** The year that two or four digits usually stand for. */
export function usualYear(written: string): number {
  return written.length === 4 ? +written : FIRST_SHORT_YEAR + ((+written + 2000 - FIRST_SHORT_YEAR) % 100);
}

export function isRealDay(year: number, month: number, day: number): boolean {
  if (!(year >= 1 && month >= 1 && month <= 12 && day >= 1)) return false;
  if (month !== 2) return day <= (month === 4 || month === 6 || month === 9 || month === 11 ? 30 : 31);
  return day <= (year % 4 === 0 && (year % 100 !== 0 || year % 400 === 0) ? 29 : 28);
}
