import { getDistanceKm } from '../../common/rules/geometry.js';
import { memoizeByReference } from '../../common/rules/memoize.js';

const getMuseumsById = memoizeByReference(
  (museums) => new Map(museums.map((museum) => [museum.id, museum])),
);

export function findMuseumById(museums, museumId) {
  return getMuseumsById(museums).get(museumId);
}

/** Returns `{ museum, distanceKm }[]` in ascending distance from the `{ lat, lon }` `origin`. */
export function sortMuseumsByDistance(museums, origin) {
  return museums
    .map((museum) => ({ museum, distanceKm: getDistanceKm(origin, museum) }))
    .sort((first, second) => first.distanceKm - second.distanceKm);
}
