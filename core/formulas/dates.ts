import { DAY_MS } from '../limits';
import { isCalendarDay } from '../values/dates';
import { wallTimeToInstant } from '../values/notation';
import { plainWallTime, truncateWallTime } from '../values/periods';
import { toWallTime, type WallTime } from '../values/wallTime';

// In a formula a date stays in its stored form. Days count by the device's calendar, on which each has 24 hours, and
// durations by the time that really passed.

const CALENDAR_START = Date.parse('0001-01-01T00:00:00.000Z');
const CALENDAR_END = Date.parse('9999-12-31T23:59:59.999Z');

function isInCalendar(time: number): boolean {
  return time >= CALENDAR_START && time <= CALENDAR_END;
}

export function storedDay(time: WallTime): string | null {
  return isInCalendar(time) ? plainWallTime(time, 'day') : null;
}

export function storedInstant(instant: number): string | null {
  return isInCalendar(instant) ? new Date(instant).toISOString() : null;
}

export function dayOf(date: string): WallTime {
  return truncateWallTime(toWallTime(date), 'day');
}

/** A calendar day starts at the device's midnight. */
export function instantOf(date: string): number {
  return isCalendarDay(date) ? wallTimeToInstant(Date.parse(date)) : Date.parse(date);
}

export function compareDates(a: string, b: string): number {
  if (a.length !== b.length) return instantOf(a) - instantOf(b);
  return a < b ? -1 : Number(a > b);
}

export function daysBetween(start: string, end: string): number {
  return (toWallTime(end) - toWallTime(start)) / DAY_MS;
}

export function addDays(date: string, days: number): string | null {
  const time = toWallTime(date) + Math.round(days * DAY_MS);
  if (isCalendarDay(date) && time % DAY_MS === 0) return storedDay(time);
  return isInCalendar(time) ? storedInstant(wallTimeToInstant(time)) : null;
}

export function addSeconds(date: string, seconds: number): string | null {
  return storedInstant(instantOf(date) + Math.round(seconds * 1_000));
}
