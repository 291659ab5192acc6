import Flatbush from 'flatbush';
import {
  getDistanceM,
  KM_PER_DEGREE,
  METERS_PER_KM,
  RADIANS_PER_DEGREE,
} from '../../common/rules/geometry.js';
import { findMinimumRecord } from '../collections.js';

// Coordinates lie on a grid of about 11 m, so that junctions can be matched by equality.
export const GRID_UNITS_PER_DEGREE = 10_000;

export function convertToGridUnits(degrees) {
  return Math.round(degrees * GRID_UNITS_PER_DEGREE);
}

export function roundPoint({ lat, lon }) {
  return {
    lat: convertToGridUnits(lat) / GRID_UNITS_PER_DEGREE,
    lon: convertToGridUnits(lon) / GRID_UNITS_PER_DEGREE,
  };
}

/** Returns an integer that identifies the grid cell of a point. */
export function getPointKey({ lat, lon }) {
  return convertToGridUnits(lat) * 360 * GRID_UNITS_PER_DEGREE + convertToGridUnits(lon);
}

export function getSegments(points) {
  return points.slice(1).map((to, segmentIndex) => ({ from: points[segmentIndex], to }));
}

export function getEndpoints(points) {
  return [points[0], points.at(-1)];
}

export function getLengthM(points) {
  return getSegments(points).reduce((lengthM, { from, to }) => lengthM + getDistanceM(from, to), 0);
}

export function interpolatePoint({ from, to }, fraction) {
  return roundPoint({
    lat: from.lat + (to.lat - from.lat) * fraction,
    lon: from.lon + (to.lon - from.lon) * fraction,
  });
}

function getProjectedFraction(point, { from, to }) {
  const longitudeScale = Math.cos(point.lat * RADIANS_PER_DEGREE);
  const deltaX = (to.lon - from.lon) * longitudeScale;
  const deltaY = to.lat - from.lat;
  const dotProduct =
    (point.lon - from.lon) * longitudeScale * deltaX + (point.lat - from.lat) * deltaY;
  return Math.min(1, Math.max(0, dotProduct / (deltaX * deltaX + deltaY * deltaY)));
}

export function findNearestCandidate(candidates) {
  return findMinimumRecord(candidates, ({ distanceM }) => distanceM);
}

/**
 * Returns the nearest point of a polyline that has no zero-length segment. `position` is a
 * fractional vertex index: 2.5 is halfway between `points[2]` and `points[3]`.
 */
export function projectOntoPolyline(origin, points) {
  return findNearestCandidate(
    getSegments(points).map((segment, segmentIndex) => {
      const fraction = getProjectedFraction(origin, segment);
      const point = interpolatePoint(segment, fraction);
      return { point, position: segmentIndex + fraction, distanceM: getDistanceM(origin, point) };
    }),
  );
}

export function removeRepeatedPoints(points) {
  return points.filter(
    ({ lat, lon }, index) =>
      index === 0 || lat !== points[index - 1].lat || lon !== points[index - 1].lon,
  );
}

/** Returns `[west, south, east, north]`. */
export function getBounds(points) {
  const bounds = [Infinity, Infinity, -Infinity, -Infinity];
  for (const { lat, lon } of points) {
    bounds[0] = Math.min(bounds[0], lon);
    bounds[1] = Math.min(bounds[1], lat);
    bounds[2] = Math.max(bounds[2], lon);
    bounds[3] = Math.max(bounds[3], lat);
  }
  return bounds;
}

export function getRadiusBounds({ lat, lon }, radiusM) {
  const latitudeDelta = radiusM / METERS_PER_KM / KM_PER_DEGREE;
  const longitudeDelta = latitudeDelta / Math.cos(lat * RADIANS_PER_DEGREE);
  return [lon - longitudeDelta, lat - latitudeDelta, lon + longitudeDelta, lat + latitudeDelta];
}

/** Indexes the bounds of `getPoints(0)` to `getPoints(itemCount - 1)`. */
export function createSpatialIndex(itemCount, getPoints) {
  const spatialIndex = new Flatbush(itemCount);
  for (let itemIndex = 0; itemIndex < itemCount; itemIndex += 1) {
    spatialIndex.add(...getBounds(getPoints(itemIndex)));
  }
  spatialIndex.finish();
  return spatialIndex;
}
