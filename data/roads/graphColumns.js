import { createGraph, getComponentIds } from './graph.js';
import { getLandmarkCosts } from './landmarks.js';
import { convertToGridUnits } from './polyline.js';
import { isFerry } from './roadLines.js';

/**
 * Converts `{ points, roadClass, durationS, cost }` lines to the integer columns that the server
 * reads. Edge `i` has the points from `pointOffsets[i]` up to `pointOffsets[i + 1]`.
 * `landmarkCosts` holds one block of per-node costs for each landmark.
 */
export function createGraphColumns(lines) {
  const graph = createGraph(lines);
  const { edges } = graph;
  const points = edges.flatMap((edge) => edge.points);
  const pointOffsets = [0];
  for (const edge of edges) pointOffsets.push(pointOffsets.at(-1) + edge.points.length);
  return {
    componentIds: getComponentIds(graph),
    landmarkCosts: getLandmarkCosts(graph),
    fromNodeIds: edges.map((edge) => edge.fromNodeId),
    toNodeIds: edges.map((edge) => edge.toNodeId),
    costs: edges.map((edge) => edge.cost),
    durationsS: edges.map((edge) => edge.durationS),
    ferryFlags: edges.map((edge) => Number(isFerry(edge))),
    pointOffsets,
    latitudes: points.map((point) => convertToGridUnits(point.lat)),
    longitudes: points.map((point) => convertToGridUnits(point.lon)),
  };
}
