import { KM_PER_DEGREE, RADIANS_PER_DEGREE } from '../../common/rules/geometry.js';

export const NORTH_AMERICA_REGION = { lat: 39, lon: -96, latDelta: 30, lonDelta: 62 };

const MIN_RADIUS_KM = 1;
const MARGIN_FACTOR = 1.3;
const MAX_EDGE_LATITUDE = 89;
// Google Maps normalizes a span of 360 degrees to an empty one.
const MAX_LON_DELTA = 359;

function limitRegionSpan({ lat, lon, latDelta, lonDelta }) {
  return {
    lat,
    lon,
    latDelta: Math.min(latDelta, 2 * Math.abs(MAX_EDGE_LATITUDE - Math.abs(lat))),
    lonDelta: Math.min(lonDelta, MAX_LON_DELTA),
  };
}

/** Returns `[west, south, east, north]`. */
export function getRegionBounds({ lat, lon, latDelta, lonDelta }) {
  return [lon - lonDelta / 2, lat - latDelta / 2, lon + lonDelta / 2, lat + latDelta / 2];
}

export function getRegionForBounds([west, south, east, north]) {
  return {
    lat: (south + north) / 2,
    lon: (west + east) / 2,
    latDelta: north - south,
    lonDelta: east - west,
  };
}

/** Returns the region that contains a circle of `radiusKm` around a `{ lat, lon }` point. */
export function getRegionAround({ lat, lon }, radiusKm) {
  const latDelta = (2 * radiusKm) / KM_PER_DEGREE;
  const lonDelta = latDelta / Math.cos(lat * RADIANS_PER_DEGREE);
  return limitRegionSpan({ lat, lon, latDelta, lonDelta });
}

/** Returns a region that contains every point with a margin, or North America for no points. */
export function getRegionForPoints(points) {
  if (points.length === 0) return NORTH_AMERICA_REGION;

  const bounds = points.reduce(
    ([west, south, east, north], { lat, lon }) => [
      Math.min(west, lon),
      Math.min(south, lat),
      Math.max(east, lon),
      Math.max(north, lat),
    ],
    [Infinity, Infinity, -Infinity, -Infinity],
  );
  const region = getRegionForBounds(bounds);
  const minimumRegion = getRegionAround(region, MIN_RADIUS_KM);
  return limitRegionSpan({
    ...region,
    latDelta: Math.max(region.latDelta * MARGIN_FACTOR, minimumRegion.latDelta),
    lonDelta: Math.max(region.lonDelta * MARGIN_FACTOR, minimumRegion.lonDelta),
  });
}
