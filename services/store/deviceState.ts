import {
  accountStateOf,
  capOf,
  compareVersions,
  createRecordSets,
  isSubscribed,
  RECORD_KINDS,
  setOf,
  type AccountState,
  type RecordKind,
  type RecordOf,
  type StoredObject,
  type UserProfile,
} from '@rowlark/core';
import type { DeviceState, OutboxItem, PullState, StateChange } from './types';

export function emptyState(profile: UserProfile): DeviceState {
  return {
    mirror: createRecordSets(),
    visible: createRecordSets(),
    assets: new Map(),
    outbox: [],
    notSaved: [],
    pull: { cursor: null, checksum: 0, profile, wasSubscribed: profile.tier !== 'none', clockOffset: 0 },
    local: new Map(),
  };
}

export function canWrite({ profile, wasSubscribed }: PullState, now: number): boolean {
  return wasSubscribed && isSubscribed(profile, now);
}

export function visibleAccount({ visible, pull }: DeviceState, now: number): AccountState {
  return accountStateOf(visible, { isSubscribed: canWrite(pull, now), cap: capOf(pull.profile) });
}

/** As on the server, properties that an edit never knew keep their values. */
function overlayObject(pulled: StoredObject, pending: StoredObject): StoredObject {
  const unknown = Object.keys(pulled.values).filter((id) => pending.values[id] === undefined);
  if (unknown.length === 0 || pending.presence === 'erased') return pending;
  const theirTypes = Object.entries(pulled.writtenAs).filter(([id]) => unknown.includes(id));
  return {
    ...pending,
    values: { ...pulled.values, ...pending.values },
    writtenAs: { ...Object.fromEntries(theirTypes), ...pending.writtenAs },
  };
}

function overlay(current: RecordOf | undefined, pending: RecordOf): RecordOf {
  if (!current) return pending;
  if (compareVersions(pending, current) <= 0) return current;
  return 'values' in pending && 'values' in current ? overlayObject(current, pending) : pending;
}

function refreshVisible(state: DeviceState, kind: RecordKind, ids: Iterable<string>): void {
  const records = new Map<string, RecordOf | undefined>();
  for (const id of ids) records.set(id, state.mirror[kind].get(id));
  if (records.size === 0) return;
  for (const item of state.outbox) {
    if (item.kind !== kind) continue;
    for (const pending of item.records) {
      if (records.has(pending.id)) records.set(pending.id, overlay(records.get(pending.id), pending));
    }
  }
  records.forEach((record, id) => setOf(state.visible, kind).set(id, record));
}

function itemsInOnlyOne(a: readonly OutboxItem[], b: readonly OutboxItem[]): OutboxItem[] {
  const [inA, inB] = [new Set(a), new Set(b)];
  return [...a.filter((item) => !inB.has(item)), ...b.filter((item) => !inA.has(item))];
}

function patched<T>(
  map: ReadonlyMap<string, T>,
  changes?: ReadonlyMap<string, T | undefined>,
): ReadonlyMap<string, T> {
  if (!changes?.size) return map;
  const result = new Map(map);
  changes.forEach((value, key) => (value === undefined ? result.delete(key) : result.set(key, value)));
  return result;
}

/** The state after a change. The two record indexes are too large to copy, so they are updated in place. */
export function applyChange(before: DeviceState, change: StateChange): DeviceState {
  const state: DeviceState = {
    ...before,
    assets: patched(before.assets, change.assets),
    outbox: change.outbox ?? before.outbox,
    notSaved: change.notSaved ?? before.notSaved,
    pull: change.pull ?? before.pull,
    local: patched(before.local, change.local),
  };
  const movedItems = itemsInOnlyOne(before.outbox, state.outbox);
  for (const kind of RECORD_KINDS) {
    const pulled = change.mirror?.[kind] ?? new Map<string, undefined>();
    pulled.forEach((record, id) => setOf(state.mirror, kind).set(id, record));
    const movedIds = movedItems.flatMap((item) =>
      item.kind === kind ? item.records.map(({ id }) => id) : [],
    );
    refreshVisible(state, kind, [...pulled.keys(), ...movedIds]);
  }
  return state;
}
