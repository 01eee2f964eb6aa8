import {
  aggregateTypeOf,
  holdsFractions,
  isBasic,
  PLAIN,
  rulesOf,
  type DataObject,
  type Key,
  type Property,
} from '@rowlark/core';
import type { TFunction } from 'i18next';
import {
  aggregateLabel,
  filledColumns,
  groupLabel,
  withoutFilters,
  type Column,
  type Columns,
  type Group,
  type ViewQuery,
  type ViewResult,
} from '../views';
import type { Sheet, SheetColumn } from './csv';
import { objectSheet } from './objectSheet';

/** The same groups and order, with no filter or search. */
export function unfiltered(query: ViewQuery): ViewQuery {
  return { ...query, view: withoutFilters(query.view), search: '' };
}

/** An object that is in several groups stands where it comes first. */
export function objectsInOrder({ groups, total }: ViewResult): DataObject[] {
  const objects = groups.flatMap(({ rows }) => rows.map(({ object }) => object));
  return objects.length > total.count ? [...new Set(objects)] : objects;
}

/** The slots that round a number. A property that is in several takes the finest. */
export function roundingColumns(columns: Columns): Column[] {
  const finestLast = filledColumns(columns)
    .filter(({ property }) => holdsFractions(property))
    .sort((a, b) => (a.decimals ?? 0) - (b.decimals ?? 0));
  return [...new Map(finestLast.map((column) => [column.property, column])).values()];
}

export function basicSheet(
  properties: readonly Property[],
  objects: readonly DataObject[],
  rounding: readonly Column[] = [],
): Sheet {
  return objectSheet(
    properties.filter(isBasic),
    objects,
    ({ id }) => rounding.find(({ property }) => property.id === id)?.keyOf,
  );
}

function groupColumn(columns: Columns, t: TFunction): SheetColumn<Group> {
  const [grouping] = columns;
  const name = grouping?.property.name ?? t('exporting.groupHeader');
  const unnamed = groupLabel(null, columns, t);
  if (grouping?.family === 'number') {
    // Spelled here, since the label of the empty group stands among them.
    const { toCell = (key: Key) => key } = rulesOf(grouping.property);
    return { name, valueType: PLAIN.double, cellOf: ({ key }) => (key === null ? unnamed : toCell(key)) };
  }
  return {
    name,
    valueType: PLAIN.string,
    cellOf: ({ key }) => (grouping && key !== null ? grouping.plain(key) : unnamed),
  };
}

function aggregateColumn(column: Column, t: TFunction): SheetColumn<Group> | [] {
  const { aggregation } = column;
  if (!aggregation) return [];
  const name = aggregateLabel(column, aggregation, t);
  const aggregated = aggregateTypeOf(column.property, aggregation);
  // The average of whole numbers has decimals.
  const valueType = holdsFractions(aggregated) ? aggregated : PLAIN.double;
  return { name, valueType, cellOf: ({ aggregates }) => aggregates[column.index] ?? null };
}

/** One row for each group: its value, its count, and the aggregate of each slot that has one. */
export function summarySheet({ columns, groups }: ViewResult, t: TFunction): Sheet<Group> {
  return {
    items: groups,
    columns: [
      groupColumn(columns, t),
      { name: t('exporting.countHeader'), valueType: PLAIN.integer, cellOf: ({ count }) => count },
      ...filledColumns(columns.slice(1)).flatMap((column) => aggregateColumn(column, t)),
    ],
  };
}
