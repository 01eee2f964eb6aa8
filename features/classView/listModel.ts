import { sumOf, type Key, type ViewSetting } from '@rowlark/core';
import type { TFunction } from 'i18next';
import type { OpeningList } from '../../context/openingList';
import {
  aggregateLabel,
  filledColumns,
  formatAggregate,
  type Columns,
  type Figure,
  type Group,
  type Row,
  type Summary,
  type ViewResult,
} from '../../services/views';

export type ListItem =
  | { kind: 'intro' }
  | { kind: 'header'; group: Group; isFolded: boolean }
  /** It names its row by position, so that a group is sorted only when it comes on screen. */
  | { kind: 'row'; group: Group; position: number };

/** Equal for two views that list the same objects in the same places. */
export function arrangementOf(view: ViewSetting): string {
  const { id, displayMode, layout, slots, filters, rowOrder, groupOrder } = view;
  const bySlots = slots.map((slot) => [
    slot.propertyId,
    slot.filters,
    slot.sort,
    slot.precision,
    slot.period,
  ]);
  return JSON.stringify([id, displayMode, layout, bySlots, filters, rowOrder, groupOrder]);
}

export interface ListLines {
  items: readonly ListItem[];
  headerIndices: number[];
}

export function groupId({ key }: Group): string {
  return JSON.stringify([key]);
}

export function layOutList(
  groups: readonly Group[],
  foldedIds: ReadonlySet<string>,
  objectsPerLine = 1,
): ListLines {
  const items: ListItem[] = [{ kind: 'intro' }];
  const headerIndices: number[] = [];
  for (const group of groups) {
    const isFolded = foldedIds.has(groupId(group));
    headerIndices.push(items.length);
    items.push({ kind: 'header', group, isFolded });
    const rowCount = isFolded ? 0 : group.count;
    for (let position = 0; position < rowCount; position += objectsPerLine)
      items.push({ kind: 'row', group, position });
  }
  return { items, headerIndices };
}

export function rowOf({ group, position }: ListItem & { kind: 'row' }): Row {
  return group.rowAt(position) as Row;
}

export function itemKey(item: ListItem): string {
  // An object with several tags is listed in several groups.
  if (item.kind === 'row') return groupId(item.group) + rowOf(item).object.id;
  return item.kind === 'header' ? groupId(item.group) : '[]';
}

/** For groups that overlap, as tags do. An object counts in the opened group, or else in the first that holds it. */
function listEachOnce(groups: readonly Group[], groupKey: Key | null, row: Row): OpeningList {
  const opened = new Set(groups.find(({ key }) => key === groupKey)?.members);
  const kept = groups.flatMap(({ key, rows }) =>
    key === groupKey ? rows : rows.filter((one) => !opened.has(one)),
  );
  const rows = [...new Set(kept)];
  return { count: rows.length, position: rows.indexOf(row), idAt: (wanted) => rows[wanted]?.object.id };
}

/** All objects as one list. A group is still sorted only when one of its rows is asked for. */
export function listAround(
  { groups, total }: Pick<ViewResult, 'groups' | 'total'>,
  groupKey: Key | null,
  row: Row,
): OpeningList {
  if (sumOf(groups, ({ count }) => count) > total.count) return listEachOnce(groups, groupKey, row);
  let count = 0;
  let position = -1;
  const parts = groups.map((group) => {
    const start = count;
    count += group.count;
    if (group.key === groupKey) position = start + group.rows.indexOf(row);
    return { group, start };
  });
  function idAt(wanted: number): string | undefined {
    const part = parts.findLast(({ start }) => start <= wanted);
    return part?.group.rows[wanted - part.start]?.object.id;
  }
  return { count, position, idAt };
}

/** Where an object is listed, counting headers and rows. Only the groups that hold it are sorted. */
export function placesOf(groups: readonly Group[], objectId: string): number[] {
  const isWanted = ({ object }: Row): boolean => object.id === objectId;
  let end = 0;
  return groups.flatMap((group) => {
    end += 1 + group.count;
    return group.members.some(isWanted) ? end - group.count + group.rows.findIndex(isWanted) : [];
  });
}

/** How many of these objects are listed only in folded groups. */
export function countFolded(
  groups: readonly Group[],
  foldedIds: ReadonlySet<string>,
  objectIds: ReadonlySet<string>,
): number {
  if (foldedIds.size === 0) return 0;
  const unseen = new Set(objectIds);
  for (const group of groups)
    if (!foldedIds.has(groupId(group))) for (const { object } of group.members) unseen.delete(object.id);
  return unseen.size;
}

const CAPTION_LENGTH = 22;

/** For a row, where a long name would be repeated down the list and crowd out the values. */
export function withShortCaption(figure: Figure): Figure {
  if (!figure.caption || figure.caption.length <= CAPTION_LENGTH) return figure;
  // Both ends stay, since names often differ only in a unit or a last word.
  return { ...figure, caption: figure.caption.replace(/ .+ /, ' … ') };
}

/** An aggregate of no values is left out. */
export function aggregateFigures({ aggregates }: Summary, columns: Columns, t: TFunction): Figure[] {
  return filledColumns(columns).flatMap((column) => {
    const { aggregation } = column;
    const value = aggregates[column.index] ?? null;
    if (aggregation === null || value === null) return [];
    return {
      column,
      value,
      caption: aggregateLabel(column, aggregation, t),
      text: formatAggregate(value, column, aggregation),
    };
  });
}
