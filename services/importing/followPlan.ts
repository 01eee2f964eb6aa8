import { rulesOf, type DateOrder, type ImportPlan, type Notation } from '@rowlark/core';
import type { Steps } from '../steps';
import { suitsType } from './columns/formats';
import { JOINS } from './columns/joins';
import type { ImportSource } from './decode';
import { findTable } from './findTable';
import { ImportError } from './messages';
import { knownHeadersOf, plannedColumns } from './plans';
import { asOneColumn, readColumn, weighFormats } from './readColumn';
import type { ColumnRecipe, ReadColumn, Rows, TargetProperty } from './reading';
import { headerKey, skippedLines, type Table } from './table';

/** One for each property that the table has a column for, in the table's order. */
function recipesOf(plan: ImportPlan, table: Table, properties: readonly TargetProperty[]): ColumnRecipe[] {
  const planned = plannedColumns([plan]);
  const recipes = new Map<TargetProperty, ColumnRecipe>();
  for (const source of table.columns) {
    const { propertyId, format = null, years, role } = planned.get(headerKey(source.key)) ?? {};
    const property = properties.find(({ id }) => id === propertyId);
    if (!property || (role && JOINS[role].family !== rulesOf(property).family)) continue;
    // JSON leaves out the key for credits on a day with nothing but debits.
    const blank = { ...source, cells: role ? source.cells.map(() => '') : [] };
    const recipe = recipes.get(property) ?? { source: blank, property, isNew: false, format };
    recipes.set(
      property,
      role ? { ...recipe, joined: { source, role } } : { ...recipe, source, format, years },
    );
  }
  return [...recipes.values()];
}

/** The plan has no format for a column that was empty, and the wrong kind for a property that was retyped. */
function* withFormat(recipe: ColumnRecipe, localOrder: DateOrder): Steps<ColumnRecipe> {
  const { format, property } = recipe;
  if (format && suitsType(format, property.type)) return recipe;
  const best = (yield* weighFormats(asOneColumn(recipe), property.type, localOrder))?.best;
  return { ...recipe, format: best?.find((candidate) => candidate === localOrder) ?? best?.[0] ?? null };
}

export function* followPlan(
  source: ImportSource,
  plan: ImportPlan,
  properties: readonly TargetProperty[],
  { dateOrder }: Notation,
): Steps<Rows> {
  // The lines above a header come and go, so it is found by its names.
  const layout = { ...plan.layout, headerLine: plan.layout.headerLine === 0 ? 0 : undefined };
  const table = yield* findTable(source, layout, knownHeadersOf(properties, [plan]));

  const columns: ReadColumn[] = [];
  for (const recipe of recipesOf(plan, table, properties))
    columns.push(yield* readColumn(yield* withFormat(recipe, dateOrder)));
  const rowCount = table.lines.length;
  const isEmptyList = rowCount === 0 && table.layout.format === 'json';
  if (columns.length === 0 && !isEmptyList) throw new ImportError({ code: 'nothingMapped' });
  if (rowCount === 0 && skippedLines(table).some(({ reason }) => reason === 'tooManyCells'))
    throw new ImportError({ code: 'noRows' });
  return { table, rowCount, columns };
}
