import { isDeepEqual, type ViewSetting } from '@rowlark/core';
import { useMemo, useState } from 'react';
import { useCurrentMinute } from '../../hooks/useCurrentMinute';
import { useFormatter } from '../../hooks/useFormatter';
import type { ClassData } from '../../services/store/snapshot';
import {
  createPlanner,
  filterEditBetween,
  withoutBlanks,
  type FilterCondition,
  type Filtered,
  type Moment,
} from '../../services/views';

/** A view as a sheet edits it, with the conditions that still lack their operand. */
export interface ViewDraft {
  dataClass: ClassData;
  view: ViewSetting;
  conditions: readonly FilterCondition[];
  moment: Moment;
  change(patch: Partial<ViewSetting>): void;
}

/** Saves each change at once. Blank conditions are left out, and so go when the sheet closes. */
export function useViewDraft(
  dataClass: ClassData,
  saved: ViewSetting,
  save: (patch: Partial<ViewSetting>) => void,
): ViewDraft {
  const formatter = useFormatter();
  const now = useCurrentMinute();
  const planOf = useMemo(() => createPlanner(formatter), [formatter]);
  const [draft, setDraft] = useState<Filtered>();
  // A change from elsewhere, or a save that failed, takes the draft's place.
  const view = useMemo(
    () => (draft && isDeepEqual(withoutBlanks(draft), withoutBlanks(saved)) ? { ...saved, ...draft } : saved),
    [draft, saved],
  );

  function change({ slots = view.slots, filters = view.filters, ...others }: Partial<ViewSetting>): void {
    setDraft({ slots, filters });
    const patch = {
      ...others,
      ...filterEditBetween(withoutBlanks(saved), withoutBlanks({ slots, filters })),
    };
    if (Object.keys(patch).length > 0) save(patch);
  }

  const { conditions } = planOf(view, dataClass.properties, now);
  return { dataClass, view, conditions, moment: { now, formatter }, change };
}
