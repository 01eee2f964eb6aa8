import { DAY_MS } from '../limits';
import { isRealDay, readDayParts, usualYear } from './calendarDays';
import { findClockTime } from './clockTimes';
import { wallTimeToInstant, type Notation } from './notation';
import { withPlainDigits } from './plainDigits';

const DAY_OF_EVERY_YEAR =
  '(?:0[1-9]|1[0-2])-(?:0[1-9]|1\\d|2[0-8])|(?:0[13-9]|1[0-2])-(?:29|30)|(?:0[13578]|1[02])-31';
const MULTIPLE_OF_FOUR = '(?:0[48]|[2468][048]|[13579][26])';
const LEAP_YEAR = `\\d\\d${MULTIPLE_OF_FOUR}|${MULTIPLE_OF_FOUR}00`;
const TIME_IN_UTC = 'T(?:[01]\\d|2[0-3]):[0-5]\\d:[0-5]\\d\\.\\d\\d\\dZ';

/** One pattern and no arithmetic, because every date of an import or a bulk write passes through it. */
export const STORED_DATE = new RegExp(
  `^(?!0000)(?:\\d\\d\\d\\d-(?:${DAY_OF_EVERY_YEAR})|(?:${LEAP_YEAR})-02-29)(?:${TIME_IN_UTC})?$`,
);
const LONGEST_DATE = 80;
const SHORTEST_DATE_WITH_TIME = '1/1/24 9am'.length;
const FOUR_CENTURIES_MS = 146_097 * DAY_MS;

export function isStoredDate(text: string): boolean {
  return STORED_DATE.test(text);
}

/** Whether a stored date is a calendar day, which no time zone shifts, rather than an instant. */
export function isCalendarDay(storedDate: string): boolean {
  return storedDate.length === 10;
}

function startOfDay(year: number, month: number, day: number): number {
  // Date.UTC takes the years below 100 for 19xx, and the calendar repeats every 400 years.
  return Date.UTC(year + 400, month - 1, day) - FOUR_CENTURIES_MS;
}

/**
 * Reads a date into its stored form: ISO 8601, three numbers in the notation's order, or one with a month's
 * name, each with or without a time. `toYear` is for a column whose years are counted otherwise.
 */
export function readDate(text: string, notation: Notation, toYear = usualYear): string | undefined {
  if (toYear === usualYear && isStoredDate(text)) return text;
  if (text.trim().length > LONGEST_DATE) return undefined;
  const plain = withPlainDigits(text);
  const time = plain.length < SHORTEST_DATE_WITH_TIME ? undefined : findClockTime(plain);
  const parts = readDayParts(time?.rest ?? plain, notation.dateOrder);
  if (!parts) return undefined;
  const year = toYear(parts.year);
  if (!isRealDay(year, parts.month, parts.day)) return undefined;
  const midnight = startOfDay(year, parts.month, parts.day);
  if (!time) return new Date(midnight).toISOString().slice(0, 10);

  const wallTime = midnight + time.sinceMidnight;
  const instant =
    time.offset === undefined ? wallTimeToInstant(wallTime, notation) : wallTime - time.offset * 60_000;
  if (Number.isNaN(instant)) return undefined;
  const stored = new Date(instant).toISOString();
  // An offset can push the calendar's first or last day out of it.
  return stored >= '0001' ? stored : undefined;
}
