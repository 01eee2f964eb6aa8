import {
  compareVersions,
  isCalculated,
  isDeepEqual,
  isSameStamp,
  isSubscribed,
  isUploadKey,
  mediaKeyForUrl,
  RECORD_KINDS,
  type MediaAsset,
  type RecordKind,
  type RecordOf,
} from '@rowlark/core';
import type { Steps } from '../async/steps';
import { appended } from '../store/appended';
import { recordAfter } from '../store/deviceState';
import { lostValueEntries } from '../store/lostValues';
import { moveToNotSaved, withoutSuperseded, type Rejection } from '../store/notSaved';
import { patchChains, replacePatches } from '../store/outbox';
import type { DeviceState, PullState, RecordChanges, StateChange } from '../store/types';
import type { Pulled } from './fetchChanges';
import { checksumAfter, dropOldTombstones, erasedClassIds, mirrorChangesFor } from './mirrorChanges';
import { findMissingRecords, itemsToSendAgain } from './missingRecords';
import { rebaseOutbox } from './rebaseOutbox';
import { withdrawErasures } from './withdrawErasures';

function pullStateAfter({ checksum, clockOffset }: PullState, pulled: Pulled): PullState {
  const [least, most] = pulled.offsetRange;
  return {
    cursor: pulled.version,
    ownVersions: [],
    checksum: pulled.checksum ?? checksum,
    profile: pulled.profile,
    wasSubscribed: isSubscribed(pulled.profile, Date.parse(pulled.serverTime)),
    // Network delay makes the offset uncertain. It is moved only where it lies outside the range, so it does not
    // jitter.
    clockOffset: Math.min(Math.max(clockOffset, least), most),
  };
}

/** Copies to Not saved the unsent values that a property, deleted or retyped elsewhere, can no longer show. */
function* keepLostValues(state: DeviceState, pulled: Pulled): Steps<DeviceState> {
  const { outbox, visible } = state;
  if (pulled.properties.length === 0) return state;
  const records = [...patchChains(outbox, 'objects').keys()].flatMap((id) => visible.objects.get(id) ?? []);
  const unsent = { kind: 'objects', records, media: outbox.flatMap(({ media }) => media) } as const;
  let { notSaved } = state;
  for (const property of pulled.properties) {
    const [shown, held] = [visible.properties.get(property.id), state.mirror.properties.get(property.id)];
    if (!shown || !held || compareVersions(property, held) <= 0 || isSameStamp(property, shown)) continue;
    const readsAsBefore = isDeepEqual(
      [held.presence, held.retypes, isCalculated(held)],
      [property.presence, property.retypes, isCalculated(property)],
    );
    if (!readsAsBefore)
      notSaved = appended(notSaved, yield* lostValueEntries(state, unsent, shown, property));
  }
  return { ...state, notSaved };
}

/** Unsent changes to records that were erased elsewhere, by themselves or with their class, wait in Not saved. */
function* keepOrphans(state: DeviceState, pulled: Pulled, forgotten: RecordChanges): Steps<DeviceState> {
  const goneClassIds = new Set([...erasedClassIds(pulled), ...forgotten.classes.keys()]);
  if (goneClassIds.size === 0 && !pulled.isWhole) return state;
  let result = state;
  for (const kind of RECORD_KINDS) {
    const rejections = new Map<string, Rejection>();
    for (const [id, chain] of patchChains(state.outbox, kind)) {
      const classId = chain[0]?.classId ?? '';
      if (state.visible.classes.get(classId)?.presence === 'erased') continue;
      if (goneClassIds.has(classId)) rejections.set(id, { reason: 'classDeleted' });
      else if (forgotten[kind].has(id) && state.visible[kind].get(id)?.presence === 'live')
        rejections.set(id, { reason: 'erasedElsewhere' });
    }
    result = yield* moveToNotSaved(result, kind, rejections);
  }
  const outbox = yield* replacePatches(result.outbox, (patch) =>
    goneClassIds.has(patch.classId ?? '') ? undefined : patch,
  );
  return { ...result, outbox };
}

function assetChanges(
  { assets }: DeviceState,
  { media, isWhole }: Pulled,
): Map<string, MediaAsset | undefined> {
  const changes = new Map<string, MediaAsset | undefined>();
  for (const asset of isWhole ? assets.values() : []) {
    // A whole pull lacks an upload only after a restore of the server. Marked as missing, it is uploaded again. A
    // download is just dropped, and asked for again.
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
export function* planPull(state: DeviceState, pulled: Pulled): Steps<StateChange | 'diverged' | undefined> {
  const mirror = yield* mirrorChangesFor(state, pulled);
  if (!mirror) return 'diverged';
  const pull = pullStateAfter(state.pull, pulled);
  const isBehind = pulled.version < Math.max(state.pull.cursor ?? 0, ...state.pull.ownVersions);
  const addsUp = (yield* checksumAfter(state, mirror)) === pull.checksum;
  // A whole pull can only be wrong if the server was restored between two of its pages.
  if (pulled.isWhole ? !addsUp && pulled.pageCount > 1 : !addsUp || isBehind) return 'diverged';

  const { lost, forgotten } = findMissingRecords(state, pulled, mirror);
  const onServer = (kind: RecordKind, id: string): RecordOf | undefined =>
    recordAfter(state.mirror, mirror, kind, id);
  const spared = yield* withdrawErasures(state, mirror);
  // Done while the device still knows the classes and properties as the user saw them.
  const kept = yield* keepOrphans(yield* keepLostValues(spared, pulled), pulled, forgotten);
  const rebased = yield* rebaseOutbox(kept, (kind, id) => lost[kind].get(id) ?? onServer(kind, id));
  const isShortUpdate = !pulled.isWhole && pulled.pageCount === 1;
  if (isShortUpdate && rebased.outbox === state.outbox && isDeepEqual(pull, state.pull)) return undefined;

  const serverTime = Date.parse(pulled.serverTime);
  const assets = assetChanges(state, pulled);
  const unconfirmed = rebased.outbox.filter(
    ({ patches, media }) => patches.length > 0 || media.some((source) => !assets.get(mediaKeyForUrl(source))),
  );
  const outbox = [
    ...(yield* itemsToSendAgain(state, lost, mirror, serverTime - pull.clockOffset)),
    ...unconfirmed,
  ];
  const { notSaved, conflicts } = yield* withoutSuperseded(rebased, onServer);
  dropOldTombstones(state, mirror, serverTime);
  return { mirror, outbox, notSaved, conflicts, inbox: [], pull, assets };
}
