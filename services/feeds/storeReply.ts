import { justAfter, type Feed, type StoredObject } from '@rowlark/core';
import { countWarnings, type ImportTarget } from '../importing';
import { runInSlices, throwIfCancelled, type Steps } from '../async/steps';
import type { AccountStore } from '../store/accountStore';
import { canWrite } from '../store/deviceState';
import type { ClassData } from '../store/snapshot';
import type { TickOutcome, TickReport } from './outcome';
import { planTick, type TickChange } from './planTick';
import { readReply } from './readReply';

export interface TickContext extends Pick<ImportTarget, 'notation' | 't'> {
  store: AccountStore;
}

function classOf(store: AccountStore, { classId }: Feed): ClassData {
  const dataClass = store.snapshot().classes.find(({ id }) => id === classId);
  if (!dataClass) throw new Error("The feed's class has been deleted.");
  return dataClass;
}

/** The feed's objects that wait in Not saved. If their rows were appended again, a retry would leave duplicates. */
function heldRows({ state }: AccountStore, { id, mode }: Feed): StoredObject[] {
  const entries = state.notSaved.filter(({ kind }) => kind === 'objects' && mode === 'append');
  const objects = entries.flatMap(({ records }) => records as StoredObject[]);
  return objects.filter((object) => object.feedId === id && !state.visible.objects.get(object.id));
}

/** What forbids the whole tick. A tick that only passes the cap is stored as far as it fits. */
function findHalt(store: AccountStore, { mode }: Feed, { objects }: TickChange): TickReport['halt'] {
  const { usedObjects, cap } = store.snapshot();
  const skipped = objects.filter(({ values }) => values).length;
  if (!canWrite(store.state.pull, store.now())) return { reason: 'lapsed', skipped };
  const isBarred = mode === 'replace' && usedObjects > cap && objects.length > 0;
  return isBarred ? { reason: 'limit', skipped } : undefined;
}

/** Reads a reply and saves what it changes in one step. Rejects, having saved nothing, once `signal` aborts. */
export async function storeReply(
  context: TickContext,
  feed: Feed,
  body: Uint8Array,
  signal: AbortSignal,
): Promise<TickOutcome> {
  const { store, notation, t } = context;
  const fetchedAt = new Date(store.now()).toISOString();
  const dataClass = classOf(store, feed);
  const { properties } = dataClass;
  const target = { properties, classes: store.snapshot().classes, notation, t };
  const read = await runInSlices(readReply(body, feed, target), { signal });
  if (read.failure) return read;
  const { rows, newMapping: mapping } = read;
  const planFor = (target: ClassData): Steps<TickChange> =>
    planTick(target.feed ?? feed, read, { ...target, held: heldRows(store, feed) }, fetchedAt);
  let change = await runInSlices(planFor(dataClass), { signal });

  let halt: TickReport['halt'];
  let isOutdated = false;
  const saved = await store.save(function* () {
    throwIfCancelled(signal);
    // An edit or a pull may have come between the slices.
    const latest = classOf(store, feed);
    isOutdated = latest.properties !== properties;
    if (isOutdated) return {};
    if (latest !== dataClass) change = yield* planFor(latest);
    halt = findHalt(store, feed, change);
    if (halt) return {};
    if (!mapping) return change;
    // Stamped so that it loses to a Stop or a Start since this tick began, here or elsewhere.
    return {
      ...change,
      feeds: [{ id: feed.id, options: { ...feed.options, mapping }, updatedAt: justAfter(feed) }],
    };
  });
  // The cells were read for the types that the properties had then.
  if (isOutdated) return storeReply(context, feed, body, signal);

  const replacedIds = (halt ? [] : change.objects).flatMap(
    ({ id, presence }) => (presence === 'deleted' && id) || [],
  );
  return {
    rowCount: rows.rowCount,
    added: saved.added,
    updated: saved.updated,
    removed: saved.deleted - replacedIds.length,
    replacedIds,
    brokenRows: rows.table.leftOut.filter(({ reason }) => reason === 'tooManyCells').length,
    readInPart: read.isPartial ? feed.mode : undefined,
    unreadableCells: countWarnings(rows),
    halt: saved.skipped > 0 ? { reason: 'limit', skipped: saved.skipped } : halt,
  };
}
