import { router } from 'expo-router';
import { useCallback, useEffect } from 'react';
import { usableCap } from '../services/billing/standing';
import { useSnapshotReader } from './account';

export interface PaywallCause {
  reason: 'limit' | 'lapsed';
  /** Of a save that stopped at the cap. */
  added?: number;
  skipped?: number;
  /** The objects of a change that is stored whole or not at all. */
  needed?: number;
}

/** Resolves once the paywall has closed, with whether the account has more room than when it opened. */
type OfferPlans = (cause: PaywallCause) => Promise<boolean>;

/** There is one paywall, so one action at most waits for it. */
let endWait: ((hasClosed: boolean) => void) | undefined;

export function isPaywallReason(reason: string): reason is PaywallCause['reason'] {
  return reason === 'limit' || reason === 'lapsed';
}

export function openPaywall(cause?: PaywallCause): void {
  // Unlike a push, this does not stack a second paywall on one that is open.
  router.navigate({ pathname: '/paywall', params: { ...cause } });
}

/** Opens the paywall over the screen, for an action that goes on after a purchase. `useSave` does so by itself. */
export function usePlanOffer(): OfferPlans {
  const readSnapshot = useSnapshotReader();
  return useCallback(
    async (cause) => {
      const capAtFirst = usableCap(readSnapshot());
      endWait?.(false);
      openPaywall(cause);
      const hasClosed = await new Promise<boolean>((resolve) => (endWait = resolve));
      return hasClosed && usableCap(readSnapshot()) > capAtFirst;
    },
    [readSnapshot],
  );
}

/** For the paywall itself: lets the action that waits for it go on when it closes. */
export function useResumeOnClose(): void {
  useEffect(() => () => endWait?.(true), []);
}
