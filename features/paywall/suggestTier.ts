import { OBJECT_CAPS, PAID_TIERS, type PaidTier } from '@rowlark/core';
import type { Plan } from '../../context/subscription';

type Usage = Pick<Plan, 'cap' | 'nextCap' | 'renewsAs' | 'used'>;

function wantedRoom({ cap, nextCap, renewsAs, used }: Usage, pastCap: number | undefined): number {
  if (cap === 0) return Math.max(OBJECT_CAPS.t999, pastCap ?? 0);
  if (pastCap !== undefined) return Math.max(cap + 1, used + pastCap);
  // A grant can raise `cap` for a while. `nextCap` is that of the plan that is paid for.
  return Math.max(used, renewsAs ? nextCap + 1 : nextCap);
}

/**
 * The plan to preselect: the middle one at first, the account's own if that has ended or will, else the smallest
 * step up. `pastCap` is given when the cap opened the paywall, and counts the rows that did not fit.
 */
export function suggestTier(usage: Usage, pastCap?: number): PaidTier {
  const room = wantedRoom(usage, pastCap);
  return PAID_TIERS.find((tier) => OBJECT_CAPS[tier] >= room) ?? 't9999';
}
