import type { DataObject } from '@rowlark/core';
import { useEffect, useMemo, useState } from 'react';
import type { Group } from '../../../services/views';
import type { LayoutProps } from '../layoutProps';
import { useObjectsById } from '../useObjectsById';
import { HOLD_MS } from '../useSteadyResult';

interface HeldGroups {
  groups: readonly Group[];
  /** Of the objects that the groups still hold, though they have been deleted. */
  deletedIds: ReadonlySet<string>;
  latestOf: LayoutProps['latestOf'];
  hold(): void;
}

const NONE: ReadonlySet<string> = new Set();

/** An empty result is always the same set, so that a save does not lay the table out again. */
function missingFrom(
  objects: ReadonlyMap<string, DataObject>,
  groups: readonly Group[],
): ReadonlySet<string> {
  const missing = groups.flatMap(({ members }) => members.filter(({ object }) => !objects.has(object.id)));
  return missing.length === 0 ? NONE : new Set(missing.map(({ object }) => object.id));
}

/**
 * After `hold`, the rows keep their places until a moment after the editing has ended, whatever the edits do to the
 * filters and the order. Their values are always the latest. Another search or other settings end the hold.
 */
export function useHeldGroups(props: LayoutProps, isEditing: boolean): HeldGroups {
  const { dataClass, result, scrolling } = props;
  const scope = scrolling.query;
  const [held, setHeld] = useState<{ groups: readonly Group[]; scope: string }>();
  if (held && held.scope !== scope) setHeld(undefined);
  const groups = held?.groups ?? result.groups;

  useEffect(() => {
    if (!held || isEditing) return undefined;
    const timer = setTimeout(() => setHeld(undefined), HOLD_MS);
    return () => clearTimeout(timer);
  }, [held, isEditing]);

  const isBehind = groups !== result.groups;
  const latestObjects = useObjectsById(dataClass.objects, isBehind);
  const deletedIds = useMemo(
    () => (isBehind ? missingFrom(latestObjects, groups) : NONE),
    [groups, isBehind, latestObjects],
  );
  return {
    groups,
    deletedIds,
    latestOf: (object) => latestObjects.get(object.id) ?? props.latestOf(object),
    hold: () => setHeld({ groups, scope }),
  };
}
