import {
  holdsDates,
  holdsNumbers,
  holdsStrings,
  isBasic,
  isHttpUrl,
  isMediaKind,
  rulesOf,
  type Value,
  type Values,
} from '@rowlark/core';
import { meaningOf, wordsOf, type Meaning } from '../meanings';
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
  /** Whether the main number adds up, as money does and a temperature does not. */
  addsUp: boolean;
  media?: PropertyShape;
}

const MAX_CATEGORIES = 300;
const ROWS_THAT_SHOW_A_CONSTANT = 10;

/** Ids, positions and a device's reports about itself. */
const BOOKKEEPING =
  /\b(?:ids?|uuid|guid|isbn ?\d*|iban|code|index|ref|reference|serial ?(?:no|number)?|lat|latitude|lon|lng|longitude|wifi|rssi|uptime|firmware)$/;
const CATEGORY = /\b(?:genre|shelf|type|kind|group)$/;
const QUANTITY = /\b(?:cost|total|quantity|steps|distance)$/;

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

function named(properties: readonly PropertyShape[], pattern: RegExp): PropertyShape | undefined {
  const matching = properties.filter(({ name }) => pattern.test(wordsOf(name)));
  // "type" says more than "magType".
  return matching.sort((a, b) => a.name.length - b.name.length)[0];
}

function likeliestCategory(candidates: readonly PropertyShape[]): PropertyShape | undefined {
  return withMeaning(candidates, 'category') ?? named(candidates, CATEGORY) ?? candidates[0];
}

/** A string whose values repeat. Without values, the second string: the first is mostly a name. */
function findCategory(strings: readonly PropertyShape[], rows: readonly Values[]): PropertyShape | undefined {
  const candidates = rows.length === 0 ? strings.slice(1) : strings.filter((one) => repeats(one, rows));
  return likeliestCategory(candidates);
}

/** Judges by the properties' names and by `rows`, the values that the class starts with, if any. */
export function findRoles(properties: readonly PropertyShape[], rows: readonly Values[]): Roles {
  const shown = properties.filter((property) => isWorthShowing(property, rows));
  const basic = properties.filter(isBasic);
  const categories = shown.filter((property) => rulesOf(property).isCategory);
  const strings = shown.filter((property) => holdsStrings(property) && !categories.includes(property));
  const dates = shown.filter(holdsDates);
  const numbers = shown.filter((property) => holdsNumbers(property) && !categories.includes(property));
  const quantity =
    withMeaning(numbers, 'amount') ??
    numbers.find((number) => rulesOf(number).addsUp) ??
    withMeaning(numbers, 'pages') ??
    named(numbers, QUANTITY);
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
    numbers: [...new Set(quantity ? [quantity, ...numbers] : numbers)],
    addsUp: quantity !== undefined,
    media: properties.find(({ type }) => isMediaKind(type)),
  };
}
