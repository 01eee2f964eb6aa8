import { useEffect, useState } from 'react';
import { nowAndThen, runInSlices, type Steps } from '../services/async/steps';

interface Work<T> {
  /** The latest result. While `isWorking`, it is still that of the work before. */
  result: T | undefined;
  isWorking: boolean;
  /** From 0 to 1, once the work has lasted long enough to be worth showing. */
  progress: number | undefined;
}

/** Does long work without blocking the screen. Another `start`, or unmounting, cancels it. */
export function useSteps<T>(start: (() => Steps<T>) | undefined): Work<T> {
  const [done, setDone] = useState<{ start: typeof start; result: T }>();
  const [progress, setProgress] = useState<number>();

  useEffect(() => {
    if (!start) return undefined;
    const controller = new AbortController();
    const { signal } = controller;
    runInSlices(start(), { signal, onProgress: nowAndThen(setProgress) }).then(
      (result) => {
        setDone({ start, result });
        setProgress(undefined);
      },
      (error: unknown) => {
        // Thrown from an update, it reaches the error boundary.
        if (!signal.aborted)
          setDone(() => {
            throw error;
          });
      },
    );
    return () => controller.abort();
  }, [start]);

  const isWorking = start !== undefined && done?.start !== start;
  return { result: done?.result, isWorking, progress: isWorking ? progress : undefined };
}
