import { useState } from 'react';

/** The value, or the one before it once it is undefined. It keeps a form open on what a sync has deleted. */
export function useLastKnown<T>(value: T | undefined): T | undefined {
  const [known, setKnown] = useState(value);
  if (value !== undefined && value !== known) setKnown(value);
  return value ?? known;
}
