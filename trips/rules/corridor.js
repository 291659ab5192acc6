import Flatbush from 'flatbush';
import { EARTH_RADIUS_KM, RADIANS_PER_DEGREE } from '../../common/rules/geometry.js';
import { memoizeByReference } from '../../common/rules/memoize.js';
import { MAX_CORRIDOR_KM } from './tripSchema.js';

const INDEX_NODE_SIZE = 8;
const ALONG_ROUTE_DECIMAL_COUNT = 3;

function convertToUnitVector(lon, lat) {
  const latitudeCosine = Math.cos(lat * RADIANS_PER_DEGREE);
  return {
    x: latitudeCosine * Math.cos(lon * RADIANS_PER_DEGREE),
    y: latitudeCosine * Math.sin(lon * RADIANS_PER_DEGREE),
    z: Math.sin(lat * RADIANS_PER_DEGREE),
  };
}

function getDotProduct(first, second) {
  return first.x * second.x + first.y * second.y + first.z * second.z;
}

function getArcLengthKm(from, to) {
  const chordLength = Math.hypot(to.x - from.x, to.y - from.y, to.z - from.z);
  return 2 * EARTH_RADIUS_KM * Math.asin(chordLength / 2);
}

/** Returns the point of the great-circle arc `from`–`to` that is nearest to `point`. */
function projectOntoSegment(point, { from, to, arcCosine }) {
  const fromCosine = getDotProduct(point, from);
  const toCosine = getDotProduct(point, to);
  const fromWeight = fromCosine - arcCosine * toCosine;
  const toWeight = toCosine - arcCosine * fromCosine;
  if (fromWeight <= 0 || toWeight <= 0) return fromCosine >= toCosine ? from : to;

  const x = fromWeight * from.x + toWeight * to.x;
  const y = fromWeight * from.y + toWeight * to.y;
  const z = fromWeight * from.z + toWeight * to.z;
  const length = Math.sqrt(x * x + y * y + z * z);
  return { x: x / length, y: y / length, z: z / length };
}

// The index holds x and z only. Dropping an axis never lengthens a distance, so no match is missed.
const getRouteIndex = memoizeByReference((geometry) => {
  const vertices = geometry.map((position) => convertToUnitVector(position[0], position[1]));
  const spatialIndex = new Flatbush(vertices.length - 1, INDEX_NODE_SIZE);
  const segments = [];
  let lengthKm = 0;

  for (let index = 1; index < vertices.length; index += 1) {
    const from = vertices[index - 1];
    const to = vertices[index];
    const arcLengthKm = getArcLengthKm(from, to);
    const sagitta = 1 - Math.cos(arcLengthKm / EARTH_RADIUS_KM / 2);
    spatialIndex.add(
      Math.min(from.x, to.x) - sagitta,
      Math.min(from.z, to.z) - sagitta,
      Math.max(from.x, to.x) + sagitta,
      Math.max(from.z, to.z) + sagitta,
    );
    segments.push({ from, to, arcCosine: getDotProduct(from, to), startKm: lengthKm });
    lengthKm += arcLengthKm;
  }
  spatialIndex.finish();
  return { spatialIndex, segments, lengthKm };
});

function locateMuseum({ spatialIndex, segments }, museum, corridorKm) {
  const point = convertToUnitVector(museum.lon, museum.lat);
  const radius = corridorKm / EARTH_RADIUS_KM;
  const { x, z } = point;

  let nearest;
  for (const index of spatialIndex.search(x - radius, z - radius, x + radius, z + radius)) {
    const segment = segments[index];
    const projection = projectOntoSegment(point, segment);
    const cosine = getDotProduct(point, projection);
    if (!nearest || cosine > nearest.cosine) nearest = { segment, projection, cosine };
  }
  if (!nearest) return undefined;

  const { segment, projection } = nearest;
  const offRouteKm = getArcLengthKm(point, projection);
  if (offRouteKm > corridorKm) return undefined;
  const alongRouteKm = segment.startKm + getArcLengthKm(segment.from, projection);
  // Rounding makes the museums at one vertex tie, so that a start museum sorts first.
  return {
    museum,
    alongRouteKm: Number(alongRouteKm.toFixed(ALONG_ROUTE_DECIMAL_COUNT)),
    offRouteKm,
  };
}

export function compareRouteOrder(first, second) {
  return first.alongRouteKm - second.alongRouteKm || first.offRouteKm - second.offRouteKm;
}

export function getRouteLengthKm(geometry) {
  return getRouteIndex(geometry).lengthKm;
}

/**
 * Returns `{ museum, alongRouteKm, offRouteKm }[]`, in route order, for the museums within
 * `corridorKm` of any segment of the `[lon, lat][]` `geometry`.
 */
export function findCorridorMuseums({ geometry, museums, corridorKm }) {
  const routeIndex = getRouteIndex(geometry);
  return museums
    .map((museum) => locateMuseum(routeIndex, museum, corridorKm))
    .filter(Boolean)
    .sort(compareRouteOrder);
}

const getWidestCorridorSearch = memoizeByReference((geometry) =>
  memoizeByReference((museums) =>
    findCorridorMuseums({ geometry, museums, corridorKm: MAX_CORRIDOR_KM }),
  ),
);

/** A cached `findCorridorMuseums` for a `corridorKm` of at most `MAX_CORRIDOR_KM`. */
export function getCachedCorridorMuseums({ geometry, museums, corridorKm }) {
  const locations = getWidestCorridorSearch(geometry)(museums);
  return locations.filter(({ offRouteKm }) => offRouteKm <= corridorKm);
}
