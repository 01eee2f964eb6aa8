import type { Group } from '../../../services/views';
import { layOutList, rowOf, type ListItem, type ListLines } from '../listModel';

const NOTHING: ReadonlySet<string> = new Set();

/** The table's lines, without the rows of deleted objects. `foldedIds` is undefined for a view that has no groups. */
export function layOutTable(
  groups: readonly Group[],
  foldedIds: ReadonlySet<string> | undefined,
  deletedIds: ReadonlySet<string>,
): ListLines {
  function isListed(item: ListItem): boolean {
    if (item.kind === 'header') return foldedIds !== undefined;
    // Asking for a row sorts its group.
    return item.kind === 'intro' || deletedIds.size === 0 || !deletedIds.has(rowOf(item).object.id);
  }
  const items = layOutList(groups, foldedIds ?? NOTHING).items.filter(isListed);
  return { items, headerIndices: items.flatMap(({ kind }, index) => (kind === 'header' ? index : [])) };
}
