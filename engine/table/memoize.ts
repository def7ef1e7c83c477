/** Caches `compute` by its argument for the lifetime of the returned function. */
export function memoizeByKey<Key, Result>(compute: (key: Key) => Result): (key: Key) => Result {
  const results = new Map<Key, Result>();
  return (key) => {
    let result = results.get(key);
    if (result === undefined) {
      result = compute(key);
      results.set(key, result);
    }
    return result;
  };
}

/**
 * Returns a record without inherited keys, for a cache that a loop reads for every row. Without a
 * JIT compiler, a property is quicker to read than a Map entry.
 */
export function createTextCache<Value>(): Partial<Record<string, Value>> {
  return Object.create(null);
}
