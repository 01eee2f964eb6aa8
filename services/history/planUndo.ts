import {
  hasContent,
  isLive,
  linkedClassIdOf,
  memoize,
  readValue,
  type Edit,
  type Property,
  type RecordKind,
  type RecordSets,
  type StoredObject,
  type WrittenValues,
} from '@rowlark/core';
import { forEachInSteps, type Steps } from '../async/steps';
import { heldObjects } from '../store/notSaved';
import type { Change } from '../store/save';
import type { DeviceState } from '../store/types';
import { agreeAt, isBlankAt, writtenAt } from '../store/writtenValues';
import { linkedAmong } from './linkedObjects';
import { revertSettings } from './revertSettings';
import { digestOf, verbOf, type Revision } from './revisions';

/** Why something could not be taken back. */
export type LeftoverReason =
  | 'changedValues'
  | 'unfitValues'
  | 'editedObjects'
  | 'linkedObjects'
  | 'changedSettings'
  | 'usedProperties'
  | 'usedClasses'
  | 'deletedProperty'
  | 'deletedClasses'
  | 'erased'
  | 'limit';

/** How many things each obstacle held back. */
export type Leftovers = Map<LeftoverReason, number>;

interface PlannedUndo {
  change: Change;
  left: Leftovers;
}

interface Plan {
  records: RecordSets;
  /** The objects in Not saved. */
  held: ReadonlyMap<string, StoredObject>;
  /** The records that the save deleted, and the undo brings back. */
  revivedIds: ReadonlySet<string>;
  newClassIds: ReadonlySet<string>;
  objectEdits: ReadonlyMap<string, Edit<'objects'>>;
  /** Those that will be live once the objects' edits are made. */
  stayingObjects(classId: string): ({ id: string } & WrittenValues)[];
  /** As it will be after the undo. Undefined if it will be deleted. */
  propertyOf(id: string): Property | undefined;
  /** The properties whose change of type cannot be taken back. */
  keptTypeIds: Set<string>;
  /** Counts something that has to stay as it is. */
  leave(reason: LeftoverReason): undefined;
}

/** False where the property would show a blank, or a link into another class than its own. */
function isReadable(holder: WrittenValues, property: Property, { objects }: RecordSets): boolean {
  const value = readValue(holder, property);
  const linkedId = linkedClassIdOf(property);
  return value !== null && (!linkedId || (objects.get(String(value))?.classId ?? linkedId) === linkedId);
}

function reverseObject(
  revision: Revision,
  { records, held, propertyOf, leave }: Plan,
): Edit<'objects'> | undefined {
  const { id, classId, before, after, digest } = revision;
  const current = records.objects.get(id);
  if (!before) {
    // One that the server refused is erased too, or Not saved would bring it back later.
    const added = current ?? held.get(id);
    if (!isLive(added)) return undefined;
    return digestOf(added) === digest ? { id, classId, presence: 'erased' } : leave('editedObjects');
  }
  if (after.presence === 'erased') return hasContent(current) ? undefined : { ...before, id, classId };
  if (!hasContent(current)) return leave('erased');

  const ids = Object.keys(before.values ?? {}).filter((propertyId) => {
    if (agreeAt(current, before, propertyId)) return false;
    if (!agreeAt(current, after, propertyId)) return leave('changedValues');
    const property = propertyOf(propertyId);
    if (!property) return leave('deletedProperty');
    const wouldBlank =
      !isBlankAt(before, propertyId) &&
      !isReadable(writtenAt(before, [propertyId]), property, records) &&
      isReadable(current, property, records);
    return !wouldBlank || leave('unfitValues');
  });
  const edit: Edit<'objects'> = ids.length > 0 ? writtenAt(before, ids) : {};
  edit.id = id;
  edit.presence = current.presence === after.presence ? before.presence : current.presence;
  if (after.origin === (current.origin ?? null)) edit.origin = before.origin;
  return ids.length > 0 || edit.presence !== current.presence || 'origin' in edit ? edit : undefined;
}

/** Whether any object that stays will hold a value of the property that meets the test. */
function isUsed({ id, classId }: Revision, plan: Plan, test: (holder: WrittenValues) => boolean): boolean {
  return plan.stayingObjects(classId).some((object) => {
    const edit = plan.objectEdits.get(object.id);
    const holder = edit?.values && id in edit.values ? (edit as WrittenValues) : object;
    return !isBlankAt(holder, id) && test(holder);
  });
}

