import { useMemo } from 'react';
import { useSteps } from '../../hooks/useSteps';
import { runFor, type Steps } from '../../services/async/steps';

const PATIENCE_MS = 40;

/** Long work goes on in slices. Meanwhile there is nothing to export, and `progress` says how far it is. */
export function usePrepared<T>(start: (() => Steps<T>) | undefined): {
  prepared: T | undefined;
  progress: number;
} {
  const atOnce = useMemo(() => start && runFor(start(), PATIENCE_MS), [start]);
  const { result, isWorking, progress = 0 } = useSteps(atOnce ? undefined : start);
  return { prepared: !start || isWorking ? undefined : (atOnce ?? result), progress };
}
