import {
  composePatches,
  createShortId,
  groupBy,
  type Batch,
  type Patch,
  type RecordKind,
} from '@rowlark/core';
import { forEachInSteps, type Steps } from '../async/steps';
import { appended } from './appended';
import { isFeedOwned } from './feedRows';
import { mediaUsedBy } from './mediaUsedBy';
import type { DeviceState, OutboxItem } from './types';

export function itemOf({ kind, patches, media }: Batch, savedAt: number): Omit<OutboxItem, 'position'> {
  return { kind, patches, media, savedAt, revision: createShortId() };
}

/** Undefined drops a patch, and an item left empty goes. What is untouched keeps its identity. */
export function* replacePatches(
  outbox: readonly OutboxItem[],
  replacementOf: (patch: Patch, item: OutboxItem) => Patch | undefined,
): Steps<readonly OutboxItem[]> {
  const result: OutboxItem[] = [];
  for (const item of outbox) {
    const patches: Patch[] = [];
    yield* forEachInSteps(item.patches, (patch) => {
      const replacement = replacementOf(patch, item);
      if (replacement) patches.push(replacement);
    });
    if (item.patches.every((patch, index) => patch === patches[index])) result.push(item);
    else if (patches.length > 0) result.push({ ...item, ...itemOf({ ...item, patches }, item.savedAt) });
  }
  return outbox.every((item, index) => item === result[index]) ? outbox : result;
}

/** The unsent patches of each record, oldest first. Each is based on the one before it. */
export function patchChains(outbox: readonly OutboxItem[], kind: RecordKind): Map<string, Patch[]> {
  const patches = outbox.flatMap((item) => (item.kind === kind ? item.patches : []));
  return groupBy(patches, ({ id }) => id);
}

export function composeChain(kind: RecordKind, chain: readonly Patch[]): Patch {
  return chain.reduce((first, second) => composePatches(kind, first, second));
}

/**
 * View settings are saved at each keystroke, and a feed writes at each run. Unsent batches of these with the same key
 * are folded into one, so the outbox stops growing while the server is away. Undefined for any other batch.
 */
function foldKeyOf({ kind, patches }: Batch): string | undefined {
  const classId = patches[0]?.classId;
  const writesOften = kind === 'views' || kind === 'feeds' || patches.every(isFeedOwned);
  return classId && writesOften && patches.every((patch) => patch.classId === classId)
    ? `${kind} ${classId}`
    : undefined;
}

function* foldIn(
  outbox: readonly OutboxItem[],
  batch: Batch,
  savedAt: number,
  canFold: (item: OutboxItem) => boolean,
): Steps<readonly OutboxItem[]> {
  const { kind } = batch;
  const earlier = outbox.filter(canFold);
  // Folding moves patches to the end of the outbox. One stays where it is if a later, unfolded patch is based on it.
  const pinned = new Set<string>();
  const moved = new Set<Patch>();
  for (const item of outbox.filter((other) => other.kind === kind).reverse()) {
    for (const patch of item.patches) {
      if (earlier.includes(item) && !pinned.has(patch.id)) moved.add(patch);
      else pinned.add(patch.id);
    }
  }
  const inOrder = [
    ...earlier.flatMap(({ patches }) => patches.filter((patch) => moved.has(patch))),
    ...batch.patches,
  ];
  const patches: Patch[] = [];
  yield* forEachInSteps([...groupBy(inOrder, ({ id }) => id).values()], (chain) => {
    const patch = composeChain(kind, chain);
    // A record that was added and erased without being sent needs no patch at all.
    if (patch.presence !== 'erased' || patch.basedOn) patches.push(patch);
  });
  const media = yield* mediaUsedBy(
    patches,
    [...earlier, batch].flatMap((item) => item.media),
  );
  const others = yield* replacePatches(outbox, (patch) => (moved.has(patch) ? undefined : patch));
  return appended(others, patches.length > 0 ? [itemOf({ kind, patches, media }, savedAt)] : []);
}

/** The item as it is after a change to the outbox: itself, or the one that it was folded into. */
export function followItem(
  item: OutboxItem,
  before: readonly OutboxItem[],
  after: readonly OutboxItem[],
): OutboxItem | undefined {
  if (after.includes(item)) return item;
  const foldKey = foldKeyOf(item);
  if (foldKey === undefined) return undefined;
  return after.find((other) => !before.includes(other) && foldKeyOf(other) === foldKey);
}

/** `underWay` holds the items that the server may already have, which are left as they are. */
export function* enqueue(
  outbox: readonly OutboxItem[],
  batches: readonly Batch[],
  savedAt: number,
  underWay: ReadonlySet<OutboxItem>,
): Steps<readonly OutboxItem[]> {
  let queued = outbox;
  for (const batch of batches) {
    const foldKey = foldKeyOf(batch);
    const canFold = (item: OutboxItem): boolean => !underWay.has(item) && foldKeyOf(item) === foldKey;
    if (foldKey === undefined) queued = appended(queued, [itemOf(batch, savedAt)]);
    else queued = yield* foldIn(queued, batch, savedAt, canFold);
  }
  return queued;
}

/** Without a subscription, view settings and bare requests to download stay on the device until the server will take them. */
export function sendableItems({ outbox, pull }: DeviceState): readonly OutboxItem[] {
  return pull.wasSubscribed
    ? outbox
    : outbox.filter(({ kind, patches }) => kind !== 'views' && patches.length > 0);
}
