import { isStampAhead, UPDATE_REQUIRED } from '@rowlark/core';
import { BackendError, type Backend } from '../backend/backend';
import type { AccountStore } from '../store/accountStore';
import { dropRegainedValues } from '../store/lostValues';
import { sendableItems } from '../store/outbox';
import { retryWhatFits } from '../store/retrying';
import type { OutboxItem, StateChange } from '../store/types';
import { fetchChanges } from './fetchChanges';
import { planPull } from './planPull';
import { pushOutbox } from './pushOutbox';
import { restampOutbox } from './restamp';

interface RoundResult {
  /** Whether the pull arrived and was stored. */
  hasPulled: boolean;
  /** A part of a long transfer got through, whatever became of the rest. */
  hasAdvanced: boolean;
  /** The server will not talk to this version of the app. */
  needsUpdate?: boolean;
  /** The item that got no usable answer. Those behind it were not tried. */
  failedItem: OutboxItem | undefined;
}

async function pull(
  store: AccountStore,
  backend: Backend,
  afterPage: () => Promise<void>,
  wantsAll = false,
): Promise<void> {
  const pulled = await fetchChanges(store, backend, wantsAll, afterPage);
  const serverTime = Date.parse(pulled.serverTime);
  store.serverClock.observe(serverTime);
  // Stamps from a clock that ran ahead would win every conflict that this pull brings.
  if (store.state.outbox.some(({ patches }) => patches.some((patch) => isStampAhead(patch, serverTime))))
    await store.updateInSteps((state) => restampOutbox(state, serverTime, store.clock.now()));
  let plan: StateChange | 'diverged' | undefined;
  await store.updateInSteps(function* (state) {
    plan = yield* planPull(state, pulled);
    return plan === 'diverged' ? { inbox: [] } : plan;
  });
  if (plan === 'diverged') {
    if (wantsAll) throw new Error('The pull does not add up.');
    return pull(store, backend, afterPage, true);
  }
  if (!plan) return;
  await store.updateInSteps(dropRegainedValues);
  await store.updateInSteps((state) => retryWhatFits(state, store.now()));
}

/** Sends the outbox in order, then pulls. It never throws, and only one round may run at a time. */
export async function runSyncRound(store: AccountStore, backend: Backend): Promise<RoundResult> {
  const refusedIds = new Set<string>();
  let failedItem: OutboxItem | undefined;
  let hasAdvanced = false;

  async function push(): Promise<void> {
    const heldBefore = new Set(store.state.notSaved);
    failedItem = await pushOutbox(store, backend, () => (hasAdvanced = true));
    for (const { records } of store.state.notSaved.filter((entry) => !heldBefore.has(entry)))
      for (const { id } of records) refusedIds.add(id);
  }

  /** What is saved during a long pull does not wait for its end. */
  async function afterPage(): Promise<void> {
    hasAdvanced = true;
    if (store.underWay.size === 0) await push();
  }

  try {
    await push();
    await pull(store, backend, afterPage);
  } catch (error) {
    const needsUpdate = error instanceof BackendError && error.code === UPDATE_REQUIRED.code;
    return { hasPulled: false, hasAdvanced, needsUpdate, failedItem };
  }
  // An item that the server answered for, and that is still or again in the outbox, counts as failed. Otherwise the
  // loop would send it again without a pause.
  const unconfirmed = sendableItems(store.state).find(
    (item) => store.underWay.has(item) || item.patches.some(({ id }) => refusedIds.has(id)),
  );
  store.underWay.clear();
  return { hasPulled: true, hasAdvanced, failedItem: failedItem ?? unconfirmed };
}
