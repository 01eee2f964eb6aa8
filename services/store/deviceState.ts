import {
  accountStateOf,
  applyPatch,
  capOf,
  createRecordSets,
  isSubscribed,
  RECORD_KINDS,
  setOf,
  type AccountState,
  type RecordKind,
  type RecordOf,
  type RecordSets,
  type UserProfile,
} from '@rowlark/core';
import { forEachInSteps, type Steps } from '../async/steps';
import type { DeviceState, PullState, RecordChanges, StateChange } from './types';

export function emptyState(profile: UserProfile): DeviceState {
  return {
    mirror: createRecordSets(),
    visible: createRecordSets(),
    assets: new Map(),
    outbox: [],
    notSaved: [],
    conflicts: [],
    inbox: [],
    pull: {
      cursor: null,
      ownVersions: [],
      checksum: 0,
      profile,
      wasSubscribed: profile.tier !== 'none',
      clockOffset: 0,
    },
    local: new Map(),
  };
}

export function canWrite({ profile, wasSubscribed }: PullState, now: number): boolean {
  return wasSubscribed && isSubscribed(profile, now);
}

export function visibleAccount({ visible, pull }: DeviceState, now: number): AccountState {
  return accountStateOf(visible, { isSubscribed: canWrite(pull, now), cap: capOf(pull.profile) });
}

export function noChanges(): RecordChanges {
  return Object.fromEntries(RECORD_KINDS.map((kind) => [kind, new Map()])) as RecordChanges;
}

/** The record as it will be once the changes are made. */
export function recordAfter(
  sets: RecordSets,
  changes: RecordChanges,
  kind: RecordKind,
  id: string,
): RecordOf | undefined {
  return changes[kind].has(id) ? changes[kind].get(id) : sets[kind].get(id);
}

function inOnlyOne<T>(a: readonly T[], b: readonly T[]): T[] {
  const [inA, inB] = [new Set(a), new Set(b)];
  return [...a.filter((item) => !inB.has(item)), ...b.filter((item) => !inA.has(item))];
}

/** How the records that the user sees have to follow a change to the mirror or the outbox. */
export function* visibleChangesFor(before: DeviceState, change: StateChange): Steps<RecordChanges> {
  const { outbox = before.outbox, mirror = noChanges() } = change;
  const visible = noChanges();
  for (const kind of RECORD_KINDS) visible[kind] = new Map(mirror[kind]);
  for (const { kind, patches } of inOnlyOne(before.outbox, outbox))
    for (const { id } of patches) visible[kind].set(id, recordAfter(before.mirror, mirror, kind, id));
  for (const { kind, patches } of outbox) {
    const records = visible[kind];
    if (records.size === 0) continue;
    yield* forEachInSteps(patches, (patch) => {
      if (records.has(patch.id)) records.set(patch.id, applyPatch(kind, records.get(patch.id), patch));
    });
  }
  return visible;
}

function patched<T>(
  map: ReadonlyMap<string, T>,
  changes?: ReadonlyMap<string, T | undefined>,
): ReadonlyMap<string, T> {
  if (!changes?.size) return map;
  const result = new Map(map);
  changes.forEach((value, key) => {
    if (value === undefined) result.delete(key);
    else result.set(key, value);
  });
  return result;
}

/** The state after a change. The two record indexes are too large to copy, so they are updated in place. */
export function applyChange(before: DeviceState, change: StateChange, visible: RecordChanges): DeviceState {
  for (const kind of RECORD_KINDS) {
    change.mirror?.[kind].forEach((record, id) => setOf(before.mirror, kind).set(id, record));
    visible[kind].forEach((record, id) => setOf(before.visible, kind).set(id, record));
  }
  return {
    ...before,
    assets: patched(before.assets, change.assets),
    outbox: change.outbox ?? before.outbox,
    notSaved: change.notSaved ?? before.notSaved,
    conflicts: change.conflicts ?? before.conflicts,
    lastEntry: change.history?.at(-1)?.entry ?? before.lastEntry,
    inbox: change.inbox ?? before.inbox,
    pull: change.pull ?? before.pull,
    local: patched(before.local, change.local),
  };
}
