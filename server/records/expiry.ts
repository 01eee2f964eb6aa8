import {
  applyEdits,
  createShortId,
  DAY_MS,
  LIMITS,
  RECORD_KINDS,
  type IdentifiedEdit,
  type RecordKind,
} from '@rowlark/core';
import { lockAccount } from '../accounts/queries';
import type { ServerContext } from '../context';
import { inTransaction } from '../database/pool';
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

async function eraseExpiredOf<K extends RecordKind>({ pool, now }: ServerContext, kind: K): Promise<void> {
  const cutoff = new Date(now() - LIMITS.recentlyDeletedDays * DAY_MS);
  const owners = await pool.query<{ owner_id: string }>(
    `SELECT DISTINCT owner_id FROM (${expiredIn(kind, 'true')}) AS expired`,
    [cutoff],
  );
  for (const { owner_id: ownerId } of owners.rows) {
    await inTransaction(pool, async (db) => {
      const { profile, version } = await lockAccount(db, ownerId);
      // Asked again under the lock, since the owner may just have restored something.
      const { rows } = await db.query<{ id: string }>(expiredIn(kind, 'owner_id = $2'), [cutoff, ownerId]);
      const edits = rows.map(({ id }) => ({ id, presence: 'erased' }) as IdentifiedEdit<K>);
      const account = { ...(await loadAccountState(db, profile, kind, edits, now())), isSubscribed: true };
      const { writes } = applyEdits(kind, edits, account, { updatedAt: EARLIEST, changeId: createShortId() });
      await TABLES[kind].store(
        { db, ownerId, version },
        writes.map(({ after }) => after),
      );
    });
  }
}

/** Empties Recently deleted of what is too old or too much, and forgets what feeds removed over an hour ago. */
export async function eraseExpiredRecords(context: ServerContext): Promise<void> {
  for (const kind of RECORD_KINDS) await eraseExpiredOf(context, kind);
  await context.pool.query(
    "DELETE FROM objects WHERE presence = 'erased' AND feed_id IS NOT NULL AND updated_at < $1",
    [new Date(context.now() - FEED_TOMBSTONE_MS)],
  );
}
