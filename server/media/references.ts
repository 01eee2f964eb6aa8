import {
  isHttpUrl,
  isMediaKey,
  isMediaKind,
  isUploadKey,
  LIMITS,
  mediaKeyForUrl,
  mediaKindSchema,
  type MediaSource,
} from '@rowlark/core';
import type { AccountTransaction } from '../accounts/changeAccount';
import type { ExpectedUpload } from './missingUploads';

const VALUES_PER_BATCH = 1_000;

interface StoredValue {
  value: string;
  type: string;
  savedAt: Date;
}

interface References {
  keys: string[];
  /** URLs that were written as text, and read as pictures or movies since a change of type. */
  sources: MediaSource[];
  uploads: ExpectedUpload[];
}

function referencesIn(values: readonly StoredValue[], ownerId: string): References {
  const keysFor = (sourceUrl: string): string[] =>
    mediaKindSchema.options.map((kind) => mediaKeyForUrl({ kind, sourceUrl }));
  return {
    keys: values.flatMap(({ value }) => (isHttpUrl(value) ? keysFor(value) : value)).filter(isMediaKey),
    sources: values.flatMap(({ value, type }) =>
      isHttpUrl(value) && isMediaKind(type) ? { kind: type, sourceUrl: value } : [],
    ),
    uploads: values.flatMap(({ value: key, type: kind, savedAt }) =>
      isMediaKey(key) && isUploadKey(key) && isMediaKind(kind) ? { ownerId, key, kind, savedAt } : [],
    ),
  };
}

/**
 * What the account's objects refer to, a batch at a time. Deleted objects and properties count, since they can come
 * back. So does a property that once was a picture or movie, since a change of type can be undone.
 */
export async function* findReferences({ db, ownerId }: AccountTransaction): AsyncGenerator<References> {
  await db.query(
    `DECLARE media_values NO SCROLL CURSOR FOR
     SELECT property_values ->> properties.id AS value, type, objects.updated_at AS "savedAt"
     FROM properties JOIN objects USING (owner_id, class_id)
     WHERE owner_id = $1 AND CASE WHEN
       type = ANY($2)
       OR jsonb_path_query_array(retypes, '$[*].from') ?| $2
       OR written_as -> properties.id ->> 'type' = ANY($2)
     THEN length(property_values ->> properties.id) <= ${LIMITS.urlLength} END`,
    [ownerId, mediaKindSchema.options],
  );
  for (;;) {
    const { rows } = await db.query<StoredValue>(`FETCH ${VALUES_PER_BATCH} FROM media_values`);
    if (rows.length === 0) return;
    yield referencesIn(rows, ownerId);
  }
}
