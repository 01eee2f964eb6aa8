import type { z } from 'zod';
import { memoize } from '../collections';
import { PROTOCOL_VERSION } from '../protocol';
import { FORMAT_TYPES } from '../values/formats';
import { propertyTypeSchema } from '../values/value';
import { answerSchema } from './answer';
import { presenceSchema } from './base';
import { dataClassSchema } from './dataClass';
import type { StoredObject } from './dataObject';
import { feedSchema } from './feed';
import { importPlanSchema } from './importPlan';
import type { RecordKind, RecordOf } from './kinds';
import { mediaAssetSchema } from './media';
import { propertySchema } from './property';
import { viewSchema } from './view';

function checkedOnce(schema: z.ZodType): (record: object) => boolean {
  return memoize((record: object) => schema.safeParse(record).success, new WeakMap());
}

/** Objects are too many for a schema. Their values are read only through properties that are understood. */
function isObjectUnderstood({ presence, writtenAs }: StoredObject): boolean {
  for (const id in writtenAs) {
    const { type = '', format } = writtenAs[id] ?? {};
    if (!Object.hasOwn(propertyTypeSchema.enum, type) || (format && !Object.hasOwn(FORMAT_TYPES, format)))
      return false;
  }
  return Object.hasOwn(presenceSchema.enum, presence);
}

const CHECKS: { [K in RecordKind]: (record: RecordOf<K>) => boolean } = {
  // A class works without its answer and the plans that it remembers, so they are checked one by one.
  classes: checkedOnce(dataClassSchema.omit({ importPlans: true, answer: true })),
  properties: checkedOnce(propertySchema),
  views: checkedOnce(viewSchema),
  feeds: checkedOnce(feedSchema),
  objects: isObjectUnderstood,
};

/**
 * False for a record that a newer Rowlark wrote in a way that this one would misread. A field that is merely
 * unknown does no harm, unless the record says so with `needsProtocol`.
 */
export function isUnderstood<K extends RecordKind>(
  kind: K,
  record: RecordOf<K> & { needsProtocol?: number },
): boolean {
  return (record.needsProtocol ?? 0) <= PROTOCOL_VERSION && CHECKS[kind](record);
}

export const isAnswerUnderstood = checkedOnce(answerSchema);
export const isPlanUnderstood = checkedOnce(importPlanSchema);
export const isAssetUnderstood = checkedOnce(mediaAssetSchema);
