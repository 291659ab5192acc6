import createGraph from 'ngraph.graph';
import { aStar } from 'ngraph.path';
import { getNodeLocations } from './edgeGeometry.js';
import { createHeuristicFactory } from './landmarkHeuristic.js';

const START_NODE_ID = -1;
const END_NODE_ID = -2;
// Higher than the cost of a city street, so that leaving the graph early is not a shortcut.
const ACCESS_COST_PER_M = 0.2;

/** Keeps one link per node pair, because ngraph.path returns the nodes of a path, not its links. */
function addCheapestLink(graph, fromNodeId, toNodeId, linkData) {
  const existingLink = getLinkBetween(graph, fromNodeId, toNodeId);
  if (existingLink?.data.cost <= linkData.cost) return;
  if (existingLink) graph.removeLink(existingLink);
  graph.addLink(fromNodeId, toNodeId, linkData);
}

function getNodeLinks(graph, nodeId) {
  return [...(graph.getLinks(nodeId) ?? [])];
}

function getLinkBetween(graph, nodeId, otherNodeId) {
  return getNodeLinks(graph, nodeId).find(
    (link) => link.fromId === otherNodeId || link.toId === otherNodeId,
  );
}

function createSearchGraph({ fromNodeIds, toNodeIds, costs }) {
  const graph = createGraph();
  costs.forEach((cost, edgeId) => {
    if (fromNodeIds[edgeId] === toNodeIds[edgeId]) return;
    addCheapestLink(graph, fromNodeIds[edgeId], toNodeIds[edgeId], { edgeId, cost });
  });
  return graph;
}

function addEndpointLinks(graph, columns, startSnaps, endSnaps) {
  function addPartialLink(fromNodeId, toNodeId, from, to) {
    const roadCost = columns.costs[from.edgeId] * Math.abs(to.edgeFraction - from.edgeFraction);
    const accessCost = ((from.distanceM ?? 0) + (to.distanceM ?? 0)) * ACCESS_COST_PER_M;
    const linkData = { cost: Math.round(roadCost + accessCost), locations: [from, to] };
    addCheapestLink(graph, fromNodeId, toNodeId, linkData);
  }

  for (const startSnap of startSnaps) {
    for (const location of getNodeLocations(columns, startSnap.edgeId)) {
      addPartialLink(START_NODE_ID, location.nodeId, startSnap, location);
    }
  }
  for (const endSnap of endSnaps) {
    for (const location of getNodeLocations(columns, endSnap.edgeId)) {
      addPartialLink(location.nodeId, END_NODE_ID, location, endSnap);
    }
    const sameEdgeSnap = startSnaps.find((startSnap) => startSnap.edgeId === endSnap.edgeId);
    if (sameEdgeSnap) addPartialLink(START_NODE_ID, END_NODE_ID, sameEdgeSnap, endSnap);
  }
}

function findNodeIds(graph, createHeuristic) {
  const endLinks = getNodeLinks(graph, END_NODE_ID)
    // The start node has no landmark costs.
    .filter((link) => link.fromId !== START_NODE_ID)
    .map((link) => ({ nodeId: link.fromId, cost: link.data.cost }));
  const getLowerBound = createHeuristic(endLinks);
  const pathFinder = aStar(graph, {
    distance: (_fromNode, _toNode, link) => link.data.cost,
    heuristic: (node) => (node.id < 0 ? 0 : getLowerBound(node.id)),
  });
  // ngraph.path lists the nodes from the destination to the origin.
  return pathFinder
    .find(START_NODE_ID, END_NODE_ID)
    .map((node) => node.id)
    .reverse();
}

function getLeg(graph, columns, fromNodeId, toNodeId) {
  const link = getLinkBetween(graph, fromNodeId, toNodeId);
  const [first, second] = link.data.locations ?? getNodeLocations(columns, link.data.edgeId);
  return link.fromId === fromNodeId ? { from: first, to: second } : { from: second, to: first };
}

/**
 * Returns a function that finds the cheapest path between two sets of snaps in one component, as
 * `{ from, to }` legs: pairs of locations on one edge.
 */
export function createLegFinder(columns) {
  const graph = createSearchGraph(columns);
  const createHeuristic = createHeuristicFactory(columns);

  // The search is synchronous, so no other request can observe the temporary links.
  return function findLegs(startSnaps, endSnaps) {
    try {
      addEndpointLinks(graph, columns, startSnaps, endSnaps);
      const nodeIds = findNodeIds(graph, createHeuristic);
      return nodeIds
        .slice(1)
        .map((nodeId, index) => getLeg(graph, columns, nodeIds[index], nodeId));
    } finally {
      for (const nodeId of [START_NODE_ID, END_NODE_ID]) {
        for (const link of getNodeLinks(graph, nodeId)) graph.removeLink(link);
      }
    }
  };
}
