import { asPart, type Steps } from '../../async/steps';
import { ImportError } from '../messages';
import {
  headerKey,
  toSourceColumns,
  type KnownHeaders,
  type FoundTable,
  type LayoutChoices,
  type RawColumn,
} from '../table';
import { flatten } from './flatten';
import { locateTables, type JsonTable } from './locate';
import { isObject, isScalar, parseJsonInSteps, type Json } from './parseJson';
import { rowsAt } from './rows';

const GEOJSON_PREFIX = 'properties.';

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

function hasKnownKey(row: Json, prefix: string, knownHeaders: KnownHeaders): boolean {
  const isKnown = (name: string): boolean => knownHeaders.has(headerKey(name));
  return (
    isObject(row) &&
    Object.entries(row).some(
      ([key, value]) =>
        isKnown(key) || isKnown(prefix + key) || hasKnownKey(value, `${prefix}${key}.`, knownHeaders),
    )
  );
}

export function* readJsonTable(
  text: string,
  { location: chosen }: LayoutChoices,
  knownHeaders: KnownHeaders,
): Steps<FoundTable> {
  const root = yield* asPart(0, 2, parseJsonInSteps(text));
  const jsonTables = locateTables(root);
  const fitsClass = ({ location }: JsonTable): boolean => {
    const rows = rowsAt(root, location);
    return rows.count === 0 || hasKnownKey(rows.at(0), '', knownHeaders);
  };
  const location =
    chosen ?? ((knownHeaders.size > 0 && jsonTables.find(fitsClass)) || jsonTables[0])?.location;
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
    unevenLines: [],
    tables: (jsonTables.length > 1 ? jsonTables : []).map(({ location: other, rowCount }) => ({
      layout: { location: other },
      name: other.path.join('.'),
      rowCount,
      isChosen: other.shape === location.shape && other.path.join() === location.path.join(),
    })),
  };
}

const JSON_START = /^(?:\{\s*(?:["'}]|\w+\s*:|$)|\[\s*(?:[[\]{"]|-?[\d.]+\s*(?:,|\]$)|null|$))/;

export function startsAsJson(start: string): boolean {
  return JSON_START.test(start.replace(/^\/\/.*/gm, '').trimStart());
}
