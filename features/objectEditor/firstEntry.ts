import { holdsDates, type Values } from '@rowlark/core';
import type { Change } from '../../services/store/save';
import type { ClassData } from '../../services/store/snapshot';
import { raisePrecisions } from '../../services/views';

type Log = Pick<ClassData, 'properties' | 'objects' | 'views'>;

/** A class's lists show days until its first object tells them that a date has times. */
export function viewsShowingTimes({ properties, objects, views }: Log, values: Values): Change['views'] {
  if (objects.length > 0) return [];
  const dates = properties.filter(holdsDates);
  return views.flatMap((view) => {
    const slots = raisePrecisions(view, dates, [values]);
    const isRaised = slots.some((slot, index) => slot !== view.slots[index]);
    return isRaised ? { id: view.id, slots } : [];
  });
}
