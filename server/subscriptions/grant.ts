import type { PaidTier, UserProfile } from '@rowlark/core';
import type { Pool } from 'pg';
import { findAccount, findOrCreateAccount } from '../accounts/queries';
import { inTransaction } from '../database/pool';
import { settleSubscription, storePurchase } from './queries';

interface Grant {
  tier: PaidTier;
  expiresAt: number;
}

/** Replaces the account's grant, or takes it away. It counts beside what the account has bought. */
export function setGrant(
  pool: Pool,
  email: string,
  grant: Grant | undefined,
  now: number,
): Promise<{ profile: UserProfile; isNew: boolean }> {
  return inTransaction(pool, async (db) => {
    const isNew = (await db.query('SELECT FROM users WHERE email = $1', [email])).rowCount === 0;
    if (isNew && !grant) throw new Error(`No account has the address ${email}.`);
    // The upsert also locks the account.
    const { id } = (await findOrCreateAccount(db, email)).profile;
    await db.query("DELETE FROM purchases WHERE store = 'operator' AND id = $1", [id]);
    if (grant)
      await storePurchase(db, 'operator', id, { ...grant, id, reference: '', willRenew: false }, now);
    await settleSubscription(db, id, now);
    return { profile: (await findAccount(db, id)).profile, isNew };
  });
}
