import { capOf, OBJECT_CAPS, type PaidTier } from '@rowlark/core';
import type { OpenAccount } from '../session/openAccount';
import type { Billing } from './billing';
import { deliverReceipt, resendReceipts, type ReceiptOutcome } from './receipts';

/** "confirm" sends the receipts that the device has kept. */
export type Order = PaidTier | 'restore' | 'confirm';

export type Setback =
  Exclude<Extract<ReceiptOutcome, string>, 'purchasePending'> | 'failed' | 'pending' | 'nothingToRestore';

export interface CheckoutResult {
  /** The stores may hold a change of plan back until the period that was paid for is over. */
  news?: { key: 'subscribed' | 'changesLater'; cap: number };
  setback?: Setback;
}

function checkoutResultOf(delivery: ReceiptOutcome, order: Order): CheckoutResult {
  if (typeof delivery === 'string') return { setback: delivery === 'purchasePending' ? 'pending' : delivery };
  if (order === 'restore' || order === 'confirm' || order === delivery.tier)
    return { news: { key: 'subscribed', cap: capOf(delivery) } };
  return { news: { key: 'changesLater', cap: OBJECT_CAPS[order] } };
}

export async function checkOut(
  account: OpenAccount,
  billing: Billing,
  order: Order,
): Promise<CheckoutResult> {
  if (order === 'confirm') {
    const latest = (await resendReceipts(account)).at(-1);
    return latest ? checkoutResultOf(latest, order) : {};
  }
  const { profile } = account.store.snapshot();
  const result = await (order === 'restore' ? billing.restore() : billing.purchase(order, profile.id));
  if (result.outcome !== 'purchased')
    return result.outcome === 'cancelled' ? {} : { setback: result.outcome };
  return checkoutResultOf(
    await deliverReceipt(account, { store: billing.store, receipt: result.receipt }),
    order,
  );
}
