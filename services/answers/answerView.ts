import { DATE_PRECISIONS, VIEW_DEFAULTS, type Property, type PropertyFilter, type Slot } from '@rowlark/core';
import { fittingPrecision, mapSlots, releasedFilters, type PlannedView } from '../views';
import { spanOfPeriod, type ResolvedAnswer } from './resolveAnswer';

export const VALUE_SLOT = 1;
export const DATE_SLOT = 2;

/** The view's filters, and before them the answer's own period. */
function filtersOf(
  { view, date, period }: ResolvedAnswer,
  properties: readonly Property[],
): PropertyFilter[] {
  const inSlots = view.slots.flatMap((slot) => {
    const property = properties.find(({ id }) => id === slot.propertyId);
    return property ? releasedFilters(slot, property) : [];
  });
  const own = date && period && { propertyId: date.id, op: 'within' as const, operand: spanOfPeriod(period) };
  return [...(own ? [own] : []), ...inSlots, ...(view.filters ?? [])];
}

/** As precise as the view shows it, and in its colours. */
function valueSlotOf({ view, property, measure }: ResolvedAnswer): Partial<Slot> {
  if (!property) return {};
  const aggregation = measure === 'latest' ? null : measure;
  const showing = view.slots.slice(1).filter(({ propertyId }) => propertyId === property.id);
  const slot = showing.find((one) => one.aggregation === aggregation) ?? showing[0];
  return {
    precision: fittingPrecision(property, []),
    ...slot,
    propertyId: property.id,
    filters: [],
    aggregation,
  };
}

/** What the engine runs for an answer: the objects that its view lets pass, with only its value and its date. */
export function answerViewOf(resolved: ResolvedAnswer, properties: readonly Property[]): PlannedView {
  const slots: Record<number, Partial<Slot>> = {
    [VALUE_SLOT]: valueSlotOf(resolved),
    [DATE_SLOT]: { propertyId: resolved.date?.id ?? null, precision: DATE_PRECISIONS.minute, sort: 'desc' },
  };
  return {
    // Apart from the class's own views, whose rows an engine keeps by their index.
    index: -1,
    slots: mapSlots(VIEW_DEFAULTS.slots, (empty, index) => ({ ...empty, ...slots[index] })),
    filters: filtersOf(resolved, properties),
    filterSlots: resolved.view.slots,
  };
}
