import { DAY_MS, deviceOffsetAt, findClockTime, isCalendarDay, type Value } from '@rowlark/core';
import { least } from 'd3-array';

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

interface Ordering {
  /** The rows that go to the second pass, with their instants. */
  moved: Map<number, string>;
  spanMs: number;
}

/** What it takes for the dates to rise from row to row, with no time twice. Undefined if they cannot. */
function putInOrder(
  dates: readonly Value[],
  direction: 'down' | 'up',
  textAt: (row: number) => string,
): Ordering | undefined {
  const moved = new Map<number, string>();
  let earliest: string | undefined;
  let latest = '';
  for (let step = 0; step < dates.length; step++) {
    const row = direction === 'down' ? step : dates.length - 1 - step;
    const date = dates[row];
    if (typeof date !== 'string') continue;
    earliest ??= date;
    if (date > latest) {
      latest = date;
      continue;
    }
    const later = secondPassOf(date);
    const clockTime = findClockTime(textAt(row));
    if (!later || later <= latest || !clockTime || clockTime.offset !== undefined) return undefined;
    moved.set(row, later);
    latest = later;
  }
  return earliest ? { moved, spanMs: Date.parse(latest) - Date.parse(earliest) } : undefined;
}

/**
 * When the clocks go back a log has one hour twice, and a time without a zone is read as the first. If moving some to
 * the second puts the whole column in order, with no time twice, that is where they belong.
 */
export function withRepeatedHour(dates: Value[], textAt: (row: number) => string): Value[] {
  const first = dates.find(Boolean);
  if (dates.every((date) => !date || date === first)) return dates;

  // A log that lies wholly within those two hours may run either way.
  const orderings = [putInOrder(dates, 'down', textAt) ?? [], putInOrder(dates, 'up', textAt) ?? []].flat();
  if (orderings.some(({ moved }) => moved.size === 0)) return dates;
  const shortest = least(orderings, ({ spanMs }) => spanMs);
  return shortest ? dates.map((date, row) => shortest.moved.get(row) ?? date) : dates;
}
