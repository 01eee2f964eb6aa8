import {
  aggregateTypeOf,
  isDeepEqual,
  memoize,
  rulesOf,
  type Aggregation,
  type KeyRules,
  type Property,
  type Slot,
  type TypeFamily,
} from '@rowlark/core';
import type { Formatter } from './formatter';

/** A slot that holds a property. */
export interface Column extends KeyRules {
  /** 0 for the group, then 1 to 4. */
  index: number;
  slot: Slot;
  property: Property;
  family: TypeFamily;
  /** For a number that does not tell by itself which of the view's properties it is. */
  needsCaption: boolean;
  /** How one of its aggregates is rounded and shown. */
  aggregateRules(aggregation: Aggregation): KeyRules;
}

/** One entry for each slot, null where it is empty. */
export type Columns = readonly (Column | null)[];

export function createColumns(
  slots: readonly Slot[],
  properties: readonly Property[],
  formatter: Formatter,
): Columns {
  const shown = slots.map(({ propertyId }) => properties.find(({ id }) => id === propertyId));
  return slots.map((slot, index) => {
    const property = shown[index];
    if (!property) return null;
    const { family, showsMeasure, keysAt } = rulesOf(property);
    const hasLookalike = shown.some(
      (other) => other !== property && isDeepEqual(other?.format, property.format),
    );
    return {
      index,
      slot,
      property,
      family,
      needsCaption: family === 'number' && (!showsMeasure || hasLookalike),
      aggregateRules: memoize((aggregation: Aggregation) =>
        rulesOf(aggregateTypeOf(property, aggregation)).keysAt(slot.precision, formatter),
      ),
      ...keysAt(slot.precision, formatter),
    };
  });
}

export function filledColumns(columns: Columns): Column[] {
  return columns.filter((column) => column !== null);
}
