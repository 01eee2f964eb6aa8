import {
  holdsDates,
  holdsNumbers,
  holdsStrings,
  isBasic,
  isHttpUrl,
  isMediaKind,
  rulesOf,
  type Aggregation,
  type Value,
  type Values,
} from '@rowlark/core';
import { meaningOf, wordsOf, type Meaning } from '../importing/meanings';
import type { PropertyShape } from './slots';

/** The parts that a class's properties play in its default views. */
export interface Roles {
  /** All but the pictures and movies: those worth showing first, and otherwise in the class's order. */
  ranked: PropertyShape[];
  /** What tells one object from another, such as a title or a payee. */
  name?: PropertyShape;
  date?: PropertyShape;
  category?: PropertyShape;
  /** Those worth charting, the main one first. */
  numbers: PropertyShape[];
  /** The main number, if it is known how to sum it up. A plain one may be a year or a size. */
  measure?: { property: PropertyShape; aggregation: Aggregation };
  media?: PropertyShape;
}

const MAX_CATEGORIES = 300;
const ROWS_THAT_SHOW_A_CONSTANT = 10;

/** No format marks an id or a coordinate. */
const BOOKKEEPING = /\b(?:id|isbn ?\d*|lat|latitude|lon|longitude)$/;

function valuesOf({ id }: PropertyShape, rows: readonly Values[]): NonNullable<Value>[] {
  return rows.flatMap((row) => row[id] ?? []);
}

function isWorthShowing(property: PropertyShape, rows: readonly Values[]): boolean {
  if (!isBasic(property)) return false;
  // Someone who designs a class by hand puts first what matters to them.
  if (rows.length === 0) return true;
  const values = valuesOf(property, rows);
  const isConstant = rows.length >= ROWS_THAT_SHOW_A_CONSTANT && new Set(values).size === 1;
  return (
    values.length >= rows.length / 4 &&
    (holdsDates(property) || !isConstant) &&
    !BOOKKEEPING.test(wordsOf(property.name)) &&
    !isHttpUrl(String(values[0]))
  );
}

function repeats(property: PropertyShape, rows: readonly Values[]): boolean {
  const values = valuesOf(property, rows);
  const { size } = new Set(values);
  return values.length >= rows.length / 2 && size > 1 && size <= Math.min(values.length / 2, MAX_CATEGORIES);
}

function withMeaning(properties: readonly PropertyShape[], meaning: Meaning): PropertyShape | undefined {
  return properties.find(({ name }) => meaningOf(name) === meaning);
}

function likeliestCategory(candidates: readonly PropertyShape[]): PropertyShape | undefined {
  return withMeaning(candidates, 'category') ?? candidates[0];
}

/** Money, time, counts and a statement's bare amount are summed. Ratings and percentages are averaged. */
function findMeasure(numbers: readonly PropertyShape[]): Roles['measure'] {
  const addsUp = (number: PropertyShape): boolean | undefined => rulesOf(number).addsUp;
  const amount = withMeaning(
    numbers.filter((number) => addsUp(number) !== false),
    'amount',
  );
  const summed = amount ?? numbers.find(addsUp);
  if (summed) return { property: summed, aggregation: 'sum' };
  const averaged = numbers.find((number) => addsUp(number) === false);
  return averaged && { property: averaged, aggregation: 'average' };
}

/** A string whose values repeat. Without values, the second string: the first is mostly a name. */
function findCategory(strings: readonly PropertyShape[], rows: readonly Values[]): PropertyShape | undefined {
  const candidates = rows.length === 0 ? strings.slice(1) : strings.filter((one) => repeats(one, rows));
  return likeliestCategory(candidates);
}

/** Judges by the properties' formats and by `rows`, the values that the class starts with, if any. */
export function findRoles(properties: readonly PropertyShape[], rows: readonly Values[]): Roles {
  const shown = properties.filter((property) => isWorthShowing(property, rows));
  const basic = properties.filter(isBasic);
  const categories = shown.filter((property) => rulesOf(property).isCategory);
  const strings = shown.filter((property) => holdsStrings(property) && !categories.includes(property));
  const dates = shown.filter(holdsDates);
  const numbers = shown.filter((property) => holdsNumbers(property) && !categories.includes(property));
  const measure = findMeasure(numbers);
  // In a file, a second date mostly trails the first: posted, updated.
  const leading = rows.length === 0 ? shown : shown.filter((property) => dates.indexOf(property) < 1);
  return {
    ranked: [...new Set([...leading, ...shown, ...basic, ...properties])].filter(
      ({ type }) => !isMediaKind(type),
    ),
    name: withMeaning(shown.filter(holdsStrings), 'payee') ?? strings[0],
    date: dates[0],
    category:
      likeliestCategory(categories.filter((one) => !holdsNumbers(one))) ??
      findCategory(strings, rows) ??
      categories[0],
    numbers: [...new Set(measure ? [measure.property, ...numbers] : numbers)],
    measure,
    media: properties.find(({ type }) => isMediaKind(type)),
  };
}
