import { RECORD_KINDS } from '@rowlark/core';
import type { ClassData } from './classData';
import type { Change } from './save';

/** The ids of the records that a change edits, and of the classes that it adds to. */
function idsNamedBy(change: Change): Set<string | undefined> {
  const edits = RECORD_KINDS.flatMap<{ id?: string; classId?: string }>((kind) => change[kind] ?? []);
  return new Set(edits.flatMap(({ id, classId }) => [id, classId]));
}

/**
 * Whether a change that had to wait was planned from something that has changed since: the properties of its class,
 * or an object that it edits. An edit of a property concerns every object of the class.
 */
export function isOutdated(change: Change, before: readonly ClassData[], now: readonly ClassData[]): boolean {
  const named = idsNamedBy(change);
  const isNamed = ({ id }: { id: string }): boolean => named.has(id);
  return before.some((old) => {
    const current = now.find(({ id }) => id === old.id);
    const editsProperty = old.properties.some(isNamed);
    const editedObjects = old.objects.filter(isNamed);
    if (!isNamed(old) && !editsProperty && editedObjects.length === 0) return false;
    if (current?.properties !== old.properties) return true;
    if (editsProperty) return current.objects !== old.objects;
    const currentObjects = new Set(current.objects);
    return editedObjects.some((object) => !currentObjects.has(object));
  });
}
