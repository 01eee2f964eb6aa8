import { errorBodySchema, groupBy, pushAnswerSchema, RECORD_KINDS, type PushAnswer } from '@rowlark/core';
import { z } from 'zod';
import type { Backend } from '../backend/backend';
import type { Steps } from '../async/steps';
import type { AccountStore } from '../store/accountStore';
import { moveToNotSaved, rejectItems } from '../store/notSaved';
import { patchChains } from '../store/outbox';
import type { DeviceState, OutboxItem, StateChange } from '../store/types';
import { confirmPush } from './confirmPush';
import { wouldApplyTo } from './rebaseOutbox';
import { restampOutbox } from './restamp';
import { transmit } from './transmit';

/**
 * "settled": the items have left the outbox. "awaitsPull": only a pull can tell what became of them. "restamped":
 * their stamps were corrected, and they can go again. "rejected": the server cannot take them together, and may take
 * them one by one.
 */
export type Delivery = 'settled' | 'awaitsPull' | 'restamped' | 'rejected' | 'failed';

const MALFORMED = [400, 413, 422];
const SERVER_FAULT = 500;

const clockAheadSchema = z.object({
  error: z.object({ code: z.literal('clockAhead') }),
  serverTime: z.iso.datetime(),
});

/**
 * False for an outbox that was migrated from a version 1 store, which queued whole records. A pull first turns them
 * into patches.
 */
function areBasedOnMirror({ mirror }: DeviceState, items: readonly OutboxItem[]): boolean {
  return RECORD_KINDS.every((kind) =>
    [...patchChains(items, kind)].every(
      ([id, [first]]) => first && wouldApplyTo(first, mirror[kind].get(id)),
    ),
  );
}

function* holdRefused(state: DeviceState, refused: PushAnswer['refused']): Steps<StateChange> {
  // After a lapse, view settings wait in the outbox for a renewal.
  const held = refused.filter(({ kind, reason }) => kind !== 'views' || reason !== 'lapsed');
  const byKind = groupBy(held, ({ kind }) => kind);
  let moved = state;
  for (const kind of RECORD_KINDS) {
    const rejections = new Map(byKind.get(kind)?.map((refusal) => [refusal.id, refusal]));
    moved = yield* moveToNotSaved(moved, kind, rejections);
  }
  return { outbox: moved.outbox, notSaved: moved.notSaved, conflicts: moved.conflicts };
}

/** Sends items from the head of the outbox, to be stored in one transaction, and acts on the answer. */
export async function sendItems(
  store: AccountStore,
  backend: Backend,
  items: readonly OutboxItem[],
  onPartSent: () => void,
): Promise<Delivery> {
  if (!areBasedOnMirror(store.state, items)) return 'awaitsPull';
  const { status, body } = await transmit(backend, items, store.state.pull, onPartSent);

  const { data: answer } = pushAnswerSchema.safeParse(body);
  if (answer?.needsPull === false) {
    await store.updateInSteps((state) => confirmPush(state, items, answer.version, store.now()));
    return 'settled';
  }
  if (answer) {
    if (answer.refused.length > 0) await store.updateInSteps((state) => holdRefused(state, answer.refused));
    return 'awaitsPull';
  }

  const { data: clockAhead } = clockAheadSchema.safeParse(body);
  if (clockAhead) {
    const serverTime = Date.parse(clockAhead.serverTime);
    store.serverClock.observe(serverTime);
    await store.updateInSteps((state) => restampOutbox(state, serverTime, store.clock.now()));
    return 'restamped';
  }

  const error = errorBodySchema.safeParse(body).data?.error;
  if (!error || ![...MALFORMED, SERVER_FAULT].includes(status)) return 'failed';
  if (items.some(({ savedAt }) => savedAt !== items[0]?.savedAt)) return 'rejected';
  if (status === SERVER_FAULT) return 'failed';
  await store.updateInSteps((state) =>
    rejectItems(state, items, { reason: 'invalid', detail: error.message }),
  );
  return 'settled';
}
