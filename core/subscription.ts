import { z } from 'zod';

export const PAID_TIERS = ['t99', 't999', 't9999'] as const;
const tierSchema = z.enum(['none', ...PAID_TIERS]);

export type Tier = z.infer<typeof tierSchema>;
export type PaidTier = (typeof PAID_TIERS)[number];

export const OBJECT_CAPS: Record<Tier, number> = { none: 0, t99: 99, t999: 999, t9999: 9_999 };

/** A tier as a server reports it, which may be one that only a newer Rowlark sells. */
export const reportedTierSchema = z.enum([...tierSchema.options, 'newer']).catch('newer');

export type ReportedTier = z.infer<typeof reportedTierSchema>;

/** A server that reports a newer tier states its cap beside it. */
export function capOf({ tier, objectCap }: { tier: ReportedTier; objectCap?: number }): number {
  return objectCap ?? OBJECT_CAPS[tier === 'newer' ? 't9999' : tier];
}

export const profileSchema = z.object({
  id: z.string(),
  email: z.string().nullable(),
  tier: reportedTierSchema,
  objectCap: z.int().optional(),
  subscriptionExpiresAt: z.iso.datetime().nullable(),
  willRenew: z.boolean(),
  /** Present when `tier` ends before the subscription does, as a grant on top of a purchase can. */
  tierChange: z.object({ tier: reportedTierSchema, at: z.iso.datetime() }).optional(),
  createdAt: z.iso.datetime(),
});

export type UserProfile = z.infer<typeof profileSchema>;

export type Subscription = Pick<UserProfile, 'tier' | 'subscriptionExpiresAt' | 'willRenew' | 'tierChange'>;

/**
 * One that is due to renew counts as renewed until its store says otherwise, so no outage of the store, the
 * server or the device's connection is a lapse.
 */
export function isSubscribed({ tier, subscriptionExpiresAt, willRenew }: Subscription, now: number): boolean {
  return (
    tier !== 'none' &&
    subscriptionExpiresAt !== null &&
    (willRenew || Date.parse(subscriptionExpiresAt) > now)
  );
}
