import type { Subscription } from '@rowlark/core';
import type { Queryable } from '../database/pool';
import { NEXT_VERSION } from './queries';

export async function setSubscription(
  db: Queryable,
  userId: string,
  { tier, subscriptionExpiresAt, willRenew, tierChange }: Subscription,
): Promise<void> {
  await db.query(
    `UPDATE users SET tier = $2, subscription_expires_at = $3, will_renew = $4, tier_change = $5,
       version = ${NEXT_VERSION}
     WHERE id = $1`,
    [userId, tier, subscriptionExpiresAt, willRenew, tierChange],
  );
}
