import type { Key, ViewSetting } from '@rowlark/core';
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

export function groupId({ key }: Group): string {
  return JSON.stringify([key]);
}

export function layOutList(
  groups: readonly Group[],
  foldedIds: ReadonlySet<string>,
): { items: ListItem[]; headerIndices: number[] } {
  const items: ListItem[] = [{ kind: 'intro' }];
  const headerIndices: number[] = [];
  for (const group of groups) {
    const isFolded = foldedIds.has(groupId(group));
    headerIndices.push(items.length);
    items.push({ kind: 'header', group, isFolded });
    const rowCount = isFolded ? 0 : group.count;
    for (let position = 0; position < rowCount; position++) items.push({ kind: 'row', group, position });
  }
  return { items, headerIndices };
}

export function rowOf({ group, position }: ListItem & { kind: 'row' }): Row {
  return group.rows[position] as Row;
}

export function itemKey(item: ListItem): string {
  // An object with several tags is listed in several groups.
  if (item.kind === 'row') return groupId(item.group) + rowOf(item).object.id;
  return item.kind === 'header' ? groupId(item.group) : '[]';
}

/** All rows as one list. A group is still sorted only when one of its rows is asked for. */
export function listAround(groups: readonly Group[], groupKey: Key | null, row: Row): OpeningList {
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
