import { mediaKeyForUrl, type MediaSource, type RecordOf, type Values } from '@rowlark/core';
import type { Batch } from './types';

export function isFeedOwned(record: RecordOf): boolean {
  return 'feedId' in record && record.feedId !== null;
}

/** Drops the records that `shouldDrop` picks, and batches left empty. What is untouched keeps its identity. */
export function withoutRecords<B extends Batch>(
  batches: readonly B[],
  shouldDrop: (record: RecordOf, batch: B) => boolean,
): readonly B[] {
  let isChanged = false;
  const result = batches.flatMap((batch) => {
    const records = batch.records.filter((record) => !shouldDrop(record, batch));
    if (records.length === batch.records.length) return [batch];
    isChanged = true;
    return records.length === 0 ? [] : [{ ...batch, records, media: mediaUsedBy(records, batch.media) }];
  });
  return isChanged ? result : batches;
}

export function mediaUsedBy(records: readonly object[], media: readonly MediaSource[]): MediaSource[] {
  if (media.length === 0) return [];
  const values = new Set(
    records.flatMap((record) => ('values' in record ? Object.values(record.values as Values) : [])),
  );
  // Deleting, so that a URL given twice is kept once.
  return media.filter((source) => values.delete(mediaKeyForUrl(source)));
}

/** Numbers `added` so that they follow `list`. */
export function appended<T extends { position: number }>(
  list: readonly T[],
  added: readonly Omit<T, 'position'>[],
): readonly T[] {
  if (added.length === 0) return list;
  const first = (list[list.length - 1]?.position ?? 0) + 1;
  return [...list, ...added.map((item, i) => ({ ...item, position: first + i }) as T)];
}
