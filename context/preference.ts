import { useCallback, useState } from 'react';
import { useServices } from './services';

/** One of `choices`, remembered on this device. It starts as the first. */
export function usePreference<T extends string>(
  key: string,
  choices: readonly [T, ...T[]],
): [T, (choice: T) => void] {
  const { preferences } = useServices();
  const [choice, setChoice] = useState(
    () => choices.find((known) => known === preferences.get(key)) ?? choices[0],
  );
  const choose = useCallback(
    (chosen: T) => {
      preferences.set(key, chosen);
      setChoice(chosen);
    },
    [key, preferences],
  );
  return [choice, choose];
}
