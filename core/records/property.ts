import { z } from 'zod';
import { classIdSchema, createShortId, idSchema, propertyIdSchema } from '../ids';
import { LIMITS } from '../limits';
import { nameUpTo } from '../text';
import { notationSchema, type Notation } from '../values/notation';
import { propertyTypeSchema, type PropertyType } from '../values/value';
import { byCreation, settingBaseSchema } from './base';

/** One change of type. It holds all that the conversion depends on, so that every machine converts alike. */
const retypeSchema = z.object({
  id: idSchema,
  from: propertyTypeSchema,
  notation: notationSchema.required(),
});

export const propertySchema = settingBaseSchema.extend({
  id: propertyIdSchema,
  classId: classIdSchema,
  name: nameUpTo(LIMITS.propertyNameLength),
  type: propertyTypeSchema,
  order: z.int32(),
  /** Oldest first. */
  retypes: z.array(retypeSchema).max(1_000),
});

export type Property = z.infer<typeof propertySchema>;

type TypeHistory = Pick<Property, 'type' | 'retypes'>;

export function firstTypeOf(property: TypeHistory): PropertyType {
  return property.retypes[0]?.from ?? property.type;
}

/** The fields to save in order to give a property another type. */
export function retype(property: TypeHistory, type: PropertyType, notation: Required<Notation>): TypeHistory {
  if (type === property.type) return { type, retypes: property.retypes };
  return { type, retypes: [...property.retypes, { id: createShortId(), from: property.type, notation }] };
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
