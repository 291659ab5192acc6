import simplify from 'simplify-js';

/** Returns the lines or rings of a GeoJSON line or polygon geometry. */
export function getCoordinateLists({ type, coordinates }) {
  if (type === 'LineString') return [coordinates];
  return type === 'MultiPolygon' ? coordinates.flat() : coordinates;
}

export function simplifyCoordinates(coordinates, toleranceDegrees) {
  const points = coordinates.map(([x, y]) => ({ x, y }));
  return simplify(points, toleranceDegrees, true).map(({ x, y }) => [x, y]);
}
