import { getDistanceM } from '../../common/rules/geometry.js';
import { getCostsFromNode } from './graph.js';
import { findNearestCandidate } from './polyline.js';

// A landmark guides a search best when it lies behind an endpoint, so these surround the dense
// part of the network.
const LANDMARKS = [
  { name: 'Fairbanks', lat: 64.84, lon: -147.72 },
  { name: 'Seattle', lat: 47.61, lon: -122.33 },
  { name: 'San Francisco', lat: 37.77, lon: -122.42 },
  { name: 'San Diego', lat: 32.72, lon: -117.16 },
  { name: 'Mexico City', lat: 19.43, lon: -99.13 },
  { name: 'Brownsville', lat: 25.9, lon: -97.5 },
  { name: 'New Orleans', lat: 29.95, lon: -90.07 },
  { name: 'Miami', lat: 25.77, lon: -80.19 },
  { name: 'Wilmington', lat: 34.23, lon: -77.94 },
  { name: 'Virginia Beach', lat: 36.85, lon: -75.98 },
  { name: 'New York', lat: 40.71, lon: -74.01 },
  { name: 'Boston', lat: 42.36, lon: -71.06 },
  { name: 'Québec', lat: 46.81, lon: -71.21 },
  { name: 'Sault Ste. Marie', lat: 46.52, lon: -84.33 },
  { name: 'Thunder Bay', lat: 48.38, lon: -89.25 },
  { name: 'Winnipeg', lat: 49.88, lon: -97.15 },
];

function findNearestNodeId({ edges }, point) {
  const nodes = edges.map(({ fromNodeId, points }) => ({
    nodeId: fromNodeId,
    distanceM: getDistanceM(point, points[0]),
  }));
  return findNearestCandidate(nodes).nodeId;
}

/** Precomputes the A* landmark (ALT) heuristic: each landmark's costs to every node, in sequence. */
export function getLandmarkCosts(graph) {
  return (
    LANDMARKS.flatMap((landmark) => getCostsFromNode(graph, findNearestNodeId(graph, landmark)))
      // Zero gives the islands, which are small, a valid but uninformative lower bound.
      .map((cost) => (cost === Infinity ? 0 : cost))
  );
}
