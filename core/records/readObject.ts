import { convertValue } from '../conversions';
import { byteSizeOf } from '../values/byteSize';
import { NEUTRAL_NOTATION } from '../values/notation';
import type { Value, Values } from '../values/value';
import { isLive } from './base';
import type { DataObject, StoredObject, WrittenAs } from './dataObject';
import { isCalculated, storedProperties, type Property } from './property';
import { isUnderstood } from './understood';

type Written = Pick<StoredObject, 'values' | 'writtenAs'>;

/** An object's value in the property's current type, taken through each change of type since it was written. */
export function readValue(object: Written, property: Property): Value {
  let value = object.values[property.id] ?? null;
  if (value === null) return null;

  const { retypes } = property;
  const written = object.writtenAs[property.id];
  if (!written && retypes.length === 0) return value;
  const retypesBeforeWrite = written ? retypes.findIndex(({ id }) => id === written.retypeId) + 1 : 0;

  // The change of type that it was written under has been undone, or has lost to another device's. No chain of
  // changes leads from there to today's type, so it converts in one step.
  if (written && retypesBeforeWrite === 0) {
    const from = { type: written.type, format: written.format ? { kind: written.format } : null };
    const { notation = NEUTRAL_NOTATION, version } = retypes.at(-1) ?? {};
    return convertValue(value, from, property, { notation, version, unitSize: written.unitSize });
  }
  for (let step = retypesBeforeWrite, retype = retypes[step]; retype; retype = retypes[++step]) {
    const to = { type: retypes[step + 1]?.from ?? property.type, format: retype.toFormat };
    value = convertValue(value, { type: retype.from, format: retype.fromFormat }, to, retype);
  }
  return value;
}

/** What an object notes of a value that is written now. Nothing, while the property has its first type. */
export function currentTypeOf({ type, format, retypes }: Property): WrittenAs | undefined {
  const latest = retypes.at(-1);
  if (!latest) return undefined;
  const { id: retypeId, unitSize } = latest;
  return { type, retypeId, ...(format && { format: format.kind }), ...(unitSize && { unitSize }) };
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
 * Deleting or retyping a property, or making it calculated, rewrites no object. The change shows when objects are read,
 * which makes it one small write, the same on every device, and easy to undo. `properties` includes the deleted ones.
 */
export function createObjectReader(properties: readonly Property[]): (object: StoredObject) => DataObject {
  const live = properties.filter((property) => isLive(property) && isUnderstood('properties', property));
  const neverChanged = live.length === properties.length && live.every(({ retypes }) => retypes.length === 0);
  const [stored, calculated] = [storedProperties(live), live.filter(isCalculated)];
  // A property that was made calculated may still have stored values from before.
  const hidesValues = ({ values }: StoredObject): boolean =>
    calculated.some(({ id }) => (values[id] ?? null) !== null);
  return (object) => {
    const readsAsStored =
      neverChanged && !hasKeys(object.writtenAs) && (calculated.length === 0 || !hidesValues(object));
    if (readsAsStored) return object;
    const values: Values = {};
    for (const property of stored) values[property.id] = readValue(object, property);
    return { ...object, values };
  };
}
