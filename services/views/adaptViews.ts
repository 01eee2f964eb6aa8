import {
  isCalculated,
  isComparable,
  isMediaKind,
  type Slot,
  type Values,
  type ViewSetting,
} from '@rowlark/core';
import { findRoles } from './roles';
import { assignSlot, holdsAlike, mapSlots, onlyShows, raisePrecisions, type PropertyShape } from './slots';

/**
 * The edits that keep a class's views in step with its properties: added ones go into empty slots, and a slot
 * whose property now holds another kind of value starts afresh. `rows` give added properties their precision,
 * and the others too if they are the class's first.
 */
export function adaptViews(
  views: readonly Pick<ViewSetting, 'id' | 'classId' | 'index' | 'slots' | 'displayMode'>[],
  before: readonly PropertyShape[],
  after: readonly PropertyShape[],
  rows: readonly Values[] = [],
  { areFirstRows = false } = {},
): Pick<ViewSetting, 'id' | 'classId' | 'index' | 'slots'>[] {
  const earlier = new Map(before.map((property) => [property.id, property]));
  const added = after.filter(({ id }) => !earlier.has(id));
  const { ranked, media } = findRoles(added, rows);
  // These take the place of others at the end of the first view, or nothing would show for them.
  const firstMedia = media && !before.some(({ type }) => isMediaKind(type)) ? [media] : [];
  const worthASlot = [...added.filter(isCalculated), ...firstMedia];
  return views.flatMap(({ id, classId, index, displayMode, slots: oldSlots }) => {
    const waiting = [...new Set([...ranked, ...added])];
    const fitted = areFirstRows ? raisePrecisions({ slots: oldSlots, displayMode }, before, rows) : oldSlots;
    const slots = mapSlots(fitted, (slot, slotIndex) => {
      const held = after.find((property) => property.id === slot.propertyId);
      if (!held) return slotIndex > 0 && waiting.length > 0 ? assignSlot(slot, waiting.shift(), rows) : slot;
      const old = earlier.get(held.id);
      return old && holdsAlike(old, held) ? slot : assignSlot(slot, held);
    });
    const isPlain = (slot: Slot): boolean =>
      after.some((one) => one.id === slot.propertyId && isComparable(one) && !isCalculated(one));
    const newcomers = index === 0 ? worthASlot.filter((property) => waiting.includes(property)) : [];
    for (const place of [4, 3] as const) {
      const newcomer = onlyShows(slots[place]) && isPlain(slots[place]) && newcomers.pop();
      if (newcomer) slots[place] = assignSlot(slots[place], newcomer, rows);
    }
    return slots.some((slot, i) => slot !== oldSlots[i]) ? [{ id, classId, index, slots }] : [];
  });
}
