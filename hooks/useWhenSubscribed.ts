import { useSnapshot } from '../context/account';
import { openPaywall } from '../context/paywall';

/** Wraps the way into a form, so that the paywall opens before the typing and not after it. */
export function useWhenSubscribed(): (action: () => unknown) => () => void {
  const canWrite = useSnapshot((snapshot) => snapshot.canWrite);
  return (action) => (canWrite ? action : () => openPaywall({ reason: 'lapsed' }));
}
