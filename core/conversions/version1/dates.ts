import { isRealDay, readDayParts, type DayParts } from './calendarDays';
import { findClockTime } from './clockTimes';
import { DAY_MS, wallTimeToInstant, type Notation } from './notation';
import { withPlainDigits } from './plainDigits';

const LONGEST_DATE = 80;
const SHORTEST_DATE_WITH_TIME = '1/1/24 9am'.length;
const FOUR_CENTURIES_MS = 146_097 * DAY_MS;

function startOfDay({ year, month, day }: DayParts): number {
  // Date.UTC takes the years below 100 for 19xx, and the calendar repeats every 400 years.
  return Date.UTC(year + 400, month - 1, day) - FOUR_CENTURIES_MS;
}

/**
 * Reads a date into its stored form: ISO 8601, three numbers in the notation's order, or one with a month's
 * name, each with or without a time.
 */
export function readDate(text: string, notation: Notation): string | undefined {
  if (text.trim().length > LONGEST_DATE) return undefined;
  const plain = withPlainDigits(text);
  const time = plain.length < SHORTEST_DATE_WITH_TIME ? undefined : findClockTime(plain);
  const parts = readDayParts(time?.rest ?? plain, notation.dateOrder);
  if (!parts || !isRealDay(parts.year, parts.month, parts.day)) return undefined;
  if (!time) return new Date(startOfDay(parts)).toISOString().slice(0, 10);

  const wallTime = startOfDay(parts) + time.sinceMidnight;
  const instant =
    time.offset === undefined ? wallTimeToInstant(wallTime, notation) : wallTime - time.offset * 60_000;
  if (Number.isNaN(instant)) return undefined;
  const stored = new Date(instant).toISOString();
  // An offset can push the calendar's first or last day out of it.
  return stored >= '0001' ? stored : undefined;
}
