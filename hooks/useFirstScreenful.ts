import { useDeferredValue } from 'react';

const SCREENFUL = 14;

/** Opens a long form at once: the rows past its first screen are rendered in the background. */
export function useFirstScreenful<Row>(rows: readonly Row[]): readonly Row[] {
  return useDeferredValue(true, false) ? rows : rows.slice(0, SCREENFUL);
}
