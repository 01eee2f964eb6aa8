import { z } from 'zod';

export type Path = (string | number)[];

/** The place of every enum in a schema. A list stands for its first item, and a record for the entry at `key`. */
export function enumPaths(schema: any, key: string): Path[] {
  const below = (step: string | number, inner: unknown) =>
    enumPaths(inner, key).map((path) => [step, ...path]);
  if (schema instanceof z.ZodEnum) return [[]];
  if (schema instanceof z.ZodObject)
    return Object.entries(schema.shape).flatMap(([field, inner]) => below(field, inner));
  if (schema instanceof z.ZodArray) return below(0, schema.element);
  if (schema instanceof z.ZodTuple) return below(1, schema.def.items[1]);
  if (schema instanceof z.ZodRecord) return below(key, schema.valueType);
  return schema.def.innerType ? enumPaths(schema.def.innerType, key) : [];
}

export function setAt(target: any, [step, ...rest]: Path, value: unknown) {
  if (rest.length === 0) target[step] = value;
  else setAt((target[step] ??= rest[0] === 0 ? [] : {}), rest, value);
}
