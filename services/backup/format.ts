import {
  dataClassSchema,
  feedSchema,
  httpUrlSchema,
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
export const BACKUP_VERSION = 1;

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

// Parsing drops the fields that a schema does not name, which is also how records become a backup's settings.
export const backedUpClassSchema = z.object({
  ...dataClassSchema.pick({ name: true, icon: true, color: true, importPlans: true }).shape,
  properties: z
    .array(z.object(propertySchema.pick({ id: true, name: true, type: true }).shape))
    .max(LIMITS.propertiesPerClass)
    .refine(
      (properties) => new Set(properties.map(({ id }) => id)).size === properties.length,
      'An id is used twice.',
    ),
  views: z.array(backedUpViewSchema).max(VIEW_INDEXES.length),
  feed: backedUpFeedSchema.optional(),
  objectCount: z.int().min(0),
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
export const backedUpObjectSchema = z.object(
  storedObjectSchema.pick({ createdAt: true, values: true, origin: true }).shape,
);

export type Manifest = z.infer<typeof manifestSchema>;
export type BackedUpClass = z.infer<typeof backedUpClassSchema>;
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
