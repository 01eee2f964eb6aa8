import {
  byOrder,
  classIdOf,
  compareVersions,
  fieldsOf,
  groupBy,
  hasContent,
  memoize,
  timeOfChange,
  type DataClass,
  type Field,
  type RecordKind,
  type RecordOf,
  type StoredObject,
} from '@rowlark/core';
import { findConflicts } from '../conflicts/findConflicts';
import { filterInSteps, forEachInSteps, type Steps } from '../async/steps';
import { appended } from './appended';
import { isExpendable } from './feedRows';
import { mediaUsedBy } from './mediaUsedBy';
import { patchChains, replacePatches } from './outbox';
import type { DeviceState, NewConflict, NotSavedEntry, StateChange } from './types';

export type NewEntry = Omit<NotSavedEntry, 'position'>;
export type Held = Pick<NotSavedEntry, 'kind' | 'records' | 'bases' | 'fields' | 'media'>;

export type Rejection = Pick<NotSavedEntry, 'reason' | 'detail'>;

interface Rejected {
  record: RecordOf;
  base: RecordOf | undefined;
  rejection: Rejection;
  fields: Field[];
}

function waitingRecords<K extends RecordKind>(state: DeviceState, kind: K, classId: string): RecordOf<K>[] {
  return state.notSaved.flatMap((entry) =>
    entry.kind === kind && entry.classId === classId ? (entry.records as RecordOf<K>[]) : [],
  );
}

/** By id, each in its newest version. */
export const heldObjects = memoize((entries: readonly NotSavedEntry[]): ReadonlyMap<string, StoredObject> => {
  const objects = entries.flatMap(({ kind, records }) =>
    kind === 'objects' ? (records as StoredObject[]) : [],
  );
  return new Map(objects.map((object) => [object.id, object]));
}, new WeakMap());

/** One entry for each class. */
export function* entriesFor(
  state: DeviceState,
  { kind, records, bases = [], fields, media }: Held,
  { reason, detail }: Rejection,
): Steps<NewEntry[]> {
  const entries: NewEntry[] = [];
  for (const [classId, members] of groupBy(records, classIdOf)) {
    // The class and its properties may themselves have been refused a moment ago.
    const dataClass: DataClass | undefined =
      state.visible.classes.get(classId) ?? waitingRecords(state, 'classes', classId)[0];
    const known = [
      ...waitingRecords(state, 'properties', classId),
      ...state.visible.properties.ofClass(classId),
    ];
    const properties = [...new Map(known.map((property) => [property.id, property])).values()].sort(byOrder);
    entries.push({
      kind,
      records: members,
      bases: bases.filter((base) => classIdOf(base) === classId),
      fields,
      media: yield* mediaUsedBy(members, media),
      reason,
      detail,
      classId,
      className: dataClass?.name ?? '',
      properties,
    });
  }
  return entries;
}

/** Drops the records that `shouldDrop` picks, and entries left empty. What is untouched keeps its identity. */
export function* withoutRecords(
  entries: readonly NotSavedEntry[],
  shouldDrop: (record: RecordOf, entry: NotSavedEntry) => boolean,
): Steps<readonly NotSavedEntry[]> {
  const result: NotSavedEntry[] = [];
  for (const entry of entries) {
    const records = yield* filterInSteps(entry.records, (record) => !shouldDrop(record, entry));
    if (records.length === entry.records.length) result.push(entry);
    else if (records.length > 0)
      result.push({ ...entry, records, media: yield* mediaUsedBy(records, entry.media) });
  }
  return entries.every((entry, index) => entry === result[index]) ? entries : result;
}

/**
 * Whether `other` makes a held record needless. A newer class, property or view does so only if it has also changed
 * each of the held `fields` since.
 */
