import { useSyncExternalStore } from 'react';
import { useAccountMemory } from '../../../context/accountMemory';
import { createListeners, type Listeners } from '../../../services/async/listeners';
import type { Entry } from './entries';

export interface SharedEntries extends Pick<Listeners, 'subscribe'> {
  /** As they are now, which a key or a save may need before the next render. */
  read(): readonly Entry[];
  write(entries: readonly Entry[]): void;
  /** One save at a time, so that the draft of what is typed meanwhile never waits behind more than one. */
  inTurn(save: () => Promise<boolean>): Promise<boolean>;
}

function createSharedEntries(restored: readonly Entry[]): SharedEntries {
  const listeners = createListeners();
  let entries = restored;
  let lastSave = Promise.resolve(true);
  return {
    subscribe: listeners.subscribe,
    read: () => entries,
    write(next) {
      entries = next;
      listeners.notify();
    },
    inTurn: (save) => (lastSave = lastSave.then(save, save)),
  };
}

/** A class's entries. A save goes on after its table has gone, and the next table has to see how it ends. */
export function useSharedEntries(
  classId: string,
  restore: () => readonly Entry[],
): [readonly Entry[], SharedEntries] {
  const shared = useAccountMemory(`table entries ${classId}`, () => createSharedEntries(restore()));
  return [useSyncExternalStore(shared.subscribe, shared.read), shared];
}
