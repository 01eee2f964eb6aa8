import { z } from 'zod';

export const propertyTypeSchema = z.enum(['integer', 'double', 'string', 'date', 'text', 'picture', 'movie']);

export type PropertyType = z.infer<typeof propertyTypeSchema>;

/**
 * A date is a calendar day (`2024-03-01`) or an instant (`2024-03-01T13:00:00.000Z`). A picture or movie is
 * a media key. Blank is null, never `''` or 0.
 */
export type Value = number | string | null;

/** By property id. A property that is missing reads as null. */
export type Values = Record<string, Value>;
