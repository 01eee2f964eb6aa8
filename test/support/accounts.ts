import { createId, DAY_MS, type Tier } from '@rowlark/core';

export function freshEmail() {
  return `${createId().toLowerCase()}@example.com`;
}

/** A negative number of days makes the subscription a lapsed one. */
export function subscriptionFor(tier: Tier, now: number, days = 30) {
  const subscriptionExpiresAt = tier === 'none' ? null : new Date(now + days * DAY_MS).toISOString();
  return { tier, subscriptionExpiresAt, willRenew: false };
}
