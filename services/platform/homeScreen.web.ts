import { HOUR_MS } from '@rowlark/core';
import { watchForeground } from './deviceStatus';

// Missing in some private windows. Only a release build registers a worker.
const workers = navigator.serviceWorker as ServiceWorkerContainer | undefined;

/** Calls back when all files of a new release are on the device, until the returned function is called. */
export function watchNewRelease(onReady: () => void): () => void {
  const stop = new AbortController();
  const { signal } = stop;
  void workers?.ready.then((registration) => {
    if (signal.aborted) return;
    const report = (): void => void (registration.waiting && onReady());
    const follow = (): void => registration.installing?.addEventListener('statechange', report, { signal });
    registration.addEventListener('updatefound', follow, { signal });
    follow();
    report();
  });
  const timer = setInterval(lookForNewRelease, HOUR_MS);
  const stopWatching = watchForeground((isForeground) => isForeground && lookForNewRelease());
  return () => {
    stop.abort();
    clearInterval(timer);
    stopWatching();
  };
}

export function lookForNewRelease(): void {
  // It fails while the server cannot be reached, and is tried again.
  workers?.ready.then((registration) => registration.update()).catch(() => undefined);
}

/** A plain reload would show the old release again, so one that waits is put in charge first. */
export async function restartApp(): Promise<void> {
  const waiting = (await workers?.getRegistration())?.waiting;
  if (!waiting) return location.reload();
  waiting.addEventListener('statechange', () => waiting.state !== 'activating' && location.reload());
  waiting.postMessage({ type: 'SKIP_WAITING' });
}

/** Otherwise a browser that is short of space may clear the store, with the changes that are not sent yet. */
export function askToKeepStorage(): void {
  void navigator.storage.persist();
}

/** Colours the system's bar above the app. */
export function tintBrowser(color: string): void {
  document.querySelector('meta[name="theme-color"]')?.setAttribute('content', color);
}
