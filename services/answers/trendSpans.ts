import { DAY_MS, PERIOD_NAMES, PERIODS, truncateWallTime, type DateSpan, type WallTime } from '@rowlark/core';

export const TREND_LENGTH = 7;

/** A span and those of its kind before it, the oldest first. None for one that looks ahead, as "next 7 days" does. */
export function spansUpTo([start, end]: DateSpan, now: WallTime, firstWeekday: number): DateSpan[] {
  const period = PERIOD_NAMES.map((name) => PERIODS[name]).find(
    ({ startOf, shift }) => startOf(start, firstWeekday) === start && shift(start, 1) === end,
  );
  const looksAhead = period ? start > now : end > truncateWallTime(now, 'day') + DAY_MS;
  if (looksAhead) return [];
  const startAt = (count: number): WallTime => period?.shift(start, count) ?? start + count * (end - start);
  return Array.from({ length: TREND_LENGTH }, (_, index) => {
    const count = index + 1 - TREND_LENGTH;
    return [startAt(count), startAt(count + 1)];
  });
}
