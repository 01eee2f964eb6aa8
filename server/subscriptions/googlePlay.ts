import { HOUR_MS } from '@rowlark/core';
import { gaxios, JWT } from 'google-auth-library';
import { z } from 'zod';
import {
  invalidReceipt,
  STORE_TIMEOUT_MS,
  tierOfProduct,
  type StoreAccess,
  type StorePurchase,
  type StoreVerifier,
} from './storeVerifier';

interface GooglePlaySettings {
  packageName: string;
  /** The service account's address and its PEM key. */
  email: string;
  key: string;
}

const GRANTING_STATES = [
  'SUBSCRIPTION_STATE_ACTIVE',
  'SUBSCRIPTION_STATE_IN_GRACE_PERIOD',
  'SUBSCRIPTION_STATE_CANCELED',
];
const UNKNOWN_TOKEN_STATUSES = [400, 404, 410];
// Google gives these with the same statuses, but they mean that our package name is wrong, not the token.
const WRONG_PACKAGE_REASONS = ['applicationNotFound', 'purchaseTokenDoesNotMatchPackageName'];
// A token becomes a segment of a path, which ".." would climb out of.
const PURCHASE_TOKEN = /^[\w-][\w.-]{0,2000}$/;

const subscriptionSchema = z.object({
  subscriptionState: z.string(),
  acknowledgementState: z.string().optional(),
  linkedPurchaseToken: z.string().optional(),
  externalAccountIdentifiers: z.object({ obfuscatedExternalAccountId: z.string().optional() }).optional(),
  pausedStateContext: z.object({ autoResumeTime: z.string().transform(Date.parse).optional() }).optional(),
  lineItems: z.array(
    z.object({
      productId: z.string(),
      expiryTime: z.string().transform(Date.parse).default(0),
      latestSuccessfulOrderId: z.string().optional(),
      autoRenewingPlan: z.object({ autoRenewEnabled: z.boolean().optional() }).optional(),
    }),
  ),
});

const refusalSchema = z.object({ error: z.object({ errors: z.array(z.object({ reason: z.string() })) }) });

/** The client's own messages quote the address, which holds the purchase token. */
function explain(error: unknown): never {
  if (!(error instanceof gaxios.GaxiosError)) throw error;
  const { status, code, config, response } = error;
  const reasons = refusalSchema.safeParse(response?.data).data?.error.errors.map(({ reason }) => reason);
  const ownFault = reasons?.find((reason) => WRONG_PACKAGE_REASONS.includes(reason));
  if (ownFault) throw new Error(`Google Play answered ${ownFault}. Check the package name.`);
  // The same statuses from the token endpoint are about our credentials, not the purchase.
  const isAboutPurchase = config.url.pathname.includes('/purchases/');
  if (isAboutPurchase && UNKNOWN_TOKEN_STATUSES.includes(Number(status))) throw invalidReceipt();
  throw new Error(`The call to ${config.url.host} failed: ${status ?? code}.`);
}

/** A hold ends when the card is mended. A pause ends at its time, or earlier if the user resumes it. */
function resumeCheckOf(
  { subscriptionState, pausedStateContext }: z.infer<typeof subscriptionSchema>,
  now: number,
): number | undefined {
  if (subscriptionState === 'SUBSCRIPTION_STATE_ON_HOLD') return now;
  if (subscriptionState !== 'SUBSCRIPTION_STATE_PAUSED') return undefined;
  return Math.min(now + HOUR_MS, pausedStateContext?.autoResumeTime ?? Infinity);
}

export function createGooglePlayVerifier(
  { packageName, email, key }: GooglePlaySettings,
  { fetch, now }: StoreAccess,
): StoreVerifier {
  const purchasesUrl = `https://androidpublisher.googleapis.com/androidpublisher/v3/applications/${packageName}/purchases`;
  const client = new JWT({
    email,
    key,
    scopes: 'https://www.googleapis.com/auth/androidpublisher',
    transporterOptions: { fetchImplementation: fetch, timeout: STORE_TIMEOUT_MS },
  });

  async function acknowledge(productId: string, token: string): Promise<void> {
    const url = `${purchasesUrl}/subscriptions/${productId}/tokens/${token}:acknowledge`;
    await client.request({ url, method: 'POST', data: {} }).catch(explain);
  }

  async function read(token: string): Promise<StorePurchase> {
    if (!PURCHASE_TOKEN.test(token)) throw invalidReceipt();
    const { data } = await client
      .request({ url: `${purchasesUrl}/subscriptionsv2/tokens/${token}` })
      .catch(explain);
    const subscription = subscriptionSchema.parse(data);
    const { subscriptionState, lineItems } = subscription;
    // A deferred change of plan also lists the next product, which has no order yet.
    const [owned] = lineItems
      .filter((item) => item.latestSuccessfulOrderId)
      .sort((a, b) => b.expiryTime - a.expiryTime);
    const idle = {
      id: token,
      reference: token,
      accountId: subscription.externalAccountIdentifiers?.obfuscatedExternalAccountId,
      tier: tierOfProduct(packageName, (owned ?? lineItems[0])?.productId),
      willRenew: false,
    };
    if (subscriptionState === 'SUBSCRIPTION_STATE_PENDING') return { ...idle, expiresAt: null };
    if (!owned) throw invalidReceipt();
    if (!GRANTING_STATES.includes(subscriptionState) || owned.expiryTime <= now())
      return {
        ...idle,
        expiresAt: Math.min(owned.expiryTime, now()),
        mayResumeAt: resumeCheckOf(subscription, now()),
      };
    const awaitsAcknowledgement = subscription.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING';
    return {
      ...idle,
      expiresAt: owned.expiryTime,
      willRenew: lineItems.some((item) => item.autoRenewingPlan?.autoRenewEnabled),
      replaces: subscription.linkedPurchaseToken,
      acknowledge: awaitsAcknowledgement ? () => acknowledge(owned.productId, token) : undefined,
    };
  }

  return { verify: read, refresh: read };
}
