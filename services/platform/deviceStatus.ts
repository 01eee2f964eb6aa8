import { addEventListener, configure } from '@react-native-community/netinfo';
import { AppState } from 'react-native';

// Its reachability probe would call a third party's address.
configure({ reachabilityShouldRun: () => false });

/** Calls back soon and on every change, until the returned function is called. Unknown counts as online. */
export function watchOnline(onChange: (isOnline: boolean) => void): () => void {
  return addEventListener(({ isConnected }) => onChange(isConnected !== false));
}

/** Calls back at once and on every change, until the returned function is called. */
export function watchForeground(onChange: (isForeground: boolean) => void): () => void {
  const report = (state: string): void => onChange(state !== 'background');
  const subscription = AppState.addEventListener('change', report);
  report(AppState.currentState);
  return () => subscription.remove();
}
