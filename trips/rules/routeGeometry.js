import simplify from 'simplify-js';
import { KM_PER_DEGREE } from '../../common/rules/geometry.js';
import { getRegionForPoints } from '../../map/rules/region.js';

// A position is at most 22 bytes of JSON, so ten trips hold at most 440 KB of geometry.
const MAX_POSITION_COUNT = 2000;
const COORDINATE_DECIMAL_COUNT = 5;
const MIN_TOLERANCE_KM = 0.02;

function roundCoordinate(degrees) {
  return Number(degrees.toFixed(COORDINATE_DECIMAL_COUNT));
}

/** Simplifies a `[lon, lat][]` line, doubling the tolerance until it fits `MAX_POSITION_COUNT`. */
export function simplifyGeometry(geometry) {
  let points = geometry.map(([x, y]) => ({ x, y }));
  let toleranceDegrees = MIN_TOLERANCE_KM / KM_PER_DEGREE;
  do {
    points = simplify(points, toleranceDegrees);
    toleranceDegrees *= 2;
  } while (points.length > MAX_POSITION_COUNT);
  return points.map(({ x, y }) => [roundCoordinate(x), roundCoordinate(y)]);
}

/** Returns the map region that contains `geometry` and the `{ lat, lon }` `markers`. */
export function getRouteRegion(geometry, markers = []) {
  return getRegionForPoints(geometry.map(([lon, lat]) => ({ lat, lon })).concat(markers));
}
