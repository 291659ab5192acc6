import FlatQueue from 'flatqueue';
import { getEndpoints, getPointKey } from './polyline.js';

/** Numbers the endpoints of `lines`. Edge `i` is line `i` with `fromNodeId` and `toNodeId`. */
export function createGraph(lines) {
  const nodeIdsByKey = new Map();
  const edgesByNode = [];

  function getNodeId(point) {
    const key = getPointKey(point);
    if (!nodeIdsByKey.has(key)) {
      nodeIdsByKey.set(key, edgesByNode.length);
      edgesByNode.push([]);
    }
    return nodeIdsByKey.get(key);
  }

  const edges = lines.map((line) => {
    const [fromNodeId, toNodeId] = getEndpoints(line.points).map(getNodeId);
    const edge = { ...line, fromNodeId, toNodeId };
    edgesByNode[fromNodeId].push(edge);
    edgesByNode[toNodeId].push(edge);
    return edge;
  });
  return { edges, edgesByNode };
}

function getOppositeNodeId(edge, nodeId) {
  return edge.fromNodeId === nodeId ? edge.toNodeId : edge.fromNodeId;
}

/** Returns each node's component id, which is the lowest node id in its connected component. */
export function getComponentIds({ edgesByNode }) {
  const componentIds = edgesByNode.map(() => null);
  for (const rootId of edgesByNode.keys()) {
    const pendingNodeIds = [rootId];
    while (pendingNodeIds.length > 0) {
      const nodeId = pendingNodeIds.pop();
      if (componentIds[nodeId] !== null) continue;
      componentIds[nodeId] = rootId;
      pendingNodeIds.push(...edgesByNode[nodeId].map((edge) => getOppositeNodeId(edge, nodeId)));
    }
  }
  return componentIds;
}

/** Dijkstra's algorithm over `edge.cost`. An unreachable node has the cost Infinity. */
export function getCostsFromNode({ edgesByNode }, sourceNodeId) {
  const costs = edgesByNode.map(() => Infinity);
  const queue = new FlatQueue();
  queue.push(sourceNodeId, 0);
  while (queue.length > 0) {
    const cost = queue.peekValue();
    const nodeId = queue.pop();
    if (costs[nodeId] <= cost) continue;
    costs[nodeId] = cost;
    for (const edge of edgesByNode[nodeId]) {
      queue.push(getOppositeNodeId(edge, nodeId), cost + edge.cost);
    }
  }
  return costs;
}
