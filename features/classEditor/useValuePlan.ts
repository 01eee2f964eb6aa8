import type { Property } from '@rowlark/core';
import { useMemo } from 'react';
import { useSnapshot } from '../../context/account';
import { useNotation } from '../../hooks/useNotation';
import {
  createLinkTargets,
  everyObjectOf,
  isReshaped,
  planValues,
  type PropertySettings,
  type Surroundings,
  type ValuePlan,
} from '../../services/classes';

export function useSurroundings(): Surroundings {
  const notation = useNotation();
  const classes = useSnapshot((snapshot) => snapshot.classes);
  const room = useSnapshot(({ cap, usedObjects }) => Math.max(cap - usedObjects, 0));
  return useMemo(() => ({ notation, classes, room }), [classes, notation, room]);
}

/** What Save would do to a property's values. Undefined while it has its saved shape. */
export function useValuePlan(
  saved: Property | undefined,
  settings: PropertySettings,
  title: PropertySettings | undefined,
): ValuePlan | undefined {
  const surroundings = useSurroundings();
  return useMemo(() => {
    const dataClass = surroundings.classes.find(({ id }) => id === saved?.classId);
    if (!saved || !dataClass || !isReshaped(saved, settings)) return undefined;
    const targets = createLinkTargets(dataClass, title, surroundings);
    return planValues(everyObjectOf(dataClass), saved, settings, targets, surroundings.notation);
  }, [saved, settings, surroundings, title]);
}
