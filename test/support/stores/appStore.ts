import { randomInt, randomUUID } from 'node:crypto';
import { DAY_MS, type PaidTier } from '@rowlark/core';
import express from 'express';
import { jwtVerify } from 'jose';
import { createAppStoreVerifier, type AppStoreSettings } from '../../../server/subscriptions/appStore';
import { createSigner, ellipticKeys, pemOf } from './certificates';
import { serveLocally } from './localStore';

const APP = { bundleId: 'app.rowlark', appAppleId: 1234567890 };
const ENVIRONMENTS: Record<string, string> = {
  'api.storekit.apple.com': 'Production',
  'api.storekit-sandbox.apple.com': 'Sandbox',
};

interface Subscription {
  status: number;
  transaction: Record<string, any>;
  renewal: Record<string, any>;
}

/** The App Store Server API's Get All Subscription Statuses, and the real verifier pointed at it. */
export async function startAppStore(now: () => number) {
  const signer = createSigner();
  const { root } = signer;
  const apiKeys = ellipticKeys();
  const subscriptions = new Map<string, Subscription>();
  const state = { isDown: false, signer, ocspStatus: 503 };
  const sign = (payload: object) => state.signer.sign(payload);

  const app = express()
    .post('/ocsp', (_request, response) => void response.sendStatus(state.ocspStatus))
    .get('/:host/inApps/v1/subscriptions/:id', async ({ params, headers }, response) => {
      const { payload } = await jwtVerify(headers.authorization!.replace('Bearer ', ''), apiKeys.publicKey, {
        issuer: 'issuer',
        audience: 'appstoreconnect-v1',
      });
      if (payload.bid !== APP.bundleId) return void response.sendStatus(401);
      if (state.isDown)
        return void response.status(500).json({ errorCode: 5000001, errorMessage: 'Please try again.' });
      const environment = ENVIRONMENTS[params.host];
      const found = subscriptions.get(params.id);
      if (
        !found ||
        found.transaction.bundleId !== APP.bundleId ||
        found.transaction.environment !== environment
      )
        return void response
          .status(404)
          .json({ errorCode: 4040010, errorMessage: 'Transaction id not found.' });
      const last = {
        originalTransactionId: params.id,
        status: found.status,
        signedTransactionInfo: await sign(found.transaction),
        signedRenewalInfo: await sign({ ...found.renewal, environment }),
      };
      response.json({
        ...APP,
        environment,
        data: [{ subscriptionGroupIdentifier: '1', lastTransactions: [last] }],
      });
    });
  const { url, fetch, close } = await serveLocally(app);
  const settings = {
    ...APP,
    issuerId: 'issuer',
    keyId: 'KEY',
    key: pemOf(apiKeys.privateKey),
    rootCertificates: [root],
    checksRevocation: false,
  };

  return {
    state,
    close,
    failingOcspUrl: `${url}/ocsp`,
    verifier: (changed: Partial<AppStoreSettings> = {}) =>
      createAppStoreVerifier({ ...settings, ...changed }, { fetch, now }),

    /** Changing the result changes what the store says from then on. Its `receipt` stays as it was signed. */
    async sell(tier: PaidTier, appAccountToken?: string, fields: object = {}) {
      const id = String(randomInt(2 ** 47));
      const transaction: Subscription['transaction'] = {
        bundleId: APP.bundleId,
        environment: 'Production',
        type: 'Auto-Renewable Subscription',
        transactionId: id,
        originalTransactionId: id,
        productId: `app.rowlark.${tier}`,
        expiresDate: now() + 30 * DAY_MS,
        appAccountToken,
        ...fields,
      };
      const subscription: Subscription = { status: 1, transaction, renewal: { autoRenewStatus: 1 } };
      subscriptions.set(id, subscription);
      return Object.assign(subscription, { receipt: await sign(transaction) });
    },

    async notification(notificationType: string, transaction?: Subscription['transaction']) {
      const data = {
        ...APP,
        environment: transaction?.environment ?? 'Production',
        signedTransactionInfo: transaction && (await sign(transaction)),
      };
      return {
        signedPayload: await sign({ notificationType, notificationUUID: randomUUID(), version: '2.0', data }),
      };
    },
  };
}
