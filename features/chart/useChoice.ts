import { useState } from 'react';

interface Choice<T> {
  chosen: T | undefined;
  /** Choosing the chosen item again lets it go. */
  toggle(item: T | undefined): void;
  step(by: 1 | -1): void;
}

/** Which mark was tapped. It is kept by id, so that it stays chosen while the data changes. */
export function useChoice<T>(items: readonly T[], idOf: (item: T) => string): Choice<T> {
  const [id, setId] = useState<string>();
  const position = id === undefined ? -1 : items.findIndex((item) => idOf(item) === id);
  const chosen = items[position];
  const choose = (item: T | undefined): void => setId(item && idOf(item));

  /** Goes round at both ends. */
  function step(by: 1 | -1): void {
    const next = position + by;
    choose(next < 0 ? items.at(-1) : (items[next] ?? items[0]));
  }

  return { chosen, step, toggle: (item) => choose(item === chosen ? undefined : item) };
}
