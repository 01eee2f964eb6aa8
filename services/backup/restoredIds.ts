import { createIdSequence, createShortId } from '@rowlark/core';
import type { BackedUpClass } from './format';

/** The new id for each one in a backup, as seen from one of its classes. */
export interface RestoredIds {
  ownClassId: string;
  /** Undefined for a class that is not restored. */
  classId(old: string): string | undefined;
  /** Undefined for a property that is not restored. */
  propertyId(old: string): string | undefined;
  /** Gives ids in creation order. The objects of version 1 have no old one. */
  addObject(old: string | undefined): string;
  /** Undefined for an object that has not been added. */
  objectId(old: string): string | undefined;
}

export function assignRestoredIds(classes: readonly BackedUpClass[]): Map<BackedUpClass, RestoredIds> {
  const nextId = createIdSequence();
  const restored = classes.map((backedUp) => ({
    backedUp,
    id: nextId(),
    propertyIds: new Map(backedUp.properties.map(({ id }) => [id, createShortId()])),
  }));
  const classIds = new Map(restored.map(({ backedUp, id }) => [backedUp.id, id]));
  const anyPropertyIds = new Map(restored.flatMap(({ propertyIds }) => [...propertyIds]));
  const objectIds = new Map<string, string>();

  return new Map(
    restored.map(({ backedUp, id, propertyIds }) => [
      backedUp,
      {
        ownClassId: id,
        classId: (old) => classIds.get(old),
        // In a file written by hand, two classes may use one id.
        propertyId: (old) => propertyIds.get(old) ?? anyPropertyIds.get(old),
        addObject(old) {
          const objectId = nextId();
          if (old !== undefined) objectIds.set(old, objectId);
          return objectId;
        },
        objectId: (old) => objectIds.get(old),
      },
    ]),
  );
}
