import { DAY_MS } from '../limits';
import { MONDAY, PERIODS, truncateWallTime, type Period } from './periods';
import { toWallTime, type WallTime } from './wallTime';

/** From the start of one day up to, but without, that of another. */
export type DateSpan = [start: WallTime, end: WallTime];

const DAYS_FROM_TODAY = new Map([
  ['yesterday', -1],
  ['today', 0],
  ['tomorrow', 1],
]);

const PERIODS_FROM_NOW = { last: -1, this: 0, next: 1 } as const;

const CALENDAR_PERIOD = /^(last|this|next) (week|month|quarter|year)$/;
const COUNTED_DAYS = /^(last|next) ([1-9]\d{0,3}) days?$/;

export interface CountedDays {
  side: 'last' | 'next';
  count: number;
}

/** Reads an operand such as "next 30 days". */
export function readCountedDays(operand: string): CountedDays | undefined {
  const [, side, count] = COUNTED_DAYS.exec(operand.trim().toLowerCase()) ?? [];
  return count ? { side: side as CountedDays['side'], count: Number(count) } : undefined;
}

/**
 * Reads an operand such as "today", "last month" or "next 30 days". The last 30 days end with today, and the next 30
 * run from today to the 30th day after it.
 */
export function readDateSpan(operand: string, now: number, firstWeekday: number): DateSpan | undefined {
  const text = operand.trim().toLowerCase();
  const today = truncateWallTime(toWallTime(now), 'day');
  const days = (first: number, last: number): DateSpan => [
    today + first * DAY_MS,
    today + (last + 1) * DAY_MS,
  ];

  const day = DAYS_FROM_TODAY.get(text);
  if (day !== undefined) return days(day, day);

  const counted = readCountedDays(text);
  if (counted) return counted.side === 'last' ? days(1 - counted.count, 0) : days(0, counted.count);

  const [, which, period] = CALENDAR_PERIOD.exec(text) ?? [];
  if (!period) return undefined;
  const { startOf, shift } = PERIODS[period as Period];
  const start = shift(startOf(today, firstWeekday), PERIODS_FROM_NOW[which as keyof typeof PERIODS_FROM_NOW]);
  return [start, shift(start, 1)];
}

export function isDateSpan(operand: string): boolean {
  return readDateSpan(operand, 0, MONDAY) !== undefined;
}
