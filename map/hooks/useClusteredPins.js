import { useMemo, useState } from 'react';
import { getClusterExpansion } from '../rules/clustering.js';
import { getNextSpiderState, layOutClusteredPins } from '../rules/pinLayout.js';

/** Returns the visible museum `pins`, and `expandCluster`, which returns the region to move to. */
export function useClusteredPins({ markers, selectedMarkerId, camera, viewport, maxZoom }) {
  const [spiderState, setSpiderState] = useState(null);

  const pins = useMemo(() => {
    const selectedMarker = markers.find(({ id }) => id === selectedMarkerId);
    return layOutClusteredPins(markers, { camera, viewport, selectedMarker, spiderState });
  }, [markers, selectedMarkerId, camera, viewport, spiderState]);

  function expandCluster(cluster) {
    const expansion = getClusterExpansion(cluster, { camera, viewport, maxZoom });
    setSpiderState(expansion.isSpiderfied ? getNextSpiderState(spiderState, cluster) : null);
    return expansion.region;
  }

  return { pins, expandCluster, collapseCluster: () => setSpiderState(null) };
}
