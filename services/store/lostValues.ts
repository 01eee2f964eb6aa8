import { isCalculated, isLive, isUnderstood, readValue, type Property, type RecordOf } from '@rowlark/core';
import { filterInSteps, type Steps } from '../async/steps';
import { isExpendable } from './feedRows';
import { entriesFor, withoutRecords, type Held, type NewEntry } from './notSaved';
import type { DeviceState, NotSavedEntry, StateChange } from './types';

/** Not saved entries for the unsent values that a property, deleted or retyped elsewhere, can no longer show. */
export function* lostValueEntries(
  state: DeviceState,
  unsent: Held,
  before: Property,
  after: Property,
): Steps<NewEntry[]> {
  if (unsent.kind !== 'objects' || !isLive(before) || isCalculated(before) || before === after) return [];
  if (!isUnderstood('properties', before) || !isUnderstood('properties', after)) return [];
  const records = yield* filterInSteps(unsent.records as RecordOf<'objects'>[], (object) => {
    if (object.classId !== before.classId || !isLive(object) || isExpendable(state, object)) return false;
    const synced = state.mirror.objects.get(object.id);
    if (!isUnderstood('objects', object) || !isUnderstood('objects', synced ?? object)) return false;
    const value = readValue(object, before);
    const isOwnValue = value !== null && !(synced && readValue(synced, before) === value);
    return isOwnValue && (!isLive(after) || isCalculated(after) || readValue(object, after) === null);
  });
  return yield* entriesFor(
    state,
    { ...unsent, records, bases: [] },
    { reason: 'propertyChanged', detail: before.name },
  );
}

function isRegained({ mirror }: DeviceState, held: RecordOf<'objects'>, entry: NotSavedEntry): boolean {
  const before = entry.properties.find(({ name }) => name === entry.detail);
  const after = before && mirror.properties.get(before.id);
  const object = mirror.objects.get(held.id);
  if (!before || !after || !isLive(after) || isCalculated(after) || !object || !isLive(object)) return false;
  const value = readValue(held, before);
  return value !== null && readValue(object, after) === value;
}

/** Drops the lost values that the account shows again, since the change to their property has been undone. */
export function* dropRegainedValues(state: DeviceState): Steps<StateChange | undefined> {
  const notSaved = yield* withoutRecords(
    state.notSaved,
    (record, entry) =>
      entry.reason === 'propertyChanged' && isRegained(state, record as RecordOf<'objects'>, entry),
  );
  return notSaved === state.notSaved ? undefined : { notSaved };
}
