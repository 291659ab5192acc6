import { addConnections, createRoadFinder, getOpenEndpoints } from './connections.js';
import { createGraph, getComponentIds } from './graph.js';
import { findNearestCandidate, getLengthM } from './polyline.js';

const MIN_COMPONENT_LENGTH_M = 25_000;
const MAX_COMPONENT_GAP_M = 5000;

/** Connects dangling endpoints to a nearby component, since the source omits some long bridges. */
export function connectComponents(lines) {
  const graph = createGraph(lines);
  const componentIds = getComponentIds(graph);
  const findNearbyRoads = createRoadFinder(lines);
  const getComponentId = (edge) => componentIds[edge.fromNodeId];
  const connections = graph.edges.flatMap((edge) =>
    getOpenEndpoints(graph, edge, 1).map(({ point }) => {
      const targets = findNearbyRoads(point, MAX_COMPONENT_GAP_M).filter(
        ({ lineIndex }) => getComponentId(graph.edges[lineIndex]) !== getComponentId(edge),
      );
      return { origin: point, target: findNearestCandidate(targets), roadClass: 'connector' };
    }),
  );
  return addConnections(lines, connections);
}

/** Removes isolated fragments, which would capture nearby endpoints and lead nowhere. */
export function removeSmallComponents(lines) {
  const graph = createGraph(lines);
  const componentIds = getComponentIds(graph);
  const lineComponentIds = graph.edges.map((edge) => componentIds[edge.fromNodeId]);
  const componentLengthsM = componentIds.map(() => 0);
  lines.forEach((line, lineIndex) => {
    componentLengthsM[lineComponentIds[lineIndex]] += getLengthM(line.points);
  });
  return lines.filter(
    (_, lineIndex) => componentLengthsM[lineComponentIds[lineIndex]] >= MIN_COMPONENT_LENGTH_M,
  );
}
