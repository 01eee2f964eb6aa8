import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { DAY_MS, type PaidTier } from '@rowlark/core';
import express from 'express';
import { jwtVerify } from 'jose';
import { createGooglePlayVerifier } from '../../../server/subscriptions/googlePlay';
import { pemOf } from './certificates';
import { serveLocally } from './localStore';

const PURCHASES = '/androidpublisher.googleapis.com/androidpublisher/v3/applications/app.rowlark/purchases';
const SERVICE_ACCOUNT = 'verifier@example.com';

/** Google's token endpoint and the two Play Developer API calls that we use, and the real verifier pointed at them. */
export async function startGooglePlay(now: () => number) {
  const keys = generateKeyPairSync('rsa', { modulusLength: 2_048 });
  const accessToken = randomUUID();
  const subscriptions = new Map<string, Record<string, any>>();
  const state = { isDown: false, refusesAcknowledgement: false, refusesCredentials: false };

  const app = express()
    .post('/oauth2.googleapis.com/token', express.urlencoded(), async ({ body }, response) => {
      const { payload } = await jwtVerify(body.assertion, keys.publicKey, { issuer: SERVICE_ACCOUNT });
      if (state.refusesCredentials || payload.scope !== 'https://www.googleapis.com/auth/androidpublisher')
        return void response.status(400).json({ error: 'invalid_grant' });
      response.json({ access_token: accessToken, token_type: 'Bearer', expires_in: 3_600 });
    })
    .use(({ headers }, response, next) => {
      if (headers.authorization !== `Bearer ${accessToken}`) response.sendStatus(401);
      else if (state.isDown) response.sendStatus(503);
      else next();
    })
    .get(`${PURCHASES}/subscriptionsv2/tokens/:token`, ({ params }, response) => {
      const found = subscriptions.get(params.token);
      response.status(found ? 200 : 400).json(found ?? { error: { code: 400, message: 'Invalid Value' } });
    })
    .post(`${PURCHASES}/subscriptions/:product/tokens/:token\\:acknowledge`, ({ params }, response) => {
      if (state.refusesAcknowledgement) return void response.sendStatus(503);
      subscriptions.get(params.token)!.acknowledgementState = 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED';
      response.status(200).end();
    })
    .use((_request, response) => {
      response.status(404).json({ error: { code: 404, errors: [{ reason: 'applicationNotFound' }] } });
    });
  const { fetch, close } = await serveLocally(app);

  const item = (tier: PaidTier, days = 30) => ({
    productId: `app.rowlark.${tier}`,
    expiryTime: new Date(now() + days * DAY_MS).toISOString(),
    latestSuccessfulOrderId: 'GPA.1234-5678-9012-34567',
    autoRenewingPlan: { autoRenewEnabled: true },
  });

  return {
    state,
    close,
    item,
    verifier: (packageName = 'app.rowlark') =>
      createGooglePlayVerifier(
        { packageName, email: SERVICE_ACCOUNT, key: pemOf(keys.privateKey) },
        { fetch, now },
      ),

    /** Changing `resource` changes what the store says from then on. */
    sell(tier: PaidTier, obfuscatedExternalAccountId?: string, fields: object = {}) {
      const receipt = `abcdefgh.AO-J1O${randomUUID()}`;
      const resource: Record<string, any> = {
        kind: 'androidpublisher#subscriptionPurchaseV2',
        subscriptionState: 'SUBSCRIPTION_STATE_ACTIVE',
        acknowledgementState: 'ACKNOWLEDGEMENT_STATE_PENDING',
        externalAccountIdentifiers: { obfuscatedExternalAccountId },
        lineItems: [item(tier)],
        ...fields,
      };
      subscriptions.set(receipt, resource);
      return { receipt, resource };
    },
  };
}
