import { useCallback, useEffect, useLayoutEffect, useMemo, useRef, useState } from 'react';
import type { ViewResult } from '../../services/views';
import { placesOf } from './listModel';

export const HOLD_MS = 1_500;

interface Shown {
  result: ViewResult;
  listKey: string;
}

/**
 * A change in a row can filter it out or sort it elsewhere, and the next quick tap would then change the object that
 * slid into its place. So after `hold`, a result that moves this object waits until the taps have ended.
 * Another `listKey` ends the wait.
 */
export function useSteadyResult(
  latest: ViewResult,
  listKey: string,
): { result: ViewResult; hold(objectId: string): void } {
  const [held, setHeld] = useState<Shown & { objectId: string }>();
  const result = useMemo(() => {
    if (held?.listKey !== listKey) return latest;
    const placesIn = ({ groups }: ViewResult): string => placesOf(groups, held.objectId).join();
    return placesIn(held.result) === placesIn(latest) ? latest : held.result;
  }, [held, latest, listKey]);

  const shown = useRef<Shown>({ result, listKey });
  useLayoutEffect(() => {
    shown.current = { result, listKey };
  }, [result, listKey]);

  useEffect(() => {
    if (!held) return undefined;
    const timer = setTimeout(() => setHeld(undefined), HOLD_MS);
    return () => clearTimeout(timer);
  }, [held]);

  return { result, hold: useCallback((objectId) => setHeld({ ...shown.current, objectId }), []) };
}
