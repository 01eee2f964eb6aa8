import { addEventListener, configure } from '@react-native-community/netinfo';

// Its reachability probe would call a third party's address.
configure({ reachabilityShouldRun: () => false });

/** Calls back soon and on every change, until the returned function is called. Unknown counts as online. */
export function watchOnline(onChange: (isOnline: boolean) => void): () => void {
  return addEventListener(({ isConnected }) => onChange(isConnected !== false));
}
