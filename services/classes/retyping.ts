import {
  deviceOffsetAt,
  isCalendarDay,
  isHttpUrl,
  isMediaKind,
  MINUTE_MS,
  readDate,
  toWallTime,
  wallTimeToInstant,
  type DataObject,
  type MediaSource,
  type Notation,
  type PropertyType,
  type Value,
} from '@rowlark/core';
import type { ClassData } from '../store/snapshot';

/** With those in Recently deleted, which a change to their class reaches too. */
export function everyObjectOf({ objects, deletedObjects }: ClassData): DataObject[] {
  return objects.concat(deletedObjects);
}

/** A property's values, without the blanks. */
export function valuesOf(objects: readonly DataObject[], propertyId: string): NonNullable<Value>[] {
  return objects.map(({ values }) => values[propertyId] ?? null).filter((value) => value !== null);
}

type Offset = [wallTime: number, minutesAheadOfUtc: number];

/** Adds this device's offsets at the times in `values` and now, so that any machine reads them as this one does. */
export function pinZone(notation: Notation, values: readonly Value[]): Required<Notation> {
  const inUtc = { ...notation, offsets: [] };
  const offsetAt = (instant: number): Offset => [toWallTime(instant), deviceOffsetAt(instant) / MINUTE_MS];
  const ofValues = values.flatMap((value): Offset[] => {
    const date = readDate(String(value), inUtc);
    if (!date || isCalendarDay(date)) return [];
    const time = Date.parse(date);
    const isInstant = date === value;
    return [isInstant ? offsetAt(time) : [time, (time - wallTimeToInstant(time, notation)) / MINUTE_MS]];
  });
  const instantOf = ([wallTime, minutesAhead]: Offset): number => wallTime - minutesAhead * MINUTE_MS;
  const offsets = [...ofValues, offsetAt(Date.now())]
    .sort((a, b) => instantOf(a) - instantOf(b))
    .filter(([, offset], index, all) => offset !== all[index - 1]?.[1]);
  return { ...notation, offsets };
}

/** What the server has to download once `values` are of `type`. */
export function mediaSourcesOf(values: readonly Value[], type: PropertyType): MediaSource[] {
  if (!isMediaKind(type)) return [];
  return [...new Set(values.map(String))].filter(isHttpUrl).map((sourceUrl) => ({ kind: type, sourceUrl }));
}
