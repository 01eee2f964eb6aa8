import { useMemo } from 'react';
import { useSteps } from './useSteps';
import { runFor, type Steps } from '../services/async/steps';

const PATIENCE_MS = 40;

/** Quick work is done at once, and long work in slices. Meanwhile nothing is `prepared`, and `progress` says how far it is. */
export function usePrepared<T>(start: (() => Steps<T>) | undefined): {
  prepared: T | undefined;
  progress: number;
} {
  const atOnce = useMemo(() => start && runFor(start(), PATIENCE_MS), [start]);
  const { result, isWorking, progress = 0 } = useSteps(atOnce ? undefined : start);
  return { prepared: !start || isWorking ? undefined : (atOnce ?? result), progress };
}
