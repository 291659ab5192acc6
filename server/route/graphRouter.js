import { getDistanceM } from '../../common/rules/geometry.js';
import { getLengthM, removeRepeatedPoints } from '../../data/roads/polyline.js';
import { getPointsBetween } from './edgeGeometry.js';
import { createLegFinder } from './pathSearch.js';
import {
  assertWithinDistanceLimit,
  createNoRoadConnectionError,
  createNoRoadNearbyError,
} from './routeErrors.js';
import { createSnapFinder } from './snapping.js';

const ACCESS_SPEED_M_PER_S = 10;
const MAX_LOCAL_TRIP_M = 5000;
const MAX_LOCAL_DETOUR_RATIO = 3.5;

function getRoutePoints(columns, legs) {
  const points = removeRepeatedPoints(
    legs.flatMap(({ from, to }) => getPointsBetween(columns, from, to)),
  );
  // A GeoJSON line needs two positions, even when start and end snap to the same point.
  return points.length > 1 ? points : [points[0], points[0]];
}

function getRoadDurationS({ durationsS }, legs) {
  return legs.reduce(
    (durationS, { from, to }) =>
      durationS + durationsS[from.edgeId] * Math.abs(to.edgeFraction - from.edgeFraction),
    0,
  );
}

function createRoute(columns, legs, directDistanceM) {
  const points = getRoutePoints(columns, legs);
  // Travel between the endpoints and the graph. Neighboring endpoints do not need the highway.
  const accessM = Math.min(legs[0].from.distanceM + legs.at(-1).to.distanceM, directDistanceM);
  return {
    geometry: points.map(({ lat, lon }) => [lon, lat]),
    distanceM: Math.round(getLengthM(points) + accessM),
    durationS: Math.round(getRoadDurationS(columns, legs) + accessM / ACCESS_SPEED_M_PER_S),
  };
}

function isLocalDetour({ distanceM }, directDistanceM) {
  return (
    directDistanceM <= MAX_LOCAL_TRIP_M && distanceM > directDistanceM * MAX_LOCAL_DETOUR_RATIO
  );
}

/** Returns `findRoute(start, end)` over the columns of a road graph file. */
export function createGraphRouter(columns) {
  const findSnaps = createSnapFinder(columns);
  const findLegs = createLegFinder(columns);

  return function findRoute(start, end) {
    const startSnaps = findSnaps(start);
    if (startSnaps.length === 0) throw createNoRoadNearbyError('start');
    const endSnaps = findSnaps(end);
    if (endSnaps.length === 0) throw createNoRoadNearbyError('end');
    if (startSnaps[0].componentId !== endSnaps[0].componentId) throw createNoRoadConnectionError();
    const directDistanceM = getDistanceM(start, end);
    assertWithinDistanceLimit(directDistanceM);
    const route = createRoute(columns, findLegs(startSnaps, endSnaps), directDistanceM);
    if (!isLocalDetour(route, directDistanceM)) return route;
    // The endpoints snapped to highways that meet far away, so each may use the other's highway.
    const legs = findLegs(findSnaps(start, directDistanceM), findSnaps(end, directDistanceM));
    return createRoute(columns, legs, directDistanceM);
  };
}
