import type { Property } from '@rowlark/core';
import { useMemo } from 'react';
import { useSnapshot } from '../../context/account';
import { useLastKnown } from '../../hooks/useLastKnown';
import { useNotation } from '../../hooks/useNotation';
import { usePrepared } from '../../hooks/usePrepared';
import {
  createLinkTargets,
  everyObjectOf,
  isReshaped,
  planValues,
  type PropertySettings,
  type Surroundings,
  type ValuePlan,
} from '../../services/classes';
import { useShape } from './useShape';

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
  const shape = useShape(settings);
  const titleShape = useShape(title);
  const start = useMemo(() => {
    const dataClass = surroundings.classes.find(({ id }) => id === saved?.classId);
    if (!saved || !dataClass || !isReshaped(saved, shape)) return undefined;
    return () => {
      const targets = createLinkTargets(dataClass, titleShape, surroundings);
      return planValues(everyObjectOf(dataClass), saved, shape, targets, surroundings.notation);
    };
  }, [saved, shape, surroundings, titleShape]);
  // The last plan stays while the next is worked out, so that its switches stay under the thumb.
  const plan = useLastKnown(usePrepared(start).prepared);
  return start && plan;
}
