import { z } from 'zod';
import { notationSchema } from '../values/notation';
import type { Value } from '../values/value';
import { convertAsVersion1 } from './version1';
import { convertAsVersion2 } from './version2';
import type { Shape } from './version2/types';

/** All that a conversion depends on beside the two types, so that every machine converts alike. */
export const conversionSchema = z.object({
  /** The first release names none. */
  version: z.literal(2).optional(),
  notation: notationSchema.required(),
  /** What a bare 1 stands for as a percentage or a duration: 0.01 for 1%, 60 for a minute. */
  unitSize: z.number().positive().optional(),
});

export type Conversion = z.infer<typeof conversionSchema>;

/** For a change that is made today. */
export function newConversion(notation: Conversion['notation'], unitSize?: number): Conversion {
  return unitSize ? { version: 2, notation, unitSize } : { version: 2, notation };
}

/**
 * What a value becomes when its property changes type or format: null where it would not survive whole. Devices and
 * servers of different releases must agree on it, so it does not use the parsers that read typed and imported text.
 */
export function convertValue(value: Value, from: Shape, to: Shape, conversion: Conversion): Value {
  const hasFormat = Boolean(from.format ?? to.format);
  if (value === null || (from.type === to.type && !hasFormat)) return value;
  return conversion.version === 2 || hasFormat
    ? convertAsVersion2(value, from, to, conversion)
    : convertAsVersion1(value, from.type, to.type, conversion.notation);
}
