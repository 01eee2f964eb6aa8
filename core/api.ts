import { z } from 'zod';
import { idSchema } from './ids';
import { LIMITS } from './limits';
import { EDIT_SCHEMAS } from './records/kinds';
import { mediaSourceSchema } from './records/media';
import type { Refusal, RefusalReason } from './writes/refusal';

/** The body of every answer that is not a success. Some carry more fields beside `error`. */
export const errorBodySchema = z.looseObject({ error: z.object({ code: z.string(), message: z.string() }) });

export const bulkRequestSchema = z.strictObject({
  puts: z.array(EDIT_SCHEMAS.objects).max(LIMITS.editsPerRequest).default([]),
  deletes: z.array(idSchema).max(LIMITS.editsPerRequest).default([]),
  /** The URLs behind the media keys in `puts`, for the server to download. */
  media: z.array(mediaSourceSchema).max(LIMITS.editsPerRequest).default([]),
});

export type ErrorBody = z.infer<typeof errorBodySchema>;

/** What a write did, as the API reports it. */
export interface WriteReport {
  added: number;
  updated: number;
  deleted: number;
  skipped: number;
  reason: RefusalReason | null;
  refused: Refusal[];
}
