/** `Map.groupBy`, which Hermes and Node 20 lack. */
export function groupBy<T, K>(items: Iterable<T>, keyOf: (item: T) => K): Map<K, T[]> {
  const groups = new Map<K, T[]>();
  for (const item of items) {
    const key = keyOf(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

/** With all of `items` added, or removed if the set already holds them all. */
export function toggled<T>(set: ReadonlySet<T>, items: readonly T[]): ReadonlySet<T> {
  const next = new Set([...set, ...items]);
  if (next.size === set.size) items.forEach((item) => next.delete(item));
  return next;
}

export function sumOf<T>(items: readonly T[], amountOf: (item: T) => number): number {
  return items.reduce((sum, item) => sum + amountOf(item), 0);
}

/** Many times faster than `flat` without a JIT. The batches keep within the engine's limit on arguments. */
export function concatenate<T>(lists: readonly (readonly T[])[]): T[] {
  let all: T[] = [];
  for (let start = 0; start < lists.length; start += 1_000)
    all = all.concat(...lists.slice(start, start + 1_000));
  return all;
}

/** Remembers the result for every key. Given a `WeakMap`, only for as long as the key lives. */
export function memoize<K, V>(
  compute: (key: K) => V,
  results: NoInfer<{ get(key: K): V | undefined; set(key: K, value: V): unknown }> = new Map(),
): (key: K) => V {
  return (key) => {
    let result = results.get(key);
    if (result === undefined) results.set(key, (result = compute(key)));
    return result;
  };
}

/** Cuts the items into runs of at most `limit` in size. An item that is larger than that gets a run of its own. */
export function* splitBySize<T>(
  items: Iterable<T>,
  sizeOf: (item: T) => number,
  limit: number,
): Generator<T[]> {
  let run: T[] = [];
  let runSize = 0;
  for (const item of items) {
    const size = sizeOf(item);
    if (run.length > 0 && runSize + size > limit) {
      yield run;
      run = [];
      runSize = 0;
    }
    run.push(item);
    runSize += size;
  }
  if (run.length > 0) yield run;
}
