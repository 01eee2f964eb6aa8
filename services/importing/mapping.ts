import {
  LIMITS,
  nameKey,
  uniqueName,
  type CellFormat,
  type ImportPlan,
  type Notation,
  type Property,
  type PropertyType,
} from '@rowlark/core';
import type { TFunction } from 'i18next';
import { findPlan, plannedColumns } from './plans';
import { columnLabel, headerKey, oneLine, type SourceColumn, type Table } from './table';

export type TargetProperty = Pick<Property, 'id' | 'name' | 'type'>;

/** The class that rows are read for, and the device that reads them. */
export interface ImportTarget {
  /** None for a new class. */
  properties: readonly TargetProperty[];
  /** What earlier imports, or a feed's last test, settled. */
  plans?: readonly ImportPlan[];
  /** Whether columns that match no property become new ones. By default only where there are no properties yet. */
  addsProperties?: boolean;
  notation: Notation;
  t: TFunction;
}

export type Destination =
  | { kind: 'property'; propertyId: string }
  | { kind: 'new'; name?: string; type?: PropertyType }
  | { kind: 'ignore' };

/** What a person chose in the preview, by column key. */
export type ColumnChoices = ReadonlyMap<string, { destination?: Destination; format?: CellFormat }>;

export interface MappedColumn {
  source: SourceColumn;
  id: string;
  name: string;
  /** Left open for a new property whose type is to be suggested. */
  type: PropertyType | undefined;
  isNew: boolean;
}

export interface Mapping {
  mapped: MappedColumn[];
  /** Ignored because a person said so, now or in the remembered plan. */
  declined: SourceColumn[];
  unmatched: SourceColumn[];
  isOverLimit: boolean;
}

/** The names that a column's property may have, the surest first. */
function namesFor(column: SourceColumn, t: TFunction): string[] {
  const label = columnLabel(column, t);
  const withoutUnit = column.key === oneLine(column.header) ? label.replace(/[([][^()[\]]*[)\]]$/, '') : '';
  return [
    label,
    column.shortName ?? '',
    label.slice(0, LIMITS.propertyNameLength),
    label.replaceAll('_', ' '),
    withoutUnit,
  ];
}

/** Each property goes to one column: by a person's choice, else as remembered, else by name. */
function findDestinations(
  table: Table,
  { properties, plans = [], t }: ImportTarget,
  choices: ColumnChoices,
): Map<SourceColumn, Destination> {
  const destinations = new Map<SourceColumn, Destination>();
  const freeIds = new Set(properties.map(({ id }) => id));
  const assign = (find: (column: SourceColumn) => Destination | undefined): void => {
    for (const column of table.columns) {
      const found = destinations.has(column) ? undefined : find(column);
      if (found && (found.kind !== 'property' || freeIds.delete(found.propertyId)))
        destinations.set(column, found);
    }
  };
  const to = (propertyId?: string | null): Destination | undefined =>
    propertyId ? { kind: 'property', propertyId } : undefined;

  const plan = findPlan(plans, table);
  const inThisPlan = plannedColumns(plan ? [plan] : []);
  const inAnyPlan = plannedColumns(plans);
  const idsByName = new Map(properties.map(({ id, name }) => [headerKey(name), id]));
  const byName = (rank: number) => (column: SourceColumn) =>
    to(idsByName.get(headerKey(namesFor(column, t)[rank] ?? '')));

  assign(({ key }) => choices.get(key)?.destination);
  assign(({ key }) => {
    const planned = inThisPlan.get(headerKey(key));
    return planned?.isDeclined ? { kind: 'ignore' } : to(planned?.propertyId);
  });
  assign(byName(0));
  // The third nameless column of one bank has nothing to do with another's.
  assign(({ header, key }) => (header === '' ? undefined : to(inAnyPlan.get(headerKey(key))?.propertyId)));
  for (const rank of [1, 2, 3, 4]) assign(byName(rank));
  return destinations;
}

export function mapColumns(table: Table, target: ImportTarget, choices: ColumnChoices): Mapping {
  const { properties, addsProperties = properties.length === 0, t } = target;
  const destinations = findDestinations(table, target, choices);
  const takenNames = new Set(properties.map(({ name }) => nameKey(name)));
  const mapping: Mapping = { mapped: [], declined: [], unmatched: [], isOverLimit: false };

  for (const source of table.columns) {
    const destination = destinations.get(source) ?? (addsProperties ? { kind: 'new' } : undefined);
    if (!destination) mapping.unmatched.push(source);
    else if (destination.kind === 'ignore') mapping.declined.push(source);
    else if (destination.kind === 'property') {
      const property = properties.find(({ id }) => id === destination.propertyId);
      if (property)
        mapping.mapped.push({
          source,
          id: property.id,
          name: property.name,
          type: property.type,
          isNew: false,
        });
    } else if (takenNames.size >= LIMITS.propertiesPerClass) mapping.isOverLimit = true;
    else {
      const wanted = destination.name?.trim() || source.shortName || columnLabel(source, t);
      const name = uniqueName(wanted, takenNames, LIMITS.propertyNameLength);
      takenNames.add(nameKey(name));
      mapping.mapped.push({ source, id: source.id, name, type: destination.type, isNew: true });
    }
  }
  return mapping;
}
