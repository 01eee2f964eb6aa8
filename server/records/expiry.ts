import {
  applyEdits,
  createShortId,
  LIMITS,
  recentlyDeletedCutoff,
  RECORD_KINDS,
  type IdentifiedEdit,
  type RecordKind,
} from '@rowlark/core';
import { changeAccount } from '../accounts/changeAccount';
import type { ServerContext } from '../context';
import { forEachAccount } from '../housekeeping';
import { loadAccountState } from './loadAccountState';
import { TABLES } from './tables';

const FEED_TOMBSTONE_MS = 3_600_000;

// Older than any record, so each erasure lands 1 ms past its deletion and an edit made since still wins.
const EARLIEST = new Date(0).toISOString();

function expiredIn(kind: RecordKind, ownerCondition: string): string {
  return `SELECT owner_id, id FROM (
      SELECT owner_id, id, updated_at, row_number() OVER (PARTITION BY owner_id ORDER BY updated_at DESC, id) AS place
      FROM ${kind} WHERE presence = 'deleted' AND ${ownerCondition}
    ) AS deleted WHERE updated_at < $1 OR place > ${LIMITS.recentlyDeletedObjects}`;
}

function eraseExpiredOf<K extends RecordKind>(
  { pool, now }: ServerContext,
  ownerId: string,
  kind: K,
  cutoff: Date,
): Promise<void> {
  return changeAccount(pool, ownerId, async (transaction, profile) => {
    const { db } = transaction;
    // Asked again under the lock, since the owner may just have restored something.
    const { rows } = await db.query<{ id: string }>(expiredIn(kind, 'owner_id = $2'), [cutoff, ownerId]);
    const edits = rows.map(({ id }) => ({ id, presence: 'erased' }) as IdentifiedEdit<K>);
    const account = { ...(await loadAccountState(db, profile, kind, edits, now())), isSubscribed: true };
    const { writes } = applyEdits(kind, edits, account, { updatedAt: EARLIEST, changeId: createShortId() });
    await TABLES[kind].store(
      transaction,
      writes.map(({ after }) => after),
    );
  });
}

/** Empties Recently deleted of what is too old or too much, and forgets what feeds removed over an hour ago. */
export async function eraseExpiredRecords(context: ServerContext, stop?: AbortSignal): Promise<void> {
  const { pool, now } = context;
  const cutoff = recentlyDeletedCutoff(now());
  for (const kind of RECORD_KINDS) {
    const owners = await pool.query<{ id: string }>(
      `SELECT DISTINCT owner_id AS id FROM (${expiredIn(kind, 'true')}) AS expired`,
      [cutoff],
    );
    await forEachAccount(context, owners.rows, stop, (id) => eraseExpiredOf(context, id, kind, cutoff));
  }
  await pool.query(
    "DELETE FROM objects WHERE presence = 'erased' AND feed_id IS NOT NULL AND updated_at < $1",
    [new Date(now() - FEED_TOMBSTONE_MS)],
  );
}
