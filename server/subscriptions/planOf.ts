import { capOf, isSubscribed, type PaidTier, type Subscription } from '@rowlark/core';

/** What one purchase or grant gives. */
export interface Term {
  tier: PaidTier;
  subscriptionExpiresAt: string;
  willRenew: boolean;
}

const NO_PLAN: Subscription = { tier: 'none', subscriptionExpiresAt: null, willRenew: false };

function latestFirst(a: Term, b: Term): number {
  return Date.parse(b.subscriptionExpiresAt) - Date.parse(a.subscriptionExpiresAt);
}

function bestFirst(a: Term, b: Term): number {
  return capOf(b) - capOf(a) || Number(b.willRenew) - Number(a.willRenew) || latestFirst(a, b);
}

/**
 * The highest running tier, with its own date. If it ends while a lower one goes on, the account must not lapse
 * on that date, so the expiry is the lower one's, and `tierChange` tells of the step down.
 */
export function planOf(terms: Term[], now: number): Subscription {
  const [best, ...others] = terms.filter((term) => isSubscribed(term, now)).sort(bestFirst);
  if (!best) return [...terms].sort(latestFirst)[0] ?? NO_PLAN;
  const next = others.find((term) => term.willRenew || latestFirst(term, best) < 0);
  if (best.willRenew || !next) return best;
  return { ...next, tier: best.tier, tierChange: { tier: next.tier, at: best.subscriptionExpiresAt } };
}
