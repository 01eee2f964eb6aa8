import type { JsonLocation } from '@rowlark/core';
import { kindOf } from '../cellKinds';
import { isObject, isScalar, type Json, type JsonObject } from './parseJson';

const MOST_CHOICES = 12;
const MOST_KEYS_SEARCHED = 200;
/** With fewer, objects under an object are more likely the parts of one record than rows. */
const FEWEST_KEYED_ROWS = { nested: 5, wholeDocument: 3 };
/** Keys that hold a list of rows even on a day when it has one row or none. */
const LIST_KEY = /^(?:data|results?|items|rows|records|features|entries|values?|list|feeds|hits|objects)$/i;

export interface JsonTable {
  location: JsonLocation;
  rowCount: number;
}

interface Found extends JsonTable {
  /** Its number of cells if it is clearly a table, else 0. */
  weight: number;
}

function countCells(row: Json | undefined): number {
  if (Array.isArray(row)) return row.length;
  if (!isObject(row)) return 1;
  return Object.values(row).reduce<number>(
    (sum, value) => sum + (isObject(value) ? countCells(value) : 1),
    0,
  );
}

/** pandas writes a list as {"0": …, "1": …}. */
function asScalarList(value: Json): Json[] | undefined {
  const isIndexed = isObject(value) && '0' in value && Object.keys(value).every((key, at) => key === `${at}`);
  const list = isIndexed ? Object.values(value) : value;
  return Array.isArray(list) && list.every(isScalar) ? list : undefined;
}

/** The lists of an object that holds one for each column. */
export function columnArrays(object: JsonObject): [string, Json[]][] {
  return Object.entries(object).flatMap(([name, value]): [string, Json[]][] => {
    const list = asScalarList(value);
    return list ? [[name, list]] : [];
  });
}

/** Several lists of rows, as when an API's pages are saved together. */
export function arePages(array: readonly Json[]): boolean {
  return array.length > 1 && array.every((page) => Array.isArray(page) && page.every(isObject));
}

/** An object whose keys are all dates is a series, however short, and even of plain values. */
export function isSeries(object: JsonObject): boolean {
  const keys = Object.keys(object).slice(0, MOST_KEYS_SEARCHED);
  return keys.length > 0 && keys.every((key) => kindOf(key) === 'date');
}

/**
 * Whether an object is only there to carry a list of rows, even of one. {"status": "ok", "users": [one user]} is,
 * while a weather report with one entry under "weather" is not.
 */
function wrapsRows(object: JsonObject, list: Json): boolean {
  if (!Array.isArray(list) || !isObject(list[0])) return false;
  const others = Object.values(object).filter((value) => value !== list);
  return others.length < 3 || others.every(isScalar) || countCells(list[0]) >= countCells(object) - 1;
}

function findInArray(array: Json[], path: string[], isWrapped: boolean): Found[] {
  const children = (): Found[] => array.flatMap((item, index) => findIn(item, [...path, String(index)]));
  // As in [{"page": 1}, [rows]].
  const isWrapper = array.length < 5 && array.some((item) => Array.isArray(item) && item.some(isObject));
  if (isWrapper && !arePages(array)) return children();

  const firstRow = array.find((item) => !isScalar(item));
  const isNamedList = isWrapped || path.length === 0 || LIST_KEY.test(path.at(-1) ?? '');
  // A list of plain values under any other key is one column of a table, or one cell.
  if (!isNamedList && firstRow === undefined && array.length > 0) return [];
  const isTable = isNamedList || array.length > 1;
  const weight = isTable ? Math.max(1, array.length * countCells(firstRow)) : 0;
  const own: Found = { location: { path, shape: 'rows' }, rowCount: array.length, weight };
  if (array.length !== 1) return [own];
  // A list inside the only row is one of its cells, as it would be with a second row. But if it is far larger than the
  // row, that "row" is only a wrapper around the table.
  const isInRow = ({ weight: inner }: Found): boolean =>
    path.length === 0 || (isWrapped && inner < weight * 4);
  return [own, ...children().map((found) => (isInRow(found) ? { ...found, weight: 0 } : found))];
}

function findInObject(object: JsonObject, path: string[]): Found[] {
  const entries = Object.entries(object);
  const found: Found[] = [];

  const lists = columnArrays(object);
  const rowCount = lists[0]?.[1].length ?? 0;
  const isOnlyLists = lists.length === entries.length;
  const areParallel = lists.length > 1 && lists.every(([, { length }]) => length === rowCount);
  if (lists.length > 0 && (isOnlyLists || areParallel)) {
    // Two authors and two tags beside a title are still one book.
    const hasNumbers = lists.some(([, list]) => list.some(Number.isFinite));
    const otherCount = entries.length - lists.length;
    const isTable =
      (isOnlyLists && (areParallel || path.length === 0)) ||
      rowCount > otherCount + 1 ||
      (hasNumbers && rowCount > 1 && otherCount === 1 && Object.values(object).some(isScalar));
    found.push({
      location: { path, shape: 'columns' },
      rowCount,
      weight: isTable ? rowCount * lists.length : 0,
    });
  }

  const first = entries[0]?.[1];
  const sharedKey = isObject(first) ? Object.keys(first)[0] : undefined;
  const areAlike =
    sharedKey !== undefined &&
    entries.length > 1 &&
    entries.every(([, row]) => isObject(row) && sharedKey in row);
  if ((areAlike && !isOnlyLists) || isSeries(object)) {
    const fewest = FEWEST_KEYED_ROWS[path.length === 0 && countCells(first) > 1 ? 'wholeDocument' : 'nested'];
    const isTable = entries.length >= fewest || isSeries(object);
    const weight = isTable ? entries.length * countCells(first) : 0;
    found.push({ location: { path, shape: 'keyed' }, rowCount: entries.length, weight });
    if (isTable) return found;
  }
  return found.concat(
    entries
      .slice(0, MOST_KEYS_SEARCHED)
      .flatMap(([key, value]) => findIn(value, [...path, key], wrapsRows(object, value))),
  );
}

function findIn(value: Json, path: string[], isWrapped = false): Found[] {
  if (Array.isArray(value)) return findInArray(value, path, isWrapped);
  return isObject(value) ? findInObject(value, path) : [];
}

export function valueAt(root: Json, path: JsonLocation['path']): Json | undefined {
  return path.reduce<Json | undefined>(
    (parent, key) =>
      parent && typeof parent === 'object' && Object.hasOwn(parent, key)
        ? (parent as JsonObject)[key]
        : undefined,
    root,
  );
}

/** The tables in a document, the largest first. An object by itself is a table of one row. */
export function locateTables(root: Json): JsonTable[] {
  const found = findIn(root, []);
  if (isObject(root)) found.push({ location: { path: [], shape: 'rows' }, rowCount: 1, weight: 0.5 });
  return found
    .sort((a, b) => b.weight - a.weight)
    .slice(0, MOST_CHOICES)
    .map(({ location, rowCount }) => ({ location, rowCount }));
}
