import { UPDATE_REQUIRED } from '@rowlark/core';
import { BackendError, type Backend } from '../backend/backend';
import type { AccountStore } from '../store/accountStore';
import { sendableItems } from '../store/outbox';
import { retryWhatFits } from '../store/retrying';
import type { NotSavedEntry, OutboxItem, StateChange } from '../store/types';
import { fetchChanges } from './fetchChanges';
import { planPull } from './planPull';
import { sendItems, type Delivery } from './sendItems';
import { savesForOnePush, throughSaveOf } from './transmit';

interface RoundResult {
  /** Whether the pull arrived and was stored. */
  hasPulled: boolean;
  /** The server will not talk to this version of the app. */
  needsUpdate?: boolean;
  /** The item that got no usable answer. Those behind it were not tried. */
  failedItem: OutboxItem | undefined;
}

/** Sends what is in the outbox now, and resolves with the item at which it failed, if it did. */
async function push(store: AccountStore, backend: Backend): Promise<OutboxItem | undefined> {
  const { underWay } = store;
  // While the server is away, what has been tried cannot be folded, so no more is tried than has to be.
  let goesOneByOne = underWay.size > 0;
  let wasRejected = false;
  let wasRestamped = false;
  for (let itemsLeft = sendableItems(store.state).length; itemsLeft > 0;) {
    let items: OutboxItem[] = [];
    // In the store's turn, or a save that is being committed might have folded these very items.
    await store.update((state) => {
      const sendable = sendableItems(state);
      items = goesOneByOne && sendable[0] ? throughSaveOf(sendable, sendable[0]) : savesForOnePush(sendable);
      for (const item of items) underWay.add(item);
      return undefined;
    });
    if (items.length === 0) break;

    const delivery = await sendItems(store, backend, items).catch((): Delivery => 'failed');
    if (delivery === 'awaitsPull') break;
    if (delivery === 'failed' || (delivery === 'restamped' && wasRestamped)) return items[0];
    for (const item of items) underWay.delete(item);
    if (delivery === 'settled') itemsLeft -= items.length;
    wasRestamped ||= delivery === 'restamped';
    wasRejected ||= delivery === 'rejected';
    goesOneByOne = wasRejected;
  }
  return undefined;
}

async function pull(store: AccountStore, backend: Backend, wantsAll = false): Promise<void> {
  const pulled = await fetchChanges(store, backend, wantsAll);
  store.serverClock.observe(Date.parse(pulled.serverTime));
  let plan: StateChange | 'diverged' | undefined;
  await store.updateInSteps(function* (state) {
    plan = yield* planPull(state, pulled);
    return plan === 'diverged' ? { inbox: [] } : plan;
  });
  if (plan === 'diverged') {
    if (wantsAll) throw new Error('The pull does not add up.');
    return pull(store, backend, true);
  }
  if (plan) await store.updateInSteps((state) => retryWhatFits(state, store.now()));
}

/** Sends the outbox in order, then pulls. It never throws, and only one round may run at a time. */
export async function runSyncRound(store: AccountStore, backend: Backend): Promise<RoundResult> {
  const heldBefore = new Set(store.state.notSaved);
  let failedItem: OutboxItem | undefined;
  let refused: NotSavedEntry[];
  try {
    failedItem = await push(store, backend);
    refused = store.state.notSaved.filter((entry) => !heldBefore.has(entry));
    await pull(store, backend);
  } catch (error) {
    const needsUpdate = error instanceof BackendError && error.code === UPDATE_REQUIRED.code;
    return { hasPulled: false, needsUpdate, failedItem };
  }
  // What was answered and is still or again in the outbox has failed too, and must not go out again without a pause.
  const refusedIds = new Set(refused.flatMap(({ records }) => records.map(({ id }) => id)));
  const unconfirmed = sendableItems(store.state).find(
    (item) => store.underWay.has(item) || item.patches.some(({ id }) => refusedIds.has(id)),
  );
  store.underWay.clear();
  return { hasPulled: true, failedItem: failedItem ?? unconfirmed };
}
