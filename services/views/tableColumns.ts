import {
  holdsFractions,
  rulesOf,
  titlePropertyOf,
  type Aggregation,
  type DataObject,
  type Property,
  type TableColumn,
  type ViewSetting,
} from '@rowlark/core';
import { createValueColumn, type ValueColumn } from './columns';
import type { Formatter } from './formatter';
import { shownPrecision } from './shownPrecision';
import { fittingPrecision } from './slots';

type TableView = Pick<ViewSetting, 'slots' | 'tableColumns'>;

/** A column of the Table layout. */
export interface TotalledColumn extends ValueColumn {
  /** What is written below it. */
  aggregation: Aggregation | null;
}

export function columnSettingOf({ tableColumns }: TableView, propertyId: string): TableColumn | undefined {
  return tableColumns?.find((setting) => setting.propertyId === propertyId);
}

/** All but the hidden ones, in the class's order. The title goes first, since the first column is frozen. */
export function tablePropertiesOf(view: TableView, properties: readonly Property[]): Property[] {
  const title = titlePropertyOf(properties);
  const ordered = title ? [title, ...properties.filter((property) => property !== title)] : [...properties];
  const shown = ordered.filter(({ id }) => !columnSettingOf(view, id)?.isHidden);
  // The last one that showed may have been deleted.
  return shown.length > 0 ? shown : ordered.slice(0, 1);
}

/** The column's own choice, or its slot's, or what its format suggests. A bare number may be a year, and gets none. */
export function totalAggregationOf(view: TableView, property: Property): Aggregation | null {
  const { aggregations, addsUp, dimension } = rulesOf(property);
  const chosen = columnSettingOf(view, property.id)?.total;
  if (chosen === null || (chosen && aggregations.includes(chosen))) return chosen;
  const slot = view.slots.slice(1).find((one) => one.propertyId === property.id && one.aggregation);
  if (slot) return slot.aggregation;
  if (addsUp || dimension === 'truth') return 'sum';
  return addsUp === false ? 'average' : null;
}

/** A date shows in full, whatever it is grouped by. */
function precisionOf(view: TableView, property: Property, objects: readonly DataObject[]): number | null {
  const { family, usualPrecision } = rulesOf(property);
  if (family !== 'number') return null;
  const shown = shownPrecision(view.slots, property);
  if (shown !== undefined) return shown;
  if (!holdsFractions(property)) return usualPrecision;
  return fittingPrecision(
    property,
    objects.map(({ values }) => values),
  );
}

/** For a number in no slot it reads every object, so a wide table asks only for the columns in sight. */
export function tableColumnOf(
  view: TableView,
  property: Property,
  objects: readonly DataObject[],
  formatter: Formatter,
): TotalledColumn {
  const column = createValueColumn(property, { precision: precisionOf(view, property, objects) }, formatter);
  return { ...column, aggregation: totalAggregationOf(view, property) };
}

/** The settings with one column's changed. Columns that are left as they come are not stored. */
export function changeTableColumn(
  view: TableView,
  propertyId: string,
  patch: Partial<TableColumn>,
): TableColumn[] {
  const entries = Object.entries({ ...columnSettingOf(view, propertyId), ...patch, propertyId });
  const setting = entries.filter(([, value]) => value !== undefined && value !== false);
  const others = (view.tableColumns ?? []).filter((other) => other.propertyId !== propertyId);
  return setting.length > 1 ? [...others, Object.fromEntries(setting) as TableColumn] : others;
}
