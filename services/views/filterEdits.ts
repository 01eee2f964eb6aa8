import {
  fitsSlot,
  isDeepEqual,
  LIMITS,
  rulesOf,
  type Filter,
  type PropertyFilter,
  type Slot,
  type Values,
  type ValueType,
  type ViewSetting,
} from '@rowlark/core';
import type { Column } from './columns';
import { OPERATORS } from './operators';
import type { FilterCondition } from './plan';
import { assignSlot, changeSlot, editSlot, mapSlots, type PropertyShape, type Slots } from './slots';

export type Filtered = Pick<ViewSetting, 'slots' | 'filters'>;

/** Where a view keeps a filter: in a slot, or with `slot` null among its own. */
export interface FilterPlace {
  slot: number | null;
  position: number;
}

/** Each of these gives only the fields that change, so that a save leaves the others alone. */
export type FilterEdit = Partial<Filtered>;

/** Those of the slots, and the view's own. */
export function filtersIn({ slots, filters }: Filtered): (Filter & Pick<Slot, 'propertyId'>)[] {
  const inSlots = slots.flatMap(({ propertyId, filters: own }) => own.map((one) => ({ ...one, propertyId })));
  return [...inSlots, ...(filters ?? [])];
}

export function filterEditBetween(before: Filtered, { slots, filters }: Filtered): FilterEdit {
  return {
    ...(!isDeepEqual(slots, before.slots) && { slots }),
    ...(!isDeepEqual(filters, before.filters) && { filters }),
  };
}

export function addFilter({ filters }: Filtered, filter: PropertyFilter): FilterEdit {
  return { filters: [...(filters ?? []), filter] };
}

export function removeFilter({ slots, filters }: Filtered, { slot, position }: FilterPlace): FilterEdit {
  const isOther = (_: Filter, other: number): boolean => other !== position;
  if (slot === null) return { filters: filters?.filter(isOther) };
  return { slots: changeSlot(slots, slot, { filters: slots[slot]?.filters.filter(isOther) }) };
}

/** One that its slot cannot hold any more goes first among the view's own, which are listed right after. */
export function placeAfterChange(place: FilterPlace, changed: Filter): FilterPlace {
  return place.slot === null || fitsSlot(changed) ? place : { slot: null, position: 0 };
}

/** A filter that changes to an operator that no slot can hold gives up the precision that it brought from one. */
export function changeFilter(view: Filtered, place: FilterPlace, changed: Filter): FilterEdit {
  const own = view.filters ?? [];
  const replaceIn = <F extends Filter>(filters: readonly F[], replace: (old: F) => F): F[] =>
    filters.map((filter, position) => (position === place.position ? replace(filter) : filter));
  if (place.slot === null) {
    const filters = replaceIn(own, ({ operands: _operands, ...old }) =>
      fitsSlot(changed) ? { ...old, ...changed } : { propertyId: old.propertyId, ...changed },
    );
    return { filters };
  }
  const { propertyId, filters = [] } = view.slots[place.slot] ?? {};
  if (fitsSlot(changed))
    return { slots: changeSlot(view.slots, place.slot, { filters: replaceIn(filters, () => changed) }) };
  return propertyId ? { ...removeFilter(view, place), filters: [{ propertyId, ...changed }, ...own] } : {};
}

/** A slot's filters as the view's own, which let the same objects pass. */
export function releasedFilters(
  { propertyId, filters, precision, period }: Slot,
  property: ValueType,
): PropertyFilter[] {
  const grain = rulesOf(property).usualPrecision === null ? {} : { precision, ...(period && { period }) };
  return propertyId === null ? [] : filters.map((filter) => ({ ...filter, propertyId, ...grain }));
}

