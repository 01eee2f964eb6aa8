import { toggled, type ViewSetting } from '@rowlark/core';
import { useMemo, useState } from 'react';
import type { Group } from '../../services/views';
import { groupId } from './listModel';

export interface Folds {
  ids: ReadonlySet<string>;
  /** Folds the groups, or unfolds them if all are folded. */
  toggle(groups: readonly Group[]): void;
}

/** Each view and grouping has its own folds. So has a search, whose matches should not start out hidden. */
export function useFolds({ index, slots: [group] }: ViewSetting, search: string): Folds {
  const [byScope, setByScope] = useState<Record<string, ReadonlySet<string>>>({});
  const scope = [index, group.propertyId, group.precision, group.period, search].join();
  return useMemo(() => {
    const ids = byScope[scope] ?? new Set();
    return {
      ids,
      toggle: (groups) => setByScope({ ...byScope, [scope]: toggled(ids, groups.map(groupId)) }),
    };
  }, [byScope, scope]);
}
