/** Long work that can pause. Each pause reports how much is done, from 0 to 1. */
export type Steps<T> = Generator<number, T, void>;

/** Told how much of long work is done, from 0 to 1. */
export type Progress = (done: number) => void;

export interface SliceOptions {
  signal?: AbortSignal;
  onProgress?: Progress;
}

const BATCH_SIZE = 500;
export const RECORDS_PER_STEP = 50;
const SLICE_MS = 40;
const PROGRESS_EVERY_MS = 400;

/** Quick work shows no progress, and long work does not render the screen at every step. */
export function nowAndThen(show: Progress): Progress {
  let shownAt = Date.now();
  return (done) => {
    if (Date.now() - shownAt < PROGRESS_EVERY_MS) return;
    shownAt = Date.now();
    show(done);
  };
}

/** Resolves once the screen has had a turn to draw and take taps. */
export function nextTurn(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve));
}

/** React Native's signal has no `throwIfAborted`. */
export function throwIfCancelled(signal: AbortSignal | undefined): void {
  if (signal?.aborted) throw new Error('The work was cancelled.');
}

export function runNow<T>(steps: Steps<T>): T {
  for (;;) {
    const step = steps.next();
    if (step.done) return step.value;
  }
}

/** Runs the steps until the time is up. Undefined if that was not enough, and they can then be run on. */
export function runFor<T>(steps: Steps<T>, milliseconds: number): T | undefined {
  const end = Date.now() + milliseconds;
  do {
    const step = steps.next();
    if (step.done) return step.value;
  } while (Date.now() < end);
  return undefined;
}

/** Runs the steps in slices, between which the screen draws and takes taps. Rejects once `signal` aborts. */
export async function runInSlices<T>(steps: Steps<T>, { signal, onProgress }: SliceOptions = {}): Promise<T> {
  let sliceEnd = Date.now() + SLICE_MS;
  for (;;) {
    throwIfCancelled(signal);
    const step = steps.next();
    if (step.done) return step.value;
    if (Date.now() < sliceEnd) continue;
    onProgress?.(step.value);
    await nextTurn();
    sliceEnd = Date.now() + SLICE_MS;
  }
}

/** Hands the items on, and now and then gives the screen a turn to draw and take taps. */
export async function* inTurns<T>(items: Iterable<T> | AsyncIterable<T>): AsyncGenerator<T> {
  let sliceEnd = Date.now() + SLICE_MS;
  for await (const item of items) {
    yield item;
    if (Date.now() < sliceEnd) continue;
    await nextTurn();
    sliceEnd = Date.now() + SLICE_MS;
  }
}

/** Runs `steps` as part number `index`, from 0, of `count` equal parts. */
export function* asPart<T>(index: number, count: number, steps: Steps<T>): Steps<T> {
  for (;;) {
    const step = steps.next();
    if (step.done) return step.value;
    yield (index + step.value) / count;
  }
}

/** Runs `steps` and reports `done` throughout, for what is too small a part of the work to move its bar. */
export function* withProgress<T>(done: number, steps: Steps<T>): Steps<T> {
  for (let step = steps.next(); ; step = steps.next()) {
    if (step.done) return step.value;
    yield done;
  }
}

/** Hands `work` the indexes below `count` as ranges, and pauses after each. */
export function* inBatches(
  count: number,
  work: (from: number, to: number) => void,
  size = BATCH_SIZE,
): Steps<void> {
  for (let from = 0; from < count; from += size) {
    const to = Math.min(from + size, count);
    work(from, to);
    yield to / count;
  }
}

/** `items.every(test)`, with pauses. */
export function* holdsForAll<T>(items: readonly T[], test: (item: T) => boolean): Steps<boolean> {
  for (let from = 0; from < items.length; from += BATCH_SIZE) {
    if (!items.slice(from, from + BATCH_SIZE).every(test)) return false;
    yield from / items.length;
  }
  return true;
}

/** Visits the items that are there at the start, and pauses after every few, since one may hold 200 values. */
export function* forEachInSteps<T>(given: Iterable<T>, visit: (item: T) => void): Steps<void> {
  const items = [...given];
  for (let from = 0; from < items.length; from += RECORDS_PER_STEP) {
    items.slice(from, from + RECORDS_PER_STEP).forEach(visit);
    yield from / items.length;
  }
}

/** `items.filter(test)`, with the same pauses. */
export function* filterInSteps<T>(items: readonly T[], test: (item: T) => boolean): Steps<T[]> {
  const kept: T[] = [];
  yield* forEachInSteps(items, (item) => test(item) && kept.push(item));
  return kept;
}
