import { useCallback, useEffect, useRef } from 'react';
import { nowAndThen, throwIfCancelled, type Progress } from '../services/async/steps';
import { useFeedback } from './feedback';

type Track = <T>(
  label: string,
  work: (onProgress: Progress) => Promise<T>,
  onCancel?: () => void,
) => Promise<T>;

/** Shows a bar over the screen for work that takes a while, until it ends or reports that all is done. */
export function useProgress(): Track {
  const { showProgress } = useFeedback();
  return useCallback(
    (label, work, onCancel) => {
      const show = nowAndThen((fraction) => showProgress({ label, fraction, onCancel }));
      const hide = (): void => showProgress(undefined);
      return work((done) => (done < 1 ? show(done) : hide())).finally(hide);
    },
    [showProgress],
  );
}

/** Its `onProgress` throws once the work is cancelled, which ends it at its next step. */
export type CancellableWork<T> = (onProgress: Progress, signal: AbortSignal) => Promise<T>;

/** The same bar with Cancel. Leaving the screen cancels too. Cancelled work gives undefined. */
export function useCancellableProgress(): <T>(
  label: string,
  work: CancellableWork<T>,
) => Promise<T | undefined> {
  const track = useProgress();
  const running = useRef<AbortController>(undefined);
  useEffect(() => () => running.current?.abort(), []);
  return (label, work) => {
    const controller = (running.current = new AbortController());
    const { signal } = controller;
    const tracked = track(
      label,
      (show) =>
        work((done) => {
          throwIfCancelled(signal);
          show(done);
        }, signal),
      () => controller.abort(),
    );
    return tracked.catch((error: unknown) => (signal.aborted ? undefined : Promise.reject(error)));
  };
}
