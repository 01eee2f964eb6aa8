import { LIMITS, sumOf, toMegabytes, type PushAnswer, type PushRequest } from '@rowlark/core';
import type { ServerContext } from '../context';
import type { Queryable } from '../database/pool';
import { httpError } from '../http/errors';

// One for each device that is in the middle of a large save.
const TRANSFERS_PER_ACCOUNT = 4;

type Batches = PushRequest['batches'];

export interface TransferId {
  ownerId: string;
  id: string;
}

interface Transfer {
  received: number;
  answer: PushAnswer | null;
}

/** Finds or begins a transfer, and locks it. */
export async function openTransfer(
  db: Queryable,
  { ownerId, id }: TransferId,
  since: number,
): Promise<Transfer> {
  // Drops the account's oldest transfers. This one goes too if the sender has pulled past its answer and still sends
  // it, since the patches then have to be stored anew.
  await db.query(
    `DELETE FROM transfers WHERE owner_id = $1 AND (
       id = $2 AND (answer ->> 'version')::bigint <= $3
       OR id IN (SELECT id FROM transfers WHERE owner_id = $1 AND id <> $2
                 ORDER BY answer IS NULL DESC, touched_at DESC OFFSET ${TRANSFERS_PER_ACCOUNT - 1}))`,
    [ownerId, id, since],
  );
  const { rows } = await db.query<Transfer>(
    `INSERT INTO transfers (owner_id, id) VALUES ($1, $2)
     ON CONFLICT (owner_id, id) DO UPDATE SET touched_at = now() RETURNING received, answer`,
    [ownerId, id],
  );
  return rows[0] as Transfer;
}

/** Keeps the part that starts at `offset`, and resolves with the offset of the next. */
export async function addPart(
  db: Queryable,
  { ownerId, id }: TransferId,
  offset: number,
  batches: Batches,
): Promise<number> {
  const count = sumOf(batches, ({ patches, media }) => patches.length + media.length);
  if (count === 0) return offset;
  const json = JSON.stringify(batches);
  const { rowCount } = await db.query(
    `WITH part AS (INSERT INTO transfer_parts VALUES ($1, $2, $3, $4))
     UPDATE transfers SET received = received + $5, byte_size = byte_size + $6
     WHERE owner_id = $1 AND id = $2 AND byte_size + $6 <= ${LIMITS.pushBytes}`,
    [ownerId, id, offset, json, count, Buffer.byteLength(json)],
  );
  if (!rowCount)
    throw httpError(413, 'tooLarge', `One save holds at most ${toMegabytes(LIMITS.pushBytes)} MB.`);
  return offset + count;
}

/** The batches of every part, in order, with one part in memory at a time. The parts go as they are read. */
export async function* takeBatches(
  db: Queryable,
  { ownerId, id }: TransferId,
): AsyncGenerator<Batches[number]> {
  const ofTransfer = 'transfer_parts WHERE owner_id = $1 AND transfer_id = $2';
  const parts = await db.query<{ position: number }>(`SELECT position FROM ${ofTransfer} ORDER BY position`, [
    ownerId,
    id,
  ]);
  for (const { position } of parts.rows) {
    const { rows } = await db.query<{ batches: Batches }>(
      `DELETE FROM ${ofTransfer} AND position = $3 RETURNING batches`,
      [ownerId, id, position],
    );
    yield* rows[0]?.batches ?? [];
  }
}

export async function keepAnswer(
  db: Queryable,
  { ownerId, id }: TransferId,
  answer: PushAnswer,
): Promise<void> {
  await db.query('UPDATE transfers SET answer = $3 WHERE owner_id = $1 AND id = $2', [ownerId, id, answer]);
}

export async function forgetOldTransfers({ pool }: ServerContext): Promise<void> {
  await pool.query("DELETE FROM transfers WHERE touched_at < now() - interval '3 days'");
}
