/** Appends `value` to the array that `map` holds for `key`. */
export function appendValue(map, key, value) {
  if (!map.has(key)) map.set(key, []);
  map.get(key).push(value);
}

/** Compares by code unit, so that the order does not depend on the machine's locale. */
export function compareText(first, second) {
  return Number(first > second) - Number(first < second);
}
