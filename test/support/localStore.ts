import type { Tier } from '@rowlark/core';
import { AccountStore } from '../../services/store/accountStore';
import { systemClock } from '../../services/store/serverClock';
import { subscriptionFor } from './accounts';
import { createTestDatabases } from './sqlite';

/** The store of a subscribed account on a device that never syncs. */
export async function openLocalStore(tier: Tier = 't9999', clock = systemClock) {
  const profile = {
    id: 'me',
    email: null,
    createdAt: new Date().toISOString(),
    ...subscriptionFor(tier, Date.now()),
  };
  return AccountStore.open(await createTestDatabases().open('store'), profile, clock);
}
