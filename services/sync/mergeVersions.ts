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
import { mergeViewList, VIEW_LISTS } from '../conflicts/mergeViews';
import { isFeedOwned } from '../store/batches';

/** Two versions of a record, of which neither has seen the other. */
export interface Conflict<R = Patch> {
  /** What this device started from, unless it made the record. */
  base: R | undefined;
  /** All that it changed since. */
  changed: Patch;
  mine: R;
  theirs: R;
}

/** These change without anyone meaning to edit their record. */
const SIDE_EFFECTS: readonly Field[] = ['importPlans', 'order'];

// Two of these make a valid id.
const CHANGE_ID_PART = 16;

/** Fields that only make sense together. Any other field of a class, property or view is merged on its own. */
function unitOf(kind: RecordKind, field: Field, record: Patch): Field[] {
  if (kind === 'feeds') return fieldsOf(record);
  return TYPE_FIELDS.some((typeField) => typeField === field) ? [...TYPE_FIELDS] : [field];
}

/** When a version last changed any of the fields. Empty if it never did. */
function lastChangeOf(version: Patch, fields: readonly Field[], base: Patch | undefined): string {
  const times = fields.map((field) => {
    // A new record notes no times, nor does one that the first release changed.
    const isChanged = base ? !isDeepEqual(base[field], version[field]) : !version.changedAt;
    return timeOfChange(version, field) ?? (isChanged ? version.updatedAt : '');
  });
  return times.sort().pop() ?? '';
}

function mergeSettings(
  kind: RecordKind,
  { base, changed, mine, theirs }: Conflict,
  isMineLater: boolean,
): Patch {
  function didIChangeLast(fields: Field[]): boolean {
    const [myTime, theirTime] = [lastChangeOf(mine, fields, base), lastChangeOf(theirs, fields, base)];
    return myTime === theirTime ? myTime !== '' && isMineLater : myTime > theirTime;
  }
  const content = fieldsOf(changed).filter((field) => field !== 'presence');
  const won = content.map((field) => unitOf(kind, field, mine)).filter(didIChangeLast);
  // Of an edit and a deletion, the later decides whether the record lives.
  if (didIChangeLast(fieldsOf(mine).filter((field) => !SIDE_EFFECTS.includes(field)))) won.push(['presence']);

  // A view that was stored before has a base, unless it waited in Not saved. Then the later list wins whole.
  const canMergeLists = kind === 'views' && (base !== undefined || !changed.basedOn);
  const lists = canMergeLists ? VIEW_LISTS.filter((field) => content.includes(field)) : [];
  const mergedLists = lists.map((field) => {
    const [earlier, later] = didIChangeLast([field]) ? [theirs, mine] : [mine, theirs];
    return [field, mergeViewList(field, base, earlier, later)];
  });
  return patchBetween(kind, theirs, { ...mine, ...Object.fromEntries(mergedLists) }, [
    ...won.flat(),
    ...lists,
  ]);
}

/** The object as this device has it, but for properties that it never had a value or a blank for. */
function winningObject({ changed, mine, theirs }: Conflict<StoredObject>): Patch {
  const known = pickValues(mine, (id) => id in theirs.values || id in (changed.values ?? {}));
  return patchBetween('objects', theirs, { ...mine, ...known }, fieldsOf(changed));
}

/** Values that their version has no place for yet. If it only deletes the object, the deleted copy takes them all. */
function losingObject({ base, changed, mine, theirs }: Conflict<StoredObject>): Patch | undefined {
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

function mergeContent(kind: RecordKind, conflict: Conflict, isMineLater: boolean): Patch | undefined {
  if (kind === 'objects')
    return (isMineLater ? winningObject : losingObject)(conflict as Conflict<StoredObject>);
  const patch = mergeSettings(kind, conflict, isMineLater);
  return isMineLater || fieldsOf(patch).length > 0 ? patch : undefined;
}

/** What is left of a change that is later than the record's erasure. */
function outlastErasure({ changed, mine, theirs }: Conflict): Patch | undefined {
  if (changed.presence === 'live' || changed.values) return mine;
  if (mine.presence === 'live') return undefined;
  // The tombstone takes the deletion's stamp, or a third device's edit from between the two would revive the record.
  return 'feedId' in mine ? { ...theirs, feedId: mine.feedId } : theirs;
}

/** A third version needs a stamp of its own, which beats both. */
function mergedStamp({ mine, theirs }: Conflict, isMineLater: boolean): Stamp {
  if (isMineLater) return { updatedAt: justAfter(mine), changeId: mine.changeId };
  const changeId = theirs.changeId.slice(0, CHANGE_ID_PART) + mine.changeId.slice(-CHANGE_ID_PART);
  return { updatedAt: justAfter(theirs), changeId };
}

/** What is left of this device's change, as a patch on their version. Undefined if nothing is. */
export function mergeVersions(kind: RecordKind, conflict: Conflict): Patch | undefined {
  const { mine, theirs } = conflict;
  const isMineLater = compareVersions(mine, theirs) > 0;
  if (!isMineLater && !(hasContent(mine) && hasContent(theirs))) return undefined;
  const patch =
    theirs.presence === 'erased' ? outlastErasure(conflict) : mergeContent(kind, conflict, isMineLater);
  return patch && { ...patch, ...mergedStamp(conflict, isMineLater) };
}
