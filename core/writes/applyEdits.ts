import { createIdSequence } from '../ids';
import { isLive, type RecordBase } from '../records/base';
import type { Edit, RecordKind, RecordOf } from '../records/kinds';
import { isUnderstood } from '../records/understood';
import { compareVersions, stampAfter, type Stamp } from '../stamps';
import type { AccountState } from './account';
import { classRules } from './classRules';
import { objectRules } from './objectRules';
import { propertyRules } from './propertyRules';
import { isRefusal, type Refusal } from './refusal';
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
type AnyEdit = Partial<RecordBase & { classId: string; feedId: string | null }> & { id: string };

export type IdentifiedEdit<K extends RecordKind> = Edit<K> & AnyEdit;

export function assignIds<K extends RecordKind>(kind: K, edits: readonly Edit<K>[]): IdentifiedEdit<K>[] {
  const nextId = createIdSequence();
  return edits.map(
    (edit) =>
      (edit.id === undefined ? { ...edit, id: RULES[kind].idFor(edit, nextId) } : edit) as IdentifiedEdit<K>,
  );
}

function baseFor(edit: AnyEdit, stored: RecordBase | undefined, now: Stamp): RecordBase {
  const updatedAt = edit.updatedAt ?? stampAfter(stored, now).updatedAt;
  return {
    id: edit.id,
    presence: edit.presence ?? 'live',
    createdAt: stored?.createdAt ?? edit.createdAt ?? updatedAt,
    updatedAt,
    changeId: edit.changeId ?? now.changeId,
  };
}

function checkClass(edit: AnyEdit, stored: AnyEdit | undefined, account: AccountState): Refusal | undefined {
  const classId = edit.classId ?? stored?.classId;
  if (classId === undefined) return undefined;
  if (stored && stored.classId !== classId)
    return { id: edit.id, reason: 'invalid', detail: 'classId: Cannot be changed.' };
  const dataClass = account.find('classes', classId);
  // Removing something from a deleted class loses nothing that its restore should bring back.
  const isRemoval = dataClass?.presence === 'deleted' && (edit.presence ?? 'live') !== 'live';
  return isRemoval || isLive(dataClass) ? undefined : { id: edit.id, reason: 'classDeleted' };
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
  const rules: WriteRules<K> = RULES[kind];
  const writes = new Map<string, Write<K>>();
  const refused: Refusal[] = [];

  const resolve = (
    edit: IdentifiedEdit<K>,
    stored: RecordOf<K> | undefined,
    place: number,
  ): RecordOf<K> | Refusal => {
    const base = baseFor(edit, stored, now);
    if (stored && compareVersions({ ...base, feedId: edit.feedId }, stored) <= 0) {
      return (account.isSubscribed && rules.salvage?.(edit, stored, account)) || stored;
    }
    if (stored && !isUnderstood(kind, stored)) return { id: edit.id, reason: 'needsUpdate' };
    if (!account.isSubscribed) return { id: edit.id, reason: 'lapsed' };
    return checkClass(edit, stored, account) ?? rules.merge(edit, base, stored, account, place);
  };

  for (const edit of edits) {
    const before = account.find(kind, edit.id);
    const after = resolve(edit, writes.get(edit.id)?.after ?? before, writes.size);
    if (isRefusal(after)) refused.push(after);
    else writes.set(edit.id, { before, after });
  }

  const admitted = rules.admit?.([...writes.values()], account) ?? {
    writes: [...writes.values()],
    refused: [],
  };
  return { writes: admitted.writes, refused: refused.concat(admitted.refused) };
}
