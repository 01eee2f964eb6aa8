import {
  createShortId,
  DAY_MS,
  HOUR_MS,
  LIMITS,
  recentlyDeletedCutoff,
  RECORD_KINDS,
  resolveEdits,
  type IdentifiedEdit,
  type Presence,
  type RecordKind,
} from '@rowlark/core';
import { changeAccount } from '../accounts/changeAccount';
import type { ServerContext } from '../context';
import { forEachAccount } from '../housekeeping';
import { loadAccountState } from './loadAccountState';
import { storeWrites } from './storeEdits';

const FEED_TOMBSTONE_MS = HOUR_MS;

// How many are erased in one transaction, for which the account's own writes wait. Objects are cheap, as their values
// are not read.
const ERASED_AT_ONCE: Record<RecordKind, number> = {
  classes: 5,
  properties: 1_000,
  views: 20,
  feeds: 5,
  objects: 2_000,
};

// An edit is stamped at least 1 ms past its record. With this time, each erasure lands just past its deletion, so an
// offline edit made since still wins.
const EARLIEST = new Date(0).toISOString();

/** The records of a presence that are older than $1, or beyond the newest that an account keeps. */
function surplus(kind: RecordKind, presence: Presence, ownerCondition: string): string {
  const kept = kind === 'objects' ? LIMITS.recentlyDeletedObjects : LIMITS.recentlyDeletedRecords;
  const scope = kind === 'properties' ? 'owner_id, class_id' : 'owner_id';
  const isCounted = kind === 'objects' && presence === 'erased' ? 'feed_id IS NULL' : 'true';
  return `SELECT owner_id, id FROM (
      SELECT owner_id, id, updated_at, row_number() OVER (PARTITION BY ${scope} ORDER BY updated_at DESC, id) AS place
      FROM ${kind} WHERE presence = '${presence}' AND ${isCounted} AND ${ownerCondition}
    ) AS ranked WHERE updated_at < $1 OR place > ${kept}`;
}

async function ownersWithSurplus(
  { pool }: ServerContext,
  kind: RecordKind,
  presence: Presence,
  cutoff: Date,
): Promise<{ id: string }[]> {
  const sql = `SELECT DISTINCT owner_id AS id FROM (${surplus(kind, presence, 'true')}) AS surplus`;
  return (await pool.query<{ id: string }>(sql, [cutoff])).rows;
}

/** Resolves with whether there may be more. */
function eraseSome<K extends RecordKind>(
  { pool, now }: ServerContext,
  ownerId: string,
  kind: K,
  cutoff: Date,
): Promise<boolean> {
  return changeAccount(pool, ownerId, async (transaction, profile) => {
    const { db } = transaction;
    // Asked again under the lock, since the owner may just have restored something.
    const { rows } = await db.query<{ id: string }>(
      `${surplus(kind, 'deleted', 'owner_id = $2')} LIMIT ${ERASED_AT_ONCE[kind]}`,
      [cutoff, ownerId],
    );
    const edits = rows.map(({ id }) => ({ id, presence: 'erased' }) as IdentifiedEdit<K>);
    const account = { ...(await loadAccountState(db, profile, kind, edits, now())), isSubscribed: true };
    const { writes } = resolveEdits(kind, edits, account, { updatedAt: EARLIEST, changeId: createShortId() });
    await storeWrites(transaction, kind, writes);
    return writes.length > 0 && rows.length === ERASED_AT_ONCE[kind];
  });
}

/**
 * Drops old tombstones, and notes up to which version. A device that has not pulled since then takes what the server
 * lacks as erased.
 */
function forgetTombstones(
  { pool }: ServerContext,
  ownerId: string,
  kind: RecordKind,
  cutoff: Date,
): Promise<void> {
  return changeAccount(pool, ownerId, async ({ db }) => {
    await db.query(
      `WITH forgotten AS (
         DELETE FROM ${kind} WHERE (owner_id, id) IN (${surplus(kind, 'erased', 'owner_id = $2')}) RETURNING version
       )
       UPDATE users SET forgotten_version = greatest(forgotten_version, (SELECT max(version) FROM forgotten))
       WHERE id = $2`,
      [cutoff, ownerId],
    );
  });
}

/** Empties Recently deleted of what is too old or too much, and does the same for the tombstones that this leaves. */
export async function eraseExpiredRecords(context: ServerContext, stop?: AbortSignal): Promise<void> {
  const { pool, now } = context;
  const deletedCutoff = recentlyDeletedCutoff(now());
  const tombstoneCutoff = new Date(now() - LIMITS.tombstoneDays * DAY_MS);
  for (const kind of RECORD_KINDS) {
    await forEachAccount(
      context,
      await ownersWithSurplus(context, kind, 'deleted', deletedCutoff),
      stop,
      async (id) => {
        let hasMore = true;
        while (hasMore && !stop?.aborted) hasMore = await eraseSome(context, id, kind, deletedCutoff);
      },
    );
    await forEachAccount(
      context,
      await ownersWithSurplus(context, kind, 'erased', tombstoneCutoff),
      stop,
      (id) => forgetTombstones(context, id, kind, tombstoneCutoff),
    );
  }
  await pool.query(
    "DELETE FROM objects WHERE presence = 'erased' AND feed_id IS NOT NULL AND updated_at < $1",
    [new Date(now() - FEED_TOMBSTONE_MS)],
  );
}
