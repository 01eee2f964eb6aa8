import {
  DATE_PRECISIONS,
  DAY_MS,
  holdsDates,
  isCalendarDay,
  plainWallTime,
  toWallTime,
  type Slot,
  type Values,
} from '@rowlark/core';
import type { Change } from '../../services/store/save';
import type { ClassData } from '../../services/store/snapshot';
import { mapSlots } from '../../services/views';

type Log = Pick<ClassData, 'properties' | 'objects' | 'views'>;

const { day, minute } = DATE_PRECISIONS;

/**
 * What a new object starts with. A class that leads with a date and is filled in as things happen gets the
 * present day, or the present moment if it keeps times.
 */
export function startingValues({ properties: [first, second], objects, views }: Log, now: number): Values {
  if (!first || !holdsDates(first) || !second) return {};
  const moment = { [first.id]: new Date(now).toISOString() };
  const latest = objects.at(-1);
  const showsTime = (slot: Slot): boolean => slot.propertyId === first.id && slot.precision >= minute;
  if (!latest) return views.some(({ slots }) => slots.some(showsTime)) ? moment : {};

  const date = latest.values[first.id];
  if (typeof date !== 'string' || Math.abs(toWallTime(date) - toWallTime(latest.createdAt)) > DAY_MS)
    return {};
  return isCalendarDay(date) ? { [first.id]: plainWallTime(toWallTime(now), day) } : moment;
}

/** A class's lists show days until its first object tells them that a date has times. */
export function viewsShowingTimes({ properties, objects, views }: Log, values: Values): Change['views'] {
  if (objects.length > 0) return [];
  const hidesTime = ({ propertyId, precision, filters }: Slot, index: number): boolean => {
    const property = properties.filter(holdsDates).find(({ id }) => id === propertyId);
    const date = property && values[property.id];
    return (
      index > 0 &&
      precision === day &&
      filters.length === 0 &&
      typeof date === 'string' &&
      !isCalendarDay(date)
    );
  };
  return views
    .filter(({ displayMode, slots }) => displayMode === 'list' && slots.some(hidesTime))
    .map(({ id, slots }) => ({
      id,
      slots: mapSlots(slots, (slot, index) =>
        hidesTime(slot, index) ? { ...slot, precision: minute } : slot,
      ),
    }));
}
