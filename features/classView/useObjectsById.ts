import type { DataObject } from '@rowlark/core';
import { useMemo } from 'react';

/** For rows that are held back, and have to show their objects' latest values. Empty unless it is needed. */
export function useObjectsById(
  objects: readonly DataObject[],
  isNeeded: boolean,
): ReadonlyMap<string, DataObject> {
  const needed = isNeeded ? objects : undefined;
  return useMemo(() => new Map(needed?.map((object) => [object.id, object])), [needed]);
}
