import type { Queryable } from '../database/pool';
import { hashOf } from './secrets';

/**
 * Keeps the hashes of the account's id and tokens, so that its devices can learn of the deletion. They name no one,
 * and stay for good, since a device may lie in a drawer for years.
 */
export async function markAsDeleted(db: Queryable, userId: string): Promise<void> {
  await db.query(
    'INSERT INTO deletion_marks SELECT token_hash FROM sessions WHERE user_id = $1 UNION SELECT $2::bytea',
    [userId, hashOf(userId)],
  );
}

/** `hash` is that of an account's id, or of one of its tokens. */
export async function isMarkedAsDeleted(db: Queryable, hash: Buffer): Promise<boolean> {
  return (await db.query('SELECT FROM deletion_marks WHERE hash = $1', [hash])).rows.length > 0;
}
