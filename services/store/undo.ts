import {
  classIdOf,
  fieldsOf,
  isLive,
  memoize,
  RECORD_KINDS,
  type Edit,
  type Patch,
  type RecordSets,
  type RecordKind,
  type Values,
  type Write,
} from '@rowlark/core';
import { filterInSteps, forEachInSteps, type Steps } from '../steps';
import type { Change, SaveResult } from './save';

function objectReversalOf({ before, after, patch }: Write<'objects'>): Edit<'objects'> {
  const { id, classId } = after;
  if (!before) return { id, classId, presence: 'erased' };
  const { presence, writtenAs, origin = null } = before;
  const changed = after.presence === 'erased' ? before.values : patch?.values;
  if (!changed) return { id, presence, origin };
  const values: Values = {};
  for (const key in changed) values[key] = before.values[key] ?? null;
  return { id, presence, origin, writtenAs, values };
}

function reversalOf(kind: RecordKind, write: Write<RecordKind>, visible: RecordSets): Edit<RecordKind> {
  if (kind === 'objects') return objectReversalOf(write as Write<'objects'>);
  const { id } = write.after;
  const before: Patch | undefined = write.before;
  if (!before) return { ...write.after, updatedAt: undefined, changeId: undefined, presence: 'deleted' };
  const fields = fieldsOf(write.patch ?? before).map((field) => [field, before[field]]);
  return { id, presence: visible[kind].get(id)?.presence, ...Object.fromEntries(fields) };
}

/** The change that takes a save back. What has been edited since is left as it is, with all that it needs. */
export function* undoOf({ writes }: SaveResult, visible: RecordSets): Steps<Change> {
  const untouched = (kind: RecordKind): Steps<Write<RecordKind>[]> =>
    filterInSteps(writes[kind] ?? [], ({ before, after }) => {
      const current = visible[kind].get(after.id);
      // A new record that the server refused is reversed too, or Not saved would bring it back later.
      return current ? current.changeId.startsWith(after.changeId) : !before;
    });
  const reversedObjectIds = new Set((yield* untouched('objects')).map(({ after }) => after.id));
  const newClassIds = (writes.classes ?? []).flatMap(({ before, after }) => (before ? [] : after.id));
  const objectsLeftIn = memoize((classId: string) =>
    visible.objects.ofClass(classId).filter((object) => isLive(object) && !reversedObjectIds.has(object.id)),
  );

  function mustStay(kind: RecordKind, { before, after }: Write<RecordKind>): boolean {
    if (before || kind === 'objects') return false;
    // The class's own tombstone hides these, and restoring it should bring them back.
    if (kind !== 'classes' && newClassIds.includes(classIdOf(after))) return true;
    return objectsLeftIn(classIdOf(after)).some(
      ({ values }) => kind === 'classes' || (values[after.id] ?? null) !== null,
    );
  }

  const change: Partial<Record<RecordKind, Edit<RecordKind>[]>> = {};
  for (const kind of RECORD_KINDS) {
    const reversals: Edit<RecordKind>[] = [];
    yield* forEachInSteps(yield* untouched(kind), (write) => {
      if (!mustStay(kind, write)) reversals.push(reversalOf(kind, write, visible));
    });
    change[kind] = reversals;
  }
  return change as Change;
}
