import { groupBy } from '@rowlark/core';
import { BLANK } from '../origins';
import { forEachInSteps, type Steps } from '../../async/steps';
import type { Comparer, ObjectComparison } from './comparer';
import type { Digests } from './digests';
import type { Likeness } from './likeness';

// These bound the work for one row, however many objects there are.
const MOST_CANDIDATES = 50;
const MOST_INDEXED_COLUMNS = 8;
const MOST_BLANK_PATTERNS = 8;

export type Accepts = (comparison: ObjectComparison, row: number, object: number) => boolean;
export type OnPair = (comparison: ObjectComparison, row: number, object: number) => void;

/** The rows and objects that have no partner yet. Each gets one at most, so two equal coffees stay two. */
export interface Unpaired {
  comparer: Comparer;
  likeness: Likeness;
  rows: Set<number>;
  objects: Set<number>;
}

/** Objects by a number, such as a digest. Each set keeps the order in which they were added. */
type Index = Map<number, Set<number>>;

function addTo(index: Index, key: number, object: number): void {
  const objects = index.get(key);
  if (objects) objects.add(object);
  else index.set(key, new Set([object]));
}

export function pair(unpaired: Unpaired, row: number, object: number): void {
  unpaired.rows.delete(row);
  unpaired.objects.delete(object);
}

function signatureOf(digests: Digests, start: number, positions: readonly number[]): number {
  let signature = 0;
  for (const position of positions)
    signature = Math.imul(signature ^ (signature >>> 15), 0x2c1b3c6d) ^ (digests[start + position] ?? BLANK);
  return signature;
}

/** Pairs rows with those of `objects` that have the same digests at `positions`, first with first. */
function* pairEqual(
  unpaired: Unpaired,
  objects: readonly number[],
  digests: Digests,
  positions: readonly number[],
  onPair: OnPair,
): Steps<void> {
  const { comparer, likeness } = unpaired;
  const width = comparer.columns.length;
  const index: Index = new Map();
  yield* forEachInSteps(unpaired.rows.size > 0 ? objects : [], (object) => {
    if (unpaired.objects.has(object)) addTo(index, signatureOf(digests, object * width, positions), object);
  });
  yield* forEachInSteps(index.size > 0 ? unpaired.rows : [], (row) => {
    const waiting = index.get(signatureOf(comparer.rows, row * width, positions));
    let tries = MOST_CANDIDATES;
    for (const object of waiting ?? []) {
      if (tries-- === 0) return;
      if (comparer.hasMoreConflictsThan(0, row, object)) continue;
      const comparison = comparer.compare(row, object);
      if (!likeness.isCertain(comparison)) continue;
      waiting?.delete(object);
      pair(unpaired, row, object);
      return onPair(comparison, row, object);
    }
  });
}

/** An edited object is known both as it was and as it is. The form that the file has more often goes first. */
function* pairIdentical(unpaired: Unpaired, onPair: OnPair): Steps<void> {
  const { columns, rows, current, imported } = unpaired.comparer;
  const all = [...columns.keys()];
  const signatureAt = (digests: Digests, index: number): number =>
    signatureOf(digests, index * all.length, all);

  const inFile = new Set<number>();
  yield* forEachInSteps(unpaired.rows, (row) => inFile.add(signatureAt(rows, row)));
  const unedited: number[] = [];
  const edited: number[] = [];
  let leadOfCurrent = 0;
  yield* forEachInSteps(unpaired.objects, (object) => {
    const [now, then] = [signatureAt(current, object), signatureAt(imported, object)];
    (now === then ? unedited : edited).push(object);
    leadOfCurrent += Number(inFile.has(now)) - Number(inFile.has(then));
  });

  yield* pairEqual(unpaired, unedited, current, all, onPair);
  for (const digests of leadOfCurrent > 0 ? [current, imported] : [imported, current])
    yield* pairEqual(unpaired, edited, digests, all, onPair);
}

/** Objects with the same blanks, such as all pending payments, are looked up by the cells that they do have. */
function* pairCompleted(unpaired: Unpaired, onPair: OnPair): Steps<void> {
  const { columns, imported } = unpaired.comparer;
  const all = [...columns.keys()];
  const filledIn = (object: number): number[] =>
    all.filter((position) => imported[object * all.length + position] !== BLANK);

  const patterns = new Map<number, string>();
  yield* forEachInSteps(unpaired.rows.size > 0 ? unpaired.objects : [], (object) => {
    const filled = filledIn(object);
    if (filled.length > 0 && filled.length < all.length) patterns.set(object, filled.join());
  });
  const fullestFirst = [...groupBy(patterns.keys(), (object) => patterns.get(object)).values()]
    .sort((a, b) => b.length - a.length)
    .slice(0, MOST_BLANK_PATTERNS)
    .map((objects) => ({ objects, filled: filledIn(objects[0] ?? 0) }))
    .sort((a, b) => b.filled.length - a.filled.length);
  for (const { objects, filled } of fullestFirst)
    yield* pairEqual(unpaired, objects, imported, filled, onPair);
}

/** Pairs each row with the most similar of the objects that share its rarest values, if `accepts` takes any. */
export function* pairSimilar(
  unpaired: Unpaired,
  mostConflicts: number,
  accepts: Accepts,
  onPair: OnPair,
): Steps<void> {
  if (unpaired.rows.size === 0 || unpaired.objects.size === 0) return;
  const { comparer, likeness } = unpaired;
  const width = comparer.columns.length;
  const indexes = [...likeness.profiles]
    .sort((a, b) => b.sharedCount - a.sharedCount)
    .slice(0, MOST_INDEXED_COLUMNS)
    .map(({ position }) => ({ position, index: new Map() as Index }));

  yield* forEachInSteps(unpaired.objects, (object) => {
    for (const { position, index } of indexes)
      for (const digests of [comparer.current, comparer.imported])
        addTo(index, digests[object * width + position] ?? BLANK, object);
  });
  for (const { index } of indexes) index.delete(BLANK);

  const lastOfferedTo = new Int32Array(comparer.objects.length).fill(-1);
  function candidatesFor(row: number): number[] {
    const rarestFirst = indexes
      .flatMap(({ position, index }) => index.get(comparer.rows[row * width + position] ?? BLANK) ?? [])
      .sort((a, b) => a.size - b.size);
    const candidates: number[] = [];
    for (const sharers of rarestFirst) {
      for (const object of sharers) {
        if (candidates.length === MOST_CANDIDATES) return candidates;
        if (!unpaired.objects.has(object)) sharers.delete(object);
        else if (lastOfferedTo[object] !== row) candidates.push(object);
        lastOfferedTo[object] = row;
      }
    }
    return candidates;
  }

  yield* forEachInSteps(unpaired.rows, (row) => {
    let best: { object: number; comparison: ObjectComparison; score: number } | undefined;
    for (const object of candidatesFor(row)) {
      if (comparer.hasMoreConflictsThan(mostConflicts, row, object)) continue;
      const comparison = comparer.compare(row, object);
      const score = likeness.scoreOf(comparison);
      if (score > (best?.score ?? 0) && accepts(comparison, row, object))
        best = { object, comparison, score };
    }
    if (!best) return;
    pair(unpaired, row, best.object);
    onPair(best.comparison, row, best.object);
  });
}

/** Makes the pairs that need no question, the plainest first. */
export function* pairCertain(unpaired: Unpaired, onPair: OnPair): Steps<void> {
  yield* pairIdentical(unpaired, onPair);
  yield* pairCompleted(unpaired, onPair);
  yield* pairSimilar(unpaired, 0, unpaired.likeness.isCertain, onPair);
}
