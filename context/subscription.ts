import {
  capOf,
  subscriptionStatusSchema,
  toWallTime,
  type ReportedTier,
  type SubscriptionStatus,
} from '@rowlark/core';
import { useQuery, type UseMutationResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { call } from '../services/backend/backend';
import type { Billing } from '../services/billing/billing';
import { checkOut, type CheckoutResult, type Order } from '../services/billing/checkOut';
import { hasKeptReceipt, watchReceipts } from '../services/billing/receipts';
import { standingOf, type Standing } from '../services/billing/standing';
import { formatterFor } from '../services/views';
import { useOpenAccount, useSnapshot } from './account';
import { useLocale } from './locale';
import { useServices } from './services';
import { useSoleMutation } from './soleMutation';

export interface Plan {
  tier: ReportedTier;
  standing: Standing;
  isActive: boolean;
  /** The tier that a store will go on charging for. */
  renewsAs: ReportedTier | undefined;
  /** A purchase is paid for, and the server has yet to confirm it. */
  isUnconfirmed: boolean;
  /** The day on which it renews, changes, ends or ended, written for the locale. */
  date: string;
  cap: number;
  /** After a change of tier. */
  nextCap: number;
  used: number;
}

export function usePlan(): Plan {
  const { store } = useOpenAccount();
  const profile = useSnapshot((snapshot) => snapshot.profile);
  const canWrite = useSnapshot((snapshot) => snapshot.canWrite);
  const cap = useSnapshot((snapshot) => snapshot.cap);
  const used = useSnapshot((snapshot) => snapshot.usedObjects);
  const isUnconfirmed = useSnapshot(hasKeptReceipt);
  const { date } = formatterFor(useLocale());
  const standing = useSnapshot((snapshot) => standingOf(snapshot.profile, snapshot.canWrite, store.now()));
  const next = profile.tierChange ?? profile;
  const end = (standing === 'changing' && profile.tierChange?.at) || profile.subscriptionExpiresAt;
  return {
    tier: profile.tier,
    standing,
    isActive: canWrite,
    renewsAs: canWrite && profile.willRenew ? next.tier : undefined,
    isUnconfirmed,
    date: end === null ? '' : date(toWallTime(end), 'day'),
    cap,
    nextCap: capOf(next),
    used,
  };
}

/** The store that bills the account, once the server has said that one does. */
export function useBillingStore(): NonNullable<SubscriptionStatus['store']> | undefined {
  const { backend } = useOpenAccount();
  const expiresAt = useSnapshot(({ profile }) => profile.subscriptionExpiresAt);
  const { data } = useQuery({
    queryKey: ['subscription', expiresAt],
    queryFn: () => call(backend, { method: 'GET', path: '/subscription' }, subscriptionStatusSchema),
    enabled: expiresAt !== null,
    gcTime: 0,
  });
  return data?.store ?? undefined;
}

/** Buys or restores in the device's store, and has the server check the receipt. */
export function useStoreOrder(): UseMutationResult<
  CheckoutResult,
  Error,
  { billing: Billing; order: Order }
> {
  const account = useOpenAccount();
  return useSoleMutation({ mutationFn: ({ billing, order }) => checkOut(account, billing, order) });
}

/** Passes the store's purchases on to the server for as long as the caller is mounted. */
export function useReceiptDelivery(): void {
  const { billing } = useServices();
  const account = useOpenAccount();
  useEffect(() => billing && watchReceipts(account, billing), [account, billing]);
}
