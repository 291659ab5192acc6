import { convertKmToUnits, formatCount } from '../../common/rules/format.js';
import { getRegionAround, getRegionForPoints } from '../../map/rules/region.js';

const SUMMARY_RADII_BY_UNITS = { mi: [25, 50, 100, 250], km: [40, 80, 160, 400] };
const FRAMED_MUSEUM_COUNT = 12;
const MIN_FRAME_RADIUS_KM = 25;
const MAX_FRAME_DISTANCE_RATIO = 2;
const EMPTY_AREA_RADIUS_KM = 250;

/**
 * Returns "14 covered within 25 mi" for `items` in ascending distance, at the smallest radius that
 * has a result, or "14 covered" if `isArea`. A `conditional` museum is not counted as covered.
 */
export function summarizeNearby(items, { hasMembership, units, isArea }) {
  const describeCount = (museumCount) =>
    hasMembership ? `${museumCount} covered` : formatCount(museumCount, 'museum');
  const countedItems = items.filter(
    ({ coverageStatus }) => !hasMembership || coverageStatus === 'covered',
  );
  if (isArea) return describeCount(countedItems.length);

  const distances = countedItems.map(({ distanceKm }) => convertKmToUnits(distanceKm, units));
  const radii = SUMMARY_RADII_BY_UNITS[units];
  const radius = radii.find((candidate) => distances[0] <= candidate) ?? radii.at(-1);
  const museumCount = distances.filter((distance) => distance <= radius).length;
  return `${describeCount(museumCount)} within ${radius} ${units}`;
}

/** Returns the map region of `origin` and its nearest `items`, omitting distant outliers. */
export function getNearbyRegion(items, origin) {
  if (items.length === 0) return getRegionAround(origin, MIN_FRAME_RADIUS_KM);

  const nearestItems = items.slice(0, FRAMED_MUSEUM_COUNT);
  const radiusKm = Math.max(MIN_FRAME_RADIUS_KM, items[0].distanceKm * MAX_FRAME_DISTANCE_RATIO);
  const framedItems = nearestItems.filter(({ distanceKm }) => distanceKm <= radiusKm);
  return getRegionForPoints([origin, ...framedItems.map(({ museum }) => museum)]);
}

/** Returns the map region of all `items` of a state, province or country. */
export function getAreaRegion(items, area) {
  if (items.length === 0) return getRegionAround(area, EMPTY_AREA_RADIUS_KM);
  return getRegionForPoints(items.map(({ museum }) => museum));
}

/** `areaCode` is a country, such as "CA", or a country and a region, such as "US-TX". */
export function filterMuseumsByArea(museums, { areaCode }) {
  return museums.filter(
    ({ country, region }) => areaCode === country || areaCode === `${country}-${region}`,
  );
}

export function filterItemsByRegion(items, { lat, lon, latDelta, lonDelta }) {
  return items.filter(
    ({ museum }) =>
      Math.abs(museum.lat - lat) <= latDelta / 2 && Math.abs(museum.lon - lon) <= lonDelta / 2,
  );
}
