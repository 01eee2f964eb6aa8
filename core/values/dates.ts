import { wallTimeToInstant, type Notation } from './notation';

const STORED_DATE = /^(\d{4})-(\d\d)-(\d\d)(?:T(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d\.\d{3}Z)?$/;
const ISO_DATE = /^(\d{4}-\d\d-\d\d)(?:[T ](\d\d:\d\d)(?::(\d\d)(?:\.(\d+))?)?(Z|[-+]\d\d:\d\d)?)?$/;

export function isRealDay(year: number, month: number, day: number): boolean {
  const isLeapYear = year % 4 === 0 && (year % 100 !== 0 || year % 400 === 0);
  const monthLength = [31, isLeapYear ? 29 : 28, 31, 30, 31, 30, 31, 31, 30, 31, 30, 31][month - 1] ?? 0;
  return year >= 1 && day >= 1 && day <= monthLength;
}

export function isStoredDate(text: string): boolean {
  const match = STORED_DATE.exec(text);
  return match !== null && isRealDay(Number(match[1]), Number(match[2]), Number(match[3]));
}

/** Whether a stored date is a calendar day, which no time zone shifts, rather than an instant. */
export function isCalendarDay(storedDate: string): boolean {
  return storedDate.length === 10;
}

/** Reads a date into its stored form. */
export function readDate(text: string, notation: Notation): string | undefined {
  const [, day, clock, seconds = '00', fraction = '', zone] = ISO_DATE.exec(text.trim()) ?? [];
  if (!day || !isStoredDate(day)) return undefined;
  if (!clock) return day;
  const wall = `${day}T${clock}:${seconds}.${fraction.padEnd(3, '0').slice(0, 3)}`;
  if (!isStoredDate(`${wall}Z`)) return undefined;
  const instant = zone ? Date.parse(wall + zone) : wallTimeToInstant(Date.parse(`${wall}Z`), notation);
  return new Date(instant).toISOString();
}
