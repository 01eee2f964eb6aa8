import type { PaidTier, Receipt, StoreName } from '@rowlark/core';

export interface PlanOffer {
  tier: PaidTier;
  /** As the store writes it, with its currency. */
  price: string;
  period: 'month' | 'year';
}

/** What the device's store reports. Only the server grants a tier, once it has checked `receipt` with that store. */
export interface Purchase {
  outcome: 'purchased';
  tier: PaidTier;
  /** Null where the store does not tell the device. */
  expiresAt: string | null;
  receipt: Receipt['receipt'];
}

export type PurchaseResult = Purchase | { outcome: 'cancelled' | 'failed' | 'pending' };

/** An app store's billing. docs/operating/releasing.md says what an implementation has to do. */
export interface Billing {
  store: StoreName;
  getOffers(): Promise<PlanOffer[]>;
  purchase(tier: PaidTier, accountId: string): Promise<PurchaseResult>;
  restore(): Promise<PurchaseResult | { outcome: 'nothingToRestore' }>;
  /** Reports purchases that complete by themselves, such as a pending one, until the returned function is called. */
  watch(onPurchase: (purchase: Purchase) => void): () => void;
}
