import type { JsonLocation } from '@rowlark/core';
import { kindOf } from '../cellKinds';
import { ImportError } from '../messages';
import { checkTableSize } from '../table';
import { arePages, columnArrays, isSeries, valueAt } from './locate';
import { isObject, type Json, type JsonObject } from './parseJson';

export interface JsonRows {
  count: number;
  at(row: number): Json;
}

function asRecord(names: readonly string[], values: readonly Json[]): Json {
  return Object.fromEntries(values.map((value, index) => [names[index] ?? String(index + 1), value]));
}

/** A list of names, or of objects that each have one. Spaces, which are trimmed later, keep repeated ones apart. */
function namesIn(list: Json | undefined): string[] | undefined {
  const names = Array.isArray(list)
    ? list.map((item) => (isObject(item) ? (item.name ?? item.id) : item))
    : [];
  if (!names.every((name) => typeof name === 'string')) return undefined;
  checkTableSize(0, names.length);
  const kinds = names.map(kindOf);
  if (!kinds.includes('text') || kinds.includes('number') || kinds.includes('date')) return undefined;
  return names.map((name, at) => name + ' '.repeat(names.indexOf(name) < at ? at : 0));
}

/** Rows that are arrays take their names from a "columns" list beside them, or from the first of them. */
function listedRows(list: Json[], parent: Json | undefined): JsonRows {
  const beside = isObject(parent)
    ? namesIn(parent.columns ?? parent.column_names ?? parent.fields ?? parent.headers)
    : undefined;
  const first = beside ? undefined : namesIn(list[0]);
  const rows = list.slice(first ? 1 : 0).filter((row) => row !== null);
  return {
    count: rows.length,
    at(index) {
      const row = rows[index] ?? null;
      return Array.isArray(row) ? asRecord(beside ?? first ?? [], row) : row;
    },
  };
}

/** An error message where a table used to be must not pass for an empty table. */
function hasShape(object: JsonObject, shape: JsonLocation['shape']): boolean {
  if (shape === 'columns') return columnArrays(object).length > 0;
  return shape === 'rows' || isSeries(object) || Object.values(object).every(isObject);
}

export function rowsAt(root: Json, { path, shape }: JsonLocation): JsonRows {
  const value = valueAt(root, path);
  if (Array.isArray(value))
    return listedRows(arePages(value) ? value.flat() : value, valueAt(root, path.slice(0, -1)));
  if (Array.isArray(root) && root.length === 0) return listedRows(root, undefined);
  if (!isObject(value) || !hasShape(value, shape))
    throw new ImportError({ code: 'tableMissing', path: path.join('.') });
  if (shape === 'rows') return { count: 1, at: () => value };
  if (shape === 'keyed') {
    const rows = Object.entries(value).map(([key, row]): Json =>
      isObject(row) && !('key' in row) ? { key, ...row } : { key, value: row },
    );
    return listedRows(rows, undefined);
  }
  const lists = columnArrays(value);
  return {
    count: lists.reduce((longest, [, { length }]) => Math.max(longest, length), 0),
    at: (row) => Object.fromEntries(lists.map(([name, list]) => [name, list[row] ?? null])),
  };
}
