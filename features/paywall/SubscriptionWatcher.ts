import { usePathname } from 'expo-router';
import { useEffect, useRef } from 'react';
import { useSnapshot } from '../../context/account';
import { openPaywall } from '../../context/paywall';
import { useReceiptDelivery } from '../../context/subscription';

/** Passes the store's purchases on to the server, and opens the paywall over Classes once when there is no plan. */
export function SubscriptionWatcher(): null {
  const canWrite = useSnapshot((snapshot) => snapshot.canWrite);
  const pathname = usePathname();
  const hasOffered = useRef(false);

  useReceiptDelivery();

  useEffect(() => {
    if (canWrite) hasOffered.current = false;
    else if (pathname === '/paywall') hasOffered.current = true;
    else if (pathname === '/' && !hasOffered.current) {
      hasOffered.current = true;
      openPaywall();
    }
  }, [canWrite, pathname]);

  return null;
}
