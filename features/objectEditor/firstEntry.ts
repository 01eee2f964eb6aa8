import { DATE_PRECISIONS, holdsDates, isCalendarDay, type Slot, type Values } from '@rowlark/core';
import type { Change } from '../../services/store/save';
import type { ClassData } from '../../services/store/snapshot';
import { mapSlots } from '../../services/views';

type Log = Pick<ClassData, 'properties' | 'objects' | 'views'>;

const { day, minute } = DATE_PRECISIONS;

/** A class's lists show days until its first object tells them that a date has times. */
export function viewsShowingTimes({ properties, objects, views }: Log, values: Values): Change['views'] {
  if (objects.length > 0) return [];
  const hidesTime = ({ propertyId, precision, period, filters }: Slot, index: number): boolean => {
    const property = properties.filter(holdsDates).find(({ id }) => id === propertyId);
    const date = property && values[property.id];
    return (
      index > 0 &&
      precision === day &&
      !period &&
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
