import type { Backend } from '../backend/backend';
import type { AccountStore } from '../store/accountStore';
import { sendableItems } from '../store/outbox';
import type { OutboxItem } from '../store/types';
import { sendItems, type Delivery } from './sendItems';
import { savesForOnePush, throughSaveOf } from './transmit';

/** Sends what is in the outbox now, and resolves with the item at which it failed, if it did. */
export async function pushOutbox(
  store: AccountStore,
  backend: Backend,
  onPartSent: () => void,
): Promise<OutboxItem | undefined> {
  const { underWay } = store;
  // After a failed push, only one save goes at a time. Items that were tried can no longer be folded, and the outbox
  // would grow for as long as the server is away.
  let goesOneByOne = underWay.size > 0;
  let wasRejected = false;
  let wasRestamped = false;
  for (let itemsLeft = sendableItems(store.state).length; itemsLeft > 0;) {
    let items: OutboxItem[] = [];
    // Picked within the store's queue of writes, since a save that is being committed may be folding these very
    // items.
    await store.update((state) => {
      const sendable = sendableItems(state);
      items = goesOneByOne && sendable[0] ? throughSaveOf(sendable, sendable[0]) : savesForOnePush(sendable);
      for (const item of items) underWay.add(item);
      return undefined;
    });
    if (items.length === 0) break;

    const delivery = await sendItems(store, backend, items, onPartSent).catch((): Delivery => 'failed');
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
