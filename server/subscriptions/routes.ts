import { receiptSchema, type StoreName } from '@rowlark/core';
import { json, Router } from 'express';
import { z } from 'zod';
import { requireSession } from '../auth/sessions';
import type { ServerContext } from '../context';
import { httpError, orUnavailable, parseInput } from '../http/errors';
import { createRateLimit } from '../http/rateLimit';
import { subscriptionStatus } from './queries';
import { recordPurchase } from './recordPurchase';
import type { StoreVerifier } from './storeVerifier';

const notificationSchema = z.object({ signedPayload: z.string() });

export function subscriptionRoutes(context: ServerContext): Router {
  const { pool, stores, now } = context;
  const signedIn = requireSession(pool);
  const receipts = createRateLimit(pool, 'receipts', 60, 3_600);
  const router = Router();

  function ask<T>(store: StoreName, question: (verifier: StoreVerifier) => Promise<T>): Promise<T> {
    const verifier = stores[store];
    if (!verifier)
      throw httpError(422, 'storeNotConfigured', `This server is not set up for ${store} purchases.`);
    return orUnavailable(question(verifier), 'storeUnavailable', 'The store cannot be reached.');
  }

  router.get('/', signedIn, async (_request, response) => {
    response.json(await subscriptionStatus(pool, response.locals.userId));
  });

  router.post('/verify', signedIn, json(), async (request, response) => {
    const { userId } = response.locals;
    const { store, receipt } = parseInput(receiptSchema, request.body);
    await receipts.use(userId);
    const askedAt = now();
    const purchase = await ask(store, (verifier) => verifier.verify(receipt));
    if ((await recordPurchase(context, store, purchase, askedAt, userId)) !== userId)
      throw httpError(409, 'otherAccount', 'This purchase belongs to another account.');
    if (purchase.expiresAt === null)
      throw httpError(422, 'purchasePending', 'This purchase is not paid yet.');
    if (purchase.expiresAt <= now()) throw httpError(422, 'purchaseEnded', 'This subscription has ended.');
    response.json(await subscriptionStatus(pool, userId));
  });

  router.post('/app-store-notifications', json(), async (request, response) => {
    const { signedPayload } = parseInput(notificationSchema, request.body);
    const askedAt = now();
    const purchase = await ask('appStore', async (verifier) => verifier.readNotification?.(signedPayload));
    if (purchase) await recordPurchase(context, 'appStore', purchase, askedAt);
    response.status(200).end();
  });

  return router;
}
