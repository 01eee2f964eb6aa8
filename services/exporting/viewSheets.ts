import {
  aggregateTypeOf,
  holdsFractions,
  isBasic,
  periodOf,
  PLAIN,
  withFractions,
  type DataObject,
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
import type { ExportSheet, ExportColumn } from './sheet';
import { objectSheet } from './objectSheet';

/** The same groups and order, with no filter or search. */
export function unfiltered<Query extends ViewQuery>(query: Query): Query {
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
): ExportSheet {
  return objectSheet(
    properties.filter(isBasic),
    objects,
    ({ id }) => rounding.find(({ property }) => property.id === id)?.keyOf,
  );
}

function groupColumn(columns: Columns, t: TFunction): ExportColumn<Group> {
  const [grouping] = columns;
  const name = grouping?.property.name ?? t('exporting.groupHeader');
  const unnamed = groupLabel(null, columns, t);
  if (grouping?.family === 'number')
    return { name, valueType: grouping.property, blankLabel: unnamed, cellOf: ({ key }) => key };
  const isDay = grouping?.family === 'date' && periodOf(grouping.grain) === 'day';
  return {
    name,
    valueType: isDay ? PLAIN.date : PLAIN.string,
    blankLabel: unnamed,
    cellOf: ({ key }) => (grouping && key !== null ? grouping.plain(key) : null),
  };
}

function aggregateColumn(column: Column, t: TFunction): ExportColumn<Group> | [] {
  const { aggregation } = column;
  if (!aggregation) return [];
  const name = aggregateLabel(column, aggregation, t);
  const aggregated = aggregateTypeOf(column.property, aggregation);
  // The average or median of whole numbers has decimals.
  const valueType = ['average', 'median'].includes(aggregation) ? withFractions(aggregated) : aggregated;
  return { name, valueType, cellOf: ({ aggregates }) => aggregates[column.index] ?? null };
}

/** One row for each group: its value, its count, and the aggregate of each slot that has one. */
export function summarySheet({ columns, groups }: ViewResult, t: TFunction): ExportSheet<Group> {
  return {
    items: groups,
    columns: [
      groupColumn(columns, t),
      { name: t('exporting.countHeader'), valueType: PLAIN.integer, cellOf: ({ count }) => count },
      ...filledColumns(columns.slice(1)).flatMap((column) => aggregateColumn(column, t)),
    ],
  };
}
