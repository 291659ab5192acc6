import { convertKmToUnits, formatCount } from '../../common/rules/format.js';
import { getRegionAround, getRegionForPoints } from '../../map/rules/region.js';

const SUMMARY_RADII_BY_UNITS = { mi: [25, 50, 100, 250], km: [40, 80, 160, 400] };
const FRAMED_MUSEUM_COUNT = 12;
const MIN_FRAME_RADIUS_KM = 25;
const MAX_FRAME_DISTANCE_RATIO = 2;

/**
 * Returns "14 covered within 25 mi" for `items` in ascending distance, at the smallest radius that
 * has a result. A museum whose coverage needs confirming is not counted as covered.
 */
export function summarizeNearby(items, { hasMembership, units }) {
  const distances = items
    .filter(({ coverageStatus }) => !hasMembership || coverageStatus === 'covered')
    .map(({ distanceKm }) => convertKmToUnits(distanceKm, units));
  const radii = SUMMARY_RADII_BY_UNITS[units];
  const radius = radii.find((candidate) => distances[0] <= candidate) ?? radii.at(-1);
  const museumCount = distances.filter((distance) => distance <= radius).length;
  const countText = hasMembership ? `${museumCount} covered` : formatCount(museumCount, 'museum');
  return `${countText} within ${radius} ${units}`;
}

/** Returns the map region of `origin` and its nearest `items`, omitting distant outliers. */
export function getNearbyRegion(items, origin) {
  if (items.length === 0) return getRegionAround(origin, MIN_FRAME_RADIUS_KM);

  const nearestItems = items.slice(0, FRAMED_MUSEUM_COUNT);
  const radiusKm = Math.max(MIN_FRAME_RADIUS_KM, items[0].distanceKm * MAX_FRAME_DISTANCE_RATIO);
  const framedItems = nearestItems.filter(({ distanceKm }) => distanceKm <= radiusKm);
  return getRegionForPoints([origin, ...framedItems.map(({ museum }) => museum)]);
}

export function filterItemsByRegion(items, { lat, lon, latDelta, lonDelta }) {
  return items.filter(
    ({ museum }) =>
      Math.abs(museum.lat - lat) <= latDelta / 2 && Math.abs(museum.lon - lon) <= lonDelta / 2,
  );
}
