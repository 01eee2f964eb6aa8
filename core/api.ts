import { z } from 'zod';
import { idSchema } from './ids';
import { LIMITS } from './limits';
import { EDIT_SCHEMAS, type Edit } from './records/kinds';
import { mediaSourceSchema } from './records/media';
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

export type ErrorBody = z.infer<typeof errorBodySchema>;
export type BulkRequest = z.infer<typeof bulkRequestSchema>;
export type WriteReport = z.infer<typeof writeReportSchema>;

export function editsOfBulkRequest({ puts, deletes }: BulkRequest): Edit<'objects'>[] {
  return deletes.map((id): Edit<'objects'> => ({ id, presence: 'deleted' })).concat(puts);
}
