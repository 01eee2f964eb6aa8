import { PAID_TIERS, type PaidTier, type StoreName } from '@rowlark/core';
import { httpError, type HttpError } from '../http/errors';

/** A subscription as its store describes it right now. */
export interface StorePurchase {
  /** Stays the same through renewals. */
  id: string;
  /** What `refresh` takes. */
  reference: string;
  /** The account that the app named when it was bought. */
  accountId?: string;
  tier: PaidTier;
  /** In the past once it grants nothing, and null if it has not been paid for. */
  expiresAt: number | null;
  willRenew: boolean;
  /** When to ask again about one that is suspended, in a store that does not announce its return. */
  mayResumeAt?: number;
  /** The id of the purchase whose place it takes. */
  replaces?: string;
  /** Present while the store waits to hear that the purchase was delivered. */
  acknowledge?(): Promise<void>;
}

/** Each call asks the store. It throws an `HttpError` for what the store disowns; any other error is an outage. */
export interface StoreVerifier {
  verify(receipt: string): Promise<StorePurchase>;
  refresh(reference: string): Promise<StorePurchase>;
  /** The purchase that a signed notification is about, if any. */
  readNotification?(signedPayload: string): Promise<StorePurchase | undefined>;
}

/** A store that is left out refuses every receipt. */
export type StoreVerifiers = Partial<Record<StoreName, StoreVerifier>>;

/** How a verifier reaches its store, and tells the time. */
export interface StoreAccess {
  fetch: typeof fetch;
  now(): number;
}

export const STORE_TIMEOUT_MS = 10_000;

export function invalidReceipt(): HttpError {
  return httpError(422, 'invalidReceipt', 'The store does not know this as a Rowlark subscription.');
}

/** In both stores, a product's id is the app's identifier, a dot and the tier. */
export function tierOfProduct(appId: string, productId: string | undefined): PaidTier {
  const tier = PAID_TIERS.find((paid) => productId === `${appId}.${paid}`);
  if (!tier) throw invalidReceipt();
  return tier;
}
