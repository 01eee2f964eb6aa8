import {
  classIdOf,
  isLive,
  RECORD_KINDS,
  type Edit,
  type RecordIndex,
  type RecordKind,
  type Write,
} from '@rowlark/core';
import type { Change, SaveResult } from './save';

function reversalOf({ before, after }: Write<RecordKind>): Edit<RecordKind> {
  const { updatedAt: _updatedAt, changeId: _changeId, ...content } = before ?? after;
  if (!('values' in content && 'values' in after))
    return before ? content : { ...content, presence: 'deleted' };
  if (!before) return { id: after.id, classId: after.classId, presence: 'erased' };
  const blanks = Object.fromEntries(Object.keys(after.values).map((id) => [id, null]));
  return { ...content, values: { ...blanks, ...content.values }, feedId: null };
}

/** The change that takes a save back. What has been edited since is left as it is, with all that it needs. */
export function undoOf({ writes }: SaveResult, visible: RecordIndex): Change {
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
