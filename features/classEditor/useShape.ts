import { useDeferredValue, useMemo } from 'react';
import type { PropertySettings } from '../../services/classes';

/**
 * The settings that bear on values. What goes through every object depends on this, which outlasts a change of the
 * default or the rules, and lets a typed unit show first.
 */
export function useShape<S extends PropertySettings | undefined>(settings: S): S {
  const text = settings && JSON.stringify({ ...settings, default: null, required: null, isTitle: null });
  return useDeferredValue(useMemo(() => (text && JSON.parse(text)) as S, [text]));
}
