import { useDeferredValue, useState } from 'react';

export interface Search {
  typed: string;
  /** The field takes every keystroke at once, and this follows as fast as the list can. */
  text: string;
  coversAllProperties: boolean;
  change(typed: string): void;
  setCoversAllProperties(coversAll: boolean): void;
}

export function useSearch(): Search {
  const [typed, setTyped] = useState('');
  const [coversAllProperties, setCoversAllProperties] = useState(false);
  const text = useDeferredValue(typed).trim();

  function change(next: string): void {
    setTyped(next);
    if (next === '') setCoversAllProperties(false);
  }

  return { typed, text, coversAllProperties, change, setCoversAllProperties };
}
