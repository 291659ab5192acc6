import Supercluster from 'supercluster';
import { TILE_SIZE_PT } from './projection.js';
import { getRegionForPoints } from './region.js';
import { getCameraForRegion, getFrameBounds, getRegionForCamera } from './viewport.js';

const CLUSTER_RADIUS_PT = 44;
// Markers that are still clustered at this zoom share a building, so zooming cannot separate them.
const MAX_CLUSTER_ZOOM = 17;
const SPIDERFY_ZOOM = 13;
// Pins just outside the frame are mounted too, so that a short pan does not reveal an empty edge.
const OVERSCAN_PT = 96;
// A native map reports a zoom slightly different from the requested one.
const ZOOM_TOLERANCE = 0.25;

export function createClusterIndex(markers) {
  return new Supercluster({
    radius: CLUSTER_RADIUS_PT,
    extent: TILE_SIZE_PT,
    maxZoom: MAX_CLUSTER_ZOOM,
    nodeSize: 8,
    reduce(cluster, child) {
      cluster.markers = cluster.markers.concat(child.markers);
    },
  }).load(
    markers.map((marker) => ({
      type: 'Feature',
      properties: { markers: [marker] },
      geometry: { type: 'Point', coordinates: [marker.lon, marker.lat] },
    })),
  );
}

function createCluster({ geometry, properties: { cluster_id: clusterId, markers } }) {
  const [lon, lat] = geometry.coordinates;
  // Unlike `clusterId`, the key is the same after the index is rebuilt from equal markers.
  return { key: `cluster:${markers[0].id}:${markers.length}`, clusterId, lat, lon, markers };
}

/**
 * Returns at most `maxCount` clusters, `{ key, clusterId, lat, lon, markers }`, for the frame,
 * merging them further if there are too many. A lone marker is a cluster of one.
 */
export function findClusters(clusterIndex, { camera, viewport, maxCount }) {
  let features = [];
  let overscan = OVERSCAN_PT;
  for (let zoom = Math.max(0, Math.floor(camera.zoom + ZOOM_TOLERANCE)); zoom >= 0; zoom -= 1) {
    const bounds = getFrameBounds(camera, viewport, overscan);
    features = clusterIndex.getClusters(bounds, Math.min(zoom, MAX_CLUSTER_ZOOM));
    if (features.length <= maxCount) break;
    // A coarser cluster's center can be twice as far from its members.
    overscan *= 2;
  }
  return features.slice(0, maxCount).map(createCluster);
}

/**
 * Returns the response to pressing a cluster: the `region` to move to, and `isSpiderfied` if no
 * permitted zoom separates its markers, so that they must be laid out around it.
 */
export function getClusterExpansion(clusterIndex, cluster, { camera, viewport, maxZoom }) {
  const expansionZoom = clusterIndex.getClusterExpansionZoom(cluster.clusterId);
  const isSpiderfied = expansionZoom > Math.min(maxZoom, MAX_CLUSTER_ZOOM);
  const fittedCamera = getCameraForRegion(getRegionForPoints(cluster.markers), viewport);
  const zoom = isSpiderfied
    ? Math.max(camera.zoom, SPIDERFY_ZOOM)
    : Math.max(fittedCamera.zoom, expansionZoom);
  const targetCamera = { ...fittedCamera, zoom: Math.min(zoom, maxZoom) };
  return { region: getRegionForCamera(targetCamera, viewport), isSpiderfied };
}
