import type { StoreName } from '@rowlark/core';
import { z } from 'zod';
import { lockAccount } from '../accounts/queries';
import type { ServerContext } from '../context';
import { inTransaction, type Queryable } from '../database/pool';
import { settleSubscription, storePurchase } from './queries';
import type { StorePurchase } from './storeVerifier';

/** The living accounts with a claim to a purchase: the one named to the store first, then those that held it. */
async function claimsTo(db: Queryable, store: StoreName, purchase: StorePurchase): Promise<string[]> {
  const { rows } = await db.query<{ id: string }>(
    `SELECT id, 0 AS rank FROM users WHERE id = $1
     UNION SELECT user_id, CASE id WHEN $3 THEN 1 ELSE 2 END FROM purchases WHERE store = $2 AND id IN ($3, $4)
     ORDER BY rank`,
    [z.guid().safeParse(purchase.accountId).data, store, purchase.id, purchase.replaces],
  );
  return rows.map(({ id }) => id);
}

/**
 * Applies what a store said at `askedAt`, and returns the one account that the purchase belongs to. `offeredBy` gets
 * it only if no other has a claim, as when its buyer deleted the account and signed up again.
 */
export async function recordPurchase(
  { pool, logger, now }: ServerContext,
  store: StoreName,
  purchase: StorePurchase,
  askedAt: number,
  offeredBy?: string,
): Promise<string | undefined> {
  const owner = await inTransaction(pool, async (db) => {
    await db.query('SELECT pg_advisory_xact_lock(hashtext($1), hashtext($2))', [store, purchase.id]);
    const claims = await claimsTo(db, store, purchase);
    const ownerId = claims[0] ?? offeredBy;
    if (ownerId === undefined) return undefined;
    // Always in the same order, so that two of these transactions cannot deadlock.
    const affected = [...new Set([ownerId, ...claims])].sort();
    for (const userId of affected) await lockAccount(db, userId);
    await storePurchase(db, store, ownerId, purchase, askedAt);
    for (const userId of affected) await settleSubscription(db, userId, now());
    return ownerId;
  });
  // An unacknowledged purchase stays due for a check, which tries this again.
  if (owner !== undefined)
    await purchase
      .acknowledge?.()
      .catch((err: unknown) => logger.warn({ err, store }, 'Could not acknowledge a purchase'));
  return owner;
}
