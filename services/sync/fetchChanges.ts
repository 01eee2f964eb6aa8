import { changesPageSchema, type ChangesPage } from '@rowlark/core';
import { call, type Backend } from '../backend/backend';
import type { Clock } from '../store/serverClock';

export const SYNC_TIMEOUT_MS = 30_000;

export interface Pulled extends ChangesPage {
  /** Whether these are all of the account's records, not just the changed ones. */
  isWhole: boolean;
  /** The server's clock less the device's lies between these two. */
  offsetRange: [number, number];
}

/** Every page of changes after `since`, as one. */
export async function fetchChanges(backend: Backend, clock: Clock, since: number): Promise<Pulled> {
  let objects: ChangesPage['objects'] = [];
  for (let after = ''; ;) {
    const askedAt = clock.now();
    const path = `/changes?since=${since}${after}`;
    const page = await call(backend, { method: 'GET', path, timeoutMs: SYNC_TIMEOUT_MS }, changesPageSchema);
    objects = objects.concat(page.objects);
    if (page.next === null) {
      const serverTime = Date.parse(page.serverTime);
      return {
        ...page,
        objects,
        isWhole: since === 0,
        offsetRange: [serverTime - clock.now(), serverTime - askedAt],
      };
    }
    after = `&after=${encodeURIComponent(page.next)}`;
  }
}
