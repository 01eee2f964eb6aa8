import {
  isCalculated,
  LIMITS,
  nameKey,
  storedProperties,
  uniqueName,
  type CellFormat,
  type ImportPlan,
  type JoinRole,
  type Notation,
  type PlannedColumn,
  type ValueKind,
  type YearNumbering,
} from '@rowlark/core';
import type { TFunction } from 'i18next';
import { meaningOf } from './meanings';
import type { LinkScope } from './links';
import { findPlan, plannedColumns } from './plans';
import type { JoinedColumn, TargetProperty } from './reading';
import { suggestDifference, suggestJoin } from './suggestJoins';
import {
  columnLabel,
  headerKey,
  oneLine,
  type CellUnits,
  type SourceColumn,
  type SourceTable,
} from './table';

/** The class that rows are read for, and the device that reads them. */
export interface ImportTarget extends LinkScope {
  /** None for a new class. */
  properties: readonly TargetProperty[];
  /** What earlier imports, or a feed's last test, settled. */
  plans?: readonly ImportPlan[];
  /** Whether columns that match no property become new ones. By default only where there are no properties yet. */
  addsProperties?: boolean;
  /** Suggests doubles for whole numbers too. A feed that says 21 now may say 21.5 a minute later. */
  expectsFractions?: boolean;
  /** The properties that are blank in every object. */
  blankPropertyIds?: readonly string[];
  notation: Notation;
  /** Such as "th-TH", for the calendar and the currency that people there use. */
  locale?: string;
  t: TFunction;
}

export type Destination =
  | { kind: 'property'; propertyId: string }
  | { kind: 'new'; name?: string; holds?: ValueKind }
  /** Into the property that the column with this key fills. */
  | { kind: 'join'; key: string; role: JoinRole }
  | { kind: 'ignore' };

/** What a person chose for a column in the preview. */
export interface ColumnChoice extends CellUnits {
  destination?: Destination;
  format?: CellFormat;
  years?: YearNumbering;
  /** The answer to an offer to change the type of its property. */
  retypes?: boolean;
  /** These three complete the format of a new property. An empty one leaves it plain. */
  currency?: string;
  unit?: string;
  linkedClassId?: string;
  /** Whether a link's titles that no object has become objects. */
  addsMissing?: boolean;
  /** The objects that are meant where a title repeats. */
  targetIds?: readonly string[];
}

/** By column key. */
export type ColumnChoices = ReadonlyMap<string, ColumnChoice>;

export interface MappedColumn {
  source: SourceColumn;
  joined?: JoinedColumn;
  id: string;
  name: string;
  /** Undefined for a new property. */
  existing: TargetProperty | undefined;
}

export interface Mapping {
  mapped: MappedColumn[];
  /** Ignored because a person said so, now or in the remembered plan. */
  declined: SourceColumn[];
  unmatched: SourceColumn[];
  isOverLimit: boolean;
}

/** "Date read", "date_read" and "dateRead" share one. So do the Turkish "Sıcaklık" and "SICAKLIK". */
function looseKey(name: string): string {
  return headerKey(name).replace(/[ _-]/g, '').toUpperCase();
}

/** The "Amount" of "Amount (€)". The number of a repeated header is no unit. */
function bareHeader({ header, key }: SourceColumn): string {
  return key === oneLine(header) ? key.replace(/[([][^()[\]]*[)\]]$/, '') : key;
}

/** Names new properties after their columns, shortened and numbered where they must be. */
function createNamer(
  properties: readonly TargetProperty[],
  t: TFunction,
): (column: SourceColumn, typed?: string) => string {
  const taken = new Set(properties.map(({ name }) => nameKey(name)));
  return (column, typed) => {
    const name = uniqueName(
      typed?.trim() || column.shortName || columnLabel(column, t),
      taken,
      LIMITS.propertyNameLength,
    );
    taken.add(nameKey(name));
    return name;
  };
}

