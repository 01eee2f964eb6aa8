import { isMediaKind, type DataObject, type Edit, type Property } from '@rowlark/core';
import type { ClassData } from '../store/snapshot';
import type { OwnFile } from './ownFiles';

/** Where an object holds a file that the server refused. */
export interface RefusedPlace {
  file: OwnFile;
  dataClass: ClassData;
  object: DataObject;
  property: Property;
}

export function findRefusedPlaces(
  refused: readonly OwnFile[],
  classes: readonly ClassData[],
): RefusedPlace[] {
  if (refused.length === 0) return [];
  const byKey = new Map<unknown, OwnFile>(refused.map((file) => [file.key, file]));
  const places: RefusedPlace[] = [];
  for (const dataClass of classes) {
    for (const property of dataClass.properties.filter(({ type }) => isMediaKind(type))) {
      for (const object of dataClass.objects) {
        const file = byKey.get(object.values[property.id]);
        if (file) places.push({ file, dataClass, object, property });
      }
    }
  }
  return places;
}

/** Gives each place the file back that the refused one replaced, where there was one. */
export function editsToPutBack(places: readonly RefusedPlace[]): Edit<'objects'>[] {
  return places.flatMap(({ file: { replacedKey }, object, property }) =>
    replacedKey ? { id: object.id, values: { [property.id]: replacedKey } } : [],
  );
}
