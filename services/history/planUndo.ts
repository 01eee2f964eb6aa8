import {
  hasContent,
  isLive,
  memoize,
  readValue,
  type Edit,
  type Property,
  type RecordKind,
  type RecordSets,
  type StoredObject,
  type WrittenValues,
} from '@rowlark/core';
import { forEachInSteps, type Steps } from '../steps';
import { heldObjects } from '../store/notSaved';
import type { Change } from '../store/save';
import type { DeviceState } from '../store/types';
import { agreeAt, isBlankAt, writtenAt } from '../store/writtenValues';
import { revertSettings } from './revertSettings';
import { digestOf, verbOf, type Revision } from './revisions';

/** Why something could not be taken back. */
export type Obstacle =
  | 'changedValues'
  | 'editedObjects'
  | 'changedSettings'
  | 'usedProperties'
  | 'usedClasses'
  | 'deletedProperty'
  | 'deletedClasses'
  | 'erased'
  | 'limit';

/** How many things each obstacle held back. */
export type Leftovers = Map<Obstacle, number>;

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
  leave(obstacle: Obstacle): undefined;
}

function reverseObject(
  revision: Revision,
  { records, held, revivedIds, leave }: Plan,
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
    return (
      isLive(records.properties.get(propertyId)) || revivedIds.has(propertyId) || leave('deletedProperty')
    );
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
  // The class's own tombstone hides these, and restoring it should bring them back.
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

  const property = current as Property;
  if (fields.retypes && fields.retypes.length < property.retypes.length) {
    const reverted = { ...property, ...fields } as Property;
    const wouldBeCleared = (holder: WrittenValues): boolean =>
      readValue(holder, reverted) === null && readValue(holder, property) !== null;
    if (isUsed(revision, plan, wouldBeCleared)) return plan.leave('usedProperties');
  }
  return { id, presence: current.presence, ...fields };
}

/** The change that takes the revisions back, value by value. What has changed since stays, with all that it needs. */
export function* planUndo(
  revisions: readonly Revision[],
  { visible: records, notSaved }: DeviceState,
): Steps<{ change: Change; left: Leftovers }> {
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
    leave: (obstacle) => void left.set(obstacle, (left.get(obstacle) ?? 0) + 1),
  };
  const isReachable = memoize((classId: string): boolean => {
    const isOwn = plan.revivedIds.has(classId) || plan.newClassIds.has(classId);
    return isOwn || isLive(records.classes.get(classId)) || (plan.leave('deletedClasses') ?? false);
  });

  yield* forEachInSteps(revisions, (revision) => {
    const edit =
      revision.kind === 'objects' && isReachable(revision.classId) && reverseObject(revision, plan);
    if (edit) objectEdits.set(revision.id, edit);
  });
  const change: Partial<Record<RecordKind, Edit<RecordKind>[]>> = { objects: [...objectEdits.values()] };
  for (const revision of settings) {
    const edit = isReachable(revision.classId) && reverseSetting(revision, plan);
    if (edit) (change[revision.kind] ??= []).push(edit);
    yield 1;
  }
  return { change: change as Change, left };
}
