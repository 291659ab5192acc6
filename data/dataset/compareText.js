/** Compares by code unit, so that the order does not depend on the machine's locale. */
export function compareText(first, second) {
  return Number(first > second) - Number(first < second);
}
