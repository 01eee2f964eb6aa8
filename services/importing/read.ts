import type { ImportPlan, Notation } from '@rowlark/core';
import { asPart, runNow, type Steps } from '../async/steps';
import type { ImportSource } from './decode';
import { findTable } from './findTable';
import { followPlan } from './followPlan';
import type { LinkedClass } from './links';
import type { ColumnChoices, ImportTarget } from './mapping';
import { ImportError, type ImportProblem } from './messages';
import { findPlan, knownHeadersOf } from './plans';
import { readColumns } from './readColumns';
import type { ImportReading, CheckedTable, TargetProperty } from './reading';
import { chosenSheetOf, type LayoutChoices, type SourceTable } from './table';

export interface ImportChoices {
  layout: LayoutChoices;
  columns: ColumnChoices;
}

export const NO_CHOICES: ImportChoices = { layout: {}, columns: new Map() };

export type ReadResult<T> =
  { reading: T; problem?: undefined } | { reading?: undefined; problem: ImportProblem };

function* orProblem<T>(steps: Steps<T>): Steps<ReadResult<T>> {
  try {
    return { reading: yield* steps };
  } catch (error) {
    if (error instanceof ImportError) return { problem: error.problem };
    throw error;
  }
}

/** Where the encoding would be asked for, the answer that was given for a file with the same headers stands. */
function* findTableFor(
  { properties, plans = [] }: ImportTarget,
  source: ImportSource,
  layout: LayoutChoices,
): Steps<SourceTable> {
  const knownHeaders = knownHeadersOf(properties, plans);
  const { reading: table, problem } = yield* orProblem(findTable(source, layout, knownHeaders));
  if (!problem) return table;
  const answers = problem.code === 'needsEncoding' ? plans.flatMap((plan) => plan.layout.encoding ?? []) : [];
  for (const encoding of new Set(answers)) {
    const { reading } = yield* orProblem(findTable(source, { ...layout, encoding }, knownHeaders));
    if (reading && !reading.isGarbled && findPlan(plans, reading)?.layout.encoding === encoding)
      return reading;
  }
  throw new ImportError(problem);
}

/** A reader for one file or text. It parses again only when it is handed another `choices.layout`. */
export function createReader(
  source: ImportSource,
): (target: ImportTarget, choices: ImportChoices) => Steps<ReadResult<ImportReading>> {
  let parsed: { layout: LayoutChoices; table: SourceTable } | undefined;

  function* read(target: ImportTarget, { layout, columns }: ImportChoices): Steps<ImportReading> {
    if (parsed?.layout !== layout) {
      // The sheet that was on show stays, or choosing a header line could make the reader pick another.
      const sheet = layout.sheet ?? (parsed && chosenSheetOf(parsed.table));
      parsed = { layout, table: yield* asPart(0, 2, findTableFor(target, source, { ...layout, sheet })) };
    }
    return yield* asPart(1, 2, readColumns(parsed.table, target, columns));
  }
  return (target, choices) => orProblem(read(target, choices));
}

/** Why a table that was read cannot be imported as it is mapped now. */
export function findImportProblem({ rowCount, columns, table }: CheckedTable): ImportProblem | undefined {
  if (table.problem) return table.problem;
  if (rowCount === 0 || table.columns.length === 0) return { code: 'noRows' };
  return columns.length === 0 ? { code: 'nothingMapped' } : undefined;
}

/** Reads in one go, with the preselected answer to every question. */
export function readImportNow(
  source: ImportSource,
  target: ImportTarget,
  layout: LayoutChoices = {},
): ReadResult<ImportReading> {
  return runNow(createReader(source)(target, { ...NO_CHOICES, layout }));
}

/** Reads as a plan says, without asking. A table with no rows is a success; one with no mapped column is not. */
export function readWithPlan(
  source: ImportSource,
  plan: ImportPlan,
  properties: readonly TargetProperty[],
  notation: Notation,
  classes: readonly LinkedClass[] = [],
): Steps<ReadResult<CheckedTable>> {
  return orProblem(followPlan(source, plan, properties, notation, classes));
}
