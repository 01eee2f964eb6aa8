import { readerOf, type DataObject } from '@rowlark/core';
import type { TFunction } from 'i18next';
import {
  basicSheet,
  objectsInOrder,
  roundingColumns,
  summarySheet,
  unfiltered,
  type Sheet,
} from '../../services/exporting';
import type { Steps } from '../../services/steps';
import type { Column, ViewEngine, ViewQuery } from '../../services/views';

export const EXPORT_KINDS = ['objects', 'summary'] as const;

export type ExportKind = (typeof EXPORT_KINDS)[number];

export interface ExportChoices {
  kind: ExportKind;
  /** Ignores the view's filters, search and precision. */
  isEverything: boolean;
}

export interface PreparedExport {
  sheet: Sheet;
  /** "212 of 1,500 objects, Weight rounded, 3 properties left out" */
  scope: string;
}

function changesAny({ property, keyOf }: Column, objects: readonly DataObject[]): boolean {
  return objects.map(readerOf(property)).some((value) => value !== null && keyOf(value) !== value);
}

export function* prepareExport(
  engine: ViewEngine,
  query: ViewQuery,
  { kind, isEverything }: ExportChoices,
  t: TFunction,
): Steps<PreparedExport> {
  const exported = isEverything ? unfiltered(query) : query;
  yield* engine.run(exported, 0).unfinishedSearch ?? [];
  const result = engine.run(exported);
  const shown = result.total.count;
  const count = query.objects.length;
  const amount =
    shown === count ? t('common.objectCount', { count }) : t('exporting.someObjects', { shown, count });
  if (kind === 'summary') {
    const scope = t('exporting.groups', { objects: amount, count: result.groups.length });
    return { sheet: summarySheet(result, t), scope };
  }

  const objects = objectsInOrder(result);
  const rounding = isEverything
    ? []
    : roundingColumns(result.columns).filter((column) => changesAny(column, objects));
  const sheet = basicSheet(query.properties, objects, rounding);
  const leftOut = query.properties.length - sheet.columns.length;
  const remarks: string[] = rounding.map(({ property }) =>
    t('exporting.rounded', { property: property.name }),
  );
  if (leftOut > 0) remarks.push(t('exporting.leftOut', { count: leftOut }));
  return { sheet, scope: [amount, ...remarks].join(', ') };
}
