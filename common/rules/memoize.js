/** Caches `compute(key)` for as long as the immutable object `key` is reachable. */
export function memoizeByReference(compute) {
  const resultsByKey = new WeakMap();
  return (key) => {
    let result = resultsByKey.get(key);
    if (result === undefined) {
      result = compute(key);
      resultsByKey.set(key, result);
    }
    return result;
  };
}
