import { newConversion, retype } from '@rowlark/core';
import { recodeViews } from '../classes';
import type { Change } from '../store/save';
import type { ClassData } from '../store/snapshot';
import { adaptViews, defaultViews } from '../views';
import { newPropertiesOf, valuesAt, type ValueColumns } from './reading';

// Enough to show which column groups well and how many decimals each has.
const ROWS_THAT_SHAPE_VIEWS = 2_000;

/** The edits that give a class the new properties and types of a reading, and show them in its views. */
export function propertyEditsFor(
  reading: ValueColumns,
  { id: classId, properties, views, objects }: Pick<ClassData, 'id' | 'properties' | 'views' | 'objects'>,
): Pick<Change, 'properties' | 'views'> {
  const added = newPropertiesOf(reading);
  const retyped = reading.columns.flatMap(({ property: { id, type, format }, retypedWith }) => {
    const stored = retypedWith && properties.find((property) => property.id === id);
    return stored ? { id, classId, ...retype(stored, { type, format }, newConversion(retypedWith)) } : [];
  });
  const kept = properties.map((property) => ({
    ...property,
    ...retyped.find(({ id }) => id === property.id),
  }));
  const areFirstRows = objects.length === 0;
  if (added.length + retyped.length === 0 && !(areFirstRows && properties.length > 0)) return {};
  const recodings = new Map(
    properties.flatMap((from) =>
      retyped
        .filter(({ id }) => id === from.id)
        .map((edit) => [from.id, { from, to: { ...from, ...edit }, counterpartOf: () => null }] as const),
    ),
  );
  const firstOrder = (properties.at(-1)?.order ?? -1) + 1;
  const length = Math.min(reading.rowCount, ROWS_THAT_SHAPE_VIEWS);
  const rows = Array.from({ length }, (_, index) =>
    valuesAt(reading, Math.floor((index * reading.rowCount) / length)),
  );
  return {
    properties: [
      ...retyped,
      ...added.map(({ findTarget: _unstored, ...property }, index) => ({
        ...property,
        classId,
        order: firstOrder + index,
      })),
    ],
    views:
      properties.length === 0
        ? defaultViews(classId, added, rows)
        : recodeViews(
            views,
            adaptViews(views, properties, [...kept, ...added], rows, { areFirstRows }),
            recodings,
          ),
  };
}

/** The properties that none of a class's objects has a value for, in Recently deleted either. */
export function blankPropertyIdsOf({ properties, objects, deletedObjects }: ClassData): string[] {
  const isBlank = (id: string): boolean =>
    [objects, deletedObjects].every((list) => list.every(({ values }) => (values[id] ?? null) === null));
  return objects.length > 0 ? properties.map(({ id }) => id).filter(isBlank) : [];
}
