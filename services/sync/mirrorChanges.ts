import {
  checksumShare,
  classIdOf,
  compareVersions,
  recentlyDeletedCutoff,
  RECORD_KINDS,
  setOf,
  type RecordKind,
  type RecordOf,
} from '@rowlark/core';
import { isFeedOwned } from '../store/batches';
import type { DeviceState, MirrorChanges } from '../store/types';
import type { Pulled } from './fetchChanges';

/** Under one stamp, the server can only have numbered a name, or kept, dropped or converted values. */
function isSameRecord(a: RecordOf, b: RecordOf): boolean {
  if (compareVersions(a, b) !== 0 || a.createdAt !== b.createdAt) return false;
  if ('values' in a && 'values' in b) {
    if (JSON.stringify(a.writtenAs) !== JSON.stringify(b.writtenAs)) return false;
    const ids = Object.keys(a.values);
    return ids.length === Object.keys(b.values).length && ids.every((id) => a.values[id] === b.values[id]);
  }
  return !('name' in a && 'name' in b) || a.name === b.name;
}

export function erasedClassIds({ classes }: Pulled): Set<string> {
  return new Set(classes.filter(({ presence }) => presence === 'erased').map(({ id }) => id));
}

/** What makes the mirror equal to the server. */
export function mirrorChangesFor({ mirror, visible }: DeviceState, pulled: Pulled): MirrorChanges {
  const erased = [...erasedClassIds(pulled)];
  const changes = {} as MirrorChanges;
  for (const kind of RECORD_KINDS) {
    const held = setOf(mirror, kind);
    const dropped = pulled.isWhole ? held.all() : erased.flatMap((classId) => held.ofClass(classId));
    changes[kind] = new Map(dropped.map(({ id }) => [id, undefined]));
    for (const record of pulled[kind]) {
      // Keeping the device's own copy of a confirmed write spares every open view from redoing its work.
      const shown = visible[kind].get(record.id);
      changes[kind].set(record.id, shown && isSameRecord(shown, record) ? shown : record);
    }
  }
  return changes;
}

export function checksumAfter({ mirror, pull }: DeviceState, changes: MirrorChanges): number {
  let checksum = pull.checksum;
  for (const kind of RECORD_KINDS) {
    changes[kind].forEach((record, id) => {
      const held = mirror[kind].get(id);
      checksum += (record ? checksumShare(record) : 0) - (held ? checksumShare(held) : 0);
    });
  }
  return checksum;
}

/** The records that `changes` would drop or roll back without a newer stamp: the server has lost them. */
export function recordsLostByServer(
  state: DeviceState,
  changes: MirrorChanges,
  kind: RecordKind,
  erased: ReadonlySet<string>,
): RecordOf[] {
  const lost: RecordOf[] = [];
  changes[kind].forEach((record, id) => {
    const held = state.mirror[kind].get(id);
    if (!held || isFeedOwned(held) || erased.has(classIdOf(held))) return;
    if (!record || compareVersions(held, record) > 0) lost.push(held);
  });
  return lost;
}

/** An object's tombstone is kept for a while, in case a server restored from a backup needs it again. A feed's never is. */
export function dropOldTombstones({ mirror }: DeviceState, { objects }: MirrorChanges, now: number): void {
  const cutoff = recentlyDeletedCutoff(now).toISOString();
  const dropIfOld = (record: RecordOf | undefined): void => {
    if (record?.presence === 'erased' && (isFeedOwned(record) || record.updatedAt < cutoff))
      objects.set(record.id, undefined);
  };
  const bringsTombstones = [...objects.values()].some(
    (record) => record?.presence === 'erased' && !isFeedOwned(record),
  );
  if (bringsTombstones)
    mirror.objects
      .all()
      .filter(({ id }) => !objects.has(id))
      .forEach(dropIfOld);
  objects.forEach(dropIfOld);
}
