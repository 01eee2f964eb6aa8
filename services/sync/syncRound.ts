import { UPDATE_REQUIRED } from '@rowlark/core';
import { BackendError, type Backend } from '../backend/backend';
import type { AccountStore } from '../store/accountStore';
import { retryWhatFits } from '../store/notSaved';
import { awaitsPull, sendableItems } from '../store/outbox';
import type { OutboxItem } from '../store/types';
import { fetchChanges } from './fetchChanges';
import { planPull } from './planPull';
import { sendItem } from './sendItem';

interface RoundResult {
  /** Whether the pull arrived and was stored. */
  hasPulled: boolean;
  /** The server will not talk to this version of the app. */
  needsUpdate?: boolean;
  /** The item that got no usable answer. Those behind it were not tried. */
  failedItem: OutboxItem | undefined;
}

// Enough to halve the largest request down to one record. It bounds a round against a server that never agrees.
const MAX_REWRITES = 20;

async function push(
  store: AccountStore,
  backend: Backend,
  rewritesLeft: number,
): Promise<OutboxItem | undefined> {
  for (const item of sendableItems(store.state)) {
    if (store.underWay.has(item) || !store.state.outbox.includes(item)) continue;
    if (awaitsPull(store.state, item, store.underWay)) continue;
    store.underWay.add(item);
    const delivery = await sendItem(store, backend, item).catch(() => 'failed');
    if (delivery === 'answered') continue;
    store.underWay.delete(item);
    return delivery === 'rewritten' && rewritesLeft > 0 ? push(store, backend, rewritesLeft - 1) : item;
  }
  return undefined;
}

async function pull(store: AccountStore, backend: Backend, since: number): Promise<void> {
  const pulled = await fetchChanges(backend, store.clock, since);
  store.serverClock.observe(Date.parse(pulled.serverTime));
  let plan: ReturnType<typeof planPull>;
  await store.update((state) => {
    plan = planPull(state, pulled);
    return plan === 'diverged' ? undefined : plan;
  });
  if (plan === 'diverged') return pull(store, backend, 0);
  if (plan) await store.update((state) => retryWhatFits(state, store.now()));
}

/** Sends the outbox in order, then pulls. It never throws, and only one round may run at a time. */
export async function runSyncRound(store: AccountStore, backend: Backend): Promise<RoundResult> {
  const failedItem = await push(store, backend, MAX_REWRITES);
  try {
    await pull(store, backend, store.state.pull.cursor ?? 0);
  } catch (error) {
    const needsUpdate = error instanceof BackendError && error.code === UPDATE_REQUIRED.code;
    return { hasPulled: false, needsUpdate, failedItem };
  }
  // What was answered but did not show in the pull has failed too, and goes out again.
  const unconfirmed = sendableItems(store.state).find((item) => store.underWay.has(item));
  store.underWay.clear();
  return { hasPulled: true, failedItem: failedItem ?? unconfirmed };
}
