import {
  REMEMBERED_IMPORT_PLANS,
  type ImportPlan,
  type PlannedColumn,
  type TableLayout,
} from '@rowlark/core';
import type { ReadColumn, TargetProperty } from './reading';
import { headerKey, type KnownHeaders, type SourceColumn, type SourceTable } from './table';

function signature(headers: readonly string[]): string {
  return headers.map(headerKey).sort().join('\n');
}

function signatureOf(plan: ImportPlan): string {
  return signature(plan.columns.map(({ header }) => header));
}

/** The plan that was made for the same set of headers, in any order. */
export function findPlan(plans: readonly ImportPlan[], { columns }: SourceTable): ImportPlan | undefined {
  const wanted = signature(columns.map(({ key }) => key));
  return plans.find((plan) => signatureOf(plan) === wanted);
}

/** A class's plans once it has remembered `plan`. */
export function rememberPlan(plans: readonly ImportPlan[], plan: ImportPlan): ImportPlan[] {
  const others = plans.filter((other) => signatureOf(other) !== signatureOf(plan));
  return [plan, ...others].slice(0, REMEMBERED_IMPORT_PLANS);
}

/** The plans' columns by `headerKey`. Where several plans know a header, the first one counts. */
export function plannedColumns(plans: readonly ImportPlan[]): Map<string, PlannedColumn> {
  const columns = plans.flatMap((plan) => plan.columns).reverse();
  return new Map(columns.map((column) => [headerKey(column.header), column]));
}

export function knownHeadersOf(
  properties: readonly TargetProperty[],
  plans: readonly ImportPlan[],
): KnownHeaders {
  const byId = new Map(properties.map((property) => [property.id, property]));
  return new Map([
    ...[...plannedColumns(plans)].map(([key, { propertyId }]) => [key, byId.get(propertyId ?? '')] as const),
    ...properties.map((property) => [headerKey(property.name), property] as const),
  ]);
}

/** Noted in `leavesOut` for a source whose rows omit their last cells. A short last row is then no sign of a cut. */
export const UNEVEN_ROWS = 'unevenRows';

/** A table's layout, with the kinds of line that may be left out of the next one too. A broken row is never one. */
export function settledLayout({ layout, leftOut, unevenLines }: SourceTable): TableLayout {
  const foreseeable = leftOut.filter(({ reason, text }) => text !== '' && reason !== 'tooManyCells');
  const leavesOut = new Set<string>(foreseeable.map(({ reason }) => reason));
  if (unevenLines.length > 0) leavesOut.add(UNEVEN_ROWS);
  return { ...layout, leavesOut: [...leavesOut] };
}

/** Whether a column's format is worth remembering. A blank column has none, nor have a workbook's numbers. */
function showsNotation({ values, source }: ReadColumn, { format }: SourceTable): boolean {
  return !(format === 'xlsx' && source.holdsTypedNumbers) && values.some((value) => value !== null);
}

/** `earlier` is the plan that the class has for the same headers. */
export function toPlan(
  table: SourceTable,
  columns: readonly ReadColumn[],
  declined: readonly SourceColumn[],
  earlier: ImportPlan | undefined,
): ImportPlan {
  const keyPropertyId = earlier?.keyPropertyId ?? null;
  return {
    // A statement that happens to be plain ASCII needs no encoding, but the next one may: the earlier choice stays.
    layout: { ...settledLayout(table), encoding: table.layout.encoding ?? earlier?.layout.encoding },
    columns: table.columns.map((source) => {
      const read = columns.find((column) => column.source === source || column.joined?.source === source);
      return {
        header: source.key,
        propertyId: read?.property.id ?? null,
        format: read && showsNotation(read, table) ? read.format : null,
        ...(read?.years && { years: read.years }),
        ...(read?.bareUnit && { bareUnit: read.bareUnit }),
        ...(read?.clockForm && { clockForm: read.clockForm }),
        ...(read?.joined?.source === source && { role: read.joined.role }),
        isDeclined: declined.includes(source),
      };
    }),
    keyPropertyId: columns.some(({ property }) => property.id === keyPropertyId) ? keyPropertyId : null,
  };
}
