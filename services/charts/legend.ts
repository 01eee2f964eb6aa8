import { sort } from 'd3-array';

/** More colours than this cannot be told apart. */
export const MAX_COLORS = 12;
const COLORS_IN_A_CROWD = 8;

export interface LegendEntry<T> {
  id: string;
  /** Undefined for the entry that stands for all the lesser items. */
  item?: T;
  members: readonly T[];
}

/** An entry for each item. Of too many, the weightiest keep theirs and the others share a last one. */
export function legendOf<T extends { id: string }>(
  items: readonly T[],
  weightOf: (item: T) => number,
): LegendEntry<T>[] {
  const entryOf = (item: T): LegendEntry<T> => ({ id: item.id, item, members: [item] });
  if (items.length <= MAX_COLORS) return items.map(entryOf);
  const leading = new Set(sort(items, (item) => -weightOf(item)).slice(0, COLORS_IN_A_CROWD));
  return [
    ...items.filter((item) => leading.has(item)).map(entryOf),
    { id: 'others', members: items.filter((item) => !leading.has(item)) },
  ];
}
