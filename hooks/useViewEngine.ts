import { useMemo } from 'react';
import { useRegion } from '../context/locale';
import { createViewEngine, type ViewEngine } from '../services/views';

/** An engine keeps its rows' local times, so each time zone gets a new one. */
export function useViewEngine(): ViewEngine {
  const region = useRegion();
  return useMemo(() => createViewEngine(region.locale, region.firstWeekday), [region]);
}
