import { createId, type Tier } from '@rowlark/core';
import { dropDatabase, ensureDatabase } from '../../dev/server/database';
import { startMailInbox } from '../../dev/server/mailInbox';
import { devMedia } from '../../dev/server/media';
import { devServices } from '../../dev/server/services';
import { findAccount, findOrCreateAccount } from '../../server/accounts/queries';
import { setSubscription } from '../../server/accounts/setSubscription';
import { startSession } from '../../server/auth/sessions';
import type { ServerServices } from '../../server/context';
import { createServer } from '../../server/createServer';
import { listen } from '../../server/http/listen';
import { removeFolder } from '../../server/media/folders';
import { createHttpBackend } from '../../services/backend/httpBackend';
import { freshEmail, subscriptionFor } from './accounts';
import { apiClient } from './apiClient';

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
export type TestAccount = Awaited<ReturnType<TestServer['createAccount']>>;

/** The real server on loopback, with a database and an SMTP inbox of its own. */
export async function startTestServer(overrides: Partial<ServerServices> = {}) {
  const databaseName = `rowlark_test_${createId().toLowerCase()}`;
  const databaseUrl = await ensureDatabase(databaseName);
  const inbox = await startMailInbox();
  const server = await createServer({ ...devServices(databaseUrl, inbox.smtpUrl), ...overrides });
  const listener = await listen(server.app, 0, '127.0.0.1');
  const url = `http://127.0.0.1:${listener.port}`;
  const backend = createHttpBackend(url);
  const { pool, now } = server.context;

  const setPlan = (userId: string, tier: Tier, days?: number) =>
    setSubscription(pool, userId, subscriptionFor(tier, now(), days));

  return {
    url,
    backend,
    inbox,
    app: server.app,
    context: server.context,
    setPlan,

    async createAccount(tier: Tier = 't9999') {
      const email = freshEmail();
      const { id } = (await findOrCreateAccount(pool, email)).profile;
      await setPlan(id, tier);
      const token = await startSession(pool, id);
      const { profile } = await findAccount(pool, id);
      return { id, email, token, profile, api: apiClient(backend, token) };
    },

    /** The code in the latest mail to `email`. */
    codeFor(email: string) {
      return inbox.mails.findLast(({ to }) => to === email)?.text.match(/\d{6}/)?.[0];
    },

    async close() {
      for (const part of [listener, server, inbox]) await part.close();
      await dropDatabase(databaseName);
      await removeFolder(devMedia(databaseUrl).directory);
    },
  };
}
