import { z } from 'zod';
import { idSchema } from './ids';
import { LIMITS } from './limits';
import { EDIT_SCHEMAS, type Edit, type RecordKind, type RecordOf } from './records/kinds';
import { mediaAssetSchema, mediaSourceSchema } from './records/media';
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

// The server checked each record when it was written. Checking them again would slow every pull on the phone.
function trustedRecords<K extends RecordKind>(): z.ZodType<RecordOf<K>[]> {
  return z.custom<RecordOf<K>[]>(Array.isArray);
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
  classes: trustedRecords<'classes'>(),
  properties: trustedRecords<'properties'>(),
  views: trustedRecords<'views'>(),
  feeds: trustedRecords<'feeds'>(),
  objects: trustedRecords<'objects'>(),
  media: z.array(mediaAssetSchema),
});

export type ErrorBody = z.infer<typeof errorBodySchema>;
export type BulkRequest = z.infer<typeof bulkRequestSchema>;
export type WriteReport = z.infer<typeof writeReportSchema>;
export type ChangesPage = z.infer<typeof changesPageSchema>;

export function editsOfBulkRequest({ puts, deletes }: BulkRequest): Edit<'objects'>[] {
  return deletes.map((id): Edit<'objects'> => ({ id, presence: 'deleted' })).concat(puts);
}
