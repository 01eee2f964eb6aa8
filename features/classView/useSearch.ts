import { useDeferredValue, useState } from 'react';

/** Each takes in the one before: the view's slots, all properties of its objects, and what its filters hide. */
export type SearchScope = 'slots' | 'properties' | 'class';

export interface Search {
  typed: string;
  /** The field takes every keystroke at once, and this follows as fast as the list can. */
  text: string;
  scope: SearchScope;
  change(typed: string): void;
  setScope(scope: SearchScope): void;
}

export function useSearch(): Search {
  const [typed, setTyped] = useState('');
  const [scope, setScope] = useState<SearchScope>('slots');
  const text = useDeferredValue(typed).trim();

  function change(next: string): void {
    setTyped(next);
    if (next.trim() === '') setScope('slots');
  }

  return { typed, text, scope, change, setScope };
}
