import {
  classIdOf,
  compareVersions,
  isDeepEqual,
  memoize,
  patchBetween,
  RECORD_KINDS,
  type Patch,
  type RecordOf,
} from '@rowlark/core';
import { forEachInSteps, type Steps } from '../async/steps';
import { lastWriteBy } from '../store/feedRows';
import { mediaUsedBy } from '../store/mediaUsedBy';
import { noChanges } from '../store/deviceState';
import { itemOf } from '../store/outbox';
import type { DeviceState, OutboxItem, RecordChanges } from '../store/types';
import type { Pulled } from './fetchChanges';
import { erasedClassIds } from './mirrorChanges';

interface MissingRecords {
  /** What the server has lost, as by being restored from a backup. */
  lost: RecordChanges;
  /** What was erased while the device was away, so long ago that even the tombstone is gone. */
  forgotten: RecordChanges;
}

/**
 * A feed's row that the server lacks was either lost in a restore, or erased by the feed, whose tombstones last only
 * an hour. It counts as lost only if the feed appends, and cannot have erased any row since this device last heard of
 * it.
 */
function areMissingRowsLost({ mirror, visible }: DeviceState, pulled: Pulled, feedId: string): boolean {
  const known = mirror.feeds.get(feedId);
  if (known?.mode !== 'append') return false;
  const newer = pulled.feeds.find((feed) => feed.id === feedId && compareVersions(feed, known) > 0);
  if (newer && !isDeepEqual([newer.mode, newer.options], [known.mode, known.options])) return false;
  if (known.options.keepNewest === null) return true;
  return lastWriteBy(feedId, pulled.objects) <= lastWriteBy(feedId, visible.objects.ofClass(known.classId));
}

/** The mirror's records that a whole pull would drop or roll back without a newer stamp. */
export function findMissingRecords(
  state: DeviceState,
  pulled: Pulled,
  changes: RecordChanges,
): MissingRecords {
  const { mirror, pull } = state;
  const missing = { lost: noChanges(), forgotten: noChanges() };
  if (!pulled.isWhole) return missing;
  const erased = erasedClassIds(pulled);
  const missedTombstones = (pull.cursor ?? 0) < pulled.forgottenVersion;
  const losesRows = memoize((feedId: string) => areMissingRowsLost(state, pulled, feedId));
  for (const kind of RECORD_KINDS) {
    for (const held of mirror[kind].all()) {
      const record = changes[kind].get(held.id);
      const { feedId }: Patch = held;
      if ((feedId && !losesRows(feedId)) || erased.has(classIdOf(held))) continue;
      if (!record && missedTombstones) missing.forgotten[kind].set(held.id, held);
      else if (!record || compareVersions(held, record) > 0) missing.lost[kind].set(held.id, held);
    }
  }
  return missing;
}

/** Outbox items for what the server has lost. They go first, since the unsent changes build on them. */
export function* itemsToSendAgain(
  { outbox, assets }: DeviceState,
  lost: RecordChanges,
  onServer: RecordChanges,
  savedAt: number,
): Steps<OutboxItem[]> {
  const items: OutboxItem[] = [];
  for (const [index, kind] of RECORD_KINDS.entries()) {
    const patches: Patch[] = [];
    yield* forEachInSteps([...lost[kind].values()] as RecordOf[], (record) =>
      patches.push(patchBetween(kind, onServer[kind].get(record.id), record)),
    );
    if (patches.length === 0) continue;
    const sources = [...assets.values()].flatMap((asset) =>
      asset.sourceUrl === null ? [] : [{ kind: asset.kind, sourceUrl: asset.sourceUrl }],
    );
    const position = (outbox[0]?.position ?? 0) - RECORD_KINDS.length + index;
    const media = yield* mediaUsedBy(patches, sources);
    items.push({ ...itemOf({ kind, patches, media }, savedAt), position });
  }
  return items;
}
