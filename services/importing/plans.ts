import { REMEMBERED_IMPORT_PLANS, type ImportPlan } from '@rowlark/core';
import type { ReadColumn, TargetProperty } from './reading';
import { headerKey, type KnownHeaders, type SourceColumn, type Table } from './table';

function signature(headers: readonly string[]): string {
  return headers.map(headerKey).sort().join('\n');
}

function signatureOf(plan: ImportPlan): string {
  return signature(plan.columns.map(({ header }) => header));
}

/** The plan that was made for the same set of headers, in any order. */
export function findPlan(plans: readonly ImportPlan[], { columns }: Table): ImportPlan | undefined {
  const wanted = signature(columns.map(({ key }) => key));
  return plans.find((plan) => signatureOf(plan) === wanted);
}

/** A class's plans once it has remembered `plan`. */
export function rememberPlan(plans: readonly ImportPlan[], plan: ImportPlan): ImportPlan[] {
  const others = plans.filter((other) => signatureOf(other) !== signatureOf(plan));
  return [plan, ...others].slice(0, REMEMBERED_IMPORT_PLANS);
}

/** The plans' columns by `headerKey`. Where several plans know a header, the first one counts. */
export function plannedColumns(plans: readonly ImportPlan[]): Map<string, ImportPlan['columns'][number]> {
  const columns = plans.flatMap((plan) => plan.columns).reverse();
  return new Map(columns.map((column) => [headerKey(column.header), column]));
}

export function knownHeadersOf(
  properties: readonly TargetProperty[],
  plans: readonly ImportPlan[],
): KnownHeaders {
  const types = new Map(properties.map(({ id, type }) => [id, type]));
  return new Map([
    ...[...plannedColumns(plans)].map(([key, { propertyId }]) => [key, types.get(propertyId ?? '')] as const),
    ...properties.map(({ name, type }) => [headerKey(name), type] as const),
  ]);
}

export function toPlan(
  table: Table,
  columns: readonly ReadColumn[],
  declined: readonly SourceColumn[],
  keyPropertyId: string | null = null,
): ImportPlan {
  return {
    layout: table.layout,
    columns: table.columns.map((source) => {
      const read = columns.find((column) => column.source === source);
      return {
        header: source.key,
        propertyId: read?.property.id ?? null,
        // A column without values has not shown its format yet.
        format: read?.values.some((value) => value !== null) ? read.format : null,
        isDeclined: declined.includes(source),
      };
    }),
    keyPropertyId: columns.some(({ property }) => property.id === keyPropertyId) ? keyPropertyId : null,
  };
}
