import { customAlphabet } from 'nanoid/non-secure';
import { z } from 'zod';

// Ids need only be unique within one account. They grant nothing, so they need not be secret.
const randomText = customAlphabet('0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz');

function idUpTo(length: number): z.ZodString {
  return z
    .string()
    .max(length)
    .regex(/^[A-Za-z0-9][\w-]*$/, 'An id is made of letters, digits, "-" and "_".');
}

export const idSchema = idUpTo(64);

/** Shorter than other ids, since the ids of a class's views and feed are built on it. */
export const classIdSchema = idUpTo(48);

// Property ids are keys of plain objects, where "constructor" would find an inherited member.
export const propertyIdSchema = idSchema.refine((id) => !(id in Object.prototype), 'This id is reserved.');

export function createId(): string {
  return randomText(16);
}

/** For ids that every object repeats, such as a property's. */
export function createShortId(): string {
  return randomText(8);
}

/** Ids that sort in the order they were made, which keeps the rows of one import in file order. */
export function createIdSequence(): () => string {
  const prefix = randomText(12);
  let count = 0;
  return () => prefix + (count++).toString(36).padStart(4, '0');
}
