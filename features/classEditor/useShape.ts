import { useDeferredValue, useMemo } from 'react';
import type { PropertySettings } from '../../services/classes';

/**
 * Only the settings that bear on stored values, for calculations that go through every object. They keep their identity
 * when the default, Required or the title changes, and are deferred so that typing a unit stays quick.
 */
export function useShape<S extends PropertySettings | undefined>(settings: S): S {
  const text = settings && JSON.stringify({ ...settings, default: null, required: null, isTitle: null });
  return useDeferredValue(useMemo(() => (text && JSON.parse(text)) as S, [text]));
}
