import { memoize } from '@rowlark/core';
import { useState, useSyncExternalStore } from 'react';
import { useOpenAccount } from '../../../context/account';
import { createListeners, type Listeners } from '../../../services/listeners';
import type { Entry } from './entries';

export interface SharedEntries extends Pick<Listeners, 'subscribe'> {
  /** As they are now, which a key or a save may need before the next render. */
  read(): readonly Entry[];
  write(entries: readonly Entry[]): void;
}

function createSharedEntries(restored: readonly Entry[]): SharedEntries {
  const listeners = createListeners();
  let entries = restored;
  return {
    subscribe: listeners.subscribe,
    read: () => entries,
    write(next) {
      entries = next;
      listeners.notify();
    },
  };
}

const classesOf = memoize((_account: object) => new Map<string, SharedEntries>(), new WeakMap());

/** A class's entries. A save goes on after its table has gone, and the next table has to see how it ends. */
export function useSharedEntries(
  classId: string,
  restore: () => readonly Entry[],
): [readonly Entry[], SharedEntries] {
  const classes = classesOf(useOpenAccount());
  const [shared] = useState(() => {
    const found = classes.get(classId) ?? createSharedEntries(restore());
    classes.set(classId, found);
    return found;
  });
  return [useSyncExternalStore(shared.subscribe, shared.read), shared];
}
