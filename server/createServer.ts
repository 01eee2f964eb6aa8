import { LIMITS } from '@rowlark/core';
import express, { type Express } from 'express';
import { startAccountNotices, type AccountNotices } from './accounts/notices';
import { accountRoutes } from './accounts/routes';
import { forgetExpiredSignIns } from './auth/expiry';
import { authRoutes } from './auth/routes';
import { requireSession } from './auth/sessions';
import { changesRoutes } from './changes/routes';
import { forgetOldTransfers } from './changes/transfers';
import { waitForChange } from './changes/wait';
import type { ServerContext, ServerServices } from './context';
import { migrate } from './database/migrate';
import { createPool } from './database/pool';
import { startHousekeeping } from './housekeeping';
import { answerErrors, notFound } from './http/errors';
import { standardHeaders } from './http/headers';
import { refuseOutdatedApps } from './http/protocol';
import { limitAccountRate } from './http/rateLimit';
import { statusRoutes } from './http/statusRoutes';
import { webAppRoutes } from './http/webApp';
import { logRequests } from './logging';
import { mediaRoutes } from './media/routes';
import { removeUnusedMedia } from './media/sweep';
import { startMediaWorker } from './media/worker';
import { objectRoutes } from './objects/routes';
import { writeOutRetypes } from './properties/writeOutRetypes';
import { eraseExpiredRecords } from './records/expiry';
import { recordRoutes } from './records/routes';
import { recheckPurchases } from './subscriptions/recheck';
import { subscriptionRoutes } from './subscriptions/routes';

interface RowlarkServer {
  app: Express;
  context: ServerContext;
  /** Answers the held requests, and holds no more, so that none keeps the server from stopping. */
  stopHolding(): void;
  /** Ends background work and the database connections. */
  close(): Promise<void>;
}

function createApp(context: ServerContext, notices: AccountNotices): Express {
  const app = express();
  const signedIn = requireSession(context.pool);
  const withinRate = limitAccountRate(LIMITS.recordRequestsPerMinute);
  app.set('etag', false);
  app.set('trust proxy', context.trustedProxies);
  app.use(logRequests(context.logger), standardHeaders(context.allowedOrigins));

  app.use(statusRoutes(context));
  app.use(refuseOutdatedApps);
  app.use('/auth', authRoutes(context));
  app.use('/account', signedIn, accountRoutes(context));
  app.use('/subscription', subscriptionRoutes(context));
  app.get(
    '/changes/wait',
    requireSession(context.pool, 'heldLookups'),
    withinRate,
    waitForChange(context, notices),
  );
  app.use('/changes', signedIn, withinRate, changesRoutes(context));
  app.use('/classes', signedIn, withinRate, recordRoutes(context, 'classes'));
  app.use('/properties', signedIn, withinRate, recordRoutes(context, 'properties'));
  app.use('/views', signedIn, withinRate, recordRoutes(context, 'views'));
  app.use('/feeds', signedIn, withinRate, recordRoutes(context, 'feeds'));
  app.use('/objects', signedIn, withinRate, objectRoutes(context));
  app.use('/media', mediaRoutes(context, signedIn));

  if (context.webRoot) app.use(webAppRoutes(context.webRoot));
  app.use((_request, _response, next) => next(notFound()));
  app.use(answerErrors(context.logger));
  return app;
}

/** Migrates the database and builds the server from the services that an entry point hands in. */
export async function createServer(services: ServerServices): Promise<RowlarkServer> {
  await migrate(services.databaseUrl, services.logger);
  const context = { ...services, pool: createPool(services.databaseUrl, services.logger) };
  const stopMediaWorker = await startMediaWorker(context);
  const notices = startAccountNotices(context);
  const stopHousekeeping = startHousekeeping(context, [
    recheckPurchases,
    forgetExpiredSignIns,
    eraseExpiredRecords,
    forgetOldTransfers,
    writeOutRetypes,
    removeUnusedMedia,
  ]);
  return {
    app: createApp(context, notices),
    context,
    stopHolding: () => void notices.close(),
    async close() {
      await notices.close();
      await stopHousekeeping();
      await stopMediaWorker();
      await context.pool.end();
    },
  };
}
