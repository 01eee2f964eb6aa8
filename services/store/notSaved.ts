import {
  applyEdits,
  byOrder,
  classIdOf,
  compareVersions,
  groupBy,
  isLive,
  isUnderstood,
  readValue,
  type DataClass,
  type MediaSource,
  type Property,
  type RecordKind,
  type RecordOf,
  type StoredObject,
} from '@rowlark/core';
import { appended, isFeedOwned, mediaUsedBy, withoutRecords } from './batches';
import { visibleAccount } from './deviceState';
import { afterWrites } from './stagedAccount';
import type { Batch, DeviceState, NotSavedEntry, NotSavedReason, OutboxItem, StateChange } from './types';

type NewEntry = Omit<NotSavedEntry, 'position'>;

export interface Rejection {
  reason: NotSavedReason;
  detail?: string;
}

/** These wait for a person. The others are sent again as soon as a pull shows that they would be taken. */
const NEEDS_A_PERSON: readonly NotSavedReason[] = ['invalid', 'needsUpdate', 'setAside', 'propertyChanged'];

function waitingRecords<K extends RecordKind>(state: DeviceState, kind: K, classId: string): RecordOf<K>[] {
  return state.notSaved.flatMap((entry) =>
    entry.kind === kind && entry.classId === classId ? (entry.records as RecordOf<K>[]) : [],
  );
}

function entriesFor(
  state: DeviceState,
  kind: RecordKind,
  records: RecordOf[],
  media: readonly MediaSource[],
  why: Rejection,
): NewEntry[] {
  return [...groupBy(records, classIdOf)].map(([classId, members]) => {
    // The class and its properties may themselves have been refused a moment ago.
    const dataClass: DataClass | undefined =
      state.visible.classes.get(classId) ?? waitingRecords(state, 'classes', classId)[0];
    const known = [
      ...waitingRecords(state, 'properties', classId),
      ...state.visible.properties.ofClass(classId),
    ];
    const properties = [...new Map(known.map((property) => [property.id, property])).values()].sort(byOrder);
    return {
      kind,
      records: members,
      media: mediaUsedBy(members, media),
      reason: why.reason,
      detail: why.detail,
      classId,
      className: dataClass?.name ?? '',
      properties,
    };
  });
}

/** Moves the records of `item` that `rejectionOf` names from the outbox to Not saved. A feed's own objects are just dropped. */
export function moveToNotSaved(
  state: DeviceState,
  item: OutboxItem,
  rejectionOf: (record: RecordOf) => Rejection | undefined,
): Required<Pick<StateChange, 'outbox' | 'notSaved'>> {
  const rejected = new Map(item.records.filter(rejectionOf).map((record) => [record.id, record]));
  const byReason = groupBy(
    [...rejected.values()].filter((record) => !isFeedOwned(record)),
    (record) => rejectionOf(record)?.reason,
  );
  const added = [...byReason.values()].flatMap((records) =>
    entriesFor(state, item.kind, records, item.media, rejectionOf(records[0] as RecordOf) as Rejection),
  );
  const newer = (kind: RecordKind, id: string): RecordOf | undefined =>
    kind === item.kind ? rejected.get(id) : undefined;
  return {
    outbox: withoutRecords(state.outbox, (record) => rejected.get(record.id) === record),
    notSaved: appended(withoutSuperseded(state.notSaved, newer), added),
  };
}

/** Drops what `find` shows the same or a newer version of. Lost values stay, since no version holds them. */
export function withoutSuperseded<B extends Batch & { reason?: NotSavedReason }>(
  batches: readonly B[],
  find: (kind: RecordKind, id: string) => RecordOf | undefined,
): readonly B[] {
  return withoutRecords(batches, (record, { kind, reason }) => {
    const other = reason === 'propertyChanged' ? undefined : find(kind, record.id);
    return other !== undefined && compareVersions(other, record) >= 0;
  });
}

/** Entries for the values in `batch` that a property, deleted or retyped elsewhere, can no longer show. */
export function lostValueEntries(
  state: DeviceState,
  batch: Batch,
  before: Property,
  after: Property,
): NewEntry[] {
  if (batch.kind !== 'objects' || !isLive(before) || before === after) return [];
  if (!isUnderstood('properties', before) || !isUnderstood('properties', after)) return [];
  const lost = (batch.records as StoredObject[]).filter((object) => {
    if (object.classId !== before.classId || !isLive(object) || isFeedOwned(object)) return false;
    if (!isUnderstood('objects', state.mirror.objects.get(object.id) ?? object)) return false;
    const value = readValue(object, before);
    const synced = state.mirror.objects.get(object.id);
    const isOwnValue = value !== null && !(synced && readValue(synced, before) === value);
    return isOwnValue && (!isLive(after) || readValue(object, after) === null);
  });
  return entriesFor(state, 'objects', lost, batch.media, { reason: 'propertyChanged', detail: before.name });
}

function requeue(
  state: DeviceState,
  entries: readonly NotSavedEntry[],
  savedAt: number,
): StateChange | undefined {
  if (entries.length === 0) return undefined;
  const moved = new Set(entries.flatMap(({ records }) => records));
  const lost = entries.flatMap((entry) =>
    entry.properties.flatMap((then) =>
      lostValueEntries(state, entry, then, state.visible.properties.get(then.id) ?? then),
    ),
  );
  const staying = withoutRecords(state.notSaved, (record, entry) => canRetry(entry) && moved.has(record));
  return {
    outbox: appended(
      state.outbox,
      entries.map(({ kind, records, media }) => ({
        kind,
        records,
        media: mediaUsedBy(records, media),
        savedAt,
      })),
    ),
    notSaved: appended(staying, lost),
  };
}

/** The rest of an edit whose value was lost to a changed property is already saved. */
export function canRetry({ reason }: NotSavedEntry): boolean {
  return reason !== 'propertyChanged';
}

/** Queues the entries again with their stamps unchanged, so they still lose to later edits. */
export function retryEntries(
  state: DeviceState,
  entries: readonly NotSavedEntry[],
  savedAt: number,
): StateChange | undefined {
  return requeue(
    state,
    state.notSaved.filter((entry) => canRetry(entry) && entries.includes(entry)),
    savedAt,
  );
}

/** Queues, in order, whatever the account now has room, a subscription or a class for. */
export function retryWhatFits(state: DeviceState, now: number): StateChange | undefined {
  let account = visibleAccount(state, now);
  const fitting: NotSavedEntry[] = [];
  for (const entry of state.notSaved) {
    const [first] = entry.records;
    if (!first || NEEDS_A_PERSON.includes(entry.reason)) continue;
    const { writes } = applyEdits(entry.kind, entry.records, account, first);
    const admitted = new Set(writes.map(({ after }) => after.id));
    if (admitted.size === 0) continue;
    fitting.push({ ...entry, records: entry.records.filter(({ id }) => admitted.has(id)) });
    account = afterWrites(account, entry.kind, writes);
  }
  return requeue(state, fitting, now - state.pull.clockOffset);
}
