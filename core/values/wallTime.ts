import { DAY_MS } from '../limits';
import { isCalendarDay } from './dates';
import { deviceOffsetAt } from './deviceZone';
import { plainWallTime } from './periods';

/**
 * What the device's clock and calendar show, as milliseconds read in UTC. Calendar days and instants share
 * this one scale, on which every day is 24 hours long.
 */
export type WallTime = number;

/** The wall time of a stored date, or of an instant in milliseconds. */
export function toWallTime(date: string | number): WallTime {
  if (typeof date === 'number') return date + deviceOffsetAt(date);
  const time = Date.parse(date);
  return isCalendarDay(date) ? time : time + deviceOffsetAt(time);
}

/** The day that the device's calendar shows at an instant, as a stored date. */
export function calendarDayAt(instant: number, daysLater = 0): string {
  return plainWallTime(toWallTime(instant) + daysLater * DAY_MS, 'day');
}
