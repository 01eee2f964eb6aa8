import {
  holdsDates,
  isComparable,
  VIEW_DEFAULTS,
  type Direction,
  type Property,
  type ViewSetting,
} from '@rowlark/core';
import memoizeOne from 'memoize-one';
import {
  createColumns,
  createValueColumn,
  filledColumns,
  keyedAt,
  type Column,
  type Columns,
} from './columns';
import { columnToCompare, readCondition, type Condition, type Moment } from './conditions';
import type { FilterPlace } from './filterEdits';
import type { Formatter } from './formatter';
import { planHighlights, type HighlightReader } from './highlights';
import type { RowOrder } from './rows';
import { shownPrecision } from './shownPrecision';
import type { Slots } from './slots';

/** The settings that decide a view's result. */
export interface PlannedView extends Pick<
  ViewSetting,
  'index' | 'slots' | 'filters' | 'rowOrder' | 'groupOrder'
> {
  /** Where `filters` are borrowed from another view, that view's slots, whose precisions they compare at. */
  filterSlots?: Slots;
}

export interface FilterCondition extends Condition {
  place: FilterPlace;
}

/** All that the engine knows of a view. */
export interface ViewPlan {
  /** Plans with the same id follow one another, so each can build on the work done for the last. */
  id: number;
  /** What is shown and searched. The first makes the groups. */
  columns: Columns;
  /** Those, and any other that the order needs. */
  keyed: Columns;
  order: RowOrder;
  /** Without one, groups go by their value. Without a column, by their number of objects. */
  groupOrder: { column: Column | null; sort: Direction } | undefined;
  conditions: readonly FilterCondition[];
  highlightOf: HighlightReader;
}

type Arrangement = Pick<ViewPlan, 'keyed' | 'order'>;

function arrange(
  columns: Columns,
  rowOrder: PlannedView['rowOrder'],
  properties: readonly Property[],
  formatter: Formatter,
): Arrangement {
  if (rowOrder?.propertyId === null)
    return { keyed: columns, order: { columns: [], creation: rowOrder.sort } };
  const bySlots = filledColumns(columns.slice(1));
  const property = properties.find(({ id }) => id === rowOrder?.propertyId);
  if (!rowOrder || !property || !isComparable(property))
    return { keyed: columns, order: { columns: bySlots, creation: 'asc' } };
  const asStored = createValueColumn(property, { precision: null }, formatter);
  const first = keyedAt(columns.length, asStored, { ...VIEW_DEFAULTS.slots[1], sort: rowOrder.sort });
  // Of two entries on one day, the one added later is the newer.
  const order: RowOrder = holdsDates(property)
    ? { columns: [first], creation: rowOrder.sort }
    : { columns: [first, ...bySlots], creation: 'asc' };
  return { keyed: [...columns, first], order };
}

/** An order by an aggregate that is gone has no effect. */
export function groupOrderOf({ slots, groupOrder }: PlannedView): PlannedView['groupOrder'] {
  return groupOrder && (groupOrder.slot === null || slots[groupOrder.slot]?.aggregation) ? groupOrder : null;
}

function planGroupOrder(view: PlannedView, columns: Columns): ViewPlan['groupOrder'] {
  const order = groupOrderOf(view);
  if (!order) return undefined;
  const { slot, sort } = order;
  if (slot === null) return { column: null, sort };
  return columns[slot] ? { column: columns[slot], sort } : undefined;
}

function planConditions(
  { slots, filters }: PlannedView,
  columns: Columns,
  properties: readonly Property[],
  precisions: readonly (number | undefined)[],
  moment: Moment,
): FilterCondition[] {
  const inSlots = filledColumns(columns).flatMap((column) =>
    (slots[column.index]?.filters ?? []).map((filter, position) => ({
      ...readCondition(filter, column, moment),
      place: { slot: column.index, position },
    })),
  );
  const others = (filters ?? []).flatMap((filter, position) => {
    const property = properties.find(({ id }) => id === filter.propertyId);
    if (!property) return [];
    const column = columnToCompare(property, filter, moment.formatter, precisions[position]);
    return { ...readCondition(filter, column, moment), place: { slot: null, position } };
  });
  return [...inSlots, ...others];
}

/** That of a calculated property can change with its results, while the view and the properties stay the same. */
function filterPrecisions(
  { slots, filters, filterSlots = slots }: PlannedView,
  properties: readonly Property[],
): (number | undefined)[] {
  return (filters ?? []).map(({ propertyId }) => {
    const property = properties.find(({ id }) => id === propertyId);
    return property && shownPrecision(filterSlots, property);
  });
}

export type Planner = (view: PlannedView, properties: readonly Property[], now: number) => ViewPlan;

/** Compiles stored views. A plan, and its columns, keep their identity for as long as what they are made of does. */
export function createPlanner(formatter: Formatter): Planner {
  const columnsOf = memoizeOne(createColumns);
  const arrangementOf = memoizeOne(arrange);
  const planOf = memoizeOne(
    (
      view: PlannedView,
      properties: readonly Property[],
      now: number,
      ...precisions: (number | undefined)[]
    ): ViewPlan => {
      const columns = columnsOf(view.slots, properties, formatter);
      const moment = { now, formatter };
      return {
        id: view.index,
        columns,
        ...arrangementOf(columns, view.rowOrder, properties, formatter),
        groupOrder: planGroupOrder(view, columns),
        conditions: planConditions(view, columns, properties, precisions, moment),
        highlightOf: planHighlights(view.slots, columns, moment),
      };
    },
  );
  return (view, properties, now) => planOf(view, properties, now, ...filterPrecisions(view, properties));
}
