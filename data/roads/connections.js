import { insertVertices, splitAtSharedVertices } from './junctions.js';
import { createSpatialIndex, getRadiusBounds, projectOntoPolyline } from './polyline.js';
import { isFerry } from './roadLines.js';

/** Returns the endpoints of a road edge at which at most `maxDegree` edges meet. */
export function getOpenEndpoints({ edgesByNode }, edge, maxDegree) {
  if (isFerry(edge)) return [];
  const { points, fromNodeId, toNodeId } = edge;
  return [
    { nodeId: fromNodeId, point: points[0], position: 0 },
    { nodeId: toNodeId, point: points.at(-1), position: points.length - 1 },
  ].filter(({ nodeId }) => edgesByNode[nodeId].length <= maxDegree);
}

/** Returns a function that projects a point onto every road within `radiusM` of it. */
export function createRoadFinder(lines) {
  const spatialIndex = createSpatialIndex(lines.length, (lineIndex) => lines[lineIndex].points);
  return (point, radiusM) =>
    spatialIndex
      .search(...getRadiusBounds(point, radiusM))
      .filter((lineIndex) => !isFerry(lines[lineIndex]))
      .map((lineIndex) => ({ lineIndex, ...projectOntoPolyline(point, lines[lineIndex].points) }))
      .filter((projection) => projection.distanceM <= radiusM);
}

/** Adds a line from each candidate's `origin` point to its `target` projection, if it has one. */
export function addConnections(lines, candidates) {
  const connections = candidates.filter((candidate) => candidate.target);
  const targets = connections.map((connection) => connection.target);
  const connectorLines = connections
    .filter(({ target }) => target.distanceM > 0)
    .map(({ origin, target, roadClass }) => ({ points: [origin, target.point], roadClass }));
  const roadLines = insertVertices(lines, targets).filter((line) => !isFerry(line));
  // Ferries stay whole: two that share a waypoint do not have a junction at sea.
  return [...splitAtSharedVertices([...roadLines, ...connectorLines]), ...lines.filter(isFerry)];
}
