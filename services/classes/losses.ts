import {
  convertValue,
  newConversion,
  type DataObject,
  type Notation,
  type Property,
  type PropertyType,
  type Value,
} from '@rowlark/core';
import type { Change } from '../store/save';
import type { ClassData } from '../store/snapshot';
import { valuesOf } from './retyping';

export interface Loss {
  property: Property;
  /** Undefined when the property is deleted. */
  newType: PropertyType | undefined;
  values: Value[];
}

/** The values that would not survive a change of type. */
export function clearedValues(
  objects: readonly DataObject[],
  { id, type }: Property,
  newType: PropertyType,
  notation: Notation,
): Value[] {
  // Whether a time can be read does not depend on its zone.
  const inUtc = { ...notation, offsets: [] };
  return valuesOf(objects, id).filter(
    (value) => convertValue(value, { type }, { type: newType }, newConversion(inUtc)) === null,
  );
}

/** The values that a change to a class's properties takes from its objects. */
export function lossesOf(change: Change, { properties, objects }: ClassData, notation: Notation): Loss[] {
  return (change.properties ?? []).flatMap(({ id, presence, type: newType }) => {
    const property = properties.find((stored) => stored.id === id);
    if (!property || !(newType || presence === 'deleted')) return [];
    const values = newType
      ? clearedValues(objects, property, newType, notation)
      : valuesOf(objects, property.id);
    return values.length > 0 ? { property, newType, values } : [];
  });
}
