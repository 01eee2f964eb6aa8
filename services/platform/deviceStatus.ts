import { MINUTE_MS, renewDeviceZone } from '@rowlark/core';
import { AppState } from 'react-native';

/** Calls back at once and on every change, until the returned function is called. */
export function watchForeground(onChange: (isForeground: boolean) => void): () => void {
  const report = (state: string): void => onChange(state !== 'background');
  const subscription = AppState.addEventListener('change', report);
  report(AppState.currentState);
  return () => subscription.remove();
}

/** Calls back when the app may be ended without further notice. On iOS that starts in the app switcher. */
export function watchLeaving(onLeaving: () => void): () => void {
  const subscription = AppState.addEventListener('change', (state) => state !== 'active' && onLeaving());
  return () => subscription.remove();
}

/**
 * Renews the device's time zone on each return to the foreground and each minute there, since a phone that has just
 * landed learns its zone late. Calls back with the zone's name, until the returned function is called.
 */
export function watchZone(onRenewed: (name: string) => void): () => void {
  const renew = (): void => onRenewed(renewDeviceZone());
  let timer: ReturnType<typeof setInterval> | undefined;
  const stopWatching = watchForeground((isForeground) => {
    clearInterval(timer);
    if (!isForeground) return;
    renew();
    timer = setInterval(renew, MINUTE_MS);
  });
  return () => {
    clearInterval(timer);
    stopWatching();
  };
}
