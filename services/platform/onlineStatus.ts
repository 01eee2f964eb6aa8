import { addEventListener, configure, refresh } from '@react-native-community/netinfo';

// Its reachability probe would call a third party's address.
configure({ reachabilityShouldRun: () => false });

// In Chromium, netinfo ignores these events and waits for the connection's speed to change, which it need not.
for (const event of ['online', 'offline']) globalThis.addEventListener?.(event, refresh);

/** Calls back soon and on every change, until the returned function is called. Unknown counts as online. */
export function watchOnline(onChange: (isOnline: boolean) => void): () => void {
  return addEventListener(({ isConnected }) => onChange(isConnected !== false));
}
