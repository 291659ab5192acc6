import { convertToPoints } from '../../data/roads/roadLines.js';

/** Converts `'lon lat, lon lat'` to GeoJSON positions. Near the equator, 0.01° is 1,112 m. */
export function parsePath(path) {
  return path.split(', ').map((pair) => pair.split(' ').map(Number));
}

export function createLine(path, overrides = {}) {
  return { points: convertToPoints(parsePath(path)), roadClass: 'primary', ...overrides };
}

export function formatLines(lines) {
  return lines.map(({ points }) => points.map(({ lat, lon }) => `${lon} ${lat}`).join(', '));
}
