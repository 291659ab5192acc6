import { getDistanceKm } from '../common/rules/geometry.js';

// Node.js 20 lacks Map.groupBy.
export function groupRecords(records, getKey) {
  const groups = new Map();
  for (const record of records) {
    const key = getKey(record);
    if (!groups.has(key)) groups.set(key, []);
    groups.get(key).push(record);
  }
  return groups;
}

/** Returns the first record with the lowest `getValue`, or undefined if `records` is empty. */
export function findMinimumRecord(records, getValue) {
  let minimum = { record: undefined, value: Infinity };
  for (const record of records) {
    const value = getValue(record);
    if (value < minimum.value) minimum = { record, value };
  }
  return minimum.record;
}

/** Returns the element of `records` nearest to `point`; `distanceKm` is Infinity if it is empty. */
export function findNearestRecord(point, records) {
  const record = findMinimumRecord(records, (candidate) => getDistanceKm(point, candidate));
  return { record, distanceKm: record ? getDistanceKm(point, record) : Infinity };
}
