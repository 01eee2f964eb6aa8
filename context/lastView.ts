import { VIEW_INDEXES } from '@rowlark/core';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useOpenAccount } from './account';

/** The index of the view that a class shows. It starts as the one that the address names, or else that this device showed last. */
export function useLastView(classId: string): [number, (index: number) => void] {
  const { store } = useOpenAccount();
  const key = `lastView:${classId}`;
  const { view } = useLocalSearchParams<{ view?: string }>();
  const [index, setIndex] = useState<number>(
    () => VIEW_INDEXES.find((known) => known === (view ? Number(view) : store.state.local.get(key))) ?? 0,
  );

  function choose(chosen: number): void {
    setIndex(chosen);
    // With a full disk the view still shows, and is only not remembered.
    store.setLocal(key, chosen).catch(() => undefined);
  }

  return [index, choose];
}
