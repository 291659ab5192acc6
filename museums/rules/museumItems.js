import { getDistanceKm } from '../../common/rules/geometry.js';
import { memoizeByReference } from '../../common/rules/memoize.js';
import { compareText, sortByNumber } from '../../common/rules/sorting.js';
import { getCoverage, isCoveredStatus } from '../../memberships/rules/coverage.js';
import { isWithinOpeningHours } from './hours.js';

export const DEFAULT_FILTERS = { isCoveredOnly: false, isOpenNow: false, programs: [] };

// Coverage is the largest cost of a list, and neither a new position nor a keystroke changes it.
const getCoverageStatusResolver = memoizeByReference(({ memberships, residence, now }) =>
  memoizeByReference((museum) => getCoverage({ museum, memberships, residence, now }).status),
);

/** True for the statuses that "Open now" keeps. Omitting `holiday` would empty the list all day. */
export function isOpenStatus(status) {
  return status === 'open' || status === 'holiday';
}

/** Returns `{ museum, coverageStatus, distanceKm }[]`; `distanceKm` needs an `origin`. */
export function createMuseumItems(museums, origin, coverageContext) {
  const getCoverageStatus = getCoverageStatusResolver(coverageContext);
  return museums.map((museum) => ({
    museum,
    coverageStatus: getCoverageStatus(museum),
    distanceKm: origin ? getDistanceKm(origin, museum) : undefined,
  }));
}

/** Returns `createMuseumItems` in ascending distance, or by name if `origin` is null. */
export function createSortedMuseumItems(museums, origin, coverageContext) {
  const items = createMuseumItems(museums, origin, coverageContext);
  if (origin) return sortByNumber(items, ({ distanceKm }) => distanceKm);
  return items.sort((first, second) =>
    compareText(first.museum.name.toLowerCase(), second.museum.name.toLowerCase()),
  );
}

/** Keeps the items that pass every filter and are in any of `programs`. `isOpenNow` needs `now`. */
export function filterMuseumItems(items, { isCoveredOnly, isOpenNow, programs }, now) {
  const isSelectedProgram = (program) => programs.includes(program);
  return items.filter(({ museum, coverageStatus }) => {
    if (isCoveredOnly && !isCoveredStatus(coverageStatus)) return false;
    if (programs.length > 0 && !museum.programs.some(isSelectedProgram)) return false;
    return !isOpenNow || isWithinOpeningHours(museum, now);
  });
}

/** Converts an item to an element of `MapView`'s `markers`. */
export function createMuseumMarker({ museum: { id, lat, lon, name }, coverageStatus }) {
  return { id, lat, lon, title: name, coverageStatus };
}
