import type { DataObject, ViewSetting } from '@rowlark/core';
import { useEffect, useMemo, useState } from 'react';
import { useLastKnown } from '../../hooks/useLastKnown';
import type { ClassData } from '../../services/store/snapshot';
import { isApplied, withoutFilters, type ViewResult } from '../../services/views';
import type { Search } from './useSearch';
import { useViewResult } from './useViewResult';

const TYPING_PAUSE_MS = 400;
const BACKGROUND_PATIENCE_MS = 8;
const NO_OBJECTS: readonly DataObject[] = [];

export interface SearchResult {
  /** The view with its filters, whatever the search's scope. */
  filtered: ViewResult;
  shown: ViewResult;
  /** How many objects match the search but not the filters. Undefined until they are first counted. */
  filteredOut: number | undefined;
  searchProgress: number | undefined;
}

function useAfterPause(text: string): string {
  const [settled, setSettled] = useState(text);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(text), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [text]);
  return text && settled;
}

/** Runs the view. Where it has filters, the search is run again without them, but only once typing pauses. */
export function useSearchResult(dataClass: ClassData, view: ViewSetting, search: Search): SearchResult {
  const { properties, objects } = dataClass;
  const searchesAllProperties = search.scope !== 'slots';
  const inView = useViewResult({ properties, objects, view, search: search.text, searchesAllProperties });
  const filtered = inView.result;
  const mayHideMatches = search.text !== '' && filtered.conditions.some(isApplied);
  const showsClass = mayHideMatches && search.scope === 'class';

  const afterPause = useAfterPause(search.text);
  const keywords = showsClass || filtered.total.count === 0 ? search.text : afterPause;
  const isWanted = mayHideMatches && keywords !== '';
  const inClass = useViewResult(
    {
      properties,
      objects: isWanted ? objects : NO_OBJECTS,
      view: useMemo(() => withoutFilters(view), [view]),
      search: keywords,
      searchesAllProperties: true,
    },
    showsClass ? undefined : BACKGROUND_PATIENCE_MS,
  );

  const isCounted =
    keywords === search.text && !filtered.unfinishedSearch && !inClass.result.unfinishedSearch;
  const passing = filtered.total.count + (searchesAllProperties ? 0 : filtered.matchesElsewhere);
  const count = !mayHideMatches ? 0 : isCounted ? inClass.result.total.count - passing : undefined;
  // Above a list, the last count stays while the next is worked out, so that the list does not jump.
  const lastCount = useLastKnown(count);
  const { result: shown, searchProgress } = showsClass ? inClass : inView;
  return { filtered, shown, filteredOut: shown.total.count > 0 ? lastCount : count, searchProgress };
}
