import {
  byOrder,
  classIdOf,
  compareVersions,
  fieldsOf,
  groupBy,
  isLive,
  isUnderstood,
  readValue,
  type DataClass,
  type Property,
  type RecordKind,
  type RecordOf,
} from '@rowlark/core';
import { appended, isFeedOwned, mediaUsedBy } from './batches';
import { patchChains, replacePatches } from './outbox';
import type { DeviceState, NotSavedEntry } from './types';

type NewEntry = Omit<NotSavedEntry, 'position'>;
type Held = Pick<NotSavedEntry, 'kind' | 'records' | 'fields' | 'media'>;

export type Rejection = Pick<NotSavedEntry, 'reason' | 'detail'>;

function waitingRecords<K extends RecordKind>(state: DeviceState, kind: K, classId: string): RecordOf<K>[] {
  return state.notSaved.flatMap((entry) =>
    entry.kind === kind && entry.classId === classId ? (entry.records as RecordOf<K>[]) : [],
  );
}

function entriesFor(
  state: DeviceState,
  { kind, records, fields, media }: Held,
  { reason, detail }: Rejection,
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
      fields,
      media: mediaUsedBy(members, media),
      reason,
      detail,
      classId,
      className: dataClass?.name ?? '',
      properties,
    };
  });
}

/** Drops the records that `shouldDrop` picks, and entries left empty. What is untouched keeps its identity. */
export function withoutRecords(
  entries: readonly NotSavedEntry[],
  shouldDrop: (record: RecordOf, entry: NotSavedEntry) => boolean,
): readonly NotSavedEntry[] {
  const result = entries.flatMap((entry) => {
    const records = entry.records.filter((record) => !shouldDrop(record, entry));
    if (records.length === entry.records.length) return entry;
    return records.length === 0 ? [] : { ...entry, records, media: mediaUsedBy(records, entry.media) };
  });
  return entries.every((entry, index) => entry === result[index]) ? entries : result;
}

/** Drops what `find` shows the same or a newer version of. Lost values stay, since no version holds them. */
export function withoutSuperseded(
  entries: readonly NotSavedEntry[],
  find: (kind: RecordKind, id: string) => RecordOf | undefined,
): readonly NotSavedEntry[] {
  return withoutRecords(entries, (record, { kind, reason }) => {
    const other = reason === 'propertyChanged' ? undefined : find(kind, record.id);
    return other !== undefined && compareVersions(other, record) >= 0;
  });
}

/**
 * Takes every unsent patch of the rejected records out of the outbox, and keeps the records in Not saved as the user
 * last saw them. A feed's own objects are just dropped.
 */
export function moveToNotSaved(
  state: DeviceState,
  kind: RecordKind,
  rejections: ReadonlyMap<string, Rejection>,
): DeviceState {
  if (rejections.size === 0) return state;
  const chains = patchChains(state.outbox, kind);
  const rejected = [...rejections].flatMap(([id, rejection]) => {
    const [record, chain] = [state.visible[kind].get(id), chains.get(id)];
    if (!record || !chain || isFeedOwned(record)) return [];
    return { record, rejection, fields: [...new Set(chain.flatMap(fieldsOf))] };
  });
  const media = state.outbox.flatMap((item) => item.media);
  const alike = groupBy(rejected, ({ rejection, fields }) => [rejection.reason, ...fields].join());
  const added = [...alike.values()].flatMap((group) => {
    const [{ rejection, fields }] = group as [(typeof group)[number]];
    return entriesFor(state, { kind, records: group.map(({ record }) => record), fields, media }, rejection);
  });
  const newer = new Map(rejected.map(({ record }) => [record.id, record]));
  const others = withoutSuperseded(state.notSaved, (other, id) =>
    other === kind ? newer.get(id) : undefined,
  );
  return {
    ...state,
    outbox: replacePatches(state.outbox, (patch, item) =>
      item.kind === kind && rejections.has(patch.id) ? undefined : patch,
    ),
    notSaved: appended(others, added),
  };
}

/** The same for all that these items change. */
export function rejectItems(
  state: DeviceState,
  items: DeviceState['outbox'],
  rejection: Rejection,
): DeviceState {
  const moved = items.reduce(
    (current, { kind, patches }) =>
      moveToNotSaved(current, kind, new Map(patches.map(({ id }) => [id, rejection]))),
    state,
  );
  return { ...moved, outbox: moved.outbox.filter((item) => !items.includes(item)) };
}

/** Entries for the unsent values that a property, deleted or retyped elsewhere, can no longer show. */
export function lostValueEntries(
  state: DeviceState,
  unsent: Held,
  before: Property,
  after: Property,
): NewEntry[] {
  if (unsent.kind !== 'objects' || !isLive(before) || before === after) return [];
  if (!isUnderstood('properties', before) || !isUnderstood('properties', after)) return [];
  const records = (unsent.records as RecordOf<'objects'>[]).filter((object) => {
    if (object.classId !== before.classId || !isLive(object) || isFeedOwned(object)) return false;
    const synced = state.mirror.objects.get(object.id);
    if (!isUnderstood('objects', object) || !isUnderstood('objects', synced ?? object)) return false;
    const value = readValue(object, before);
    const isOwnValue = value !== null && !(synced && readValue(synced, before) === value);
    return isOwnValue && (!isLive(after) || readValue(object, after) === null);
  });
  return entriesFor(state, { ...unsent, records }, { reason: 'propertyChanged', detail: before.name });
}
