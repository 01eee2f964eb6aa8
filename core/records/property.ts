import { z } from 'zod';
import { memoize } from '../collections';
import { conversionSchema, type Conversion } from '../conversions';
import type { Calculation } from '../formulas/calculation';
import { classIdSchema, createShortId, idSchema, propertyIdSchema } from '../ids';
import { LIMITS } from '../limits';
import { nameUpTo, textUpTo } from '../text';
import { formatSchema, valueKindOf, type Format, type ValueType } from '../values/formats';
import { holdsDates, holdsStrings, isBasic, isComparable, linkedClassIdOf, rulesOf } from '../values/kinds';
import { propertyTypeSchema } from '../values/value';
import { byCreation, settingBaseSchema } from './base';

/** One change of type or format. */
const retypeSchema = conversionSchema.extend({
  id: idSchema,
  from: propertyTypeSchema,
  fromFormat: formatSchema.nullish(),
  toFormat: formatSchema.nullish(),
});

/** What a new object's form starts with. `last` is the value that was used last. */
const defaultSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.enum(['none', 'today', 'now', 'last']) }),
  z.object({ kind: z.literal('value'), value: z.union([z.number(), textUpTo(LIMITS.stringLength)]) }),
]);

export const propertySchema = settingBaseSchema.extend({
  id: propertyIdSchema,
  classId: classIdSchema,
  name: nameUpTo(LIMITS.propertyNameLength),
  type: propertyTypeSchema,
  format: formatSchema.nullish(),
  order: z.int32(),
  /** Oldest first. */
  retypes: z.array(retypeSchema).max(1_000),
  /** Null until the user has chosen one. */
  default: defaultSchema.nullish(),
  /** Only forms insist on a value. Imports, feeds and the API may leave it blank. */
  required: z.boolean().nullish(),
  /** Chosen to be the title of the class's objects. */
  isTitle: z.boolean().nullish(),
  /** Makes it calculated. It is stored with ids where people and the API see names. */
  formula: nameUpTo(LIMITS.storedFormulaLength).nullish(),
});

export type PropertyDefault = z.infer<typeof defaultSchema>;
export type StoredProperty = z.infer<typeof propertySchema>;
export type Property = StoredProperty & ValueType & { calculation?: Calculation };

/** They only make sense together, so a merge or an undo takes all or none. */
export const TYPE_FIELDS = ['type', 'format', 'retypes', 'formula'] as const;

type TypeHistory = Pick<Property, (typeof TYPE_FIELDS)[number]>;

export function firstTypeOf(property: TypeHistory): ValueType {
  const [first] = property.retypes;
  return first ? { type: first.from, format: first.fromFormat } : property;
}

/** False where only a label changes, such as a currency, a unit or the list of choices. */
export function convertsValues(from: ValueType, to: ValueType): boolean {
  const maxOf = ({ format }: ValueType): number | undefined =>
    format && 'max' in format ? format.max : undefined;
  return from.type !== to.type || valueKindOf(from) !== valueKindOf(to) || maxOf(from) !== maxOf(to);
}

/** A stored change of format leaves out the list of options, which is long and plays no part in converting values. */
function withoutOptions(format: Format | null = null): Format | null {
  return format && 'options' in format ? { ...format, options: [] } : format;
}

/** The fields to save in order to give a property another type or format. */
export function retype(property: TypeHistory, to: ValueType, conversion: Conversion): TypeHistory {
  const { type: from, retypes } = property;
  const involvesFormat = Boolean(property.format ?? to.format);
  const fields = { type: to.type, ...(involvesFormat && { format: to.format ?? null }) };
  if (!convertsValues(property, to)) return { ...fields, retypes };
  const formats = { fromFormat: withoutOptions(property.format), toFormat: withoutOptions(to.format) };
  return { ...fields, retypes: [...retypes, { id: createShortId(), from, ...formats, ...conversion }] };
}

export function isCalculated({ formula }: Pick<Property, 'formula'>): boolean {
  return Boolean(formula);
}

/** The properties that are not calculated, and so can be written to. */
export function storedProperties<P extends Pick<Property, 'formula'>>(
  properties: readonly P[],
): readonly P[] {
  return withoutCalculated(properties) as readonly P[];
}

// Memoized, because callers cache their own work by the identity of this list.
const withoutCalculated = memoize(
  (properties: readonly Pick<Property, 'formula'>[]) => properties.filter((one) => !isCalculated(one)),
  new WeakMap(),
);

/** A property's default in its stored form. Undefined if it has none, or one that it cannot hold. */
export function suitedDefault(property: ValueType & Pick<Property, 'default'>): PropertyDefault | undefined {
  const given = property.default ?? undefined;
  if (!given || given.kind === 'none') return given;
  if (!isComparable(property)) return undefined;
  if (given.kind !== 'value') return given.kind === 'last' || holdsDates(property) ? given : undefined;
  const value = rulesOf(property).check(given.value) ?? undefined;
  return value === undefined ? undefined : { kind: 'value', value };
}

export function canBeTitle(property: ValueType): boolean {
  return isBasic(property) && !linkedClassIdOf(property);
}

/**
 * The chosen one, or else the first string, or else the first that can be. Tags name no one object, and a new formula
 * must not rename them all, so these come last.
 */
export function titlePropertyOf<P extends ValueType & Pick<Property, 'isTitle' | 'formula'>>(
  properties: readonly P[],
): P | undefined {
  const possible = properties.filter(canBeTitle);
  const likely = possible.filter((property) => !isCalculated(property) && !rulesOf(property).partsOf);
  return possible.find(({ isTitle }) => isTitle) ?? likely.find(holdsStrings) ?? likely[0] ?? possible[0];
}

export function byOrder(a: Property, b: Property): number {
  return a.order - b.order || byCreation(a, b);
}

/** A copy of settings with other property ids, which stand in fields named `propertyId` or `…PropertyId`, at any depth. */
export function mapPropertyIds<T>(settings: T, map: (id: string) => string | null): T {
  return JSON.parse(JSON.stringify(settings), (field, value) =>
    /propertyId$/i.test(field) && value !== null ? map(value) : value,
  ) as T;
}
