import {
  holdsNumbers,
  NEUTRAL_NOTATION,
  optionsOf,
  readerOf,
  rulesOf,
  type DataObject,
  type Key,
  type Property,
} from '@rowlark/core';
import { sort } from 'd3-array';
import {
  createValueColumn,
  foldForSearch,
  isApplied,
  prepareTest,
  type Condition,
  type Formatter,
  type Row,
} from '../../services/views';

export interface ListedValue {
  key: Key;
  text: string;
}

/** How many objects hold each value. Tags count one by one, and null counts the blanks. */
export function countValues(property: Property, objects: readonly DataObject[]): Map<Key | null, number> {
  const { partsOf } = rulesOf(property);
  const counts = new Map<Key | null, number>();
  for (const value of objects.map(readerOf(property)))
    for (const key of value !== null && partsOf ? partsOf(value) : [value])
      counts.set(key, (counts.get(key) ?? 0) + 1);
  return counts;
}

export function objectsPassing(
  conditions: readonly Condition[],
  objects: readonly DataObject[],
  formatter: Formatter,
): readonly DataObject[] {
  // A slot's column reads what the view engine has prepared for its rows, so plain objects need a column of their own.
  const tests = conditions.filter(isApplied).map((condition) => {
    const { property, grain } = condition.column;
    return prepareTest({ ...condition, column: createValueColumn(property, grain, formatter) });
  });
  return objects.filter((object) => tests.every((passes) => passes({ object } as Row)));
}

/** Puts "Book 2" before "Book 10". A phone's collator is too slow for thousands. */
function sortKeyOf(text: string): string {
  return foldForSearch(text).replace(/\d+/g, (digits) => digits.padStart(16, '0'));
}

/** Numbers from low to high. Else the options as listed, and then from A to Z. */
export function listValues(
  property: Property,
  keys: Iterable<Key | null>,
  formatter: Formatter,
): ListedValue[] {
  const listed = (key: Key): ListedValue => ({ key, text: formatter.value(property, key) });
  const options = new Set<Key>(optionsOf(property)?.map(({ label }) => label));
  const others = [...new Set(keys)].filter((key) => key !== null).filter((key) => !options.has(key));
  const isNumeric = holdsNumbers(property);
  const sorted = sort(others.map(listed), ({ key, text }) => (isNumeric ? key : sortKeyOf(text)));
  return [...[...options].map(listed), ...sorted];
}

/** A value as `anyOf` and `noneOf` store it. */
export function operandOf(property: Property, key: Key | null): string {
  return key === null ? '' : rulesOf(property).write(key, NEUTRAL_NOTATION);
}
