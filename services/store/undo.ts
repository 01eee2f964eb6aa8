import {
  classIdOf,
  fieldsOf,
  isLive,
  RECORD_KINDS,
  type Edit,
  type Patch,
  type RecordSets,
  type RecordKind,
  type Values,
  type Write,
} from '@rowlark/core';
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

function reversalOf(kind: RecordKind, write: Write<RecordKind>): Edit<RecordKind> {
  if (kind === 'objects') return objectReversalOf(write as Write<'objects'>);
  const { id } = write.after;
  const before: Patch | undefined = write.before;
  if (!before) return { ...write.after, updatedAt: undefined, changeId: undefined, presence: 'deleted' };
  const fields = fieldsOf(write.patch ?? before).map((field) => [field, before[field]]);
  return { id, ...Object.fromEntries(fields), presence: before.presence };
}

/** The change that takes a save back. What has been edited since is left as it is, with all that it needs. */
export function undoOf({ writes }: SaveResult, visible: RecordSets): Change {
  const untouched = (kind: RecordKind): Write<RecordKind>[] =>
    (writes[kind] ?? []).filter(({ before, after }) => {
      const current = visible[kind].get(after.id);
      // A new record that the server refused is reversed too, or Not saved would bring it back later.
      return current ? current.changeId === after.changeId : !before;
    });
  const reversedObjectIds = new Set(untouched('objects').map(({ after }) => after.id));
  const newClassIds = (writes.classes ?? []).flatMap(({ before, after }) => (before ? [] : after.id));

  function mustStay(kind: RecordKind, { before, after }: Write<RecordKind>): boolean {
    if (before || kind === 'objects') return false;
    // The class's own tombstone hides these, and restoring it should bring them back.
    if (kind !== 'classes' && newClassIds.includes(classIdOf(after))) return true;
    return visible.objects
      .ofClass(classIdOf(after))
      .some(
        (object) =>
          isLive(object) &&
          !reversedObjectIds.has(object.id) &&
          (kind === 'classes' || (object.values[after.id] ?? null) !== null),
      );
  }

  const entries = RECORD_KINDS.map((kind) => [
    kind,
    untouched(kind)
      .filter((write) => !mustStay(kind, write))
      .map((write) => reversalOf(kind, write)),
  ]);
  return Object.fromEntries(entries) as Change;
}
