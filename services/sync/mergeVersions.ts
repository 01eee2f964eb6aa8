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
  type Field,
  type Patch,
  type RecordKind,
  type Stamp,
  type StoredObject,
} from '@rowlark/core';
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

/** Fields that only make sense together. Any other field of a class, property or view is merged on its own. */
function unitOf(kind: RecordKind, field: Field, record: Patch): Field[] {
  if (kind === 'feeds') return fieldsOf(record);
  return field === 'type' || field === 'retypes' ? ['type', 'retypes'] : [field];
}

function mergeSettings(
  kind: RecordKind,
  { base, changed, mine, theirs }: Conflict,
  isMineLater: boolean,
): Patch {
  // An earlier deletion is not repeated, since their version may be the very restore of it.
  const isLeftToMe = (field: Field): boolean =>
    field !== 'presence' && base !== undefined && isDeepEqual(base[field], theirs[field]);
  const units = fieldsOf(changed).map((field) => unitOf(kind, field, mine));
  return patchBetween(
    kind,
    theirs,
    mine,
    units.filter((unit) => isMineLater || unit.every(isLeftToMe)).flat(),
  );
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

/** What is left of this device's change, as a patch on their version. Undefined if nothing is. */
export function mergeVersions(kind: RecordKind, conflict: Conflict): Patch | undefined {
  const { changed, mine, theirs } = conflict;
  const isMineLater = compareVersions(mine, theirs) > 0;
  if (!isMineLater && !(hasContent(mine) && hasContent(theirs))) return undefined;
  // The result is a third version, so it gets a stamp of its own, which beats both.
  const stamp: Stamp = { updatedAt: justAfter(isMineLater ? mine : theirs), changeId: mine.changeId };
  if (theirs.presence === 'erased')
    return changed.presence === 'live' || changed.values ? { ...mine, ...stamp } : undefined;
  const patch = mergeContent(kind, conflict, isMineLater);
  return patch && { ...patch, ...stamp };
}
