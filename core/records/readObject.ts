import { convertValue } from '../conversions';
import { byteSizeOf } from '../values/byteSize';
import { NEUTRAL_NOTATION } from '../values/notation';
import type { Value, Values } from '../values/value';
import { isLive } from './base';
import type { DataObject, StoredObject, WrittenAs } from './dataObject';
import { firstTypeOf, type Property } from './property';
import { isUnderstood } from './understood';

type Written = Pick<StoredObject, 'values' | 'writtenAs'>;

/** An object's value in the property's current type, taken through each change of type since it was written. */
export function readValue(object: Written, property: Property): Value {
  let value = object.values[property.id] ?? null;
  if (value === null) return null;
  const { retypes } = property;
  const written = object.writtenAs[property.id];
  if (!written && retypes.length === 0) return value;
  const seen = written ? retypes.findIndex(({ id }) => id === written.retypeId) + 1 : 0;
  let type = written?.type ?? firstTypeOf(property);
  // A value written under a change that was undone, or lost to another device's, converts in one step.
  const laterRetypes = written && seen === 0 ? retypes.slice(-1) : retypes.slice(seen);
  for (const [step, { notation }] of laterRetypes.entries()) {
    const next = laterRetypes[step + 1]?.from ?? property.type;
    value = convertValue(value, type, next, notation);
    type = next;
  }
  return convertValue(value, type, property.type, NEUTRAL_NOTATION);
}

/** What an object notes of a value that is written now. Nothing, while the property has its first type. */
export function currentTypeOf({ type, retypes }: Property): WrittenAs | undefined {
  const latest = retypes[retypes.length - 1];
  return latest && { type, retypeId: latest.id };
}

/** The object with the property's value stored as it reads, so that the original is gone. */
export function withConvertedValue(object: StoredObject, property: Property): StoredObject {
  const value = readValue(object, property);
  const { [property.id]: _earlier, ...writtenAs } = object.writtenAs;
  const written = currentTypeOf(property);
  if (written && value !== null) writtenAs[property.id] = written;
  const byteSize = (object.byteSize ?? 0) + byteSizeOf(value) - byteSizeOf(object.values[property.id]);
  return { ...object, values: { ...object.values, [property.id]: value }, writtenAs, byteSize };
}

function hasKeys(object: object): boolean {
  for (const _ in object) return true;
  return false;
}

/**
 * Deleting or retyping a property rewrites no object. The change shows when objects are read, which makes it
 * one small write, the same on every device, and easy to undo. `properties` includes the deleted ones.
 */
export function createObjectReader(properties: readonly Property[]): (object: StoredObject) => DataObject {
  const live = properties.filter((property) => isLive(property) && isUnderstood('properties', property));
  const neverChanged = live.length === properties.length && live.every(({ retypes }) => retypes.length === 0);
  return (object) => {
    if (neverChanged && !hasKeys(object.writtenAs)) return object;
    const values: Values = {};
    for (const property of live) values[property.id] = readValue(object, property);
    return { ...object, values };
  };
}
