import { z } from 'zod';
import { idSchema } from './ids';
import { LIMITS } from './limits';
import { recordBaseSchema } from './records/base';
import { EDIT_SCHEMAS, RECORD_KINDS, type RecordKind, type RecordOf } from './records/kinds';
import { mediaSourceSchema, type MediaAsset, type MediaSource } from './records/media';
import { profileSchema } from './subscription';
import type { IdentifiedEdit } from './writes/applyEdits';
import type { Patch } from './writes/patch';
import { refusalSchema } from './writes/refusal';

// Pulled records are not checked against a schema, which would strip the fields that a newer Rowlark has added. The
// device stores them whole, and `isUnderstood` says which of them this release can use.
function asSent<T>(): z.ZodType<T[]> {
  return z.custom<T[]>(Array.isArray);
}

const versionSchema = z.coerce.number<string>().int().min(0);

/** The query of `GET /changes`. All but `since` and `after` only spare a device what it does not need. */
export const pullQuerySchema = z.object({
  since: versionSchema.default(0),
  after: z.string().optional(),
  pageBytes: z.coerce.number().int().min(1).optional(),
  /** An object that the caller holds but for its last change may come as that patch. */
  patches: z.stringbool().default(false),
  /** Versions that the caller wrote itself, whose objects are left out. */
  own: z
    .string()
    .transform((list) => list.split(','))
    .pipe(z.array(versionSchema))
    .default([]),
  /** Tombstones up to this version are left out. */
  erasedAfter: versionSchema.default(0),
});

export const changesPageSchema = z.object({
  profile: profileSchema,
  serverTime: z.iso.datetime(),
  /** The `since` of the next pull, once the last page has arrived. */
  version: z.int(),
  /** Tombstones up to this version may have been dropped. */
  forgottenVersion: z.int().default(0),
  /** The sum of every record's `checksumShare`. Null on all pages but the last, and where nothing has changed. */
  checksum: z.int().nullable(),
  /** The `after` of the next page, or null on the last. */
  next: z.string().nullable(),
  classes: asSent<RecordOf<'classes'>>(),
  properties: asSent<RecordOf<'properties'>>(),
  views: asSent<RecordOf<'views'>>(),
  feeds: asSent<RecordOf<'feeds'>>(),
  objects: asSent<Patch>(),
  media: asSent<MediaAsset>(),
});

/** The changes that one save makes to one kind of record. */
export interface Batch<P = Patch> {
  kind: RecordKind;
  patches: readonly P[];
  /** The URLs behind new media keys, for the server to download. */
  media: readonly MediaSource[];
}

const BATCHES_PER_REQUEST = 5_000;

const { updatedAt, changeId } = recordBaseSchema.shape;

function batchSchemaOf(kind: RecordKind) {
  const patchSchema = (EDIT_SCHEMAS[kind] as unknown as z.ZodObject<{ id: z.ZodString }>)
    .required({ id: true })
    .extend({ updatedAt, changeId, basedOn: z.object({ updatedAt, changeId }).nullable().default(null) });
  return z.strictObject({
    kind: z.literal(kind),
    patches: z.array(patchSchema).max(LIMITS.editsPerRequest),
    media: z.array(mediaSourceSchema).max(LIMITS.editsPerRequest),
  });
}

const batchSchema: z.ZodType<Batch<IdentifiedEdit<RecordKind>>> = z.discriminatedUnion(
  'kind',
  RECORD_KINDS.map(batchSchemaOf) as [ReturnType<typeof batchSchemaOf>],
);

/** The body of `POST /changes`. All its batches, with those of a transfer's earlier parts, are one transaction. */
export const pushRequestSchema = z.strictObject({
  /** The sender has pulled everything up to this version. Of later versions, it has those that it wrote: `own`. */
  since: z.int().min(0),
  own: z.array(z.int()).max(1_000),
  batches: z.array(batchSchema).max(BATCHES_PER_REQUEST),
  /** For a push in several requests. `offset` counts the patches and media sources in the parts before this one. */
  transfer: z.strictObject({ id: idSchema, offset: z.int32().min(0), isLast: z.boolean() }).optional(),
});

/** The answer while a transfer is not complete: the `offset` at which it goes on. */
export const pushProgressSchema = z.object({ received: z.int().min(0) });

export const pushAnswerSchema = z.object({
  version: z.int(),
  /** Unless the server now holds just what the sender expects, only a pull can tell it what became of its patches. */
  needsPull: z.boolean(),
  refused: z.array(refusalSchema.extend({ kind: z.enum(RECORD_KINDS) })),
});

/** Android drops `Content-Encoding` from a request whose body is bytes, so a device names gzip as the type. */
export const GZIPPED_JSON = 'application/gzip';

export type PullQuery = z.infer<typeof pullQuerySchema>;
export type ChangesPage = z.infer<typeof changesPageSchema>;
export type PushRequest = z.infer<typeof pushRequestSchema>;
export type PushAnswer = z.infer<typeof pushAnswerSchema>;
