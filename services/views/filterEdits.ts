import {
  isDeepEqual,
  rulesOf,
  type Filter,
  type PropertyFilter,
  type Slot,
  type ValueType,
  type ViewSetting,
} from '@rowlark/core';
import { changeSlot, mapSlots } from './slots';

type Filtered = Pick<ViewSetting, 'slots' | 'filters'>;

/** Where a view keeps a filter: in a slot, or with `slot` null among its own. */
export interface FilterPlace {
  slot: number | null;
  position: number;
}

/** Each of these gives only the fields that change, so that a save leaves the others alone. */
type FilterEdit = Partial<Filtered>;

export function addFilter({ filters }: Filtered, filter: PropertyFilter): FilterEdit {
  return { filters: [...(filters ?? []), filter] };
}

/** Null removes it. */
export function changeFilter(
  view: Filtered,
  { slot, position }: FilterPlace,
  change: Filter | null,
): FilterEdit {
  const edit = <F extends Filter>(filters: readonly F[]): F[] =>
    filters.flatMap((filter, other) => {
      if (other !== position) return filter;
      const { operands: _operands, ...rest } = filter;
      return change ? ({ ...rest, ...change } as F) : [];
    });
  if (slot === null) return { filters: edit(view.filters ?? []) };
  return { slots: changeSlot(view.slots, slot, { filters: edit(view.slots[slot]?.filters ?? []) }) };
}

/** A slot's filters as the view's own, which let the same objects pass. */
export function releasedFilters(
  { propertyId, filters, precision, period }: Slot,
  property: ValueType,
): PropertyFilter[] {
  const grain = rulesOf(property).usualPrecision === null ? {} : { precision, ...(period && { period }) };
  return propertyId === null ? [] : filters.map((filter) => ({ ...filter, propertyId, ...grain }));
}

export function withoutFilters<V extends Filtered>(view: V): V {
  return { ...view, slots: mapSlots(view.slots, (slot) => ({ ...slot, filters: [] })), filters: null };
}

/** Passes every filter and highlight through `change`, which gives null to drop one. */
export function mapConditions(
  view: Filtered,
  change: (filter: Filter, propertyId: string) => Filter | null,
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
  return {
    ...(!isDeepEqual(slots, view.slots) && { slots }),
    ...(!isDeepEqual(filters, view.filters) && { filters }),
  };
}
