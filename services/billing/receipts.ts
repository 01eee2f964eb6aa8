import {
  receiptSchema,
  subscriptionStatusSchema,
  type Receipt,
  type SubscriptionStatus,
} from '@rowlark/core';
import { call, type BackendError } from '../backend/backend';
import type { OpenAccount } from '../session/openAccount';
import type { Billing } from './billing';

type Account = Pick<OpenAccount, 'store' | 'sync' | 'backend'>;

const KEPT_RECEIPT_KEY = 'receipt';
const RESEND_MS = 30_000;
// The server may have to wait for the store more than once.
const VERIFY_TIMEOUT_MS = 40_000;

/** The server's answers that sending the same receipt again would not change. */
const VERDICTS = [
  'invalidReceipt',
  'otherAccount',
  'purchaseEnded',
  'purchasePending',
  'storeNotConfigured',
] as const;

export type Delivery = SubscriptionStatus | (typeof VERDICTS)[number] | 'unconfirmed';

/** The user has paid by now, so the receipt is kept on the device until the server has judged it. */
export async function deliverReceipt({ store, sync, backend }: Account, receipt: Receipt): Promise<Delivery> {
  // A full disk must not stop the receipt from being sent, and Restore can always fetch it again.
  const keep = (kept?: Receipt): Promise<void> =>
    store.setLocal(KEPT_RECEIPT_KEY, kept).catch(() => undefined);
  await keep(receipt);
  const delivery = await call(
    backend,
    { method: 'POST', path: '/subscription/verify', body: receipt, timeoutMs: VERIFY_TIMEOUT_MS },
    subscriptionStatusSchema,
  ).catch(
    ({ code }: BackendError): Delivery => VERDICTS.find((verdict) => verdict === code) ?? 'unconfirmed',
  );
  if (delivery !== 'unconfirmed') await Promise.all([keep(undefined), sync.syncNow()]);
  return delivery;
}

/** Delivers purchases that complete by themselves, and one that the server has yet to hear of. */
export function watchReceipts(account: Account, billing: Billing): () => void {
  function resend(): void {
    const { data: kept } = receiptSchema.safeParse(account.store.snapshot().local.get(KEPT_RECEIPT_KEY));
    if (kept) void deliverReceipt(account, kept);
  }
  resend();
  const timer = setInterval(resend, RESEND_MS);
  const stopWatching = billing.watch(
    ({ receipt }) => void deliverReceipt(account, { store: billing.store, receipt }),
  );
  return () => {
    clearInterval(timer);
    stopWatching();
  };
}
