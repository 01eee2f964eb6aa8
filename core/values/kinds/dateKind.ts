import { memoize } from '../../collections';
import { MINUTE_MS } from '../../limits';
import { isCalendarDay, readDate } from '../dates';
import { deviceOffsetAt } from '../deviceZone';
import { NEUTRAL_NOTATION } from '../notation';
import { readRelativeDate, resolveRelativeDate } from '../relativeDates';
import { DATE_PRECISIONS, plainWallTime, toWallTime, truncateWallTime, type WallTime } from '../wallTime';
import { DEFAULT_PRECISION, OPERATOR_NAMES, type KeyRules, type ValueRules } from './rules';

// No notation comes with a typed value, so "01/02/03" could only be guessed at.
const STARTS_WITH_ISO_DAY = /^\d{4}-\d\d-\d\d/;

/** Reads a relative date, an ISO date, or just a year or month. Any other form would depend on the locale. */
function readDateOperand(operand: string, now: number): WallTime | undefined {
  const relative = readRelativeDate(operand);
  if (relative) return resolveRelativeDate(relative, now);
  const text = /^\d{4}(-\d\d)?$/.test(operand) ? `${operand}-01-01`.slice(0, 10) : operand;
  const date = /^\d{4}-/.test(text) && readDate(text, { decimalMark: '.', dateOrder: 'ymd' });
  return date ? toWallTime(date) : undefined;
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

export const DATE: ValueRules<string> = {
  family: 'date',
  isBasic: true,
  expects: 'an ISO 8601 date',
  check: (value) =>
    typeof value === 'string' && STARTS_WITH_ISO_DAY.test(value)
      ? readDate(value, NEUTRAL_NOTATION)
      : undefined,
  parse: (text, notation) => readDate(text, notation),
  write: (date) => date,
  show: (date, locale) =>
    locale.date(toWallTime(date), isCalendarDay(date) ? DATE_PRECISIONS.day : DATE_PRECISIONS.minute),
  toCell: withDeviceOffset,
  keysAt: (precision, locale): KeyRules<WallTime, string> => ({
    keyOf: (date) => truncateWallTime(toWallTime(date), precision),
    readOperand(operand, now) {
      const time = readDateOperand(operand, now);
      return time === undefined ? undefined : truncateWallTime(time, precision);
    },
    compare: (a, b) => a - b,
    format(key, stored) {
      const hasNoTime = typeof stored === 'string' && isCalendarDay(stored);
      return locale.date(key, hasNoTime ? Math.min(precision, DATE_PRECISIONS.day) : precision);
    },
    plain: (key) => plainWallTime(key, precision),
  }),
  usualPrecision: DEFAULT_PRECISION,
  operators: OPERATOR_NAMES,
  usualOperator: 'gt',
  aggregations: ['count'],
};
