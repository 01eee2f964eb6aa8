import {
  isHttpUrl,
  isMediaKey,
  isMediaKind,
  isUploadKey,
  mediaKeyForUrl,
  mediaKindSchema,
  type MediaSource,
} from '@rowlark/core';
import type { AccountTransaction } from '../accounts/changeAccount';
import type { ExpectedUpload } from './missingUploads';

interface References {
  keys: string[];
  /** URLs that were written as text, and read as pictures or movies since a change of type. */
  sources: MediaSource[];
  uploads: ExpectedUpload[];
}

/**
 * Deleted objects and properties count, since they can come back. So does a property that once was a picture or
 * movie, since a change of type can be undone.
 */
export async function findReferences({ db, ownerId }: AccountTransaction): Promise<References> {
  const { rows } = await db.query<{ value: string; type: string; savedAt: Date }>(
    `SELECT property_values ->> properties.id AS value, type, min(objects.updated_at) AS "savedAt"
     FROM properties JOIN objects USING (owner_id, class_id)
     WHERE owner_id = $1 AND property_values ->> properties.id IS NOT NULL AND (
       type = ANY($2)
       OR jsonb_path_query_array(retypes, '$[*].from') ?| $2
       OR written_as -> properties.id ->> 'type' = ANY($2)
     ) GROUP BY value, type`,
    [ownerId, mediaKindSchema.options],
  );
  const keysFor = (sourceUrl: string): string[] =>
    mediaKindSchema.options.map((kind) => mediaKeyForUrl({ kind, sourceUrl }));
  return {
    keys: rows.flatMap(({ value }) => (isHttpUrl(value) ? keysFor(value) : value)),
    sources: rows.flatMap(({ value, type }) =>
      isHttpUrl(value) && isMediaKind(type) ? { kind: type, sourceUrl: value } : [],
    ),
    uploads: rows.flatMap(({ value: key, type: kind, savedAt }) =>
      isMediaKey(key) && isUploadKey(key) && isMediaKind(kind) ? { ownerId, key, kind, savedAt } : [],
    ),
  };
}