export function isSuperseded(record: RecordOf, other: RecordOf, fields: readonly Field[] = []): boolean {
  const isStillNewer = (field: Field): boolean =>
    hasContent(other) && (timeOfChange(record, field) ?? '') > (timeOfChange(other, field) ?? '');
  return compareVersions(other, record) >= 0 && !fields.some(isStillNewer);
}

const basesById = memoize(
  (bases: readonly RecordOf[]) => new Map(bases.map((base) => [base.id, base])),
  new WeakMap(),
);

/** The version that the user's change to a held object started from. Undefined for an entry of a version 1 store. */
export function baseOf(record: RecordOf, { bases }: NotSavedEntry): RecordOf | undefined {
  return bases && (basesById(bases).get(record.id) ?? record);
}

/**
 * Drops the held records of which `find` gives the same or a newer version, and keeps as a conflict the values which
 * that version lacks. Values that were lost to a changed property stay, since no version holds them.
 */
export function* withoutSuperseded(
  state: DeviceState,
  find: (kind: RecordKind, id: string) => RecordOf | undefined,
): Steps<Pick<DeviceState, 'notSaved' | 'conflicts'>> {
  const found: NewConflict[] = [];
  const notSaved = yield* withoutRecords(state.notSaved, (record, entry) => {
    const other = entry.reason === 'propertyChanged' ? undefined : find(entry.kind, record.id);
    if (!other || !isSuperseded(record, other, entry.fields)) return false;
    found.push(...findConflicts(baseOf(record, entry), [record], other));
    return true;
  });
  return { notSaved, conflicts: appended(state.conflicts, found) };
}

/**
 * Takes every unsent patch of the rejected records out of the outbox, and keeps the records in Not saved as the user
 * last saw them. What a feed can fetch again is just dropped.
 */
export function* moveToNotSaved(
  state: DeviceState,
  kind: RecordKind,
  rejections: ReadonlyMap<string, Rejection>,
): Steps<DeviceState> {
  if (rejections.size === 0) return state;
  const chains = patchChains(state.outbox, kind);
  const rejected: Rejected[] = [];
  yield* forEachInSteps([...rejections], ([id, rejection]) => {
    const [record, chain] = [state.visible[kind].get(id), chains.get(id)];
    if (!record || !chain || isExpendable(state, record)) return;
    const base = state.mirror[kind].get(id) ?? (chain.length > 1 ? (chain[0] as RecordOf) : undefined);
    rejected.push({ record, base, rejection, fields: [...new Set(chain.flatMap(fieldsOf))] });
  });
  const media = state.outbox.flatMap((item) => item.media);
  const alike = groupBy(rejected, ({ rejection, fields }) => [rejection.reason, ...fields].join());
  const added: NewEntry[] = [];
  for (const group of alike.values()) {
    const [{ rejection, fields }] = group as [Rejected];
    const records = group.map(({ record }) => record);
    const bases = kind === 'objects' ? group.flatMap(({ base }) => base ?? []) : [];
    added.push(...(yield* entriesFor(state, { kind, records, bases, fields, media }, rejection)));
  }
  const newer = new Map(rejected.map(({ record }) => [record.id, record]));
  const others = yield* withoutSuperseded(state, (other, id) => (other === kind ? newer.get(id) : undefined));
  return {
    ...state,
    outbox: yield* replacePatches(state.outbox, (patch, item) =>
      item.kind === kind && rejections.has(patch.id) ? undefined : patch,
    ),
    notSaved: appended(others.notSaved, added),
    conflicts: others.conflicts,
  };
}

/** Moves every record that these items change to Not saved. */
export function* rejectItems(
  state: DeviceState,
  items: DeviceState['outbox'],
  rejection: Rejection,
): Steps<StateChange> {
  let moved = state;
  for (const { kind, patches } of items)
    moved = yield* moveToNotSaved(moved, kind, new Map(patches.map(({ id }) => [id, rejection])));
  const { outbox, notSaved, conflicts } = moved;
  return { outbox: outbox.filter((item) => !items.includes(item)), notSaved, conflicts };
}
