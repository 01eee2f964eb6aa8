import {
  sha256Of,
  groupBy,
  pushProgressSchema,
  splitBySize,
  sumOf,
  type Batch,
  type MediaSource,
  type Patch,
} from '@rowlark/core';
import { errorCodeOf, type Backend, type BackendAnswer } from '../backend/backend';
import type { OutboxItem, PullState } from '../store/types';
import { SYNC_TIMEOUT_MS } from './fetchChanges';

// Small enough to get through between two drops of a poor link, and to be compressed without a stutter.
const PART_CHARACTERS = 256 * 1024;
// After the last part the server has the whole save to store, and sends nothing meanwhile.
const LAST_PART_TIMEOUT_MS = 120_000;

interface Entry {
  item: OutboxItem;
  patch?: Patch;
  source?: MediaSource;
}

function* entriesOf(items: readonly OutboxItem[]): Generator<Entry> {
  for (const item of items) {
    for (const patch of item.patches) yield { item, patch };
    for (const source of item.media) yield { item, source };
  }
}

function sizeOf({ patch, source }: Entry): number {
  return JSON.stringify(patch ?? source).length;
}

function firstPart(entries: Iterable<Entry>, characters: number): Entry[] {
  return splitBySize(entries, sizeOf, characters).next().value ?? [];
}

function batchesOf(part: readonly Entry[]): Batch[] {
  return [...groupBy(part, ({ item }) => item)].map(([{ kind }, entries]) => ({
    kind,
    patches: entries.flatMap(({ patch }) => patch ?? []),
    media: entries.flatMap(({ source }) => source ?? []),
  }));
}

/** The items up to the end of the save to which `last` belongs. */
export function throughSaveOf(items: readonly OutboxItem[], last: OutboxItem): OutboxItem[] {
  const end = items.findIndex(
    ({ position, savedAt }) => position > last.position && savedAt !== last.savedAt,
  );
  return items.slice(0, end < 0 ? items.length : end);
}

/**
 * The saves that begin within the first part. No later save joins them, so a push that broke off has the same content
 * next time, and can be resumed.
 */
export function savesForOnePush(items: readonly OutboxItem[]): OutboxItem[] {
  const last = firstPart(entriesOf(items), PART_CHARACTERS).pop();
  return last ? throughSaveOf(items, last.item) : [];
}

/** Sends the items, in as many requests as they need, and resolves with the answer that ends the exchange. */
export async function transmit(
  backend: Backend,
  items: readonly OutboxItem[],
  pull: PullState,
  onPartSent: () => void,
): Promise<BackendAnswer> {
  const entries = [...entriesOf(items)];
  const id = sha256Of(items.map(({ revision }) => revision).join());

  function send(part: readonly Entry[], offset: number): Promise<BackendAnswer> {
    const isLast = offset + part.length === entries.length;
    const transfer = isLast && offset === 0 ? undefined : { id, offset, isLast };
    return backend.request({
      method: 'POST',
      path: '/changes',
      body: { since: pull.cursor ?? 0, own: pull.ownVersions, batches: batchesOf(part), transfer },
      compressesBody: true,
      timeoutMs: transfer?.isLast ? LAST_PART_TIMEOUT_MS : SYNC_TIMEOUT_MS,
    });
  }

  let characters = PART_CHARACTERS;
  let offset = 0;
  let part = firstPart(entries, characters);
  // An empty part asks how far an earlier attempt got.
  if (part.length < entries.length) part = [];
  for (;;) {
    const answer = await send(part, offset);
    const received = pushProgressSchema.safeParse(answer.body).data?.received;
    const isTooLargeForAProxy = answer.status === 413 && part.length > 1 && !errorCodeOf(answer);
    if (isTooLargeForAProxy) {
      characters = sumOf(part, sizeOf) / 2;
    } else {
      if (received === undefined || received < offset + part.length || received >= entries.length)
        return answer;
      if (part.length > 0) onPartSent();
      offset = received;
    }
    part = firstPart(entries.slice(offset), characters);
  }
}
