import {
  receiptSchema,
  sha256Of,
  subscriptionStatusSchema,
  type Receipt,
  type SubscriptionStatus,
} from '@rowlark/core';
import { call, type BackendError } from '../backend/backend';
import type { OpenAccount } from '../session/openAccount';
import type { AccountSnapshot } from '../store/snapshot';
import type { Billing } from './billing';

type Account = Pick<OpenAccount, 'store' | 'sync' | 'backend'>;

const KEY_PREFIX = 'receipt';
// Well within the server's sixty receipts an hour.
const RESEND_MS = 120_000;
// The server may have to wait for the store more than once.
const VERIFY_TIMEOUT_MS = 40_000;

/** The server's error codes that pass on what the store said of a receipt. After one of these, it is not sent again. */
const VERDICTS = ['invalidReceipt', 'otherAccount', 'purchaseEnded', 'purchasePending'] as const;

export type ReceiptOutcome = SubscriptionStatus | (typeof VERDICTS)[number] | 'unconfirmed';

type LocalData = Pick<AccountSnapshot, 'local'>;

function keptReceipts({ local }: LocalData): { key: string; receipt: Receipt }[] {
  return [...local].flatMap(([key, value]) => {
    const receipt = key.startsWith(KEY_PREFIX) && receiptSchema.safeParse(value).data;
    return receipt ? { key, receipt } : [];
  });
}

/** Whether this device holds a purchase that the server has yet to confirm. */
export function hasKeptReceipt(snapshot: LocalData): boolean {
  return keptReceipts(snapshot).length > 0;
}

/** The user has paid by now, so the receipt is kept on the device until its store has judged it. */
export async function deliverReceipt(
  { store, sync, backend }: Account,
  receipt: Receipt,
  key = `${KEY_PREFIX} ${sha256Of(receipt.receipt)}`,
): Promise<ReceiptOutcome> {
  // A full disk must not stop the receipt from being sent, and Restore can always fetch it again.
  const keep = (kept?: Receipt): Promise<void> => store.setLocal(key, kept).catch(() => undefined);
  await keep(receipt);
  const delivery = await call(
    backend,
    { method: 'POST', path: '/subscription/verify', body: receipt, timeoutMs: VERIFY_TIMEOUT_MS },
    subscriptionStatusSchema,
  ).catch(
    ({ code }: BackendError): ReceiptOutcome => VERDICTS.find((verdict) => verdict === code) ?? 'unconfirmed',
  );
  if (delivery === 'unconfirmed') return delivery;
  // The new plan is pulled before the receipt is dropped. With neither on the device, the paywall would offer it again.
  await sync.syncNow();
  await keep(undefined);
  return delivery;
}

/** Resolves with how the delivery of each kept receipt ended. */
export function resendReceipts(account: Account): Promise<ReceiptOutcome[]> {
  const kept = keptReceipts(account.store.snapshot());
  return Promise.all(kept.map(({ key, receipt }) => deliverReceipt(account, receipt, key)));
}

/** Delivers purchases that complete by themselves, and those that the server has yet to confirm. */
export function watchReceipts(account: Account, billing: Billing): () => void {
  void resendReceipts(account);
  const timer = setInterval(() => void resendReceipts(account), RESEND_MS);
  const stopWatching = billing.watch(
    ({ receipt }) => void deliverReceipt(account, { store: billing.store, receipt }),
  );
  return () => {
    clearInterval(timer);
    stopWatching();
  };
}
