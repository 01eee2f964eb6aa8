import { MINUTE_MS } from '@rowlark/core';
import { useEffect, useMemo, useState } from 'react';
import { useViewEngine } from '../../hooks/useViewEngine';
import { runInSlices } from '../../services/steps';
import type { ViewQuery, ViewResult } from '../../services/views';

const IDLE_AFTER_MS = 300;

/** Moves relative dates on while the screen stays open. */
function useCurrentMinute(): number {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), MINUTE_MS);
    return () => clearInterval(timer);
  }, []);
  return now;
}

export function useViewResult({
  properties,
  objects,
  view,
  search,
  searchesAllProperties,
}: ViewQuery): ViewResult {
  const now = useCurrentMinute();
  const engine = useViewEngine();
  const { index, slots } = view;
  const result = useMemo(
    () => engine.run({ properties, objects, view: { index, slots }, search, searchesAllProperties, now }),
    [engine, properties, objects, index, slots, search, searchesAllProperties, now],
  );

  useEffect(() => {
    const controller = new AbortController();
    // It rejects only when a newer result has cut it short.
    const prepare = (): void => void runInSlices(result.prepareSearch(), controller).catch(() => undefined);
    const timer = setTimeout(prepare, IDLE_AFTER_MS);
    return () => {
      clearTimeout(timer);
      controller.abort();
    };
  }, [result]);

  return result;
}
