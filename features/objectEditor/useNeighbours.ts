import { router, useLocalSearchParams } from 'expo-router';
import { useMemo } from 'react';
import { useOpeningList } from '../../context/openingList';
import type { ClassData } from '../../services/store/snapshot';

export interface Neighbours {
  /** Counted from 0. */
  position: number;
  count: number;
  /** Each is undefined at its end of the list. */
  showPrevious: (() => void) | undefined;
  showNext: (() => void) | undefined;
}

/** The object's place in the list that it was opened from. That order stays, so that an edit does not move it. */
export function useNeighbours({ objects }: ClassData): Neighbours | undefined {
  const { objectId, row } = useLocalSearchParams<{ objectId?: string; row?: string }>();
  const list = useOpeningList(objectId);
  const liveIds = useMemo(() => new Set(list && objects.map(({ id }) => id)), [list, objects]);
  if (!list || list.count < 2) return undefined;
  const { count, idAt } = list;
  const position = Number(row ?? list.position);

  function stepBy(step: number): (() => void) | undefined {
    let next = position + step;
    for (let id = idAt(next); id !== undefined; id = idAt((next += step)))
      if (liveIds.has(id)) return () => router.setParams({ objectId: id, row: next });
    return undefined;
  }

  return { position, count, showPrevious: stepBy(-1), showNext: stepBy(1) };
}
