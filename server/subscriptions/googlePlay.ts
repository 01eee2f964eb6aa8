import { gaxios, JWT } from 'google-auth-library';
import { z } from 'zod';
import {
  invalidReceipt,
  STORE_TIMEOUT_MS,
  tierOfProduct,
  type Outside,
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
// A token becomes a segment of a path, which ".." would climb out of.
const PURCHASE_TOKEN = /^[\w-][\w.-]{0,2000}$/;

const subscriptionSchema = z.object({
  subscriptionState: z.string(),
  acknowledgementState: z.string().optional(),
  linkedPurchaseToken: z.string().optional(),
  externalAccountIdentifiers: z.object({ obfuscatedExternalAccountId: z.string().optional() }).optional(),
  lineItems: z.array(
    z.object({
      productId: z.string(),
      expiryTime: z.string().transform(Date.parse).default(0),
      latestSuccessfulOrderId: z.string().optional(),
      autoRenewingPlan: z.object({ autoRenewEnabled: z.boolean().optional() }).optional(),
    }),
  ),
});

/** The client's own messages quote the address, which holds the purchase token. */
function explain(error: unknown): never {
  if (!(error instanceof gaxios.GaxiosError)) throw error;
  const { status, code, config } = error;
  // The same statuses from the token endpoint are about our credentials, not the purchase.
  const isAboutPurchase = config.url.pathname.includes('/purchases/');
  if (isAboutPurchase && UNKNOWN_TOKEN_STATUSES.includes(Number(status))) throw invalidReceipt();
  throw new Error(`The call to ${config.url.host} failed: ${status ?? code}.`);
}

export function createGooglePlayVerifier(
  { packageName, email, key }: GooglePlaySettings,
  { fetch, now }: Outside,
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
    const { subscriptionState, lineItems, ...subscription } = subscriptionSchema.parse(data);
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
      return { ...idle, expiresAt: Math.min(owned.expiryTime, now()) };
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
