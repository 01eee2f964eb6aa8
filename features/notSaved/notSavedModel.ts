import {
  byOrder,
  groupBy,
  isLive,
  isUnderstood,
  readValue,
  type Property,
  type StoredObject,
  type Values,
} from '@rowlark/core';
import type { NotSavedEntry } from '../../services/store/types';

/** All that one class has waiting for one reason. */
export interface HeldChanges extends Pick<NotSavedEntry, 'classId' | 'className' | 'reason' | 'detail'> {
  key: string;
  entries: NotSavedEntry[];
  properties: Property[];
  /** Those that were added or edited. */
  objects: { id: string; values: Values }[];
}

/** Keeps every value: also those of a deleted property, and as text those that a new type cannot hold. */
function rescue(
  stored: readonly StoredObject[],
  known: readonly Property[],
): Pick<HeldChanges, 'properties' | 'objects'> {
  const objects = stored.map((object) => ({ id: object.id, values: {} as Values, object }));
  const properties = known.flatMap((property): Property[] => {
    if (!isUnderstood('properties', property)) return [];
    const { id } = property;
    const filled = objects.filter(({ object }) => (object.values[id] ?? null) !== null);
    if (filled.length === 0 && !isLive(property)) return [];
    for (const { object, values } of filled) values[id] = readValue(object, property);
    if (filled.every(({ values }) => values[id] !== null)) return [property];
    for (const { object, values } of filled) values[id] = String(object.values[id]);
    return [{ ...property, type: 'text', format: null }];
  });
  return { properties, objects };
}

export function groupHeldChanges(notSaved: readonly NotSavedEntry[]): HeldChanges[] {
  const groups = groupBy(notSaved, ({ classId, reason, detail }) => [classId, reason, detail].join());
  return [...groups].map(([key, entries]) => {
    const { classId, className, reason, detail } = entries[entries.length - 1] as NotSavedEntry;
    const known = new Map(
      entries.flatMap(({ properties }) => properties.map((property) => [property.id, property])),
    );
    const stored = entries.flatMap(({ kind, records }) =>
      kind === 'objects' ? (records as StoredObject[]) : [],
    );
    return {
      key,
      entries,
      classId,
      className,
      reason,
      detail,
      ...rescue(stored.filter(isLive), [...known.values()].sort(byOrder)),
    };
  });
}
