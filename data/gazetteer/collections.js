import { getDistanceKm } from '../../common/rules/geometry.js';

export function groupRecords(records, getKey) {
  const groups = new Map();
  for (const record of records) {
    const key = getKey(record);
    if (!groups.has(key)) groups.set(key, []);
    groups.get(key).push(record);
  }
  return groups;
}

/** Returns the element of `records` nearest to `point`; `distanceKm` is Infinity if it is empty. */
export function findNearestRecord(point, records) {
  let nearest = { record: undefined, distanceKm: Infinity };
  for (const record of records) {
    const distanceKm = getDistanceKm(point, record);
    if (distanceKm < nearest.distanceKm) nearest = { record, distanceKm };
  }
  return nearest;
}
