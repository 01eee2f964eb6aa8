import { hasContent, isLive, type Patch, type StoredObject } from '@rowlark/core';
import { isFeedOwned } from '../store/feedRows';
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
    // Where this version cleared a value and the winner wrote a new one, there is nothing to bring back.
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

/**
 * For each version of an object, what it had changed since `base` and the merged `outcome` lacks. Other records have
 * no conflicts.
 */
export function findConflicts(
  base: Patch | undefined,
  versions: readonly Patch[],
  outcome: Patch,
): NewConflict[] {
  return versions.flatMap((version) => conflictOf(base, version, outcome) ?? []);
}
