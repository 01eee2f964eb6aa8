import {
  DEFAULT_PRECISION,
  holdsFractions,
  roundDecimal,
  rulesOf,
  type Property,
  type Results,
} from '@rowlark/core';
import { fittingPrecision, type Slots } from './slots';

/** A formula's results are rounded as in a new slot, unless they are so small that all would show as 0. */
function precisionOfResults(property: Property, { values }: Results): number {
  const { usualPrecision, hiddenDecimals = 0 } = rulesOf(property);
  const usual = usualPrecision ?? DEFAULT_PRECISION;
  if (values.some((value) => roundDecimal(Number(value), usual + hiddenDecimals) !== 0)) return usual;
  return fittingPrecision(
    property,
    values.map((value) => ({ [property.id]: value })),
  );
}

/**
 * The precision at which a view shows a number, and therefore compares it: that of the finest of slots 1 to 4 to hold
 * it. Undefined for a stored number in none of them, which shows in full.
 */
export function shownPrecision(slots: Slots, property: Property): number | undefined {
  const showing = slots.slice(1).filter(({ propertyId }) => propertyId === property.id);
  if (showing.length > 0) return Math.max(...showing.map(({ precision }) => precision));
  const { calculation } = property;
  return calculation && holdsFractions(property)
    ? precisionOfResults(property, calculation.results())
    : undefined;
}
