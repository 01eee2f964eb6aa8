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
