import {
  compareVersions,
  emptyPatch,
  fieldsOf,
  hasContent,
  hasSameValue,
  isDeepEqual,
  justAfter,
  patchBetween,
  pickValues,
  timeOfChange,
  TYPE_FIELDS,
  type Field,
  type Patch,
  type RecordKind,
  type Stamp,
  type StoredObject,
} from '@rowlark/core';
import { mergeTypes } from './mergeTypes';
import { mergeViewList, VIEW_LISTS } from './mergeViews';
import { isFeedOwned } from '../store/feedRows';

/** Two versions of a record, of which neither has seen the other. */
export interface Versions<R = Patch> {
  /** What this device started from, unless it made the record. */
  base: R | undefined;
  /** All that it changed since. */
  changed: Patch;
  mine: R;
  theirs: R;
}

/** A reordering or an import changes these in passing. That is no edit, so it revives no deleted record. */
const CHANGED_IN_PASSING: readonly Field[] = ['importPlans', 'order'];

// A merged version's `changeId` joins this much of each side's, which keeps it within the length of an id.
const CHANGE_ID_PART = 16;

/** Fields that only make sense together. Any other field of a class, property or view is merged on its own. */
function fieldsMergedWith(kind: RecordKind, field: Field, record: Patch): Field[] {
  if (kind === 'feeds') return fieldsOf(record);
  return TYPE_FIELDS.some((typeField) => typeField === field) ? [...TYPE_FIELDS] : [field];
}

/** When a version last changed any of the fields. Empty if it never did. */
function lastChangeOf(version: Patch, fields: readonly Field[], base: Patch | undefined): string {
  const times = fields.map((field) => {
    // A new record has no `changedAt`, nor has one that release 1.0.0 changed. Its stamp stands in.
    const isChanged = base ? !isDeepEqual(base[field], version[field]) : !version.changedAt;
    return timeOfChange(version, field) ?? (isChanged ? version.updatedAt : '');
  });
  return times.sort().pop() ?? '';
}

function mergeSettings(
  kind: RecordKind,
  { base, changed, mine, theirs }: Versions,
  isMineLater: boolean,
): Patch {
  function didIChangeLast(fields: Field[]): boolean {
    const [myTime, theirTime] = [lastChangeOf(mine, fields, base), lastChangeOf(theirs, fields, base)];
    return myTime === theirTime ? myTime !== '' && isMineLater : myTime > theirTime;
  }
  const content = fieldsOf(changed).filter((field) => field !== 'presence');
  const won = content.map((field) => fieldsMergedWith(kind, field, mine)).filter(didIChangeLast);
  // Of an edit and a deletion, the later decides whether the record lives.
  if (didIChangeLast(fieldsOf(mine).filter((field) => !CHANGED_IN_PASSING.includes(field))))
    won.push(['presence']);

  const inOrder = (fields: Field[]): [Patch, Patch] =>
    didIChangeLast(fields) ? [theirs, mine] : [mine, theirs];
  // Not saved does not keep the version that both started from, so a retry's list or format wins or loses whole.
  const merged: Partial<Record<Field, unknown>> = {};
  if (kind === 'views' && (base || !changed.basedOn)) {
    for (const field of VIEW_LISTS.filter((list) => content.includes(list)))
      merged[field] = mergeViewList(field, base, ...inOrder([field]));
  }
  if (kind === 'properties' && base && TYPE_FIELDS.some((field) => content.includes(field))) {
    const typed = mergeTypes(base, ...inOrder([...TYPE_FIELDS]));
    for (const field of TYPE_FIELDS) merged[field] = typed[field];
  }
  const fields = [...won.flat(), ...(Object.keys(merged) as Field[])];
  return patchBetween(kind, theirs, { ...mine, ...merged } as Patch, fields);
}

/** This device's version is the later. It replaces theirs, except for values of properties that only they know. */
function winningObject({ changed, mine, theirs }: Versions<StoredObject>): Patch {
  const known = pickValues(mine, (id) => id in theirs.values || id in (changed.values ?? {}));
  return patchBetween('objects', theirs, { ...mine, ...known }, fieldsOf(changed));
}

/**
 * Their version is the later. This device's values are added only for properties that theirs does not know, or all of
 * them if they only deleted the object, so that the copy in Recently deleted holds the edit.
 */
function losingObject({ base, changed, mine, theirs }: Versions<StoredObject>): Patch | undefined {
  const onlyDeletes =
    theirs.presence === 'deleted' &&
    base &&
    Object.keys(theirs.values).every((id) => hasSameValue(base, theirs, id));
  const kept = pickValues(changed, (id) =>
    id in theirs.values ? Boolean(onlyDeletes) && !hasSameValue(mine, theirs, id) : mine.values[id] !== null,
  );
  if (isFeedOwned(mine) || Object.keys(kept.values).length === 0) return undefined;
  return { ...emptyPatch(theirs, mine), presence: theirs.presence, feedId: null, ...kept };
}

function mergeContent(kind: RecordKind, versions: Versions, isMineLater: boolean): Patch | undefined {
  if (kind === 'objects') {
    const objects = versions as Versions<StoredObject>;
    return isMineLater ? winningObject(objects) : losingObject(objects);
  }
  const patch = mergeSettings(kind, versions, isMineLater);
  return isMineLater || fieldsOf(patch).length > 0 ? patch : undefined;
}

/** What is left of a change that is later than the record's erasure. */
function outlastErasure({ changed, mine, theirs }: Versions): Patch | undefined {
  if (changed.presence === 'live' || changed.values) return mine;
  if (mine.presence === 'live') return undefined;
  // The tombstone takes the deletion's stamp, or a third device's edit from between the two would revive the record.
  return 'feedId' in mine ? { ...theirs, feedId: mine.feedId } : theirs;
}

/** The merged record differs from both versions, so it needs a stamp of its own that beats both. */
function mergedStamp({ mine, theirs }: Versions, isMineLater: boolean): Stamp {
  if (isMineLater) return { updatedAt: justAfter(mine), changeId: mine.changeId };
  const changeId = theirs.changeId.slice(0, CHANGE_ID_PART) + mine.changeId.slice(-CHANGE_ID_PART);
  return { updatedAt: justAfter(theirs), changeId };
}

/** What is left of this device's change, as a patch on their version. Undefined if nothing is. */
export function mergeVersions(kind: RecordKind, versions: Versions): Patch | undefined {
  const { mine, theirs } = versions;
  const isMineLater = compareVersions(mine, theirs) > 0;
  if (!isMineLater && !(hasContent(mine) && hasContent(theirs))) return undefined;
  const patch =
    theirs.presence === 'erased' ? outlastErasure(versions) : mergeContent(kind, versions, isMineLater);
  return patch && { ...patch, ...mergedStamp(versions, isMineLater) };
}