function reverseNewSetting(revision: Revision, plan: Plan): Edit<RecordKind> | undefined {
  const { kind, id, classId, after } = revision;
  // Undoing a new class deletes only the class. That hides its properties and views, and a restore brings them back.
  if (kind !== 'classes' && plan.newClassIds.has(classId)) return undefined;
  const current = plan.records[kind].get(id);
  if (!current) return { ...after, id, ...(kind !== 'classes' && { classId }), presence: 'deleted' };
  if (!isLive(current)) return undefined;
  if (kind === 'classes' && plan.stayingObjects(id).length > 0) return plan.leave('usedClasses');
  return isUsed(revision, plan, () => true) ? plan.leave('usedProperties') : { id, presence: 'deleted' };
}

function reverseSetting(revision: Revision, plan: Plan): Edit<RecordKind> | undefined {
  const { kind, id, before, after } = revision;
  if (!before) return reverseNewSetting(revision, plan);
  const current = plan.records[kind].get(id);
  if (!hasContent(current)) return plan.leave('erased');
  const fields = revertSettings(before, after, current, () => plan.leave('changedSettings'));
  if (Object.keys(fields).length === 0) return undefined;

  if (kind === 'properties') {
    const [property, reverted] = [current, { ...current, ...fields }] as [Property, Property];
    const [from, to] = [linkedClassIdOf(property), linkedClassIdOf(reverted)];
    const goesBack = reverted.retypes.length < property.retypes.length || Boolean(from && to && from !== to);
    const wouldBeCleared = (holder: WrittenValues): boolean =>
      !isReadable(holder, reverted, plan.records) && isReadable(holder, property, plan.records);
    if (goesBack && isUsed(revision, plan, wouldBeCleared)) {
      plan.keptTypeIds.add(id);
      return plan.leave('usedProperties');
    }
  }
  return { id, presence: current.presence, ...fields };
}

function* planKeepingTypes(
  keptTypeIds: Set<string>,
  revisions: readonly Revision[],
  { visible: records, notSaved }: DeviceState,
): Steps<PlannedUndo> {
  const settings = revisions.filter(({ kind }) => kind !== 'objects');
  const idsOf = (test: (revision: Revision) => boolean): Set<string> =>
    new Set(settings.filter(test).map(({ id }) => id));
  const left: Leftovers = new Map();
  const objectEdits = new Map<string, Edit<'objects'>>();
  const plan: Plan = {
    records,
    held: heldObjects(notSaved),
    objectEdits,
    revivedIds: idsOf((revision) => verbOf(revision) === 'deleted'),
    newClassIds: idsOf(({ kind, before }) => kind === 'classes' && !before),
    stayingObjects: memoize((classId: string) =>
      records.objects
        .ofClass(classId)
        .filter(({ id, presence }) => (objectEdits.get(id)?.presence ?? presence) === 'live'),
    ),
    propertyOf: memoize((id: string) => {
      const current = records.properties.get(id);
      if (!hasContent(current) || (current.presence !== 'live' && !plan.revivedIds.has(id))) return undefined;
      const { before, after } = settings.find((each) => each.kind === 'properties' && each.id === id) ?? {};
      if (!before || !after || keptTypeIds.has(id)) return current;
      return { ...current, ...revertSettings(before, after, current, () => undefined) } as Property;
    }),
    keptTypeIds,
    leave: (obstacle) => void left.set(obstacle, (left.get(obstacle) ?? 0) + 1),
  };
  const isReachable = memoize((classId: string): boolean => {
    const isOwn = plan.revivedIds.has(classId) || plan.newClassIds.has(classId);
    if (isOwn || isLive(records.classes.get(classId))) return true;
    plan.leave('deletedClasses');
    return false;
  });

  yield* forEachInSteps(revisions, (revision) => {
    const edit =
      revision.kind === 'objects' && isReachable(revision.classId) && reverseObject(revision, plan);
    if (edit) objectEdits.set(revision.id, edit);
  });
  for (const id of yield* linkedAmong(objectEdits, records)) {
    objectEdits.delete(id);
    plan.leave('linkedObjects');
  }
  const change: Partial<Record<RecordKind, Edit<RecordKind>[]>> = { objects: [...objectEdits.values()] };
  for (const revision of settings) {
    const edit = isReachable(revision.classId) && reverseSetting(revision, plan);
    if (edit) (change[revision.kind] ??= []).push(edit);
    yield 1;
  }
  return { change: change as Change, left };
}

/** The change that takes the revisions back, value by value. What has changed since stays, with all that it needs. */
export function* planUndo(revisions: readonly Revision[], state: DeviceState): Steps<PlannedUndo> {
  const keptTypeIds = new Set<string>();
  const planned = yield* planKeepingTypes(keptTypeIds, revisions, state);
  // The first plan assumes that every change of type is taken back. If one has to stay, the values are planned again
  // for it.
  return keptTypeIds.size === 0 ? planned : yield* planKeepingTypes(keptTypeIds, revisions, state);
}
