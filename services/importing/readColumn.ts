import { holdsDates, rulesOf, type DateOrder, type ValueType } from '@rowlark/core';
import type { Steps } from '../async/steps';
import { cellText, isNoValueMark } from './cells';
import { convertColumn, onlyFitting, type Converted } from './columns/convert';
import { suitsProperty, weighDateFormats, weighNumberFormats, type Evidence } from './columns/formats';
import { JOINS, combineColumns } from './columns/joins';
import { withRepeatedHour } from './columns/repeatedHour';
import { asValuesOf } from './columns/variants';
import { withYears } from './columns/years';
import { textAt, type ColumnRecipe, type JoinedColumn, type ReadColumn } from './reading';
import type { SourceColumn } from './table';

const REMEMBERED_TYPES = 3;

/** Debit and Credit are one column of amounts, dealt out over two. So they share a format. */
export function asOneColumn({ source, joined }: Pick<ColumnRecipe, 'source' | 'joined'>): SourceColumn {
  if (joined?.role !== 'minus') return source;
  const { cells, holdsTypedNumbers = source.holdsTypedNumbers } = joined.source;
  return { ...source, holdsTypedNumbers, cells: source.cells.concat(cells) };
}

export function asRecipeSays(source: SourceColumn, recipe: ColumnRecipe): SourceColumn {
  return asValuesOf(withYears(source, recipe.years), recipe.property, recipe);
}

/** The second column, if it can take part in such a property's value. */
export function suitedJoin(joined: JoinedColumn | undefined, property: ValueType): JoinedColumn | undefined {
  return joined && JOINS[joined.role].family === rulesOf(property).family ? joined : undefined;
}

export function* weighFormats(
  source: SourceColumn,
  property: ValueType,
  localOrder: DateOrder,
): Steps<Evidence | undefined> {
  const { family, bareUnits } = rulesOf(property);
  // Any unit will do for finding the decimal mark.
  const [bareUnit] = bareUnits?.sizes.keys() ?? [];
  if (family === 'number') return yield* weighNumberFormats(asValuesOf(source, property, { bareUnit }));
  return family === 'date' ? yield* weighDateFormats(source, localOrder) : undefined;
}

/** Gives the likeliest format to a recipe that has none, or one for another kind of property. */
export function* withSuitedFormat(recipe: ColumnRecipe, localOrder: DateOrder): Steps<ColumnRecipe> {
  const { format, property } = recipe;
  if (format && suitsProperty(format, property)) return recipe;
  const best = (yield* weighFormats(asOneColumn(recipe), property, localOrder))?.best;
  return { ...recipe, format: best?.find((candidate) => candidate === localOrder) ?? best?.[0] ?? null };
}

function* withJoined(recipe: ColumnRecipe, first: Converted, joined: JoinedColumn): Steps<Converted> {
  const { source, format } = recipe;
  const second =
    joined.role === 'minus'
      ? yield* convertColumn(asRecipeSays(joined.source, recipe), format ?? '.')
      : undefined;
  const { values, unreadable } = yield* combineColumns(
    first,
    JOINS[joined.role].prepare(joined.source, second?.values ?? [], first.values),
  );
  // A dash under Credit beside an amount under Debit loses nothing.
  const losses = (rows: readonly number[], { cells }: SourceColumn): number[] =>
    rows.filter((row) => values[row] === null || !isNoValueMark(cellText(cells[row] ?? '')));
  const all = new Set([
    ...losses(first.unreadable, source),
    ...losses([...unreadable, ...(second?.unreadable ?? [])], joined.source),
  ]);
  // A day is still right without its time. An amount without its sign or its other half is not.
  if (joined.role !== 'time') for (const row of all) values[row] = null;
  return { values, unreadable: [...all].sort((a, b) => a - b) };
}

function* convertCells(recipe: ColumnRecipe): Steps<Converted> {
  const { source, property, format, joined } = recipe;
  const { check, isWhole } = rulesOf(property);
  const own = yield* convertColumn(asRecipeSays(source, recipe), format);
  if (!joined) return isWhole ? onlyFitting(own, Number.isSafeInteger) : own;
  const both = yield* withJoined(recipe, own, joined);
  return onlyFitting(both, (value) => typeof value === 'string' || check(value) !== undefined);
}

export function* readColumn(recipe: ColumnRecipe): Steps<ReadColumn> {
  const column = { ...recipe, ...(yield* convertCells(recipe)) };
  if (!holdsDates(recipe.property)) return column;
  return { ...column, values: withRepeatedHour(column.values, (row) => textAt(recipe, row)) };
}

/** Adds what the cells were read as before the property's last changes of type or format. */
export function* withEarlierTypes(column: ReadColumn, localOrder: DateOrder): Steps<ReadColumn> {
  const { id, name, retypes = [] } = column.link ?? column.property;
  const inEarlierTypes: Converted['values'][] = [];
  for (const { from: type, fromFormat: format } of retypes.slice(-REMEMBERED_TYPES)) {
    const property = { id, name, type, format };
    const recipe = { ...column, property, joined: suitedJoin(column.joined, property) };
    inEarlierTypes.push((yield* readColumn(yield* withSuitedFormat(recipe, localOrder))).values);
  }
  return { ...column, inEarlierTypes };
}
