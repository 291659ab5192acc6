import { getDistanceM } from '../../common/rules/geometry.js';
import { addConnections, createRoadFinder, getOpenEndpoints } from './connections.js';
import { createGraph } from './graph.js';
import { findNearestCandidate, getEndpoints } from './polyline.js';

// Roads in the source miss each other by up to this much, mostly at state and national borders.
const MAX_MISALIGNMENT_M = 550;
const MAX_MERGE_MISALIGNMENT_M = 50;
const MAX_GAP_M = 3000;
// A stub that only overshoots its junction is too short to indicate a continuation.
const MAX_GAP_TO_SPAN_RATIO = 2;
const MINOR_ROAD_CLASSES = new Set(['local', 'unpaved']);

function getMaxGapM({ points }) {
  return Math.min(getDistanceM(...getEndpoints(points)) * MAX_GAP_TO_SPAN_RATIO, MAX_GAP_M);
}

function isBeyondEndpoint({ points }, endpoint, target) {
  const oppositePoint = endpoint.position === 0 ? points.at(-1) : points[0];
  return target.distanceM < getDistanceM(oppositePoint, target.point);
}

function createConnection(edge, origin, target) {
  const roadClass = target?.distanceM > MAX_MISALIGNMENT_M ? 'connector' : edge.roadClass;
  return { origin, target, roadClass };
}

/** Connects dangling endpoints to the roads that they stop short of. */
export function closeGaps(lines, crossesBarrier) {
  const graph = createGraph(lines);
  const findNearbyRoads = createRoadFinder(lines);

  function findOtherRoads(edge, origin, radiusM) {
    return findNearbyRoads(origin, radiusM).filter(
      ({ lineIndex }) => graph.edges[lineIndex] !== edge,
    );
  }

  // A highway that ends at water has a bridge or a ferry, but a minor road usually just ends.
  function isBlocked(edge, origin, target) {
    if (target.distanceM <= MAX_MISALIGNMENT_M) return false;
    return (
      MINOR_ROAD_CLASSES.has(edge.roadClass) && crossesBarrier({ from: origin, to: target.point })
    );
  }

  function getRoadConnections(edge) {
    return getOpenEndpoints(graph, edge, 1).map((endpoint) => {
      const targets = findOtherRoads(edge, endpoint.point, getMaxGapM(edge)).filter(
        (target) =>
          isBeyondEndpoint(edge, endpoint, target) && !isBlocked(edge, endpoint.point, target),
      );
      return createConnection(edge, endpoint.point, findNearestCandidate(targets));
    });
  }

  function getEndpointConnections(edge, { maxDegree, radiusM }) {
    return getOpenEndpoints(graph, edge, maxDegree).map(({ point }) => {
      const targets = findOtherRoads(edge, point, radiusM)
        .flatMap(({ lineIndex }) =>
          getOpenEndpoints(graph, graph.edges[lineIndex], maxDegree).map((endpoint) => ({
            ...endpoint,
            lineIndex,
            distanceM: getDistanceM(point, endpoint.point),
          })),
        )
        .filter(({ nodeId }) => nodeId !== edge.fromNodeId && nodeId !== edge.toNodeId)
        .filter(({ distanceM }) => distanceM <= radiusM);
      return createConnection(edge, point, findNearestCandidate(targets));
    });
  }

  const connections = graph.edges.flatMap((edge) => [
    ...getRoadConnections(edge),
    // A side road can be nearer to the end of a highway than the highway's own continuation is.
    ...getEndpointConnections(edge, { maxDegree: 1, radiusM: MAX_MISALIGNMENT_M }),
    // Two roads that merge exactly at a border leave no dangling endpoint there.
    ...getEndpointConnections(edge, { maxDegree: 2, radiusM: MAX_MERGE_MISALIGNMENT_M }),
  ]);
  return addConnections(lines, connections);
}
