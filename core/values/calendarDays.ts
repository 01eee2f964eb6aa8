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

// Fixed, so that a file gives the same dates in every year.
const FIRST_SHORT_YEAR = 1950;

const THREE_NUMBERS = /^(\d{1,4})([-/.]) ?(\d\d?)\2 ?(\d{1,4})\.?$/;
const YEAR_FIRST = /^((?:1[6-9]|2[01])\d\d)(?:(\d\d)(\d\d)|-(\d\d))$/;
const EIGHT_DIGITS_YEAR_LAST = /^(\d\d)(\d\d)((?:19|20)\d\d)$/;
/** 2024年3月1日, and a camera's 2024:03:01. */
const OTHER_MARKS = /^(\d{4}) ?[年년:] ?(\d\d?) ?[月월:] ?(\d\d?) ?[日일]?$/;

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

function readWordedDay(text: string, order: DateOrder): DayParts | undefined {
  const months: number[] = [];
  const rest = text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]| г\./g, '')
    .toLowerCase()
    .replace(/[a-z]+\.?/g, (found) => {
      const word = found.replace('.', '');
      const month = monthNamed(word);
      if (month) months.push(month);
      return month || isFillerWord(word) ? ' ' : found;
    });
  if (months.length === 0) return readNumericDay(rest.replaceAll(',', ' ').trim(), order);
  const [, first = '', second] =
    /^[ ,]*(\d+)(?:[-/., ']+(\d+))?[., ]*$/.exec(rest.replace(/^ [-/]/, '')) ?? [];
  if (months.length > 1) return undefined;
  // "Mar 24" could name a day as well as a year.
  if (second === undefined) return first.length === 4 ? toParts(first, months[0], '1') : undefined;
  return first.length === 4 ? toParts(first, months[0], second) : toParts(second, months[0], first);
}

/** Reads a date without a time. A month alone stands for its first day. */
export function readDayParts(text: string, order: DateOrder): DayParts | undefined {
  return readNumericDay(text, order) ?? readWordedDay(text, order);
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
