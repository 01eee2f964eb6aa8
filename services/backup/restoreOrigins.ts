import { isMediaKind, isUploadKey, type Property } from '@rowlark/core';
import { coversRow, createOriginCodec, digestValue, type CellNotes } from '../importing/origins';
import type { BackedUpObject } from './format';

/** The new properties, by the ids that they have in the backup. */
export type PropertyMap = ReadonlyMap<string, Pick<Property, 'id' | 'type'>>;

/** Gives each object's origin under the new property ids, so that Import still knows the object. */
export function createOriginRestorer(
  properties: PropertyMap,
): (object: BackedUpObject) => string | undefined {
  const oldCodec = createOriginCodec(properties.keys());
  const newCodec = createOriginCodec(Array.from(properties.values(), ({ id }) => id));

  return ({ origin, values }) => {
    const oldNotes = oldCodec.read(origin);
    const notes: CellNotes = new Map();
    properties.forEach(({ id, type }, oldId) => {
      const note = oldNotes.get(oldId);
      const value = values[oldId];
      if (note) notes.set(id, note);
      // A restored file gets a new key, which no longer tells the address that it was downloaded from.
      else if (value && isMediaKind(type) && !isUploadKey(`${value}`))
        notes.set(id, { digest: digestValue(value) });
    });
    return notes.size > 0 ? newCodec.write(notes, { coversRow: coversRow(origin) }) : undefined;
  };
}
