import { useCallback } from 'react';
import { nowAndThen, type Progress } from '../services/steps';
import { useFeedback } from './feedback';

type Track = <T>(label: string, work: (onProgress: Progress) => Promise<T>) => Promise<T>;

/** Shows a bar over the screen for work that takes a while, until it ends or reports that all is done. */
export function useProgress(): Track {
  const { showProgress } = useFeedback();
  return useCallback(
    (label, work) => {
      const show = nowAndThen((fraction) => showProgress({ label, fraction }));
      const hide = (): void => showProgress(undefined);
      return work((done) => (done < 1 ? show(done) : hide())).finally(hide);
    },
    [showProgress],
  );
}
