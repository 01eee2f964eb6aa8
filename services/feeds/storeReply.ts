import { justAfter, type Feed } from '@rowlark/core';
import { countWarnings, type ImportTarget } from '../importing';
import { runInSlices } from '../steps';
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
  { store, notation, t }: TickContext,
  feed: Feed,
  body: Uint8Array,
  signal: AbortSignal,
): Promise<TickOutcome> {
  const fetchedAt = new Date(store.now()).toISOString();
  const dataClass = classOf(store, feed);
  const { properties } = dataClass;
  const read = await runInSlices(readReply(body, feed, { properties, notation, t }), { signal });
  if (read.failure) return read;
  const { rows, newMapping: mapping } = read;
  const planned = await runInSlices(planTick(feed, read, dataClass, fetchedAt), { signal });

  let halt: TickReport['halt'];
  const saved = await store.save(function* () {
    if (signal.aborted) throw new Error('The tick was cancelled.');
    // An edit or a pull may have come between the slices.
    const latest = classOf(store, feed);
    const change = latest === dataClass ? planned : yield* planTick(feed, read, latest, fetchedAt);
    halt = findHalt(store, feed, change);
    if (halt) return {};
    if (!mapping) return change;
    // Stamped so that it loses to a Stop or a Start since this tick began, here or elsewhere.
    return {
      ...change,
      feeds: [{ id: feed.id, options: { ...feed.options, mapping }, updatedAt: justAfter(feed) }],
    };
  });
  return {
    rowCount: rows.rowCount,
    added: saved.added,
    updated: saved.updated,
    removed: saved.deleted,
    brokenRows: rows.table.leftOut.filter(({ reason }) => reason === 'tooManyCells').length,
    readInPart: read.isPartial ? feed.mode : undefined,
    unreadableCells: countWarnings(rows),
    halt: saved.skipped > 0 ? { reason: 'limit', skipped: saved.skipped } : halt,
  };
}
