import { memoize, type Property } from '@rowlark/core';
import { filledColumns, type Column, type Columns, type ViewResult } from '../../services/views';

/** What a row or a tile needs of its view's result. */
export type RowPlan = Pick<ViewResult, 'columns' | 'highlightOf'>;

/** A week or a quarter says less than a precision does. */
const detailOf = ({ grain }: Column): number => (grain.period ? -1 : (grain.precision ?? Infinity));

/** Slots 1 to 4 with each property once: in its first place, as the slot that says most about it shows it. */
export const shownColumns = memoize((columns: Columns): readonly Column[] => {
  const byProperty = new Map<Property, Column>();
  for (const column of filledColumns(columns.slice(1))) {
    const earlier = byProperty.get(column.property);
    if (!earlier || detailOf(column) > detailOf(earlier)) byProperty.set(column.property, column);
  }
  return [...byProperty.values()];
}, new WeakMap());

export const isPicture = ({ family }: Column): boolean => family === 'media';
