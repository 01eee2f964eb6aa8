import { DAY_MS, type PaidTier } from '@rowlark/core';
import type { TextStore } from '../../services/session/appServices';
import type { Billing, PlanOffer, Purchase } from '../../services/billing/billing';

export const PURCHASE_RESULTS = ['success', 'cancelled', 'failed', 'pending', 'expired'] as const;

export type StandInResult = (typeof PURCHASE_RESULTS)[number];

/** The preference that says how purchases end. Unset, they succeed. */
export const RESULT_KEY = 'rowlark.dev.purchaseResult';

const OWNED_KEY = 'rowlark.dev.ownedPurchase';
const PENDING_KEY = 'rowlark.dev.pendingPurchase';
const APPROVAL_POLL_MS = 500;

const OFFERS: PlanOffer[] = [
  { tier: 't99', price: '$0.99', period: 'month' },
  { tier: 't999', price: '$2.99', period: 'month' },
  { tier: 't9999', price: '$5.99', period: 'month' },
];

export function standInPurchase(tier: PaidTier, accountId: string, days = 30): Purchase {
  const expiresAt = new Date(Date.now() + days * DAY_MS).toISOString();
  return { outcome: 'purchased', tier, expiresAt, receipt: JSON.stringify({ tier, expiresAt, accountId }) };
}

/** A store that charges nothing. A pending purchase is approved once the result is set back to "success". */
export function createStandInBilling(preferences: TextStore): Billing {
  const result = (): StandInResult =>
    PURCHASE_RESULTS.find((known) => known === preferences.get(RESULT_KEY)) ?? 'success';
  const read = (key: string): Purchase | null => JSON.parse(preferences.get(key) ?? 'null');

  function own(purchase: Purchase): Purchase {
    preferences.set(PENDING_KEY, null);
    preferences.set(OWNED_KEY, JSON.stringify(purchase));
    return purchase;
  }

  return {
    store: 'appStore',
    getOffers: async () => OFFERS,

    async purchase(tier, accountId) {
      const outcome = result();
      const purchase = standInPurchase(tier, accountId, outcome === 'expired' ? -1 : undefined);
      if (outcome === 'success' || outcome === 'expired') return own(purchase);
      if (outcome === 'pending') preferences.set(PENDING_KEY, JSON.stringify(purchase));
      return { outcome };
    },

    async restore() {
      const outcome = result();
      if (outcome === 'cancelled' || outcome === 'failed') return { outcome };
      return read(OWNED_KEY) ?? { outcome: read(PENDING_KEY) ? 'pending' : 'nothingToRestore' };
    },

    watch(onPurchase) {
      const timer = setInterval(() => {
        const pending = read(PENDING_KEY);
        if (pending && result() === 'success') onPurchase(own(pending));
      }, APPROVAL_POLL_MS);
      return () => clearInterval(timer);
    },
  };
}
