import {
  admitWrites,
  answerToFutureStamps,
  applyEdits,
  countWrite,
  createShortId,
  liveDelta,
  noUsage,
  resolveEdits,
  splitBySize,
  type AccountState,
  type IdentifiedEdit,
  type RecordKind,
  type Stamp,
  type StoredObject,
  type UserProfile,
  type Write,
  type WriteOutcome,
} from '@rowlark/core';
import type { AccountTransaction } from '../accounts/changeAccount';
import { HttpError } from '../http/errors';
import { copyObjects, findObjectSizes, patchObjects } from '../objects/queries';
import { loadAccountState, loadUsage } from './loadAccountState';
import { TABLES } from './tables';

const BATCH_BYTES = 4 * 1024 * 1024;
const OBJECTS_PER_GROUP = 100;
// What any record costs in memory and time, whatever it holds. Other requests wait while a batch is checked.
const RECORD_BYTES = 4_000;
// New objects count for less, since they are checked in small groups, between which other requests get a turn.
const NEW_OBJECT_BYTES = 400;

/**
 * Counting the account's objects is the slowest part of a small write, so it is done only for one that could pass a
 * limit.
 */
function mayMeetALimit(kind: RecordKind, write: Write<RecordKind>): boolean {
  if (kind === 'classes') return liveDelta(write) > 0;
  if (kind !== 'objects') return false;
  const { before, after } = write as Write<'objects'>;
  const { liveObjects, liveBytes, deletedBytes } = countWrite(noUsage(), before, after);
  return liveObjects > 0 || liveBytes + deletedBytes > 0 || (liveObjects < 0 && after.feedId !== null);
}

export async function storeWrites<K extends RecordKind>(
  transaction: AccountTransaction,
  kind: K,
  writes: readonly Write<K>[],
): Promise<void> {
  // An object was loaded with only the edited values, so it is patched in place. Only a new or an erased one is
  // written whole.
  const isPartial = ({ after, patch }: Write<K>): boolean =>
    kind === 'objects' && patch?.basedOn !== undefined && after.presence !== 'erased';
  const whole = writes.filter((write) => write.patch && !isPartial(write));
  await TABLES[kind].store(
    transaction,
    whole.map(({ after }) => after),
  );
  await patchObjects(transaction, writes.filter(isPartial) as Write<'objects'>[]);
}

/** An import, which takes a third less time when checking and storing overlap. */
async function storeNewObjects(
  transaction: AccountTransaction,
  edits: readonly IdentifiedEdit<'objects'>[],
  account: AccountState,
  stamp: Stamp,
): Promise<WriteOutcome<'objects'>> {
  const usage = await loadUsage(transaction.db, transaction.ownerId);
  const outcome: WriteOutcome<'objects'> = { writes: [], refused: [] };
  function* admittedGroups(): Generator<StoredObject[]> {
    for (const group of splitBySize(edits, () => 1, OBJECTS_PER_GROUP)) {
      const { writes, refused } = applyEdits('objects', group, { ...account, usage }, stamp);
      for (const { after } of writes) countWrite(usage.get(after.classId) ?? noUsage(), undefined, after);
      outcome.writes.push(...writes);
      outcome.refused.push(...refused);
      yield writes.map(({ after }) => after);
    }
  }
  await copyObjects(transaction, admittedGroups());
  return outcome;
}

/** Checks and stores the edits in batches, each bounded by the bytes that it reads, and gives each batch's outcome. */
export async function* storeEdits<K extends RecordKind>(
  transaction: AccountTransaction,
  profile: UserProfile,
  kind: K,
  edits: readonly IdentifiedEdit<K>[],
  now: number,
): AsyncGenerator<WriteOutcome<K>> {
  const { db, ownerId } = transaction;
  const stamp = { updatedAt: new Date(now).toISOString(), changeId: createShortId() };
  const ids = edits.map(({ id }) => id);
  const sizes = kind === 'objects' && edits.length > 1 ? await findObjectSizes(db, ownerId, ids) : undefined;
  const areNewObjects = sizes?.size === 0 && new Set(ids).size === ids.length;
  const costOf = (edit: IdentifiedEdit<K>): number =>
    areNewObjects ? NEW_OBJECT_BYTES : RECORD_BYTES + ('values' in edit ? (sizes?.get(edit.id) ?? 0) : 0);

  for (const batch of splitBySize(edits, costOf, BATCH_BYTES)) {
    const account = await loadAccountState(
      db,
      profile,
      kind,
      batch,
      now,
      sizes && (({ id }) => sizes.has(id)),
    );
    const stampedAhead = answerToFutureStamps(kind, batch, account, now);
    if (stampedAhead) throw new HttpError(stampedAhead);
    if (areNewObjects) {
      yield (await storeNewObjects(transaction, batch, account, stamp)) as WriteOutcome<K>;
      continue;
    }
    const resolved = resolveEdits(kind, batch, account, stamp);
    if (resolved.writes.some((write) => mayMeetALimit(kind, write)))
      account.usage = await loadUsage(db, ownerId);
    const outcome = admitWrites(kind, resolved, account);
    await storeWrites(transaction, kind, outcome.writes);
    yield outcome;
  }
}
