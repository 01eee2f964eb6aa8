import { router } from 'expo-router';
import { useSnapshot } from '../context/account';

/** Wraps the way into a form, so that the paywall opens before the typing and not after it. */
export function useWhenSubscribed(): (action: () => unknown) => () => void {
  const canWrite = useSnapshot((snapshot) => snapshot.canWrite);
  return (action) =>
    canWrite ? action : () => router.navigate({ pathname: '/paywall', params: { reason: 'lapsed' } });
}
