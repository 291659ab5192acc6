import { GRID_UNITS_PER_DEGREE } from '../../data/roads/polyline.js';

function getPoint({ latitudes, longitudes }, pointIndex) {
  return {
    lat: latitudes[pointIndex] / GRID_UNITS_PER_DEGREE,
    lon: longitudes[pointIndex] / GRID_UNITS_PER_DEGREE,
  };
}

export function getEdgePoints(columns, edgeId) {
  const { pointOffsets } = columns;
  const points = [];
  for (let index = pointOffsets[edgeId]; index < pointOffsets[edgeId + 1]; index += 1) {
    points.push(getPoint(columns, index));
  }
  return points;
}

/**
 * Returns both nodes of an edge as edge locations. An edge location has `edgeId`, `point`, the
 * fractional vertex index `position`, and `edgeFraction`, the share of the edge's length before it.
 */
export function getNodeLocations(columns, edgeId) {
  const pointOffset = columns.pointOffsets[edgeId];
  const lastPosition = columns.pointOffsets[edgeId + 1] - pointOffset - 1;
  return [columns.fromNodeIds[edgeId], columns.toNodeIds[edgeId]].map((nodeId, edgeFraction) => {
    const position = lastPosition * edgeFraction;
    const point = getPoint(columns, pointOffset + position);
    return { nodeId, edgeId, point, position, edgeFraction };
  });
}

/** Returns the points between two locations on the same edge, in travel order. */
export function getPointsBetween(columns, from, to) {
  if (from.position > to.position) return getPointsBetween(columns, to, from).reverse();
  const edgePoints = getEdgePoints(columns, from.edgeId);
  const innerPoints = edgePoints.slice(Math.floor(from.position) + 1, Math.ceil(to.position));
  return [from.point, ...innerPoints, to.point];
}
