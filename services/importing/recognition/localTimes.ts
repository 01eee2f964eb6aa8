import {
  deviceOffsetAt,
  findClockTime,
  holdsDates,
  isCalendarDay,
  memoize,
  MINUTE_MS,
  type Value,
} from '@rowlark/core';
import { textAt, type ReadColumn } from '../reading';

export function isInstant(date: Value): date is string {
  return typeof date === 'string' && !isCalendarDay(date);
}

/** Whether a column holds times that name no zone, and so become other instants on a device in another one. */
export const hasLocalTimes = memoize((column: ReadColumn): boolean => {
  const { property, format, values } = column;
  if (!holdsDates(property) || format === 'epochSeconds' || format === 'epochMilliseconds') return false;
  const row = values.findIndex(isInstant);
  return row !== -1 && findClockTime(textAt(column, row))?.offset === undefined;
}, new WeakMap());

/** The minutes that the device's zone is ahead of UTC at an instant. Undefined for any other value. */
export function deviceOffsetOf(date: Value): number | undefined {
  return isInstant(date) ? Math.round(deviceOffsetAt(Date.parse(date)) / MINUTE_MS) : undefined;
}
