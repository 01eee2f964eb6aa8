import { z } from 'zod';
import { classIdSchema } from '../ids';
import { LIMITS } from '../limits';
import { colorSchema } from '../records/base';
import { nameUpTo } from '../text';
import { propertyTypeSchema, type PropertyType, type Value } from './value';

const optionSchema = z.object({ label: nameUpTo(LIMITS.stringLength), color: colorSchema.optional() });

/** In the order that values sort by. */
const optionsSchema = z
  .array(optionSchema)
  .max(LIMITS.optionsPerProperty)
  .refine(
    (options) => new Set(options.map(({ label }) => label)).size === options.length,
    'A label is used twice.',
  )
  .default([]);

export const formatSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('yesNo') }),
  z.object({ kind: z.literal('choice'), options: optionsSchema }),
  z.object({
    kind: z.literal('tags'),
    options: optionsSchema.refine(
      (options) => options.every(({ label }) => !/[,\r\n]/.test(label)),
      'A tag holds no comma or line break.',
    ),
  }),
  z.object({ kind: z.literal('rating'), max: z.literal([5, 10]).default(5) }),
  z.object({ kind: z.literal('count') }),
  z.object({
    kind: z.literal('money'),
    currency: z.string().regex(/^[A-Z]{3}$/, 'Expected an ISO 4217 code such as EUR.'),
  }),
  z.object({ kind: z.literal('percent') }),
  z.object({ kind: z.literal('unit'), unit: nameUpTo(LIMITS.unitLength) }),
  z.object({ kind: z.literal('duration') }),
  z.object({ kind: z.literal('web') }),
  z.object({ kind: z.literal('phone') }),
  z.object({ kind: z.literal('email') }),
  z.object({ kind: z.literal('link'), classId: classIdSchema }),
]);

export type Format = z.infer<typeof formatSchema>;
export type FormatKind = Format['kind'];
export type FormatOf<K extends FormatKind> = Extract<Format, { kind: K }>;
export type Option = z.infer<typeof optionSchema>;

/** The types that each format can be stored as, the usual one first. */
export const FORMAT_TYPES: Record<FormatKind, readonly [PropertyType, ...PropertyType[]]> = {
  yesNo: ['integer'],
  choice: ['string'],
  tags: ['string'],
  rating: ['integer'],
  count: ['integer'],
  money: ['double'],
  percent: ['double'],
  unit: ['double', 'integer'],
  duration: ['double'],
  web: ['string'],
  phone: ['string'],
  email: ['string'],
  link: ['string'],
};

/** The object that a link leads to. */
export interface LinkTarget {
  title: Value;
  titleType: ValueType;
  isDeleted: boolean;
}

/** A type with its format, which together decide how values behave. A property can be passed as one. */
export interface ValueType {
  type: PropertyType;
  format?: Format | null;
  /** Only a snapshot's link properties have this. It gives undefined for an object that is gone for good. */
  findTarget?(objectId: string): LinkTarget | undefined;
}

export interface TypedValue {
  value: NonNullable<Value>;
  type: ValueType;
}

/** The title of the object that a link leads to. Undefined where it is blank, or the object is gone for good. */
export function linkedTitleOf({ findTarget }: ValueType, objectId: string): TypedValue | undefined {
  const target = findTarget?.(objectId);
  return target && target.title !== null ? { value: target.title, type: target.titleType } : undefined;
}

/** For values that belong to no property. */
export const PLAIN = Object.fromEntries(propertyTypeSchema.options.map((type) => [type, { type }])) as Record<
  PropertyType,
  ValueType
>;

/** A format, or a type that has none. */
export type ValueKind = PropertyType | FormatKind;

export function valueKindOf({ type, format }: ValueType): ValueKind {
  return format?.kind ?? type;
}

export function formatSuitsType({ type, format }: ValueType): boolean {
  return !format || FORMAT_TYPES[format.kind].includes(type);
}
