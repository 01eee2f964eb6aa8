import { accountVersionSchema, LONGEST_WAIT_MS } from '@rowlark/core';
import { call, type Backend } from '../backend/backend';
import type { AccountStore } from '../store/accountStore';
import { backoffDelay } from './backoff';

const TIMEOUT_MS = LONGEST_WAIT_MS + 10_000;
// A request that lasted this long was held, even if a proxy then cut it off.
const HELD_MS = 10_000;
// An account that never stops changing, as while it downloads pictures, is followed at this pace after a burst.
const STEADY_GAP_MS = 500;
const BURST = 60;

interface Follower {
  /** Resolves when the round under way, if any, has ended. */
  settled(): Promise<void>;
  pull(): Promise<void>;
  onUpToDate(): void;
}

function pause(ms: number, signal: AbortSignal): Promise<void> {
  if (ms <= 0 || signal.aborted) return Promise.resolve();
  return new Promise((resolve) => {
    const timer = setTimeout(end, ms);
    signal.addEventListener('abort', end);
    function end(): void {
      clearTimeout(timer);
      signal.removeEventListener('abort', end);
      resolve();
    }
  });
}

/** The account's version once it differs from `since` or the hold is over. Undefined without a proper answer. */
function waitForVersion(backend: Backend, since: number, signal: AbortSignal): Promise<number | undefined> {
  const path = `/changes/wait?since=${since}`;
  return call(backend, { method: 'GET', path, timeoutMs: TIMEOUT_MS, signal }, accountVersionSchema).then(
    ({ version }) => version,
    () => undefined,
  );
}

/**
 * Keeps one request held at the server until `signal` aborts, and pulls when it tells of a change. Where requests
 * are not held as they should be, it pulls anyway, less and less often.
 */
export async function watchChanges(
  store: AccountStore,
  backend: Backend,
  follower: Follower,
  signal: AbortSignal,
): Promise<void> {
  const { clock } = store;
  const cursor = (): number => store.state.pull.cursor ?? 0;
  let failures = 0;
  let nextTurnAt = -Infinity;

  while (!signal.aborted) {
    const since = cursor();
    const askedAt = clock.elapsed();
    const version = await waitForVersion(backend, since, signal);
    const wasHeld = clock.elapsed() - askedAt >= HELD_MS;
    if (wasHeld) failures = 0;

    // The change may be this device's own, which the round that sent it pulls.
    await follower.settled();
    const hasChanged = version !== undefined && version !== since;
    if (hasChanged && cursor() === since && !signal.aborted) await follower.pull();

    if (hasChanged && cursor() !== since) {
      failures = 0;
      nextTurnAt = Math.max(nextTurnAt, clock.elapsed() - BURST * STEADY_GAP_MS) + STEADY_GAP_MS;
      await pause(nextTurnAt - clock.elapsed(), signal);
    } else if (version === since && wasHeld) {
      follower.onUpToDate();
    } else {
      failures++;
      await pause(backoffDelay(failures), signal);
      if (!hasChanged && !signal.aborted) await follower.pull();
    }
  }
}