/** Where each column goes: by a person's choice, else as remembered, else by name, else by meaning. */
function findDestinations(
  table: SourceTable,
  { properties: all, plans = [], t }: ImportTarget,
  choices: ColumnChoices,
): Map<SourceColumn, Destination> {
  const properties = storedProperties(all);
  const destinations = new Map<SourceColumn, Destination>();
  const freeIds = new Set(all.map(({ id }) => id));
  const unjoinedKeys = new Set(table.columns.map(({ key }) => key));
  const claim = (destination: Destination): boolean => {
    if (destination.kind === 'join') return unjoinedKeys.delete(destination.key);
    return destination.kind !== 'property' || freeIds.delete(destination.propertyId);
  };
  /** The columns that fill a property, and to which no second column has been joined yet. */
  const filled = (): { source: SourceColumn; property: TargetProperty }[] =>
    table.columns.flatMap((source) => {
      const destination = destinations.get(source);
      const property =
        destination?.kind === 'property' && properties.find(({ id }) => id === destination.propertyId);
      return property && unjoinedKeys.has(source.key) ? { source, property } : [];
    });
  /** One pass over the columns that have no destination yet. Earlier passes win, and each property is given once. */
  const assign = (find: (column: SourceColumn) => Destination | undefined): void => {
    for (const column of table.columns) {
      const found = destinations.has(column) ? undefined : find(column);
      if (found && claim(found)) destinations.set(column, found);
    }
  };
  const to = (propertyId?: string | null): Destination | undefined =>
    propertyId ? { kind: 'property', propertyId } : undefined;
  const asPlanned = (planned: PlannedColumn | undefined): Destination | undefined =>
    planned?.role ? undefined : to(planned?.propertyId);
  // A column is joined only to the one that the same plan joined it to, as Debit to that bank's Credit.
  const joinAsPlanned = (planned: ReadonlyMap<string, PlannedColumn>): void =>
    assign(({ key }) => {
      const { role, propertyId } = planned.get(headerKey(key)) ?? {};
      const first = role && filled().find(({ property }) => property.id === propertyId)?.source;
      const wasPartner = first && planned.get(headerKey(first.key))?.propertyId === propertyId;
      return role && wasPartner ? { kind: 'join', key: first.key, role } : undefined;
    });

  const plan = findPlan(plans, table);
  const inThisPlan = plannedColumns(plan ? [plan] : []);
  const inAnyPlan = plannedColumns(plans);
  const assignByName = (toKey: (name: string) => string, nameOf: (column: SourceColumn) => string): void => {
    const ids = new Map(all.map(({ id, name }) => [toKey(name), id]));
    assign((column) => to(ids.get(toKey(nameOf(column)))));
  };

  assign(({ key }) => choices.get(key)?.destination);
  assign(({ key }) => {
    const planned = inThisPlan.get(headerKey(key));
    return planned?.isDeclined ? { kind: 'ignore' } : asPlanned(planned);
  });
  joinAsPlanned(inThisPlan);
  assignByName(headerKey, (column) => columnLabel(column, t));
  // A header is known from any earlier file. A column without one is not: "#3" is something else at each bank.
  assign(({ header, key }) => (header === '' ? undefined : asPlanned(inAnyPlan.get(headerKey(key)))));
  for (const other of plans) joinAsPlanned(plannedColumns([other]));
  const nameProperty = createNamer([], t);
  const namesInNewClass = new Map(table.columns.map((column) => [column, nameProperty(column)]));
  assignByName(looseKey, (column) => namesInNewClass.get(column) ?? '');
  assignByName(looseKey, bareHeader);
  // The "Name" of "fields.Name", unless another column ends in it too.
  const lastKeys = table.columns.map(({ header }) => header.slice(header.lastIndexOf('.') + 1));
  assignByName(looseKey, (column) => {
    const last = lastKeys[table.columns.indexOf(column)] ?? '';
    return table.format === 'json' && lastKeys.indexOf(last) === lastKeys.lastIndexOf(last)
      ? last
      : column.key;
  });
  const withMeaning = (meaning: string | undefined): Destination | undefined =>
    to(meaning && properties.find(({ name }) => meaningOf(name) === meaning)?.id);
  assign(({ header }) => withMeaning(meaningOf(header)));
  // American statements have no column for the payee, and name it in the description.
  assign(({ header }) => (headerKey(header) === 'description' ? withMeaning('payee') : undefined));
  const difference = suggestDifference(
    table.columns.filter((column) => !destinations.has(column)),
    properties.filter(({ id }) => freeIds.has(id)),
  );
  assign((column) => (column === difference?.credit ? to(difference.amount.id) : undefined));
  const firsts = filled();
  assign((column) =>
    suggestJoin(
      column,
      firsts.filter(({ source }) => unjoinedKeys.has(source.key)),
    ),
  );
  return destinations;
}

export function mapColumns(table: SourceTable, target: ImportTarget, choices: ColumnChoices): Mapping {
  const { properties, addsProperties = properties.length === 0, t } = target;
  const destinations = findDestinations(table, target, choices);
  const nameProperty = createNamer(properties, t);
  let room = LIMITS.propertiesPerClass - properties.length;
  const mapping: Mapping = { mapped: [], declined: [], unmatched: [], isOverLimit: false };

  for (const source of table.columns) {
    const destination = destinations.get(source) ?? (addsProperties ? { kind: 'new' } : undefined);
    if (destination?.kind === 'join') continue;
    if (!destination) mapping.unmatched.push(source);
    else if (destination.kind === 'ignore') mapping.declined.push(source);
    else if (destination.kind === 'property') {
      // The column of a calculated property is passed over.
      const property = storedProperties(properties).find(({ id }) => id === destination.propertyId);
      if (property) mapping.mapped.push({ source, id: property.id, name: property.name, existing: property });
    } else if (room <= 0) mapping.isOverLimit = true;
    else {
      room -= 1;
      const name = nameProperty(source, destination.name);
      mapping.mapped.push({ source, id: source.id, name, existing: undefined });
    }
  }
  for (const [source, destination] of destinations) {
    if (destination.kind !== 'join') continue;
    const first = mapping.mapped.find((mapped) => mapped.source.key === destination.key);
    if (first) first.joined = { source, role: destination.role };
    else mapping.unmatched.push(source);
  }
  return mapping;
}

export function isCalculatedColumn({ header }: SourceColumn, properties: readonly TargetProperty[]): boolean {
  return properties.some(
    (property) => isCalculated(property) && headerKey(property.name) === headerKey(header),
  );
}

/** Adds a choice. A property that it names is taken from whichever column had been given it. */
export function withChoice(choices: ColumnChoices, key: string, choice: ColumnChoice): ColumnChoices {
  const idOf = ({ destination }: ColumnChoice): string | undefined =>
    destination?.kind === 'property' ? destination.propertyId : undefined;
  const others = [...choices].filter(([, other]) => !idOf(choice) || idOf(other) !== idOf(choice));
  return new Map(others).set(key, { ...choices.get(key), ...choice });
}
