import { z } from 'zod';
import { idSchema } from './ids';
import { LIMITS } from './limits';
import { EDIT_SCHEMAS, type Edit, type RecordKind, type RecordOf } from './records/kinds';
import { mediaSourceSchema, type MediaAsset } from './records/media';
import { profileSchema } from './subscription';
import { refusalReasonSchema, refusalSchema } from './writes/refusal';

/** The body of every answer that is not a success. Some carry more fields beside `error`. */
export const errorBodySchema = z.looseObject({ error: z.object({ code: z.string(), message: z.string() }) });

export const bulkRequestSchema = z.strictObject({
  puts: z.array(EDIT_SCHEMAS.objects).max(LIMITS.editsPerRequest).default([]),
  deletes: z.array(idSchema).max(LIMITS.editsPerRequest).default([]),
  /** The URLs behind the media keys in `puts`, for the server to download. */
  media: z.array(mediaSourceSchema).max(LIMITS.editsPerRequest).default([]),
});

export const writeReportSchema = z.object({
  added: z.int(),
  updated: z.int(),
  deleted: z.int(),
  skipped: z.int(),
  reason: refusalReasonSchema.nullable(),
  refused: z.array(refusalSchema),
});

// They are stored as they come, so that an update of the app finds them whole. `isUnderstood` says which can be used.
function asSent<T>(): z.ZodType<T[]> {
  return z.custom<T[]>(Array.isArray);
}

export const changesPageSchema = z.object({
  profile: profileSchema,
  serverTime: z.iso.datetime(),
  /** The `since` of the next pull, once the last page has arrived. */
  version: z.int(),
  /** Null when the account is still at the version asked for. */
  checksum: z.int().nullable(),
  /** The `after` of the next page, or null on the last. */
  next: z.string().nullable(),
  classes: asSent<RecordOf<'classes'>>(),
  properties: asSent<RecordOf<'properties'>>(),
  views: asSent<RecordOf<'views'>>(),
  feeds: asSent<RecordOf<'feeds'>>(),
  objects: asSent<RecordOf<'objects'>>(),
  media: asSent<MediaAsset>(),
});

export type ErrorBody = z.infer<typeof errorBodySchema>;
export type BulkRequest = z.infer<typeof bulkRequestSchema>;
export type WriteReport = z.infer<typeof writeReportSchema>;
export type ChangesPage = z.infer<typeof changesPageSchema>;

export function editsOfBulkRequest({ puts, deletes }: BulkRequest): Edit<'objects'>[] {
  return deletes.map((id): Edit<'objects'> => ({ id, presence: 'deleted' })).concat(puts);
}
