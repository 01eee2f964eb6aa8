import {
  classIdOf,
  compareVersions,
  isSubscribed,
  isUploadKey,
  mediaKeyForUrl,
  RECORD_KINDS,
  type MediaAsset,
  type RecordKind,
  type RecordOf,
} from '@rowlark/core';
import { appended, mediaUsedBy, withoutRecords } from '../store/batches';
import { lostValueEntries, moveToNotSaved, withoutSuperseded, type Rejection } from '../store/notSaved';
import type { DeviceState, MirrorChanges, OutboxItem, PullState, StateChange } from '../store/types';
import type { Pulled } from './fetchChanges';
import {
  checksumAfter,
  dropOldTombstones,
  erasedClassIds,
  mirrorChangesFor,
  recordsLostByServer,
} from './mirrorChanges';

function pullStateAfter({ checksum, clockOffset }: PullState, pulled: Pulled): PullState {
  const [least, most] = pulled.offsetRange;
  return {
    cursor: pulled.version,
    checksum: pulled.checksum ?? checksum,
    profile: pulled.profile,
    wasSubscribed: isSubscribed(pulled.profile, Date.parse(pulled.serverTime)),
    // Moved only as far as the evidence demands, so that network delay does not make a right clock jitter.
    clockOffset: Math.min(Math.max(clockOffset, least), most),
  };
}

/** Ahead of the outbox, since what waits there may build on them. */
function itemsToSendAgain(
  state: DeviceState,
  mirror: MirrorChanges,
  erased: ReadonlySet<string>,
  savedAt: number,
): OutboxItem[] {
  const firstPosition = (state.outbox[0]?.position ?? 0) - RECORD_KINDS.length;
  return RECORD_KINDS.flatMap((kind, i) => {
    const records = recordsLostByServer(state, mirror, kind, erased);
    if (records.length === 0) return [];
    const sources = [...state.assets.values()].flatMap((asset) =>
      asset.sourceUrl === null ? [] : [{ kind: asset.kind, sourceUrl: asset.sourceUrl }],
    );
    return [{ position: firstPosition + i, kind, records, media: mediaUsedBy(records, sources), savedAt }];
  });
}

/** Done before the pull is applied, while the device still knows the class and properties as the user saw them. */
function keepUnsentWork(state: DeviceState, pulled: Pulled, erased: ReadonlySet<string>): DeviceState {
  const lostValues = pulled.properties.flatMap((property) => {
    const shown = state.visible.properties.get(property.id);
    const isNews = shown !== undefined && compareVersions(property, shown) > 0;
    return isNews ? state.outbox.flatMap((item) => lostValueEntries(state, item, shown, property)) : [];
  });
  let result = { ...state, notSaved: appended(state.notSaved, lostValues) };
  if (erased.size === 0) return result;

  const isOrphan = (record: RecordOf): boolean => 'classId' in record && erased.has(record.classId);
  const isErasedHere = (record: RecordOf): boolean =>
    state.visible.classes.get(classIdOf(record))?.presence === 'erased' &&
    state.mirror.classes.get(classIdOf(record))?.presence !== 'erased';
  const rejectionOf = (record: RecordOf): Rejection | undefined =>
    isOrphan(record) && !isErasedHere(record) ? { reason: 'classDeleted' } : undefined;
  for (const item of state.outbox) result = { ...result, ...moveToNotSaved(result, item, rejectionOf) };
  return { ...result, outbox: withoutRecords(result.outbox, isOrphan) };
}

function assetChanges(
  { assets }: DeviceState,
  { media, isWhole }: Pulled,
): Map<string, MediaAsset | undefined> {
  const changes = new Map<string, MediaAsset | undefined>();
  for (const asset of isWhole ? assets.values() : []) {
    // A server forgets an upload only by being restored from a backup. A URL is simply asked for again.
    const missing = { ...asset, status: 'failed', failure: 'missing' } as const;
    changes.set(asset.key, isUploadKey(asset.key) ? missing : undefined);
  }
  for (const asset of media) changes.set(asset.key, asset);
  return changes;
}

/**
 * What a pull changes on the device: undefined for nothing, and "diverged" when the mirror cannot be brought in
 * line by these changes alone, as after the server was restored from a backup.
 */
export function planPull(state: DeviceState, pulled: Pulled): StateChange | 'diverged' | undefined {
  const mirror = mirrorChangesFor(state, pulled);
  const pull = pullStateAfter(state.pull, pulled);
  const addsUp = pulled.version >= (state.pull.cursor ?? 0) && checksumAfter(state, mirror) === pull.checksum;
  if (!addsUp && !pulled.isWhole) return 'diverged';

  if (!pulled.isWhole && JSON.stringify(pull) === JSON.stringify(state.pull)) return undefined;

  const serverTime = Date.parse(pulled.serverTime);
  const erased = erasedClassIds(pulled);
  const kept = keepUnsentWork(state, pulled, erased);
  const onServer = (kind: RecordKind, id: string): RecordOf | undefined =>
    (mirror[kind].has(id) ? mirror[kind] : state.mirror[kind]).get(id);
  const assets = assetChanges(state, pulled);
  const unconfirmed = withoutSuperseded(kept.outbox, onServer).filter(
    ({ records, media }) => records.length > 0 || media.some((source) => !assets.get(mediaKeyForUrl(source))),
  );
  const outbox = [...itemsToSendAgain(state, mirror, erased, serverTime - pull.clockOffset), ...unconfirmed];
  const notSaved = withoutSuperseded(kept.notSaved, onServer);
  dropOldTombstones(state, mirror, serverTime);
  return { mirror, outbox, notSaved, pull, assets };
}
