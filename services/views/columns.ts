import {
  aggregateTypeOf,
  isDeepEqual,
  memoize,
  propertyValue,
  rulesOf,
  type Aggregation,
  type Grain,
  type Key,
  type KeyRules,
  type Property,
  type Slot,
  type TypeFamily,
} from '@rowlark/core';
import type { Formatter } from './formatter';
import type { Row } from './rows';

/** A property at one precision. */
export interface ValueColumn extends KeyRules {
  property: Property;
  family: TypeFamily;
  grain: Grain;
  /** For a number that does not tell by itself which of the view's properties it is. */
  needsCaption: boolean;
  /** How one of its aggregates is rounded and shown. */
  aggregateRules(aggregation: Aggregation): KeyRules;
  keyIn(row: Row): Key | null;
}

/** A column whose keys the rows keep, such as a slot's. */
export interface Column extends ValueColumn, Pick<Slot, 'sort' | 'color' | 'aggregation'> {
  /** Its place among a row's keys: 0 for the group, then 1 to 4 for the other slots. */
  index: number;
}

/** One entry for each slot, null where it is empty. */
export type Columns = readonly (Column | null)[];

/** It reads the object each time, so any property can be filtered on or shown without building the rows anew. */
export function createValueColumn(property: Property, grain: Grain, formatter: Formatter): ValueColumn {
  const { family, showsMeasure, keysAt } = rulesOf(property);
  const keys = keysAt(grain, formatter);
  const { keyOf, blankKey = null } = keys;
  return {
    ...keys,
    property,
    family,
    grain: { precision: grain.precision, period: grain.period },
    needsCaption: family === 'number' && !showsMeasure,
    aggregateRules: memoize((aggregation: Aggregation) =>
      rulesOf(aggregateTypeOf(property, aggregation)).keysAt(grain, formatter),
    ),
    keyIn({ object }) {
      const value = propertyValue(object, property) ?? blankKey;
      return value === null ? null : keyOf(value);
    },
  };
}

export function keyedAt(
  index: number,
  column: ValueColumn,
  { sort, color, aggregation }: Pick<Slot, 'sort' | 'color' | 'aggregation'>,
): Column {
  return { ...column, index, sort, color, aggregation, keyIn: ({ keys }) => keys[index] ?? null };
}

export function isKeyed(column: ValueColumn): column is Column {
  return 'index' in column;
}

export function createColumns(
  slots: readonly Slot[],
  properties: readonly Property[],
  formatter: Formatter,
): Columns {
  const shown = slots.map(({ propertyId }) => properties.find(({ id }) => id === propertyId));
  return slots.map((slot, index) => {
    const property = shown[index];
    if (!property) return null;
    const column = createValueColumn(property, slot, formatter);
    column.needsCaption ||=
      column.family === 'number' &&
      shown.some((other) => other !== property && isDeepEqual(other?.format, property.format));
    return keyedAt(index, column, slot);
  });
}

export function filledColumns(columns: Columns): Column[] {
  return columns.filter((column) => column !== null);
}
