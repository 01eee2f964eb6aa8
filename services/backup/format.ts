import {
  dataClassSchema,
  feedSchema,
  formatSuitsType,
  httpUrlSchema,
  idSchema,
  instantSchema,
  LIMITS,
  mediaKeySchema,
  mediaKindSchema,
  propertySchema,
  storedObjectSchema,
  VIEW_INDEXES,
  viewSchema,
} from '@rowlark/core';
import { z } from 'zod';

export const MANIFEST_PATH = 'rowlark-backup.json';

/** Raise it with any change that an older app would misread, and keep reading every earlier version. */
export const BACKUP_VERSION = 2;

const BOOKKEEPING = {
  id: true,
  classId: true,
  presence: true,
  createdAt: true,
  updatedAt: true,
  changeId: true,
  changedAt: true,
} as const;

// A setting that was added after a backup was made is missing from it, and takes its default.
const backedUpViewSchema = z.object(viewSchema.omit(BOOKKEEPING).shape).partial().required({ index: true });

const backedUpFeedSchema = z.object({
  ...feedSchema.pick({ url: true, intervalSec: true, format: true, mode: true }).shape,
  options: feedSchema.shape.options.omit({ runId: true }).partial(),
});

const backedUpPropertySchema = z
  .object(
    propertySchema.pick({
      id: true,
      name: true,
      type: true,
      format: true,
      default: true,
      required: true,
      formula: true,
      isTitle: true,
    }).shape,
  )
  .refine(formatSuitsType, { path: ['format'] });

// Parsing drops the fields that a schema does not name, which is also how records become a backup's settings.
export const backedUpClassSchema = z.object({
  /** Version 1 has none. */
  id: dataClassSchema.shape.id.optional(),
  ...dataClassSchema.pick({ name: true, icon: true, color: true, importPlans: true, answer: true }).shape,
  properties: z
    .array(backedUpPropertySchema)
    .max(LIMITS.propertiesPerClass)
    .refine(
      (properties) => new Set(properties.map(({ id }) => id)).size === properties.length,
      'An id is used twice.',
    ),
  views: z.array(backedUpViewSchema).max(VIEW_INDEXES.length),
  feed: backedUpFeedSchema.optional(),
  objectCount: z.int().min(0),
  /** Of the objects in Recently deleted that links lead to. */
  deletedCount: z.int().min(0).max(LIMITS.recentlyDeletedObjects).default(0),
  objectsFile: z.string(),
});

const backedUpMediaSchema = z.object({
  key: mediaKeySchema,
  kind: mediaKindSchema,
  /** Null where the archive does not hold the bytes. */
  file: z.string().nullable(),
  sourceUrl: httpUrlSchema.nullable(),
});

/** What every version starts with. */
export const manifestHeadSchema = z.object({ format: z.literal('rowlark-backup'), version: z.int().min(1) });

export const manifestSchema = manifestHeadSchema.extend({
  createdAt: instantSchema,
  classes: z.array(backedUpClassSchema).min(1).max(LIMITS.classesPerAccount),
  media: z.array(backedUpMediaSchema),
});

/** One line of a class's objects file. */
export const backedUpObjectSchema = z.object({
  id: idSchema.optional(),
  presence: z.literal('deleted').optional(),
  ...storedObjectSchema.pick({ createdAt: true, values: true, origin: true }).shape,
  /** Of the objects that it links to, by their ids. */
  titles: z.record(idSchema, z.string()).optional(),
});

export type Manifest = z.infer<typeof manifestSchema>;
export type BackedUpClass = z.infer<typeof backedUpClassSchema>;
export type BackedUpProperty = z.infer<typeof backedUpPropertySchema>;
export type BackedUpObject = z.infer<typeof backedUpObjectSchema>;

export class BackupError extends Error {
  constructor(
    readonly code:
      'foreign' | 'newer' | 'tooLarge' | 'tooMuchData' | 'mediaTooLarge' | 'overblown' | 'damaged',
    /** The part at fault. */
    readonly path?: string,
  ) {
    super(`The backup cannot be restored: ${code}`);
  }
}
