import { z } from 'zod';
import { idSchema } from '../ids';

/** A deleted record keeps its content for Recently deleted. An erased one is only a tombstone. */
export const presenceSchema = z.enum(['live', 'deleted', 'erased']);

export type Presence = z.infer<typeof presenceSchema>;

// One fixed form, so that instants compare as text. PostgreSQL has no year 0.
export const instantSchema = z.iso
  .datetime({ precision: 3, error: 'Expected an instant such as 2024-03-01T13:00:00.000Z.' })
  .refine((instant) => instant >= '0001', 'There is no year 0.');

export const colorSchema = z.string().regex(/^#[0-9a-f]{6}$/i, 'Expected a colour such as #2563EB.');

export const recordBaseSchema = z.object({
  id: idSchema,
  presence: presenceSchema,
  createdAt: instantSchema,
  updatedAt: instantSchema,
  changeId: idSchema,
});

export type RecordBase = z.infer<typeof recordBaseSchema>;

const MOST_FIELDS = 50;

/** What classes, properties, views and feeds share. */
export const settingBaseSchema = recordBaseSchema.extend({
  /** When each field last changed, which settles conflicts field by field. Null until one does. */
  changedAt: z
    .record(idSchema, instantSchema)
    .refine((times) => Object.keys(times).length <= MOST_FIELDS, 'Names too many fields.')
    .nullish(),
});

export function isLive<R extends { presence: Presence }>(
  record: R | undefined,
): record is R & { presence: 'live' } {
  return record?.presence === 'live';
}

export function byCreation(a: RecordBase, b: RecordBase): number {
  if (a.createdAt !== b.createdAt) return a.createdAt < b.createdAt ? -1 : 1;
  return a.id < b.id ? -1 : Number(a.id > b.id);
}
