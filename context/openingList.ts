import { useCallback, useEffect, useState } from 'react';
import type { OpenAccount } from '../services/session/openAccount';
import { useOpenAccount } from './account';

/** The rows of a view at the moment that one of them was tapped. */
export interface OpeningList {
  count: number;
  /** Of the tapped row. */
  position: number;
  /** Undefined past either end. */
  idAt(position: number): string | undefined;
}

// An address has no room for a list, and working it out again would sort the whole class for each object that opens.
const latestLists = new WeakMap<OpenAccount, OpeningList>();

/** Call its result just before opening an object from a list. */
export function useListHandover(): (list: OpeningList) => void {
  const account = useOpenAccount();
  return useCallback((list) => void latestLists.set(account, list), [account]);
}

/** The list from which the caller's first object was opened, if it was opened from one. */
export function useOpeningList(objectId: string | undefined): OpeningList | undefined {
  const account = useOpenAccount();
  useEffect(() => void latestLists.delete(account), [account]);
  return useState(() => {
    const list = latestLists.get(account);
    return objectId && list?.idAt(list.position) === objectId ? list : undefined;
  })[0];
}
