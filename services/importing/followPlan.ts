import { rulesOf, storedProperties, type ImportPlan, type Notation } from '@rowlark/core';
import type { Steps } from '../async/steps';
import { JOINS } from './columns/joins';
import { knownBareUnit } from './columns/unitDoubts';
import type { ImportSource } from './decode';
import { findTable } from './findTable';
import { matchLinks, readingTitles, type LinkedClass } from './links';
import { ImportError } from './messages';
import { knownHeadersOf, plannedColumns } from './plans';
import { readColumn, withSuitedFormat } from './readColumn';
import type { ColumnRecipe, ReadColumn, CheckedTable, TargetProperty } from './reading';
import { headerKey, skippedLines, type SourceTable } from './table';

/** One for each property that the table has a column for, in the table's order. */
function recipesOf(
  plan: ImportPlan,
  table: SourceTable,
  properties: readonly TargetProperty[],
  classes: readonly LinkedClass[],
): ColumnRecipe[] {
  const planned = plannedColumns([plan]);
  const recipes = new Map<TargetProperty, ColumnRecipe>();
  for (const source of table.columns) {
    const {
      propertyId,
      format = null,
      years,
      bareUnit,
      clockForm,
      role,
    } = planned.get(headerKey(source.key)) ?? {};
    const property = properties.find(({ id }) => id === propertyId);
    if (!property) continue;
    const readAs = readingTitles(property, { classes });
    if (role && JOINS[role].family !== rulesOf(readAs.property).family) continue;
    const units = { bareUnit: knownBareUnit(property, [bareUnit]), clockForm };
    // JSON leaves out the key for credits on a day with nothing but debits.
    const blank = { ...source, cells: role ? source.cells.map(() => '') : [] };
    const recipe = recipes.get(property) ?? { ...readAs, source: blank, isNew: false, format };
    recipes.set(
      property,
      role ? { ...recipe, joined: { source, role } } : { ...recipe, ...units, source, format, years },
    );
  }
  return [...recipes.values()];
}

export function* followPlan(
  source: ImportSource,
  plan: ImportPlan,
  properties: readonly TargetProperty[],
  { dateOrder }: Notation,
  classes: readonly LinkedClass[],
): Steps<CheckedTable> {
  // The lines above a header come and go, so it is found by its names.
  const layout = { ...plan.layout, headerLine: plan.layout.headerLine === 0 ? 0 : undefined };
  const table = yield* findTable(source, layout, knownHeadersOf(properties, [plan]));

  const columns: ReadColumn[] = [];
  // The plan has no format for a column that was empty, and the wrong kind for a property that was retyped.
  for (const recipe of recipesOf(plan, table, storedProperties(properties), classes))
    columns.push(yield* readColumn(yield* withSuitedFormat(recipe, dateOrder)));
  const rowCount = table.lines.length;
  const isEmptyList = rowCount === 0 && table.format === 'json';
  if (columns.length === 0 && !isEmptyList) throw new ImportError({ code: 'nothingMapped' });
  if (rowCount === 0 && skippedLines(table).some(({ reason }) => reason === 'tooManyCells'))
    throw new ImportError({ code: 'noRows' });
  return yield* matchLinks({ table, rowCount, columns }, { classes, cannotAsk: true });
}
