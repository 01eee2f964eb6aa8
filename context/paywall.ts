import { router } from 'expo-router';

interface PaywallCause {
  reason: 'limit' | 'lapsed';
  /** Of a save that stopped at the cap. */
  added?: number;
  skipped?: number;
  /** The objects of a change that is stored whole or not at all. */
  needed?: number;
}

export function isPaywallReason(reason: string): reason is PaywallCause['reason'] {
  return reason === 'limit' || reason === 'lapsed';
}

export function openPaywall(cause?: PaywallCause): void {
  // Unlike a push, this does not stack a second paywall on one that is open.
  router.navigate({ pathname: '/paywall', params: { ...cause } });
}
