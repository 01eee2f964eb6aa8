import { RECORD_KINDS, type Edit, type RecordIndex, type RecordKind, type Write } from '@rowlark/core';
import type { Change, SaveResult } from './save';

function reversalOf({ before, after }: Write<RecordKind>): Edit<RecordKind> {
  const { updatedAt: _updatedAt, changeId: _changeId, ...content } = before ?? after;
  if (!('values' in content && 'values' in after))
    return before ? content : { ...content, presence: 'deleted' };
  if (!before) return { id: after.id, classId: after.classId, presence: 'erased' };
  const blanks = Object.fromEntries(Object.keys(after.values).map((id) => [id, null]));
  return { ...content, values: { ...blanks, ...content.values }, feedId: null };
}

/** The change that takes a save back. A record that has been edited since is left as it is. */
export function undoOf({ writes }: SaveResult, visible: RecordIndex): Change {
  const entries = RECORD_KINDS.map((kind) => {
    const untouched = (writes[kind] ?? []).filter(({ before, after }) => {
      const current = visible[kind].get(after.id);
      // A new record that the server refused is reversed too, or Not saved would bring it back later.
      return current ? current.changeId === after.changeId : !before;
    });
    return [kind, untouched.map(reversalOf)];
  });
  return Object.fromEntries(entries) as Change;
}
