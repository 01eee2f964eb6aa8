import { isMediaKind, readerOf, type Property, type Value, type Valued } from '@rowlark/core';
import type { ExportSheet } from './sheet';

/** Turns a stored value into what is written. */
type Rewrite = (value: number | string) => Value;

/** One row for each object. Values are written in full, unless `rewriteOf` says otherwise for their property. */
export function objectSheet(
  properties: readonly Property[],
  objects: readonly Valued[],
  rewriteOf: (property: Property) => Rewrite | undefined,
): ExportSheet<Valued> {
  const columns = properties.map((property) => {
    const read = readerOf(property);
    const rewrite = rewriteOf(property);
    function rewritten(object: Valued): Value {
      const value = read(object);
      return rewrite && value !== null ? rewrite(value) : value;
    }
    return { name: property.name, valueType: property, cellOf: rewrite ? rewritten : read };
  });
  return { columns, items: objects };
}

/** Every property, text too. `locate` says where a picture or movie can be found. */
export function fullSheet(
  properties: readonly Property[],
  objects: readonly Valued[],
  locate: (mediaKey: string) => string | null | undefined,
): ExportSheet {
  return objectSheet(properties, objects, ({ type }) =>
    isMediaKind(type) ? (key) => locate(String(key)) ?? null : undefined,
  );
}
