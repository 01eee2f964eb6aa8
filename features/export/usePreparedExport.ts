import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useSteps } from '../../hooks/useSteps';
import { useViewEngine } from '../../hooks/useViewEngine';
import { runFor, type Steps } from '../../services/steps';
import type { ViewQuery } from '../../services/views';
import { prepareExport, type ExportChoices, type PreparedExport } from './exportModel';

const PATIENCE_MS = 40;

/** A long search goes on in slices. Meanwhile there is nothing to export, and `progress` says how far it is. */
export function usePreparedExport(
  { properties, objects, view, search, searchesAllProperties }: ViewQuery,
  { kind, isEverything }: ExportChoices,
): { prepared: PreparedExport | undefined; progress: number } {
  const { t } = useTranslation();
  const engine = useViewEngine();
  const { atOnce, start } = useMemo(() => {
    const query = { properties, objects, view, search, searchesAllProperties };
    const prepare = (): Steps<PreparedExport> => prepareExport(engine, query, { kind, isEverything }, t);
    return { atOnce: runFor(prepare(), PATIENCE_MS), start: prepare };
  }, [engine, properties, objects, view, search, searchesAllProperties, kind, isEverything, t]);
  const { result, isWorking, progress = 0 } = useSteps(atOnce ? undefined : start);
  return { prepared: isWorking ? undefined : (atOnce ?? result), progress };
}
