import type { Presence } from '@rowlark/core';
import { useMemo, useState } from 'react';
import type { NotSavedEntry } from '../services/store/types';
import { withHeldChanges, type HeldOverlay } from '../services/store/withHeldChanges';
import { useOpenAccount, useSnapshot } from './account';

export interface FileContent extends HeldOverlay {
  includesHeld: boolean;
  setIncludesHeld(isOn: boolean): void;
}

/** All classes as an export or a backup holds them. With `classId`, the entries are those of that class alone. */
export function useFileContent(classId: string | undefined): FileContent {
  const { store } = useOpenAccount();
  const snapshot = useSnapshot((whole) => whole);
  const [includesHeld, setIncludesHeld] = useState(true);
  const overlay = useMemo(() => withHeldChanges(store.state, snapshot.classes), [store, snapshot]);
  const isWanted = (entry: NotSavedEntry): boolean => classId === undefined || entry.classId === classId;
  return {
    classes: includesHeld ? overlay.classes : snapshot.classes,
    included: overlay.included.filter(isWanted),
    leftOut: overlay.leftOut.filter(isWanted),
    includesHeld,
    setIncludesHeld,
  };
}

/** Undefined for a class that the account has never had, or has forgotten. */
export function useClassPresence(classId: string): Presence | undefined {
  const { store } = useOpenAccount();
  return useSnapshot(() => store.state.visible.classes.get(classId))?.presence;
}
