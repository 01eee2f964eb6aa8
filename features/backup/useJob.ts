import { useEffect, useRef, useState } from 'react';
import { useSoleMutation } from '../../context/soleMutation';
import { nowAndThen, type SliceOptions } from '../../services/async/steps';

export interface Job<Result> {
  start(): void;
  cancel(): void;
  isRunning: boolean;
  percent: number;
  result: Result | undefined;
  error: Error | null;
}

/** Long work that a person starts. Leaving the screen cancels it, and cancelled work has no result and no error. */
export function useJob<Result>(work: (options: SliceOptions) => Promise<Result>): Job<Result> {
  const controller = useRef<AbortController>(undefined);
  const [percent, setPercent] = useState(0);
  useEffect(() => () => controller.current?.abort(), []);

  const { mutate, isPending, data, error } = useSoleMutation({
    mutationFn() {
      const { signal } = (controller.current = new AbortController());
      setPercent(0);
      const onProgress = nowAndThen((done) => setPercent(Math.floor(done * 100)));
      return work({ signal, onProgress }).catch((thrown: unknown) =>
        signal.aborted ? undefined : Promise.reject(thrown),
      );
    },
  });

  return {
    start: () => mutate(),
    cancel: () => controller.current?.abort(),
    isRunning: isPending,
    percent,
    result: data,
    error,
  };
}
