import { DAY_MS, type Subscription } from '@rowlark/core';

const ADVICE_MS = 7 * DAY_MS;

/**
 * "renewalDue" is past its date and waits for the store's word. "changing" goes on at a lower tier. "ending" runs
 * to a known end; "endingSoon" is near enough to it to advise an export.
 */
export type Standing = 'none' | 'renewing' | 'renewalDue' | 'changing' | 'ending' | 'endingSoon' | 'lapsed';

export function standingOf(
  { subscriptionExpiresAt, willRenew, tierChange }: Omit<Subscription, 'tier'>,
  canWrite: boolean,
  now: number,
): Standing {
  if (subscriptionExpiresAt === null) return 'none';
  if (!canWrite) return 'lapsed';
  const left = Date.parse(subscriptionExpiresAt) - now;
  if (!willRenew && left <= ADVICE_MS) return 'endingSoon';
  if (tierChange && Date.parse(tierChange.at) > now) return 'changing';
  if (!willRenew) return 'ending';
  return left > 0 ? 'renewing' : 'renewalDue';
}

/** A plan that has lapsed keeps its cap, but gives no room. */
export function usableCap({ canWrite, cap }: { canWrite: boolean; cap: number }): number {
  return canWrite ? cap : 0;
}
