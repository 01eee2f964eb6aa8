import { capOf, OBJECT_CAPS, PAID_TIERS, type PaidTier } from '@rowlark/core';
import type { Plan } from '../../context/subscription';

/**
 * The plan to preselect: the account's own if that has ended or will, else the smallest step up. `pastCap` is given
 * when the cap opened the paywall, and counts the rows that did not fit.
 */
export function suggestTier(
  { tier, renewsAs, used }: Pick<Plan, 'tier' | 'renewsAs' | 'used'>,
  pastCap?: number,
): PaidTier {
  const stepsUp = renewsAs === tier || pastCap !== undefined;
  const atLeast = tier === 'none' ? OBJECT_CAPS.t999 : capOf({ tier }) + Number(stepsUp);
  return PAID_TIERS.find((paid) => OBJECT_CAPS[paid] >= Math.max(atLeast, used + (pastCap ?? 0))) ?? 't9999';
}
