import { DAY_MS, type StoreName, type SubscriptionStatus } from '@rowlark/core';
import { findAccount } from '../accounts/queries';
import { setSubscription } from '../accounts/setSubscription';
import type { Queryable } from '../database/pool';
import { CHORE_INTERVAL_MS } from '../housekeeping';
import { planOf, type Term } from './planOf';
import type { StorePurchase } from './storeVerifier';

export type Seller = StoreName | 'operator';

// From this long before its expiry, a purchase is checked in every round of chores.
const WATCH_MS = 3 * CHORE_INTERVAL_MS;
// Both stores retry a failed payment for up to 60 days.
const RECOVERY_MS = 60 * DAY_MS;

function nextCheckOf({ expiresAt, acknowledge, mayResumeAt }: StorePurchase, now: number): Date | null {
  if (acknowledge || expiresAt === null) return new Date(now);
  if (mayResumeAt !== undefined) return new Date(Math.max(now, mayResumeAt));
  if (expiresAt > now) return new Date(Math.min(now + DAY_MS, Math.max(now, expiresAt - WATCH_MS)));
  return expiresAt + RECOVERY_MS > now ? new Date(now + DAY_MS) : null;
}

/** `askedAt` is when the store was asked, since answers can arrive out of order. */
export async function storePurchase(
  db: Queryable,
  seller: Seller,
  userId: string,
  purchase: StorePurchase,
  askedAt: number,
): Promise<void> {
  const { id, reference, tier, expiresAt, willRenew, replaces } = purchase;
  const upsert = `
    INSERT INTO purchases (store, user_id, tier, id, reference, expires_at, will_renew, checked_at, next_check_at)
    VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9)
    ON CONFLICT (store, id) DO UPDATE
    SET user_id = $2, tier = $3, reference = $5, expires_at = $6, will_renew = $7, checked_at = $8, next_check_at = $9
    WHERE purchases.checked_at <= $8`;
  const expiry = expiresAt === null ? null : new Date(expiresAt);
  const checks = [new Date(askedAt), nextCheckOf(purchase, askedAt)];
  await db.query(upsert, [seller, userId, tier, id, reference, expiry, willRenew, ...checks]);
  // The purchase that an upgrade replaced ends, and its `checked_at` keeps any late answer from reviving it.
  if (replaces) await db.query(upsert, [seller, userId, tier, replaces, '', null, false, 'infinity', null]);
}

/** Gives a locked account the plan that its purchases add up to. */
export async function settleSubscription(db: Queryable, userId: string, now: number): Promise<void> {
  const { rows } = await db.query<Term>(
    `SELECT tier, will_renew AS "willRenew", iso_instant(expires_at) AS "subscriptionExpiresAt"
     FROM purchases WHERE user_id = $1 AND expires_at IS NOT NULL`,
    [userId],
  );
  await setSubscription(db, userId, planOf(rows, now));
}

export async function subscriptionStatus(db: Queryable, userId: string): Promise<SubscriptionStatus> {
  const { tier, subscriptionExpiresAt, willRenew } = (await findAccount(db, userId)).profile;
  const { rows } = await db.query<{ store: StoreName }>(
    `SELECT store FROM purchases WHERE user_id = $1 AND store <> 'operator'
     ORDER BY will_renew DESC, expires_at DESC NULLS LAST LIMIT 1`,
    [userId],
  );
  return { tier, expiresAt: subscriptionExpiresAt, willRenew, store: rows[0]?.store ?? null };
}
