import { changesPageSchema, RECORD_KINDS, type ChangesPage } from '@rowlark/core';
import { call, type Backend } from '../backend/backend';
import type { AccountStore } from '../store/accountStore';
import { appended } from '../store/appended';
import type { DeviceState, InboxPage } from '../store/types';

export const SYNC_TIMEOUT_MS = 30_000;

// Small enough to get through between two drops of a poor link, and to be parsed without a stutter.
const PAGE_BYTES = 512 * 1024;

export interface Pulled extends ChangesPage {
  /** Whether these are all of the account's records, not just the changed ones. */
  isWhole: boolean;
  pageCount: number;
  /** The server's clock less the device's lies between these two. */
  offsetRange: [number, number];
}

type PullScope = Pick<InboxPage, 'since' | 'erasedAfter'>;

function scopeOf({ inbox, pull, outbox }: DeviceState, wantsAll: boolean): PullScope {
  // A pull that broke off goes on as it began.
  if (inbox[0]) return inbox[0];
  // A device that holds no records needs no tombstones.
  const holdsNothing = pull.cursor === null && pull.ownVersions.length === 0 && outbox.length === 0;
  return {
    since: wantsAll ? 0 : (pull.cursor ?? 0),
    erasedAfter: holdsNothing ? Number.MAX_SAFE_INTEGER : 0,
  };
}

function pathOfNextPage({ inbox, pull }: DeviceState, { since, erasedAfter }: PullScope): string {
  const after = inbox[inbox.length - 1]?.page.next;
  const parameters = [
    `since=${since}`,
    after && `after=${encodeURIComponent(after)}`,
    erasedAfter > 0 && `erasedAfter=${erasedAfter}`,
    since > 0 && pull.ownVersions.length > 0 && `own=${pull.ownVersions.join()}`,
    `patches=true&pageBytes=${PAGE_BYTES}`,
  ];
  return `/changes?${parameters.filter(Boolean).join('&')}`;
}

/** Every page of a pull, as one. Each but the last is stored as it comes, so a pull that broke off goes on from there. */
export async function fetchChanges(
  store: AccountStore,
  backend: Backend,
  wantsAll: boolean,
  afterPage: () => Promise<void>,
): Promise<Pulled> {
  for (;;) {
    const { since, erasedAfter } = scopeOf(store.state, wantsAll);
    const path = pathOfNextPage(store.state, { since, erasedAfter });
    const askedAt = store.clock.now();
    const page = await call(backend, { method: 'GET', path, timeoutMs: SYNC_TIMEOUT_MS }, changesPageSchema);
    if (page.next !== null) {
      const arrived = { since, erasedAfter: Math.min(erasedAfter, page.version), page };
      await store.update(({ inbox }) => ({ inbox: appended(inbox, [arrived]) }));
      await afterPage();
      continue;
    }
    const serverTime = Date.parse(page.serverTime);
    const pages = [...store.state.inbox.map((earlier) => earlier.page), page];
    const lists = [...RECORD_KINDS, 'media' as const].map((list) => [
      list,
      pages.flatMap<unknown>((each) => each[list]),
    ]);
    return {
      ...page,
      ...Object.fromEntries(lists),
      isWhole: since === 0,
      pageCount: pages.length,
      offsetRange: [serverTime - store.clock.now(), serverTime - askedAt],
    };
  }
}
