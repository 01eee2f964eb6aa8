import {
  countDecimals,
  DATE_PRECISIONS,
  DEFAULT_PRECISION,
  encodingOf,
  holdsDates,
  holdsFractions,
  isCalendarDay,
  linkedClassIdOf,
  MAX_PRECISION,
  rulesOf,
  type Property,
  type Slot,
  type Values,
  type ValueType,
  type ViewSetting,
} from '@rowlark/core';

export type Slots = ViewSetting['slots'];

/** All that a view needs to know of a property, which may not be saved yet. */
export type PropertyShape = Pick<Property, 'id' | 'name' | 'type' | 'format' | 'formula' | 'default'>;

export function mapSlots(slots: Slots, change: (slot: Slot, index: number) => Slot): Slots {
  return slots.map(change) as Slots;
}

export function changeSlot(slots: Slots, index: number, patch: Partial<Slot>): Slots {
  return mapSlots(slots, (slot, other) => (other === index ? { ...slot, ...patch } : slot));
}

/** Whether a slot does nothing but show its property, so that no result changes when another takes its place. */
export function onlyShows({ filters, highlights, aggregation }: Slot): boolean {
  return filters.length === 0 && !highlights?.length && aggregation === null;
}

/** Whether a stored value, and so an operand, means the same after a change of type. */
export function holdsAlike(before: ValueType, after: ValueType): boolean {
  return encodingOf(before) === encodingOf(after) && linkedClassIdOf(before) === linkedClassIdOf(after);
}

/**
 * A change made in View settings. Rows are known and searched by their first property, so when that is replaced
 * it moves down to a slot that is empty or repeats another.
 */
export function editSlot(before: Slots, index: number, patch: Partial<Slot>): Slots {
  const slots = changeSlot(before, index, patch);
  const { propertyId, precision, period, highlights } = before[1];
  if (!patch.propertyId || !propertyId || slots.some((slot) => slot.propertyId === propertyId)) return slots;
  const isRepeat = (slot: Slot): boolean =>
    slots.some(
      (other) =>
        other !== slot &&
        other.propertyId === slot.propertyId &&
        other.precision === slot.precision &&
        !other.period === !slot.period,
    );
  const spare = slots.findIndex(
    (slot, i) => i > 2 && onlyShows(slot) && (!slot.propertyId || isRepeat(slot)),
  );
  return changeSlot(slots, spare, { propertyId, precision, period, highlights });
}

/** The precision that shows the data: as many decimals as the numbers have, and minutes for dates with times. */
export function fittingPrecision(property: PropertyShape, rows: readonly Values[]): number {
  const { usualPrecision, hiddenDecimals = 0 } = rulesOf(property);
  const usual = usualPrecision ?? DEFAULT_PRECISION;
  if (!holdsDates(property) && !holdsFractions(property)) return usual;
  const values = [...new Set(rows.map((row) => row[property.id] ?? null))].filter((value) => value !== null);
  if (values.length === 0) return usual;
  if (holdsDates(property))
    return values.every((date) => isCalendarDay(String(date))) ? DATE_PRECISIONS.day : DATE_PRECISIONS.minute;
  // A number with endless decimals was computed, and must not pad all the measured ones with zeros.
  const decimals = values
    .map((value) => countDecimals(Number(value)) - hiddenDecimals)
    .reduce((most, count) => Math.max(most, count > MAX_PRECISION ? usual : count), 0);
  const areTiny = values.every((value) => Math.abs(Number(value)) < 10 ** -(decimals + hiddenDecimals));
  return areTiny && decimals > 0 ? MAX_PRECISION : decimals || usual;
}

/**
 * Slots made before the class had any values, with as much precision as its first `rows` need. Groups, filters and
 * a chart's dates stay as they are, since there precision decides the result.
 */
export function raisePrecisions(
  { slots, displayMode }: Pick<ViewSetting, 'slots' | 'displayMode'>,
  properties: readonly PropertyShape[],
  rows: readonly Values[],
): Slots {
  return mapSlots(slots, (slot, index) => {
    const property = properties.find(({ id }) => id === slot.propertyId);
    if (!property || index === 0 || slot.filters.length > 0) return slot;
    if (slot.period || slot.precision !== rulesOf(property).usualPrecision) return slot;
    if (holdsDates(property) && displayMode === 'chart') return slot;
    const precision = fittingPrecision(property, rows);
    return precision > slot.precision ? { ...slot, precision } : slot;
  });
}

/** The slot with another property in it. Its colour, its direction and an aggregation that still applies stay. */
export function assignSlot(
  slot: Slot,
  property: PropertyShape | undefined,
  rows: readonly Values[] = [],
): Slot {
  const offered = property ? rulesOf(property).aggregations : [];
  const { period: _period, highlights: _highlights, ...kept } = slot;
  return {
    ...kept,
    propertyId: property?.id ?? null,
    filters: [],
    precision: property ? fittingPrecision(property, rows) : DEFAULT_PRECISION,
    aggregation: offered.find((aggregation) => aggregation === slot.aggregation) ?? null,
  };
}
