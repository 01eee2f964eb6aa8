import { capOf, OBJECT_CAPS, PAID_TIERS, type PaidTier } from '@rowlark/core';
import type { Plan } from '../../context/subscription';

/** The plan to preselect: the smallest step up that also holds the skipped rows, or the one that lapsed. */
export function suggestTier(
  { tier, isActive, used }: Pick<Plan, 'tier' | 'isActive' | 'used'>,
  skipped: number,
): PaidTier {
  const atLeast = tier === 'none' ? OBJECT_CAPS.t999 : capOf({ tier }) + Number(isActive);
  return PAID_TIERS.find((paid) => OBJECT_CAPS[paid] >= Math.max(atLeast, used + skipped)) ?? 't9999';
}
