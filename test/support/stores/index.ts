import { DAY_MS, isSubscribed, type StoreName } from '@rowlark/core';
import { recheckPurchases } from '../../../server/subscriptions/recheck';
import { apiClient } from '../apiClient';
import { startTestServer, type TestAccount } from '../testServer';
import { startAppStore } from './appStore';
import { startGooglePlay } from './googlePlay';

export type StoreWorld = Awaited<ReturnType<typeof startStoreWorld>>;

/** The real server and verifiers, both stores on loopback, and a clock that a test moves. */
export async function startStoreWorld() {
  let lead = 0;
  const now = () => Date.now() + lead;
  const moveClock = (days: number) => void (lead += Math.round(days * DAY_MS) + 1);
  const [apple, google] = await Promise.all([startAppStore(now), startGooglePlay(now)]);
  const server = await startTestServer({
    now,
    stores: { appStore: apple.verifier(), googlePlay: google.verifier() },
  });

  return {
    apple,
    google,
    server,
    now,

    moveClock,

    /** Moves the clock, and runs the round of checks that follows. */
    pass(days: number) {
      moveClock(days);
      return recheckPurchases(server.context);
    },

    /** The granted tier, or the status and code of the refusal. */
    async offer({ api }: TestAccount, store: StoreName, { receipt }: { receipt: string }) {
      const { status, body } = await api.post('/subscription/verify', { store, receipt });
      return status === 200 ? body.tier : `${status} ${body.error.code}`;
    },

    notify: async (notification: object) =>
      (await apiClient(server.backend).post('/subscription/app-store-notifications', notification)).status,

    /** As a device's next pull shows it. */
    async planOf({ api }: TestAccount) {
      const { profile } = (await api.get('/changes')).body;
      if (!isSubscribed(profile, now())) return profile.tier === 'none' ? 'none' : 'lapsed';
      return `${profile.tier} ${profile.willRenew ? 'renewing' : 'ending'}`;
    },

    async close() {
      for (const part of [server, apple, google]) await part.close();
    },
  };
}
