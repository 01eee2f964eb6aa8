import type { Key } from '@rowlark/core';
import type { Group } from '../../../services/views';
import { rowOf, type ListItem } from '../listModel';

/** A cell by what it holds and not by where it is, so that no change of order points it at another object. */
export interface Cell {
  objectId: string;
  propertyId: string;
}

export interface Cursor extends Cell {
  /** An object with several tags is listed in several groups. */
  groupKey?: Key | null;
}

export type Move = 'up' | 'down' | 'left' | 'right';

export function isSameCell(a: Cell, b: Cell): boolean {
  return a.objectId === b.objectId && a.propertyId === b.propertyId;
}

/** Where the cursor's row is among the items, or -1. Only the group that holds it is sorted. */
export function indexOfCursor(items: readonly ListItem[], groups: readonly Group[], cursor: Cursor): number {
  const holding = groups.filter(({ members }) => members.some(({ object }) => object.id === cursor.objectId));
  const group = holding.find(({ key }) => key === cursor.groupKey) ?? holding[0];
  return items.findIndex(
    (item) => item.kind === 'row' && item.group === group && rowOf(item).object.id === cursor.objectId,
  );
}

/** The nearest row after or before an index, past any group's header. */
export function cellBeyond(
  items: readonly ListItem[],
  index: number,
  step: 1 | -1,
  propertyId: string,
): Cursor | undefined {
  for (let next = index + step; next >= 0 && next < items.length; next += step) {
    const item = items[next];
    if (item?.kind === 'row')
      return { objectId: rowOf(item).object.id, propertyId, groupKey: item.group.key };
  }
  return undefined;
}

/** Undefined at the table's edge, and up or down from a row that is not listed. */
export function neighbourOf(
  cursor: Cursor,
  index: number,
  move: Move,
  { items, propertyIds }: { items: readonly ListItem[]; propertyIds: readonly string[] },
): Cursor | undefined {
  const step = move === 'down' || move === 'right' ? 1 : -1;
  if (move === 'up' || move === 'down')
    return index < 0 ? undefined : cellBeyond(items, index, step, cursor.propertyId);
  const propertyId = propertyIds[propertyIds.indexOf(cursor.propertyId) + step];
  return propertyId === undefined ? undefined : { ...cursor, propertyId };
}
