import { DAY_MS, truncateWallTime, type WallTime } from '@rowlark/core';
import { range } from 'd3-array';

export const WEEKS_SHOWN = 6;

/** The weeks that hold the month which starts at `month`, with the days around it. Sunday is weekday 0. */
export function weeksOf(month: WallTime, firstWeekday: number): WallTime[][] {
  const start = truncateWallTime(month, 'week', firstWeekday);
  return range(WEEKS_SHOWN).map((week) => range(7).map((day) => start + (week * 7 + day) * DAY_MS));
}
