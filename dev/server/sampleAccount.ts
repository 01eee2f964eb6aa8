import { DAY_MS } from '@rowlark/core';
import { findOrCreateAccount } from '../../server/accounts/queries';
import { setSubscription } from '../../server/accounts/setSubscription';
import type { ServerContext } from '../../server/context';

export const SAMPLE_EMAIL = 'sample@example.com';

/** Runs once for each database, so that what a developer changes in the account stays. */
export async function seedSampleAccount(context: ServerContext): Promise<void> {
  const { profile, version } = await findOrCreateAccount(context.pool, SAMPLE_EMAIL);
  if (version > 0) return;
  const subscriptionExpiresAt = new Date(context.now() + 365 * DAY_MS).toISOString();
  await setSubscription(context.pool, profile.id, { tier: 't9999', subscriptionExpiresAt, willRenew: false });
}
