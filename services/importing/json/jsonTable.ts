import type { JsonLocation } from '@rowlark/core';
import { kindOf } from '../csv/sample';
import { ImportError } from '../messages';
import { asPart, inBatches, type Steps } from '../../steps';
import { checkTableSize, toSourceColumns, type RawColumn, type Table } from '../table';
import { columnArrays, locateTables, valueAt } from './locate';
import { isObject, isScalar, parseJson, type Json, type JsonObject } from './parseJson';

/** Short lists of numbers, such as coordinates, get a column for each place. */
const LONGEST_TUPLE = 4;
const GEOJSON_PREFIX = 'properties.';

interface Rows {
  count: number;
  at(row: number): Json;
}

function asRecord(names: readonly string[], values: readonly Json[]): Json {
  return Object.fromEntries(values.map((value, index) => [names[index] ?? String(index + 1), value]));
}

function isNames(value: Json | undefined): value is string[] {
  return (
    Array.isArray(value) &&
    value.every((name) => typeof name === 'string' && kindOf(name) === 'text') &&
    new Set(value).size === value.length
  );
}

/** Rows that are arrays take their names from a "columns" list beside them, or from the first of them. */
function listedRows(list: Json[], parent: Json | undefined): Rows {
  const beside = isObject(parent) ? [parent.columns, parent.fields, parent.headers].find(isNames) : undefined;
  const first = !beside && isNames(list[0]) ? list[0] : undefined;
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
  return shape === 'rows' || Object.values(object).every(isObject);
}

function rowsAt(root: Json, { path, shape }: JsonLocation): Rows {
  const value = valueAt(root, path);
  if (Array.isArray(value)) return listedRows(value, valueAt(root, path.slice(0, -1)));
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

function* flatten(rows: Rows): Steps<RawColumn[]> {
  const columns = new Map<string, RawColumn>();
  const parents = new Set<string>();

  const columnFor = (header: string): RawColumn => {
    checkTableSize(rows.count, columns.size + 1);
    const column = { header, cells: new Array<string>(rows.count).fill('') };
    columns.set(header, column);
    return column;
  };
  const put = (row: number, header: string, value: Json): void => {
    const isTuple =
      Array.isArray(value) &&
      value.length > 0 &&
      value.length <= LONGEST_TUPLE &&
      value.every(Number.isFinite);
    if (isObject(value) || isTuple) {
      parents.add(header);
      for (const [key, inner] of Object.entries(value)) put(row, `${header}.${key}`, inner);
      return;
    }
    const column = columns.get(header) ?? columnFor(header);
    if (typeof value === 'number') column.holdsJsonNumbers = true;
    if (!Array.isArray(value)) column.cells[row] = String(value ?? '');
    else column.cells[row] = value.every(isScalar) ? value.join(', ') : JSON.stringify(value);
  };

  yield* inBatches(rows.count, (from, to) => {
    for (let row = from; row < to; row++) {
      const record = rows.at(row);
      if (isObject(record)) for (const key of Object.keys(record)) put(row, key, record[key] ?? null);
      else put(row, 'value', record);
    }
  });
  // A null where other rows have an object is no column of its own.
  const real = [...columns.values()].filter(
    ({ header, cells }) => !parents.has(header) || cells.some(Boolean),
  );
  // JavaScript lists keys such as "2024" first, wherever the file has them.
  const isNumeric = ({ header }: RawColumn): number => Number(/^\d+$/.test(header));
  return real.sort((a, b) => isNumeric(a) - isNumeric(b));
}

/** A GeoJSON feature keeps its own data under "properties", and its "type" only says that it is a feature. */
function asFeatureColumns(columns: RawColumn[]): RawColumn[] {
  return columns
    .filter(({ header }) => header !== 'type')
    .map((column) =>
      column.header.startsWith(GEOJSON_PREFIX)
        ? { ...column, shortName: column.header.slice(GEOJSON_PREFIX.length).trim() }
        : column,
    );
}

export function* readJsonTable(text: string, chosen: JsonLocation | undefined): Steps<Table> {
  const root = yield* asPart(0, 2, parseJson(text));
  const jsonTables = locateTables(root);
  const location = chosen ?? jsonTables[0]?.location;
  if (!location || isScalar(root)) throw new ImportError({ code: 'noTable' });

  const rows = rowsAt(root, location);
  const columns = yield* asPart(1, 2, flatten(rows));
  const first = rows.at(0);
  const areFeatures = isObject(first) && first.type === 'Feature' && 'geometry' in first;
  return {
    layout: { location },
    columns: toSourceColumns(areFeatures ? asFeatureColumns(columns) : columns),
    lines: Array.from({ length: rows.count }, (_, row) => row + 1),
    leftOut: [],
    skippedLines: [],
    jsonTables,
  };
}
