// The file groups costs by landmark, which compresses best. The search reads them by node.
function groupCostsByNode(landmarkCosts, nodeCount) {
  const landmarkCount = landmarkCosts.length / nodeCount;
  return landmarkCosts.map(
    (_, index) =>
      landmarkCosts[(index % landmarkCount) * nodeCount + Math.floor(index / landmarkCount)],
  );
}

/**
 * Returns a function that creates the A* heuristic for a destination, given the `{ nodeId, cost }`
 * links that lead to it. The bound is the triangle inequality over landmark costs (ALT).
 */
export function createHeuristicFactory({ componentIds, landmarkCosts }) {
  const landmarkCount = landmarkCosts.length / componentIds.length;
  const costsByNode = groupCostsByNode(landmarkCosts, componentIds.length);
  const getCost = (nodeId, landmarkIndex) => costsByNode[nodeId * landmarkCount + landmarkIndex];

  return function createHeuristic(links) {
    const forwardCosts = Int32Array.from({ length: landmarkCount }, (_, index) =>
      Math.min(...links.map((link) => getCost(link.nodeId, index) + link.cost)),
    );
    const reverseCosts = Int32Array.from({ length: landmarkCount }, (_, index) =>
      Math.max(...links.map((link) => getCost(link.nodeId, index) - link.cost)),
    );

    return function getLowerBound(nodeId) {
      let lowerBound = 0;
      for (let index = 0; index < landmarkCount; index += 1) {
        const cost = getCost(nodeId, index);
        lowerBound = Math.max(lowerBound, forwardCosts[index] - cost, cost - reverseCosts[index]);
      }
      return lowerBound;
    };
  };
}
