import { isMediaKind, type Property, type Value, type Values } from '@rowlark/core';
import type { Sheet } from './csv';

/** Turns a stored value into what is written. */
type Rewrite = (value: number | string) => Value;

interface Valued {
  values: Values;
}

/** One row for each object. Values are written in full, unless `rewriteOf` says otherwise for their property. */
export function objectSheet(
  properties: readonly Property[],
  objects: readonly Valued[],
  rewriteOf: (property: Property) => Rewrite | undefined,
): Sheet<Valued> {
  const columns = properties.map((property) => {
    const { id, name } = property;
    const rewrite = rewriteOf(property);
    function cellOf({ values }: Valued): Value {
      const value = values[id] ?? null;
      return rewrite && value !== null ? rewrite(value) : value;
    }
    return { name, valueType: property, cellOf };
  });
  return { columns, items: objects };
}

/** Every property, text too. `locate` says where a picture or movie can be found. */
export function fullSheet(
  properties: readonly Property[],
  objects: readonly Valued[],
  locate: (mediaKey: string) => string | null | undefined,
): Sheet {
  return objectSheet(properties, objects, ({ type }) =>
    isMediaKind(type) ? (key) => locate(String(key)) ?? null : undefined,
  );
}
