import { capOf, OBJECT_CAPS, type PaidTier } from '@rowlark/core';
import type { OpenAccount } from '../session/openAccount';
import type { Billing } from './billing';
import { deliverReceipt, type Delivery } from './receipts';

export type Order = PaidTier | 'restore';

export type Setback =
  Exclude<Extract<Delivery, string>, 'purchasePending'> | 'failed' | 'pending' | 'nothingToRestore';

export interface Ending {
  /** The stores may hold a change of plan back until the period that was paid for is over. */
  news?: { key: 'subscribed' | 'changesLater'; cap: number };
  setback?: Setback;
}

export async function checkOut(account: OpenAccount, billing: Billing, order: Order): Promise<Ending> {
  const { profile } = account.store.snapshot();
  const result = await (order === 'restore' ? billing.restore() : billing.purchase(order, profile.id));
  if (result.outcome !== 'purchased')
    return result.outcome === 'cancelled' ? {} : { setback: result.outcome };
  const delivery = await deliverReceipt(account, { store: billing.store, receipt: result.receipt });
  if (typeof delivery === 'string') return { setback: delivery === 'purchasePending' ? 'pending' : delivery };
  if (order === 'restore' || order === delivery.tier)
    return { news: { key: 'subscribed', cap: capOf(delivery) } };
  return { news: { key: 'changesLater', cap: OBJECT_CAPS[order] } };
}
