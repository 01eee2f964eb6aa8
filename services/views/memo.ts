/** Remembers the result for every key. */
export function memoize<K, V>(compute: (key: K) => V): (key: K) => V {
  const results = new Map<K, V>();
  return (key) => {
    let result = results.get(key);
    if (result === undefined) results.set(key, (result = compute(key)));
    return result;
  };
}

/** Holds one value for as long as it is asked for under the same key. */
export class Latest<V> {
  private key: unknown;
  private value: V | undefined;

  get(key: unknown, compute: () => V): V {
    if (this.value === undefined || this.key !== key) {
      this.value = compute();
      this.key = key;
    }
    return this.value;
  }
}
