import { DAY_MS, HOUR_MS, MINUTE_MS } from '../limits';
import { truncateWallTime } from './periods';
import { toWallTime, type WallTime } from './wallTime';

const RELATIVE_UNITS = ['minute', 'hour', 'day', 'week', 'month', 'year'] as const;

type RelativeUnit = (typeof RELATIVE_UNITS)[number];

interface RelativeDate {
  /** Negative in the past. */
  amount: number;
  unit: RelativeUnit;
}

const NAMED = new Map<string, RelativeDate>([
  ['now', { amount: 0, unit: 'minute' }],
  ['today', { amount: 0, unit: 'day' }],
  ['yesterday', { amount: -1, unit: 'day' }],
  ['tomorrow', { amount: 1, unit: 'day' }],
]);

const COUNTED = new RegExp(`^(in )?(\\d{1,4}) (${RELATIVE_UNITS.join('|')})s?( ago)?$`);

/** Reads an operand such as "today", "30 days ago" or "in 2 weeks". */
export function readRelativeDate(operand: string): RelativeDate | undefined {
  const text = operand.trim().toLowerCase();
  const [, ahead, count, unit, ago] = COUNTED.exec(text) ?? [];
  // A count needs either "in" or "ago", and not both.
  const hasOneDirection = Boolean(ahead) !== Boolean(ago);
  if (!hasOneDirection) return NAMED.get(text);
  return { amount: ago ? 0 - Number(count) : Number(count), unit: unit as RelativeUnit };
}

/** A month before 31 March is the last day of February. */
export function addMonths(day: WallTime, months: number): WallTime {
  const month = new Date(day).getUTCMonth() + months;
  return Math.min(new Date(day).setUTCMonth(month), new Date(day).setUTCMonth(month + 1, 0));
}

/** Minutes and hours count from the instant `now`. Longer units give the start of a calendar day. */
export function resolveRelativeDate({ amount, unit }: RelativeDate, now: number): WallTime {
  const today = truncateWallTime(toWallTime(now), 'day');
  switch (unit) {
    case 'minute':
      return toWallTime(now + amount * MINUTE_MS);
    case 'hour':
      return toWallTime(now + amount * HOUR_MS);
    case 'day':
      return today + amount * DAY_MS;
    case 'week':
      return today + amount * 7 * DAY_MS;
    case 'month':
      return addMonths(today, amount);
    case 'year':
      return addMonths(today, amount * 12);
  }
}