/** Gives the highlights of a slot that was replaced to another slot with its property, if one has room for them. */
function passHighlights({ propertyId, highlights }: Slot, slots: Slots): Slots {
  if (!highlights?.length || slots.some((slot) => slot.highlights === highlights)) return slots;
  const heir = slots.findLastIndex(
    (slot) =>
      slot.propertyId === propertyId &&
      (slot.highlights?.length ?? 0) + highlights.length <= LIMITS.highlightsPerSlot,
  );
  return changeSlot(slots, heir, { highlights: [...(slots[heir]?.highlights ?? []), ...highlights] });
}

export function countHighlights(slots: Slots): number {
  return slots.flatMap(({ highlights }) => highlights ?? []).length;
}

/**
 * Puts another property in a slot, or none. The slot's filters stay on the property that it `held`, and so do its
 * highlights if another slot shows that.
 */
export function reassignSlot(
  view: Filtered,
  index: number,
  [held, wanted]: [held: ValueType | undefined, wanted: PropertyShape | undefined],
  rows?: readonly Values[],
): FilterEdit {
  const slot = view.slots[index];
  if (!slot || slot.propertyId === wanted?.id) return {};
  const released = held ? releasedFilters(slot, held) : [];
  // What `assignSlot` leaves out must be cleared.
  const assigned = { period: undefined, highlights: undefined, ...assignSlot(slot, wanted, rows) };
  return {
    slots: passHighlights(slot, editSlot(view.slots, index, assigned)),
    ...(released.length > 0 && { filters: [...released, ...(view.filters ?? [])] }),
  };
}

/** Those of a slot, and the view's own on its property. */
export function conditionsOfSlot(
  conditions: readonly FilterCondition[],
  { index, property }: Column,
): FilterCondition[] {
  return conditions.filter(({ place, column }) =>
    place.slot === null ? column.property.id === property.id : place.slot === index,
  );
}

export function withoutFilters<V extends Filtered>(view: V): V {
  return { ...view, slots: mapSlots(view.slots, (slot) => ({ ...slot, filters: [] })), filters: null };
}

/** Passes every filter and highlight through `change`, which gives its new operands, or null to drop it. */
export function mapConditions(
  view: Filtered,
  change: (filter: Filter, propertyId: string) => Omit<Filter, 'op'> | null,
): FilterEdit {
  const map = <F extends Filter>(filters: readonly F[], idOf: (filter: F) => string | null): F[] =>
    filters.flatMap((filter) => {
      const propertyId = idOf(filter);
      const changed = propertyId === null ? filter : change(filter, propertyId);
      return changed ? { ...filter, ...changed } : [];
    });
  const slots = mapSlots(view.slots, (slot) => ({
    ...slot,
    filters: map(slot.filters, () => slot.propertyId),
    ...(slot.highlights && { highlights: map(slot.highlights, () => slot.propertyId) }),
  }));
  const filters = view.filters && map(view.filters, ({ propertyId }) => propertyId);
  return filterEditBetween(view, { slots, filters });
}

/** Passes the operand, or each one of a list, through `change`. A blank stays one. */
export function mapOperands(
  { operand, operands }: Filter,
  change: (operand: string) => string,
): Omit<Filter, 'op'> {
  const map = (text: string): string => (text === '' ? text : change(text));
  return { operand: map(operand), ...(operands && { operands: [...new Set(operands.map(map))] }) };
}

function isFilled({ op, operand, operands = [] }: Filter): boolean {
  const { takes } = OPERATORS[op];
  return takes === 'none' || (takes === 'list' ? operands : operand.trim()).length > 0;
}

/** As a view is saved: without the conditions that still lack their operand, and without what is empty or unset. */
export function withoutBlanks({ slots, filters }: Filtered): Filtered {
  const own = filters?.filter(isFilled);
  return {
    slots: mapSlots(slots, ({ highlights, period, ...slot }) => ({
      ...slot,
      ...(period && { period }),
      filters: slot.filters.filter(isFilled),
      ...(highlights?.some(isFilled) && { highlights: highlights.filter(isFilled) }),
    })),
    filters: own?.length ? own : null,
  };
}
