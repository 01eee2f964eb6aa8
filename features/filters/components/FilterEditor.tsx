import type { ReactNode } from 'react';
import {
  changeFilter,
  placeAfterChange,
  removeFilter,
  type FilterCondition,
  type FilterPlace,
} from '../../../services/views';
import type { ViewDraft } from '../useViewDraft';
import { ConditionEditor } from './ConditionEditor';

interface Props {
  draft: ViewDraft;
  condition: FilterCondition;
  number: number;
  namesProperty?: boolean;
  /** Told where the filter is after each change, and nothing once it is removed. */
  onMove?(place?: FilterPlace): void;
}

export function FilterEditor({ draft, condition, onMove, ...naming }: Props): ReactNode {
  const { dataClass, view, conditions, change } = draft;
  const { place } = condition;
  return (
    <ConditionEditor
      {...naming}
      kind="filter"
      condition={condition}
      objects={dataClass.objects}
      others={conditions.filter((other) => other !== condition)}
      onChange={(filter) => {
        change(changeFilter(view, place, filter));
        onMove?.(placeAfterChange(place, filter));
      }}
      onRemove={() => {
        change(removeFilter(view, place));
        onMove?.();
      }}
    />
  );
}
