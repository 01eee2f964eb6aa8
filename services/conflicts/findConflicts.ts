import { hasContent, isLive, type Patch, type StoredObject } from '@rowlark/core';
import { isFeedOwned } from '../store/batches';
import type { NewConflict } from '../store/types';
import { agreeAt, isBlankAt, writtenAt } from '../store/writtenValues';

function conflictOf(base: Patch | undefined, version: Patch, outcome: Patch): NewConflict | undefined {
  if (!version.values || !hasContent(version) || isFeedOwned(version)) return undefined;
  const object = version as StoredObject;
  const written = Object.keys(object.values).filter((id) => !agreeAt(object, base, id));
  const conflictOver = (ids: string[]): NewConflict => ({
    classId: object.classId,
    objectId: object.id,
    lost: writtenAt(object, ids),
    base: writtenAt(base, ids),
  });

  if (outcome.presence === 'live') {
    // A blank that gave way to a new value has nothing to keep.
    const lost = written.filter(
      (id) =>
        object.values[id] !== (outcome.values?.[id] ?? null) &&
        (!isBlankAt(object, id) || agreeAt(outcome, base, id)),
    );
    return lost.length > 0 ? conflictOver(lost) : undefined;
  }
  const isRestoreLost = outcome.presence === 'erased' && base?.presence !== 'live';
  return isLive(object) && (written.length > 0 || isRestoreLost)
    ? { ...conflictOver(written), removed: object }
    : undefined;
}

/** What versions of an object had changed since `base`, and `outcome` lacks. Other records have no conflicts. */
export function findConflicts(
  base: Patch | undefined,
  versions: readonly Patch[],
  outcome: Patch,
): NewConflict[] {
  return versions.flatMap((version) => conflictOf(base, version, outcome) ?? []);
}
