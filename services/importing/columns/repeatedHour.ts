import { DAY_MS, deviceOffsetAt, findClockTime, isCalendarDay, type Value } from '@rowlark/core';

/** The later instant at which the device's clocks show the same time, after they have gone back. */
function secondPassOf(date: string): string | undefined {
  if (isCalendarDay(date)) return undefined;
  const first = Date.parse(date);
  const offsetAfter = deviceOffsetAt(first + DAY_MS);
  const second = first + deviceOffsetAt(first) - offsetAfter;
  return second > first && deviceOffsetAt(second) === offsetAfter
    ? new Date(second).toISOString()
    : undefined;
}

/**
 * When the clocks go back a log has one hour twice, and a time without a zone is read as the first. If moving some to
 * the second puts the whole column in order, with no time twice, that is where they belong.
 */
export function withRepeatedHour(dates: Value[], textAt: (row: number) => string): Value[] {
  const first = dates.find((date) => date !== null) ?? '';
  const last = dates.findLast((date) => date !== null) ?? '';
  if (first === last) return dates;

  const moved = new Map<number, string>();
  let previous = '';
  for (let step = 0; step < dates.length; step++) {
    const row = first < last ? step : dates.length - 1 - step;
    const date = dates[row];
    if (typeof date !== 'string') continue;
    if (date > previous) {
      previous = date;
      continue;
    }
    const later = secondPassOf(date);
    const clockTime = findClockTime(textAt(row));
    if (!later || later <= previous || !clockTime || clockTime.offset !== undefined) return dates;
    moved.set(row, later);
    previous = later;
  }
  return moved.size === 0 ? dates : dates.map((date, row) => moved.get(row) ?? date);
}
