import { usePathname } from 'expo-router';
import { useEffect, useRef } from 'react';
import { useOpenAccount, useSnapshot } from '../../context/account';
import { openPaywall } from '../../context/paywall';
import { useServices } from '../../context/services';
import { watchReceipts } from '../../services/billing/receipts';

/** Passes the store's purchases on to the server, and opens the paywall over Classes once when there is no plan. */
export function SubscriptionWatcher(): null {
  const { billing } = useServices();
  const account = useOpenAccount();
  const canWrite = useSnapshot((snapshot) => snapshot.canWrite);
  const pathname = usePathname();
  const hasOffered = useRef(false);

  useEffect(() => billing && watchReceipts(account, billing), [account, billing]);

  useEffect(() => {
    const shouldOffer = !canWrite && !hasOffered.current && pathname === '/';
    hasOffered.current = !canWrite && (hasOffered.current || shouldOffer || pathname === '/paywall');
    if (shouldOffer) openPaywall();
  }, [canWrite, pathname]);

  return null;
}
