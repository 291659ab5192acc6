const KEY_SCALE = 1e6;

/**
 * Returns a copy of `items`, stably sorted in ascending `getKey(item)`. Keys must not be negative,
 * are compared to 6 decimals, and must stay below 9e9 when multiplied by `items.length`.
 */
export function sortByNumber(items, getKey) {
  const { length } = items;
  // A typed array sorts without a comparator, whose calls dominate the time in an interpreter.
  const packedEntries = new Float64Array(length);
  items.forEach((item, index) => {
    packedEntries[index] = Math.round(getKey(item) * KEY_SCALE) * length + index;
  });
  packedEntries.sort();
  return items.map((_, rank) => items[packedEntries[rank] % length]);
}

/** Compares by code unit, so that the order does not depend on the locale. */
export function compareText(first, second) {
  if (first === second) return 0;
  return first < second ? -1 : 1;
}
