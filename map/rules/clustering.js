import Supercluster from 'supercluster';
import { getScreenOffset, TILE_SIZE_PT } from './projection.js';
import { getRegionForPoints } from './region.js';
import { getCameraForRegion, getFrameBounds, getRegionForCamera } from './viewport.js';

const CLUSTER_RADIUS_PT = 48;
// Markers that are still clustered at this zoom share a building, so zooming cannot separate them.
const MAX_CLUSTER_ZOOM = 17;
const SPIDERFY_ZOOM = 13;
// Pins just outside the frame are mounted too, so that a short pan does not reveal an empty edge.
const OVERSCAN_PT = 96;
// A native map reports a zoom slightly different from the requested one.
const ZOOM_TOLERANCE = 0.25;

function createZoomLevel(features, zoom) {
  return new Supercluster({
    radius: CLUSTER_RADIUS_PT,
    extent: TILE_SIZE_PT,
    minZoom: zoom,
    maxZoom: zoom,
    nodeSize: 16,
    map: ({ markers }) => ({ markers: [...markers] }),
    reduce: (cluster, neighbor) => cluster.markers.push(...neighbor.markers),
  }).load(features);
}

/**
 * Clusters each zoom level on first use. Building all of them takes many times as long and would
 * block the interface whenever a filter changes.
 */
export function createClusterIndex(markers) {
  const zoomLevels = [];
  const features = markers.map((marker) => ({
    type: 'Feature',
    properties: { markers: [marker] },
    geometry: { type: 'Point', coordinates: [marker.lon, marker.lat] },
  }));
  return {
    getClusters(bounds, zoom) {
      zoomLevels[zoom] ??= createZoomLevel(features, zoom);
      return zoomLevels[zoom].getClusters(bounds, zoom);
    },
  };
}

function createCluster({ geometry, properties: { markers } }) {
  const [lon, lat] = geometry.coordinates;
  // Unlike supercluster's id, this key does not depend on markers outside the cluster.
  return { key: `cluster:${markers[0].id}:${markers.length}`, lat, lon, markers };
}

/**
 * Returns at most `maxCount` clusters, `{ key, lat, lon, markers }`, for the frame, merging them
 * further if there are too many. A lone marker is a cluster of one.
 */
export function findClusters(clusterIndex, { camera, viewport, maxCount }) {
  const initialZoom = Math.min(Math.floor(camera.zoom + ZOOM_TOLERANCE), MAX_CLUSTER_ZOOM);
  let features = [];
  let overscan = OVERSCAN_PT;
  for (let zoom = Math.max(0, initialZoom); zoom >= 0; zoom -= 1) {
    features = clusterIndex.getClusters(getFrameBounds(camera, viewport, overscan), zoom);
    if (features.length <= maxCount) break;
    // A coarser cluster's center can be twice as far from its members.
    overscan *= 2;
  }
  return features.slice(0, maxCount).map(createCluster);
}

// A cluster is its first marker plus the neighbors within the radius of that marker.
function getExpansionZoom({ markers }) {
  const radius = markers.reduce((maxDistance, marker) => {
    const { x, y } = getScreenOffset(markers[0], marker, 0);
    return Math.max(maxDistance, Math.hypot(x, y));
  }, 0);
  return Math.floor(Math.log2(CLUSTER_RADIUS_PT / radius)) + 1;
}

/**
 * Returns the response to pressing a cluster: the `region` to move to, and `isSpiderfied` if no
 * permitted zoom separates its markers, so that they must be laid out around it.
 */
export function getClusterExpansion(cluster, { camera, viewport, maxZoom }) {
  const expansionZoom = getExpansionZoom(cluster);
  const isSpiderfied =
    expansionZoom > Math.min(maxZoom, MAX_CLUSTER_ZOOM) || camera.zoom + ZOOM_TOLERANCE >= maxZoom;
  const fittedCamera = getCameraForRegion(getRegionForPoints(cluster.markers), viewport);
  // A cluster that was merged to meet the pin limit can be shown past its expansion zoom.
  const zoom = isSpiderfied
    ? Math.max(camera.zoom, SPIDERFY_ZOOM)
    : Math.max(fittedCamera.zoom, expansionZoom, camera.zoom + 1);
  const targetCamera = { ...fittedCamera, zoom: Math.min(zoom, maxZoom) };
  return { region: getRegionForCamera(targetCamera, viewport), isSpiderfied };
}
