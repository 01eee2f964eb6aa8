import { DAY_MS, type UserProfile } from '@rowlark/core';

const ADVICE_MS = 7 * DAY_MS;

/** "ending" runs to a known end; "endingSoon" is near enough to it to advise an export. */
export type Standing = 'none' | 'renewing' | 'ending' | 'endingSoon' | 'lapsed';

export function standingOf(
  { subscriptionExpiresAt, willRenew }: Pick<UserProfile, 'subscriptionExpiresAt' | 'willRenew'>,
  canWrite: boolean,
  now: number,
): Standing {
  if (subscriptionExpiresAt === null) return 'none';
  if (!canWrite) return 'lapsed';
  if (willRenew) return 'renewing';
  return Date.parse(subscriptionExpiresAt) - now <= ADVICE_MS ? 'endingSoon' : 'ending';
}

/** A plan that has lapsed keeps its cap, but gives no room. */
export function usableCap({ canWrite, cap }: { canWrite: boolean; cap: number }): number {
  return canWrite ? cap : 0;
}
