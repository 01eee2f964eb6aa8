import { DAY_MS, HOUR_MS, memoize, MINUTE_MS, toWallTime, truncateWallTime, type Value } from '@rowlark/core';
import type { ReadColumn } from '../reading';
import { isInstant } from './localTimes';

const ZONE_STEP_MS = 15 * MINUTE_MS;
const WIDEST_ZONE_GAP_MS = 23 * HOUR_MS;
const LONGEST_BOOKING_DELAY_MS = 7 * DAY_MS;

/** A row's date and an object's. */
type DatePair = readonly [Value, Value];

function gapOf([inFile, inObject]: DatePair): number {
  return Math.abs(Date.parse(`${inFile}`) - Date.parse(`${inObject}`));
}

const dateRangeOf = memoize(({ values }: ReadColumn) => {
  const dates = values.filter((value) => typeof value === 'string').sort();
  return { first: dates[0] ?? '', last: dates.at(-1) ?? '' };
}, new WeakMap());

/** Whether a date lies from a column's first to its last. */
export function isInDateRange(column: ReadColumn, date: Value): boolean {
  const { first, last } = dateRangeOf(column);
  return typeof date === 'string' && date >= first && date <= last;
}

export function areDaysApart(dates: DatePair): boolean {
  return gapOf(dates) < LONGEST_BOOKING_DELAY_MS;
}

/** One side lacks the time of day, or the seconds, which a spreadsheet drops. */
export function differInDetail(dates: DatePair): boolean {
  const period = dates.every(isInstant) ? 'minute' : 'day';
  const [first, second] = dates.map((date) => truncateWallTime(toWallTime(`${date}`), period));
  return first === second;
}

export function mayBeZonesApart(dates: DatePair): boolean {
  const gap = gapOf(dates);
  return dates.every(isInstant) && gap <= WIDEST_ZONE_GAP_MS && gap % ZONE_STEP_MS === 0;
}
