import type { ImportPlan, Notation } from '@rowlark/core';
import { asPart, runNow, type Steps } from '../steps';
import { suitsType } from './columns/formats';
import type { ImportSource } from './decode';
import { findTable } from './findTable';
import type { ColumnChoices, ImportTarget } from './mapping';
import { ImportError, type Problem } from './messages';
import { knownHeadersOf, plannedColumns } from './plans';
import { readColumn, readColumns, weighFormats } from './readColumns';
import type { ReadColumn, Reading, Rows, TargetProperty } from './reading';
import { headerKey, skippedLines, type LayoutChoices, type Table } from './table';

export interface ImportChoices {
  layout: LayoutChoices;
  columns: ColumnChoices;
}

export const NO_CHOICES: ImportChoices = { layout: {}, columns: new Map() };

export type Outcome<T> = { reading: T; problem?: undefined } | { reading?: undefined; problem: Problem };

function* orProblem<T>(steps: Steps<T>): Steps<Outcome<T>> {
  try {
    return { reading: yield* steps };
  } catch (error) {
    if (error instanceof ImportError) return { problem: error.problem };
    throw error;
  }
}

/** A reader for one file or text. It parses again only when it is handed another `choices.layout`. */
export function createReader(
  source: ImportSource,
): (target: ImportTarget, choices: ImportChoices) => Steps<Outcome<Reading>> {
  let parsed: { layout: LayoutChoices; table: Table } | undefined;

  function* read(target: ImportTarget, { layout, columns }: ImportChoices): Steps<Reading> {
    if (parsed?.layout !== layout) {
      const knownHeaders = knownHeadersOf(target.properties, target.plans ?? []);
      parsed = { layout, table: yield* asPart(0, 2, findTable(source, layout, knownHeaders)) };
    }
    return yield* asPart(1, 2, readColumns(parsed.table, target, columns));
  }
  return (target, choices) => orProblem(read(target, choices));
}

/** Why a table that was read cannot be imported as it is mapped now. */
export function findObstruction({ rowCount, columns, table }: Rows): Problem | undefined {
  if (rowCount === 0 || table.columns.length === 0) return { code: 'noRows' };
  return columns.length === 0 ? { code: 'nothingMapped' } : undefined;
}

/** Reads in one go, with the preselected answer to every question. */
export function readImportNow(
  source: ImportSource,
  target: ImportTarget,
  layout: LayoutChoices = {},
): Outcome<Reading> {
  return runNow(createReader(source)(target, { ...NO_CHOICES, layout }));
}

function* followPlan(
  source: ImportSource,
  plan: ImportPlan,
  properties: readonly TargetProperty[],
  { dateOrder }: Notation,
): Steps<Rows> {
  const planned = plannedColumns([plan]);
  // The lines above a header come and go, so it is found by its names.
  const layout = { ...plan.layout, headerLine: plan.layout.headerLine === 0 ? 0 : undefined };
  const table = yield* findTable(source, layout, knownHeadersOf(properties, [plan]));

  const columns: ReadColumn[] = [];
  for (const column of table.columns) {
    const { propertyId, format: fixed } = planned.get(headerKey(column.key)) ?? {};
    const property = properties.find(({ id }) => id === propertyId);
    if (!property) continue;
    // The plan has no format for a column that was empty, and the wrong kind for a property that was retyped.
    const best =
      fixed && suitsType(fixed, property.type)
        ? [fixed]
        : (yield* weighFormats(column, property.type, dateOrder))?.best;
    const format = best?.find((candidate) => candidate === dateOrder) ?? best?.[0] ?? null;
    columns.push(yield* readColumn({ source: column, property, isNew: false, format }));
  }
  const rowCount = table.lines.length;
  const isEmptyList = rowCount === 0 && table.layout.format === 'json';
  if (columns.length === 0 && !isEmptyList) throw new ImportError({ code: 'nothingMapped' });
  if (rowCount === 0 && skippedLines(table).length > 0) throw new ImportError({ code: 'noRows' });
  return { table, rowCount, columns };
}

/** Reads as a plan says, without asking. A table with no rows is a success; one with no mapped column is not. */
export function readWithPlan(
  source: ImportSource,
  plan: ImportPlan,
  properties: readonly TargetProperty[],
  notation: Notation,
): Steps<Outcome<Rows>> {
  return orProblem(followPlan(source, plan, properties, notation));
}
