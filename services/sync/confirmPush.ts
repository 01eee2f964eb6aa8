import { applyPatch, isSameStamp, pendingAssetFor, type MediaAsset } from '@rowlark/core';
import { forEachInSteps, type Steps } from '../async/steps';
import { noChanges, recordAfter } from '../store/deviceState';
import { withoutSuperseded } from '../store/notSaved';
import { replacePatches } from '../store/outbox';
import type { DeviceState, OutboxItem, StateChange } from '../store/types';
import { checksumAfter, dropOldTombstones } from './mirrorChanges';

// The next pull names these versions in its query string, so the list must stay short. It only grows while pulls
// fail.
const MOST_OWN_VERSIONS = 200;

/** Moves patches that the server has stored as they are from the outbox into the mirror, so that no pull has to bring them back. */
export function* confirmPush(
  state: DeviceState,
  items: readonly OutboxItem[],
  version: number,
  now: number,
): Steps<StateChange> {
  const mirror = noChanges();
  const assets = new Map<string, MediaAsset>();
  for (const { kind, patches, media } of items) {
    yield* forEachInSteps(patches, (patch) => {
      const shown = state.visible[kind].get(patch.id);
      const held = recordAfter(state.mirror, mirror, kind, patch.id);
      mirror[kind].set(patch.id, isSameStamp(shown, patch) ? shown : applyPatch(kind, held, patch));
    });
    yield* forEachInSteps(media, (source) => {
      const asset = pendingAssetFor(source);
      if (!state.assets.has(asset.key)) assets.set(asset.key, asset);
    });
  }

  const sent = new Set(items.flatMap(({ patches }) => patches));
  const change = {
    mirror,
    assets,
    outbox: yield* replacePatches(
      state.outbox.filter((item) => !items.includes(item)),
      (patch) => (sent.has(patch) ? undefined : patch),
    ),
    ...(yield* withoutSuperseded(state, (kind, id) => mirror[kind].get(id))),
    pull: {
      ...state.pull,
      checksum: yield* checksumAfter(state, mirror),
      ownVersions: [...state.pull.ownVersions, version].slice(-MOST_OWN_VERSIONS),
    },
  };
  dropOldTombstones(state, mirror, now);
  return change;
}
