import {
  applyPatch,
  checksumShare,
  classIdOf,
  compareVersions,
  DAY_MS,
  isBasedOn,
  isDeepEqual,
  isSameStamp,
  LIMITS,
  RECORD_KINDS,
  setOf,
  type Patch,
  type RecordKind,
  type RecordOf,
} from '@rowlark/core';
import { forEachInSteps, type Steps } from '../async/steps';
import { isFeedOwned } from '../store/feedRows';
import { noChanges, recordAfter } from '../store/deviceState';
import type { DeviceState, RecordChanges } from '../store/types';
import type { Pulled } from './fetchChanges';

export function erasedClassIds({ classes }: Pulled): Set<string> {
  return new Set(classes.filter(({ presence }) => presence === 'erased').map(({ id }) => id));
}

/** The server sends no tombstones for an erased class's records, so they are dropped by their class. */
function dropContentOf(
  { mirror }: DeviceState,
  changes: RecordChanges,
  kind: RecordKind,
  erased: Set<string>,
): void {
  const held = [...erased].flatMap((classId) => setOf(mirror, kind).ofClass(classId));
  for (const id of [...held.map((record) => record.id), ...changes[kind].keys()]) {
    const record = recordAfter(mirror, changes, kind, id);
    if (record && erased.has(classIdOf(record))) changes[kind].set(id, undefined);
  }
}

/** What makes the mirror equal to the server. Undefined if a patch came for a version that the mirror does not hold. */
export function* mirrorChangesFor(state: DeviceState, pulled: Pulled): Steps<RecordChanges | undefined> {
  const { mirror, visible } = state;
  const erased = erasedClassIds(pulled);
  const changes = noChanges();
  for (const kind of RECORD_KINDS) {
    if (pulled.isWhole) for (const { id } of mirror[kind].all()) changes[kind].set(id, undefined);
    const unpatchable = new Set<string>();
    yield* forEachInSteps<Patch>(pulled[kind], (entry) => {
      const held = recordAfter(mirror, changes, kind, entry.id);
      // This page was read before a push of this device's, whose newer version the mirror already holds.
      if (held && !pulled.isWhole && compareVersions(entry, held) < 0) return;
      if (entry.basedOn && !isBasedOn(entry, held)) {
        unpatchable.add(entry.id);
        return;
      }
      unpatchable.delete(entry.id);
      const record = applyPatch(kind, entry.basedOn && held, entry);
      // Where the screen already shows an equal record, that very object is kept, so that open views need not redo
      // their work.
      const shown = visible[kind].get(entry.id);
      changes[kind].set(entry.id, isSameStamp(shown, record) && isDeepEqual(shown, record) ? shown : record);
    });
    if (unpatchable.size > 0) return undefined;
    if (kind !== 'classes' && erased.size > 0) dropContentOf(state, changes, kind, erased);
  }
  return changes;
}

export function* checksumAfter({ mirror, pull }: DeviceState, changes: RecordChanges): Steps<number> {
  let { checksum } = pull;
  for (const kind of RECORD_KINDS) {
    yield* forEachInSteps([...changes[kind]], ([id, record]) => {
      const held = mirror[kind].get(id);
      checksum += (record ? checksumShare(record) : 0) - (held ? checksumShare(held) : 0);
    });
  }
  return checksum;
}

/** A tombstone is kept for a while, in case a server restored from a backup needs it again. A feed's never is. */
export function dropOldTombstones({ mirror }: DeviceState, changes: RecordChanges, now: number): void {
  for (const kind of RECORD_KINDS) {
    const days = kind === 'objects' ? LIMITS.recentlyDeletedDays : LIMITS.tombstoneDays;
    const cutoff = new Date(now - days * DAY_MS).toISOString();
    const arriving = [...changes[kind].values()].filter(
      (record) => record?.presence === 'erased',
    ) as RecordOf[];
    // A feed erases rows at each run, which must not cost a pass over the whole mirror.
    const held = arriving.every(isFeedOwned) ? [] : setOf(mirror, kind).all();
    for (const record of [...arriving, ...held.filter(({ id }) => !changes[kind].has(id))]) {
      if (record.presence === 'erased' && (isFeedOwned(record) || record.updatedAt < cutoff))
        changes[kind].set(record.id, undefined);
    }
  }
}
