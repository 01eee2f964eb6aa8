import { z } from 'zod';
import { classIdSchema, idSchema, propertyIdSchema } from '../ids';
import { LIMITS } from '../limits';
import { textUpTo } from '../text';
import { propertyTypeSchema, type Values } from '../values/value';
import { recordBaseSchema } from './base';

const writtenAsSchema = z.object({
  type: propertyTypeSchema,
  retypeId: idSchema,
  /** The format's kind and the conversion's unit, with which the value is read back if the change is undone. */
  format: idSchema.optional(),
  unitSize: z.number().positive().optional(),
});

export type WrittenAs = z.infer<typeof writtenAsSchema>;

export const storedObjectSchema = recordBaseSchema.extend({
  classId: classIdSchema,
  // Each value is checked against its property when it is written.
  values: z.custom<Values>(
    (values) => typeof values === 'object' && values !== null && !Array.isArray(values),
    'Expected an object from property ids to values.',
  ),
  /** The type that each value was written under. Values of their property's first type are not listed. */
  writtenAs: z.record(propertyIdSchema, writtenAsSchema),
  /** The feed that made this object, until a person edits it. */
  feedId: idSchema.nullable(),
  /** The size of its values. It is worked out on every write, so that no limit check has to read them. */
  byteSize: z.int().optional(),
  /** What Import noted of the row that this object came from, so as to know that row again. Edits keep it. */
  origin: textUpTo(LIMITS.stringLength).nullish(),
});

/** An object as it was written. `createObjectReader` turns it into what its class shows today. */
export type StoredObject = z.infer<typeof storedObjectSchema>;

/** An object whose values have the current types of its class's live properties. */
export type DataObject = Omit<StoredObject, 'writtenAs'>;
