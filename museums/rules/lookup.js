import { getDistanceKm, KM_PER_DEGREE } from '../../common/rules/geometry.js';
import { memoizeByReference } from '../../common/rules/memoize.js';

const getMuseumsById = memoizeByReference(
  (museums) => new Map(museums.map((museum) => [museum.id, museum])),
);

export function findMuseumById(museums, museumId) {
  return getMuseumsById(museums).get(museumId);
}

/**
 * Returns `{ museum, distanceKm }[]` for the `limit` museums nearest to the `{ lat, lon }` `origin`,
 * in ascending distance. With `predicate(museum)`, only the museums that it accepts count.
 */
export function findNearestMuseums(museums, origin, { limit, predicate = () => true }) {
  const results = [];
  let cutoffKm = Infinity;
  for (const museum of museums) {
    // The north-south distance is a lower bound that needs no trigonometry.
    if (Math.abs(museum.lat - origin.lat) * KM_PER_DEGREE > cutoffKm) continue;
    const distanceKm = getDistanceKm(origin, museum);
    if (distanceKm >= cutoffKm || !predicate(museum)) continue;

    results.push({ museum, distanceKm });
    results.sort((first, second) => first.distanceKm - second.distanceKm).splice(limit);
    cutoffKm = results[limit - 1]?.distanceKm ?? Infinity;
  }
  return results;
}
