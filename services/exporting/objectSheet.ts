import {
  deviceOffsetAt,
  isCalendarDay,
  isMediaKind,
  memoize,
  MINUTE_MS,
  type Property,
  type Value,
  type Values,
} from '@rowlark/core';
import type { Sheet } from './csv';

/** Turns a stored value into what is written. */
type Rewrite = (value: number | string) => Value;

interface Valued {
  values: Values;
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

/** One row for each object. Values are written in full, unless `rewriteOf` says otherwise for their property. */
export function objectSheet(
  properties: readonly Property[],
  objects: readonly Valued[],
  rewriteOf: (property: Property) => Rewrite | undefined,
): Sheet<Valued> {
  const columns = properties.map((property) => {
    const { id, name, type } = property;
    const rewrite = type === 'date' ? (withDeviceOffset as Rewrite) : rewriteOf(property);
    function cellOf({ values }: Valued): Value {
      const value = values[id] ?? null;
      return rewrite && value !== null ? rewrite(value) : value;
    }
    return { name, type, cellOf };
  });
  return { columns, items: objects };
}

/** Every property, text too. `locate` says where a picture or movie can be found. */
export function fullSheet(
  properties: readonly Property[],
  objects: readonly Valued[],
  locate: (mediaKey: string) => string | null | undefined,
): Sheet {
  return objectSheet(properties, objects, ({ type }) =>
    isMediaKind(type) ? (key) => locate(String(key)) ?? null : undefined,
  );
}
