import { PLAIN, rulesOf, type DateOrder, type PropertyType } from '@rowlark/core';
import type { Steps } from '../steps';
import { cellText, isNoValueMark } from './cells';
import { convertColumn, onlyIntegers, type Converted } from './columns/convert';
import { weighDateFormats, weighNumberFormats, type Evidence } from './columns/formats';
import { JOINS, joinValues } from './columns/joins';
import { withYears } from './columns/years';
import type { ColumnRecipe, JoinedColumn, ReadColumn } from './reading';
import type { SourceColumn } from './table';

/** Debit and Credit are one column of amounts, dealt out over two. So they share a format. */
export function asOneColumn({ source, joined }: Pick<ColumnRecipe, 'source' | 'joined'>): SourceColumn {
  if (joined?.role !== 'minus') return source;
  const { cells, holdsJsonNumbers = source.holdsJsonNumbers } = joined.source;
  return { ...source, holdsJsonNumbers, cells: source.cells.concat(cells) };
}

export function* weighFormats(
  source: SourceColumn,
  type: PropertyType,
  localOrder: DateOrder,
): Steps<Evidence | undefined> {
  const { family } = rulesOf(PLAIN[type]);
  if (family === 'number') return yield* weighNumberFormats(source);
  return family === 'date' ? yield* weighDateFormats(source, localOrder) : undefined;
}

function* withJoined(
  { source, format }: ColumnRecipe,
  first: Converted,
  joined: JoinedColumn,
): Steps<Converted> {
  const second = joined.role === 'minus' ? yield* convertColumn(joined.source, format ?? '.') : undefined;
  const { values, unreadable } = yield* joinValues(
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

export function* readColumn(recipe: ColumnRecipe): Steps<ReadColumn> {
  const { source, property, format, years, joined } = recipe;
  const own = yield* convertColumn(withYears(source, years), format ?? property.type);
  const converted = joined ? yield* withJoined(recipe, own, joined) : own;
  return { ...recipe, ...(rulesOf(property).isWhole ? onlyIntegers(converted) : converted) };
}
