import { DAY_MS, HOUR_MS, MINUTE_MS } from '../limits';
import { isCalendarDay } from './dates';
import { deviceOffsetAt } from './deviceZone';

/**
 * What the device's clock and calendar show, as milliseconds read in UTC. Calendar days and instants share
 * this one scale, on which every day is 24 hours long.
 */
export type WallTime = number;

/** The precision that stands for each granularity. Higher precisions also mean minutes. */
export const DATE_PRECISIONS = { year: 0, month: 1, day: 2, hour: 3, minute: 4 } as const;

type Granularity = keyof typeof DATE_PRECISIONS;

export const GRANULARITIES = Object.keys(DATE_PRECISIONS) as Granularity[];

export function granularityOf(precision: number): Granularity {
  return GRANULARITIES[precision] ?? 'minute';
}

/** The wall time of a stored date, or of an instant in milliseconds. */
export function toWallTime(date: string | number): WallTime {
  if (typeof date === 'number') return date + deviceOffsetAt(date);
  const time = Date.parse(date);
  return isCalendarDay(date) ? time : time + deviceOffsetAt(time);
}

function floorTo(time: WallTime, unit: number): WallTime {
  return Math.floor(time / unit) * unit;
}

const PERIOD_STARTS: Record<Granularity, (time: WallTime) => WallTime> = {
  year: (time) => new Date(floorTo(time, DAY_MS)).setUTCMonth(0, 1),
  month: (time) => new Date(floorTo(time, DAY_MS)).setUTCDate(1),
  day: (time) => floorTo(time, DAY_MS),
  hour: (time) => floorTo(time, HOUR_MS),
  minute: (time) => floorTo(time, MINUTE_MS),
};

export function truncateWallTime(time: WallTime, precision: number): WallTime {
  return PERIOD_STARTS[granularityOf(precision)](time);
}

const ISO_LENGTHS: Record<Granularity, number> = { year: 4, month: 7, day: 10, hour: 16, minute: 16 };

/** ISO 8601 without a zone: `2024`, `2024-03`, `2024-03-14` or `2024-03-14T09:00`. */
export function plainWallTime(time: WallTime, precision: number): string {
  return new Date(time).toISOString().slice(0, ISO_LENGTHS[granularityOf(precision)]);
}

/** The day that the device's calendar shows at an instant, as a stored date. */
export function calendarDayAt(instant: number, daysLater = 0): string {
  return plainWallTime(toWallTime(instant) + daysLater * DAY_MS, DATE_PRECISIONS.day);
}
