import { DAY_MS, HOUR_MS, MINUTE_MS } from '../limits';
import type { WallTime } from './wallTime';

/** The precision that stands for each period. Higher precisions also mean minutes. */
export const DATE_PRECISIONS = { year: 0, month: 1, day: 2, hour: 3, minute: 4 } as const;

/** These have no precision of their own. A slot stores one as its `period`, with the precision of a month or a day. */
export const NAMED_PERIODS = ['quarter', 'week'] as const;

/** From the longest to the shortest. */
export const PERIOD_NAMES = ['year', 'quarter', 'month', 'week', 'day', 'hour', 'minute'] as const;

export type Period = (typeof PERIOD_NAMES)[number];
export type NamedPeriod = (typeof NAMED_PERIODS)[number];

/** How finely values are compared and shown. */
export interface Grain {
  /** Null leaves them as they are stored. */
  precision: number | null;
  period?: NamedPeriod | null;
}

/** ISO 8601's first day of the week, where Sunday is 0. */
export const MONDAY = 1;

interface PeriodRules {
  grain: Grain & { precision: number };
  /** In milliseconds. Exact up to a week. */
  usualLength: number;
  startOf(time: WallTime, firstWeekday: number): WallTime;
  /** From the start of one period to that of another. */
  shift(start: WallTime, count: number): WallTime;
  /** The same in every locale, from an ISO instant. */
  plain(iso: string): string;
}

const WEEK_MS = 7 * DAY_MS;
const WEEKDAY_OF_EPOCH = 4;

function floorTo(time: WallTime, unit: number): WallTime {
  return Math.floor(time / unit) * unit;
}

function inMonths(months: number): Pick<PeriodRules, 'usualLength' | 'startOf' | 'shift'> {
  return {
    usualLength: Math.floor((months * 365) / 12) * DAY_MS,
    startOf(time) {
      const day = new Date(floorTo(time, DAY_MS));
      return day.setUTCMonth(floorTo(day.getUTCMonth(), months), 1);
    },
    shift: (start, count) => new Date(start).setUTCMonth(new Date(start).getUTCMonth() + count * months),
  };
}

function ofLength(length: number): Pick<PeriodRules, 'usualLength' | 'startOf' | 'shift'> {
  return {
    usualLength: length,
    startOf: (time) => floorTo(time, length),
    shift: (start, count) => start + count * length,
  };
}

const { year, month, day, hour, minute } = DATE_PRECISIONS;

export const PERIODS: Record<Period, PeriodRules> = {
  year: { ...inMonths(12), grain: { precision: year }, plain: (iso) => iso.slice(0, 4) },
  quarter: {
    ...inMonths(3),
    grain: { precision: month, period: 'quarter' },
    plain: (iso) => `${iso.slice(0, 4)}-Q${Math.ceil(Number(iso.slice(5, 7)) / 3)}`,
  },
  month: { ...inMonths(1), grain: { precision: month }, plain: (iso) => iso.slice(0, 7) },
  week: {
    ...ofLength(WEEK_MS),
    grain: { precision: day, period: 'week' },
    startOf(time, firstWeekday) {
      const lead = (firstWeekday - WEEKDAY_OF_EPOCH) * DAY_MS;
      return floorTo(time - lead, WEEK_MS) + lead;
    },
    plain: (iso) => iso.slice(0, 10),
  },
  day: { ...ofLength(DAY_MS), grain: { precision: day }, plain: (iso) => iso.slice(0, 10) },
  hour: { ...ofLength(HOUR_MS), grain: { precision: hour }, plain: (iso) => iso.slice(0, 16) },
  minute: { ...ofLength(MINUTE_MS), grain: { precision: minute }, plain: (iso) => iso.slice(0, 16) },
};

const PERIODS_BY_PRECISION = Object.keys(DATE_PRECISIONS) as Period[];

/**
 * "Week" counts only with the precision of a day, and "quarter" with that of a month. So a program that sets just a
 * slot's precision through the API gets that precision, whatever `period` is left over.
 */
export function periodOf({ precision, period }: Grain): Period {
  if (period && PERIODS[period].grain.precision === precision) return period;
  return PERIODS_BY_PRECISION[precision ?? minute] ?? 'minute';
}

export function truncateWallTime(time: WallTime, period: Period, firstWeekday = MONDAY): WallTime {
  return PERIODS[period].startOf(time, firstWeekday);
}

/** Without a zone: `2024`, `2024-Q1`, `2024-03`, `2024-03-14` or `2024-03-14T09:00`. A week is its first day. */
export function plainWallTime(time: WallTime, period: Period): string {
  return PERIODS[period].plain(new Date(time).toISOString());
}
