import { createIdSequence } from '../ids';
import { isLive, type Presence, type RecordBase } from '../records/base';
import type { Edit, RecordKind, RecordOf } from '../records/kinds';
import { isUnderstood } from '../records/understood';
import { compareVersions, stampAfter, type Stamp } from '../stamps';
import type { AccountState } from './account';
import { classRules } from './classRules';
import { objectRules } from './objectRules';
import { applyPatch, composePatches, hasContent, isBasedOn, type Patch } from './patch';
import { propertyRules } from './propertyRules';
import { invalidEdit, isRefusal, type Refusal } from './refusal';
import type { Write, WriteOutcome, WriteRules } from './rules';
import { feedRules, viewRules } from './settingRules';

const RULES: { [K in RecordKind]: WriteRules<K> } = {
  classes: classRules,
  properties: propertyRules,
  views: viewRules,
  feeds: feedRules,
  objects: objectRules,
};

/** The fields that the steps below read, whatever the kind. */
type AnyEdit = Partial<RecordBase & { classId: string; feedId: string | null }> & {
  id: string;
  /**
   * Set by a device: the edit applies only to this version of the record. With null, only where there is no record.
   */
  basedOn?: Stamp | null;
};

export type IdentifiedEdit<K extends RecordKind> = Edit<K> & AnyEdit;

export function assignIds<K extends RecordKind>(
  kind: K,
  edits: readonly Edit<K>[],
  nextId: () => string = createIdSequence(),
): IdentifiedEdit<K>[] {
  return edits.map(
    (edit) =>
      (edit.id === undefined ? { ...edit, id: RULES[kind].idFor(edit, nextId) } : edit) as IdentifiedEdit<K>,
  );
}

function baseFor(edit: AnyEdit, stored: RecordOf | undefined, now: Stamp): RecordBase {
  const updatedAt = edit.updatedAt ?? stampAfter(stored, now).updatedAt;
  const createdAt = edit.createdAt ?? stored?.createdAt ?? updatedAt;
  return {
    id: edit.id,
    presence: edit.presence ?? (edit.basedOn && stored ? stored.presence : 'live'),
    createdAt: hasContent(stored) ? stored.createdAt : createdAt,
    updatedAt,
    changeId: edit.changeId ?? now.changeId,
  };
}

function checkClass(
  edit: AnyEdit,
  presence: Presence,
  stored: AnyEdit | undefined,
  account: AccountState,
): Refusal | undefined {
  const classId = edit.classId ?? stored?.classId;
  if (classId === undefined) return undefined;
  if (stored && stored.classId !== classId) return invalidEdit(edit.id, 'classId: Cannot be changed.');
  const dataClass = account.find('classes', classId);
  // A deleted class takes no additions or edits. Deleting one of its records is allowed, since that loses no work.
  const isRemoval = dataClass?.presence === 'deleted' && presence !== 'live';
  return isRemoval || isLive(dataClass) ? undefined : { id: edit.id, reason: 'classDeleted' };
}

/** Undefined for an edit that is not newer than the stored record, or was based on another version of it. */
function resolveEdit<K extends RecordKind>(
  kind: K,
  edit: IdentifiedEdit<K>,
  stored: RecordOf<K> | undefined,
  account: AccountState,
  now: Stamp,
  indexInBatch: number,
): Patch | Refusal | undefined {
  const { id, basedOn, feedId } = edit;
  const base = baseFor(edit, stored, now);
  if (basedOn !== undefined && !isBasedOn(edit, stored)) return undefined;
  if (stored && compareVersions({ ...base, feedId }, stored) <= 0) return undefined;
  if (stored && !isUnderstood(kind, stored)) return { id, reason: 'needsUpdate' };
  if (!account.isSubscribed) return { id, reason: 'lapsed' };
  return (
    checkClass(edit, base.presence, stored, account) ??
    RULES[kind].patchFor(edit, base, stored, account, indexInBatch)
  );
}

/** What each of the edits would change, before the limits that concern the account as a whole. */
export function resolveEdits<K extends RecordKind>(
  kind: K,
  edits: readonly IdentifiedEdit<K>[],
  account: AccountState,
  now: Stamp,
): WriteOutcome<K> {
  const writes = new Map<string, Write<K>>();
  const refused: Refusal[] = [];
  for (const edit of edits) {
    const before = account.find(kind, edit.id);
    const earlier = writes.get(edit.id);
    const stored = earlier?.after ?? before;
    const patch = resolveEdit(kind, edit, stored, account, now, writes.size);
    if (!patch) {
      if (before && !earlier) writes.set(edit.id, { before, after: before, patch });
    } else if (isRefusal(patch)) {
      refused.push(patch);
    } else {
      const whole = earlier?.patch ? composePatches(kind, earlier.patch, patch) : patch;
      writes.set(edit.id, { before, after: applyPatch(kind, stored, patch), patch: whole });
    }
  }
  return { writes: [...writes.values()], refused };
}

/** Refuses those of the writes that would pass a limit. */
export function admitWrites<K extends RecordKind>(
  kind: K,
  resolved: WriteOutcome<K>,
  account: AccountState,
): WriteOutcome<K> {
  const rules: WriteRules<K> = RULES[kind];
  const admitted = rules.admit?.(resolved.writes, account);
  return admitted
    ? { writes: admitted.writes, refused: resolved.refused.concat(admitted.refused) }
    : resolved;
}

/**
 * Decides what a batch of edits does to an account, and stores nothing. The device runs it at Save and the
 * server on arrival. An edit that is not newer than the stored record changes nothing, so any batch can be repeated.
 */
export function applyEdits<K extends RecordKind>(
  kind: K,
  edits: readonly IdentifiedEdit<K>[],
  account: AccountState,
  now: Stamp,
): WriteOutcome<K> {
  return admitWrites(kind, resolveEdits(kind, edits, account, now), account);
}
