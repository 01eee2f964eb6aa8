import {
  isCalendarDay,
  isHttpUrl,
  isMediaKind,
  MINUTE_MS,
  readDate,
  wallTimeToInstant,
  type DataObject,
  type MediaSource,
  type Notation,
  type PropertyType,
  type Value,
} from '@rowlark/core';
import { toWallTime } from '../views';

/** A property's values, without the blanks. */
export function valuesOf(objects: readonly DataObject[], propertyId: string): NonNullable<Value>[] {
  return objects.map(({ values }) => values[propertyId] ?? null).filter((value) => value !== null);
}

/** Adds this device's offsets at the times in `values` and now, so that any machine reads them as this one does. */
export function pinZone(notation: Notation, values: readonly Value[]): Required<Notation> {
  const inUtc = { ...notation, offsets: [] };
  const wallTimes = values.flatMap((value) => {
    const date = readDate(String(value), inUtc);
    return date && !isCalendarDay(date) ? Date.parse(date) : [];
  });
  const offsets = [...wallTimes, toWallTime(Date.now())]
    .sort((a, b) => a - b)
    .map((time): [number, number] => [time, (time - wallTimeToInstant(time, notation)) / MINUTE_MS])
    .filter(([, offset], index, all) => offset !== all[index - 1]?.[1]);
  return { ...notation, offsets };
}

/** What the server has to download once `values` are of `type`. */
export function mediaSourcesOf(values: readonly Value[], type: PropertyType): MediaSource[] {
  if (!isMediaKind(type)) return [];
  return [...new Set(values.map(String))].filter(isHttpUrl).map((sourceUrl) => ({ kind: type, sourceUrl }));
}
