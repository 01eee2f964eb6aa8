import {
  classIdOf,
  isLive,
  RECORD_KINDS,
  type Edit,
  type RecordSets,
  type RecordKind,
  type Values,
  type Write,
} from '@rowlark/core';
import type { Change, SaveResult } from './save';

function objectReversalOf({ before, after }: Write<'objects'>): Edit<'objects'> {
  const { id, classId } = after;
  if (!before) return { id, classId, presence: 'erased' };
  const { presence, writtenAs, origin = null } = before;
  if (before.values === after.values) return { id, presence, origin };
  if (after.presence === 'erased') return { id, presence, origin, writtenAs, values: before.values };
  // Only what changed, so that the other values need not be checked again.
  const values: Values = {};
  for (const key in after.values) {
    const value = before.values[key] ?? null;
    if (value !== after.values[key] || writtenAs[key] !== after.writtenAs[key]) values[key] = value;
  }
  return { id, presence, origin, writtenAs, values };
}

function reversalOf(write: Write<RecordKind>): Edit<RecordKind> {
  if ('values' in write.after) return objectReversalOf(write as Write<'objects'>);
  const { updatedAt: _updatedAt, changeId: _changeId, ...content } = write.before ?? write.after;
  return write.before ? content : { ...content, presence: 'deleted' };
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
      .map(reversalOf),
  ]);
  return Object.fromEntries(entries) as Change;
}
