import { holdsFractions, readerOf, type DataObject, type Property } from '@rowlark/core';
import type { TFunction } from 'i18next';
import {
  basicSheet,
  objectsInOrder,
  roundingColumns,
  summarySheet,
  WRITERS,
  type NamedSheet,
  type Writer,
  type WriterName,
} from '../../services/exporting';
import type { Steps } from '../../services/async/steps';
import {
  filtersIn,
  matchLabel,
  type Column,
  type ViewEngine,
  type ViewQuery,
  type ViewResult,
} from '../../services/views';

/** The report is laid out from the view itself, and not from sheets. */
export type ExportFormat = WriterName | 'pdf';

export const EXPORT_FORMATS: ExportFormat[] = [...(Object.keys(WRITERS) as WriterName[]), 'pdf'];

export const EXPORT_KINDS = ['objects', 'summary'] as const;

export type ExportKind = (typeof EXPORT_KINDS)[number];

export interface SheetChoices {
  className: string;
  writer: Writer;
  kind: ExportKind;
  /** To the precision of the view's slots. */
  isRounded: boolean;
}

export interface PreparedSheet extends NamedSheet {
  /** "212 of 1,500 objects, Weight rounded, 3 properties left out" */
  scope: string;
}

export type PreparedSheets = readonly [PreparedSheet, ...PreparedSheet[]];

export function* runView(engine: ViewEngine, query: ViewQuery): Steps<ViewResult> {
  yield* engine.run(query, 0).unfinishedSearch ?? [];
  return engine.run(query);
}

/** Whether "All objects" could give another file than the view does. */
export function mayLeaveOut({ view, properties, search }: ViewQuery, rounds = false): boolean {
  const isRounded = (property: Property): boolean =>
    holdsFractions(property) && view.slots.some(({ propertyId }) => propertyId === property.id);
  return Boolean(search) || filtersIn(view).length > 0 || (rounds && properties.some(isRounded));
}

function changesAny({ property, keyOf }: Column, objects: readonly DataObject[]): boolean {
  return objects.map(readerOf(property)).some((value) => value !== null && keyOf(value) !== value);
}

export function* prepareSheets(
  engine: ViewEngine,
  query: ViewQuery,
  { className, writer, kind, isRounded }: SheetChoices,
  t: TFunction,
): Steps<PreparedSheets> {
  const result = yield* runView(engine, query);
  const amount = matchLabel(result.total.count, query.objects.length, t);
  const summary = {
    ...summarySheet(result, t),
    name: t('exporting.summarySheet'),
    scope: t('exporting.groups', { objects: amount, count: result.groups.length }),
  };
  if (kind === 'summary') return [summary];

  const objects = objectsInOrder(result);
  const rounding = isRounded
    ? roundingColumns(result.columns).filter((column) => changesAny(column, objects))
    : [];
  const sheet = basicSheet(query.properties, objects, rounding);
  const leftOut = query.properties.length - sheet.columns.length;
  const remarks: string[] = rounding.map(({ property }) =>
    t('exporting.rounded', { property: property.name }),
  );
  if (leftOut > 0) remarks.push(t('exporting.leftOut', { count: leftOut }));
  const first = { ...sheet, name: className, scope: [amount, ...remarks].join(', ') };
  return writer.holdsSeveralSheets ? [first, summary] : [first];
}
