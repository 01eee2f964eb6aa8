import { memoize } from '../../collections';
import { DAY_MS, MINUTE_MS } from '../../limits';
import { isCalendarDay, readDate } from '../dates';
import { deviceOffsetAt } from '../deviceZone';
import { NEUTRAL_NOTATION } from '../notation';
import { readRelativeDate, resolveRelativeDate } from '../relativeDates';
import { periodOf, PERIODS, plainWallTime, type Grain, type Period } from '../periods';
import { toWallTime, type WallTime } from '../wallTime';
import {
  BASIC_OPERATORS,
  BLANK_OPERATORS,
  BOUND_OPERATORS,
  DEFAULT_PRECISION,
  type KeyRules,
  type LocaleFormats,
  type ValueRules,
} from './rules';

// No notation comes with a typed value, so "01/02/03" could only be guessed at.
const STARTS_WITH_ISO_DAY = /^\d{4}-\d\d-\d\d/;

const PERIOD_OPERAND = /^(\d{4})(?:-(\d\d)|-Q([1-4]))?$/i;

/** Reads a relative date, an ISO date, or just a year, quarter or month. Any other form would depend on the locale. */
function readDateOperand(operand: string, now: number): WallTime | undefined {
  const relative = readRelativeDate(operand);
  if (relative) return resolveRelativeDate(relative, now);
  const [, year, month, quarter = 1] = PERIOD_OPERAND.exec(operand) ?? [];
  const text = year ? `${year}-${month ?? String(Number(quarter) * 3 - 2).padStart(2, '0')}-01` : operand;
  const date = /^\d{4}-/.test(text) && readDate(text, { decimalMark: '.', dateOrder: 'ymd' });
  return date ? toWallTime(date) : undefined;
}

/** "2024-03" means a month, "30 days ago" a day, and "2 hours ago" a minute. */
function periodOfOperand(operand: string): Period {
  const [, year, month, quarter] = PERIOD_OPERAND.exec(operand) ?? [];
  if (year) return month ? 'month' : quarter ? 'quarter' : 'year';
  const unit = readRelativeDate(operand)?.unit;
  return unit === 'hour' || unit === 'minute' || operand.includes(':') ? 'minute' : 'day';
}

function dateKeys(grain: Grain, locale: LocaleFormats): KeyRules<WallTime, string> {
  const period = periodOf(grain);
  const { startOf, usualLength } = PERIODS[period];
  const { firstWeekday } = locale;
  const cut = grain.precision === null ? (time: WallTime) => time : startOf;
  return {
    keyOf: (date) => cut(toWallTime(date), firstWeekday),
    startOf: (time) => cut(time, firstWeekday),
    readOperand(operand, now) {
      const time = readDateOperand(operand.trim(), now);
      return time === undefined ? undefined : cut(time, firstWeekday);
    },
    compare: (a, b) => a - b,
    format(key, stored) {
      const hasNoTime = typeof stored === 'string' && isCalendarDay(stored);
      return locale.date(key, hasNoTime && usualLength < DAY_MS ? 'day' : period);
    },
    plain: (key) => plainWallTime(key, period),
  };
}

const offsetText = memoize((minutes: number) => {
  const clock = new Date(Math.abs(minutes) * MINUTE_MS).toISOString().slice(11, 16);
  return minutes < 0 ? `-${clock}` : `+${clock}`;
});

/** A calendar day as it is, and an instant as the device's clock showed it: `2024-03-01T08:00:00-05:00`. */
function withDeviceOffset(date: string): string {
  if (isCalendarDay(date)) return date;
  const instant = Date.parse(date);
  // Before there were time zones, offsets had seconds, which ISO 8601 cannot write.
  const offset = Math.round(deviceOffsetAt(instant) / MINUTE_MS);
  const local = new Date(instant + offset * MINUTE_MS).toISOString();
  // An offset can push the calendar's first or last day out of it.
  if (local < '0001') return date;
  return local.slice(0, local.endsWith('.000Z') ? 19 : 23) + offsetText(offset);
}

export const DATE_RULES: ValueRules<string> = {
  family: 'date',
  isBasic: true,
  expects: 'an ISO 8601 date',
  check: (value) =>
    typeof value === 'string' && STARTS_WITH_ISO_DAY.test(value)
      ? readDate(value, NEUTRAL_NOTATION)
      : undefined,
  parse: (text, notation) => readDate(text, notation),
  write: (date) => date,
  show: (date, locale) => locale.date(toWallTime(date), isCalendarDay(date) ? 'day' : 'minute'),
  toCell: withDeviceOffset,
  keysAt: dateKeys,
  grainOf: (operand) => PERIODS[periodOfOperand(operand.trim())].grain,
  usualPrecision: DEFAULT_PRECISION,
  operators: [...BASIC_OPERATORS, ...BOUND_OPERATORS, 'within', ...BLANK_OPERATORS],
  usualOperator: 'gt',
  aggregations: ['count'],
};
