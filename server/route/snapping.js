import { getDistanceM } from '../../common/rules/geometry.js';
import {
  createSpatialIndex,
  findNearestCandidate,
  getLengthM,
  getRadiusBounds,
  projectOntoPolyline,
} from '../../data/roads/polyline.js';
import { getEdgePoints, getNodeLocations, getPointsBetween } from './edgeGeometry.js';

// The last radius is the limit for NO_ROAD_NEARBY; the smaller ones keep city look-ups cheap.
const SEARCH_RADII_M = [1000, 5000, 30_000];
const MIN_TOLERANCE_M = 200;
const MAX_TOLERANCE_M = 1500;

function snapToFerryTerminal(columns, origin, edgeId) {
  return findNearestCandidate(
    getNodeLocations(columns, edgeId).map((terminal) => ({
      ...terminal,
      distanceM: getDistanceM(origin, terminal.point),
    })),
  );
}

function snapToRoad(columns, origin, edgeId) {
  const points = getEdgePoints(columns, edgeId);
  const projection = projectOntoPolyline(origin, points);
  const [edgeStart] = getNodeLocations(columns, edgeId);
  const offsetM = getLengthM(getPointsBetween(columns, edgeStart, projection));
  return { ...projection, edgeId, edgeFraction: offsetM / getLengthM(points) };
}

function snapToEdge(columns, origin, edgeId) {
  const snapPoint = columns.ferryFlags[edgeId] ? snapToFerryTerminal : snapToRoad;
  const componentId = columns.componentIds[columns.fromNodeIds[edgeId]];
  return { ...snapPoint(columns, origin, edgeId), componentId };
}

function getCandidateRadiusM(nearestDistanceM, minToleranceM) {
  return nearestDistanceM + Math.max(minToleranceM, Math.min(MAX_TOLERANCE_M, nearestDistanceM));
}

/**
 * Returns a function that projects a point onto the nearest road and onto the connected roads that
 * are almost as near. The graph has no local streets, so the nearest road alone can force a detour
 * that no driver would make. A snap is an edge location with `distanceM` and `componentId`.
 */
export function createSnapFinder(columns) {
  const spatialIndex = createSpatialIndex(columns.costs.length, (edgeId) =>
    getEdgePoints(columns, edgeId),
  );

  return function findSnaps(origin, minToleranceM = MIN_TOLERANCE_M) {
    for (const radiusM of SEARCH_RADII_M) {
      const snaps = spatialIndex
        .search(...getRadiusBounds(origin, getCandidateRadiusM(radiusM, minToleranceM)))
        .map((edgeId) => snapToEdge(columns, origin, edgeId));
      const nearest = findNearestCandidate(snaps);
      if (!nearest || nearest.distanceM > radiusM) continue;
      const maxDistanceM = getCandidateRadiusM(nearest.distanceM, minToleranceM);
      return snaps.filter(
        (snap) => snap.componentId === nearest.componentId && snap.distanceM <= maxDistanceM,
      );
    }
    return [];
  };
}
