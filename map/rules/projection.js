import { RADIANS_PER_DEGREE } from '../../common/rules/geometry.js';

export const TILE_SIZE_PT = 256;
export const TILE_SIZE_PX = 512;
const MAX_LATITUDE = 85.05;

/** Returns the Web Mercator position of a coordinate, in points from the north-west corner. */
export function projectPoint({ lat, lon }, zoom) {
  const worldSize = TILE_SIZE_PT * 2 ** zoom;
  const latitudeRadians = Math.max(-MAX_LATITUDE, Math.min(MAX_LATITUDE, lat)) * RADIANS_PER_DEGREE;
  return {
    x: (lon / 360 + 0.5) * worldSize,
    y: (0.5 - Math.asinh(Math.tan(latitudeRadians)) / (2 * Math.PI)) * worldSize,
  };
}

export function unprojectPoint({ x, y }, zoom) {
  const worldSize = TILE_SIZE_PT * 2 ** zoom;
  return {
    lat: Math.atan(Math.sinh((0.5 - y / worldSize) * 2 * Math.PI)) / RADIANS_PER_DEGREE,
    lon: (x / worldSize - 0.5) * 360,
  };
}

/** Returns the coordinate that is `offset` points to the right of and below `point`. */
export function translatePoint(point, offset, zoom) {
  const { x, y } = projectPoint(point, zoom);
  return unprojectPoint({ x: x + offset.x, y: y + offset.y }, zoom);
}

/** Returns the screen vector between two coordinates, in points. */
export function getScreenOffset(from, to, zoom) {
  const start = projectPoint(from, zoom);
  const end = projectPoint(to, zoom);
  return { x: end.x - start.x, y: end.y - start.y };
}
