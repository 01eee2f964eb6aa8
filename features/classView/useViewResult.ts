import { useEffect, useMemo } from 'react';
import { useCurrentMinute } from '../../hooks/useCurrentMinute';
import { useSteps } from '../../hooks/useSteps';
import { useViewEngine } from '../../hooks/useViewEngine';
import { runInSlices, type Steps } from '../../services/async/steps';
import type { ViewQuery, ViewResult } from '../../services/views';

const IDLE_AFTER_MS = 300;
const SEARCH_PATIENCE_MS = 60;

function* prepareAhead(result: ViewResult): Steps<void> {
  for (const group of result.groups) yield* group.finishSorting();
  yield* result.prepareSearch();
}

/** A long search goes on in slices, and `searchProgress` says how far it is. */
export function useViewResult(
  { properties, objects, view, search, searchesAllProperties }: ViewQuery,
  patienceMs = SEARCH_PATIENCE_MS,
): {
  result: ViewResult;
  searchProgress: number | undefined;
} {
  // Relative dates move on while the screen stays open.
  const now = useCurrentMinute();
  const engine = useViewEngine();
  const { index, slots, filters, rowOrder, groupOrder } = view;
  const { first, finish } = useMemo(() => {
    const query = {
      properties,
      objects,
      view: { index, slots, filters, rowOrder, groupOrder },
      search,
      searchesAllProperties,
      now,
    };
    const soFar = engine.run(query, patienceMs);
    function* finishSearch(): Steps<ViewResult> {
      yield* soFar.unfinishedSearch ?? [];
      return engine.run(query);
    }
    return { first: soFar, finish: soFar.unfinishedSearch && finishSearch };
  }, [
    engine,
    properties,
    objects,
    index,
    slots,
    filters,
    rowOrder,
    groupOrder,
    search,
    searchesAllProperties,
    now,
    patienceMs,
  ]);
  const rest = useSteps(finish);
  const result = (finish && !rest.isWorking && rest.result) || first;

  useEffect(() => {
    const controller = new AbortController();
    // It rejects only when a newer result has cut it short.
    const prepare = (): void => void runInSlices(prepareAhead(result), controller).catch(() => undefined);
    const timer = setTimeout(prepare, IDLE_AFTER_MS);
    return () => {
      clearTimeout(timer);
      controller.abort();
    };
  }, [result]);

  return { result, searchProgress: rest.isWorking ? (rest.progress ?? 0) : undefined };
}
