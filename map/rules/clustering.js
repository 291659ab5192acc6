import Supercluster from 'supercluster';
import { compareText } from '../../common/rules/sorting.js';
import { getScreenOffset, TILE_SIZE_PT } from './projection.js';
import { getRegionForPoints } from './region.js';
import { filterPointsInFrame, getCameraForRegion, getRegionForCamera } from './viewport.js';

const CLUSTER_RADIUS_PT = 48;
// Markers that are still clustered at this zoom share a building, so zooming cannot separate them.
const MAX_CLUSTER_ZOOM = 17;
const SPIDERFY_ZOOM = 13;
// Pins just outside the frame are mounted too, so that a short pan does not reveal an empty edge.
const OVERSCAN_PT = 96;
// A native map reports a zoom slightly different from the requested one.
const ZOOM_TOLERANCE = 0.25;
// A cell's diagonal is within the cluster radius.
const CELL_SIZE_PT = 32;
// Cells are square on screen at 45° of latitude, and nearly so elsewhere, without a projection.
const CELL_LATITUDE_SCALE = Math.SQRT1_2;
const WORLD_BOUNDS = [-180, -90, 180, 90];

/** Returns a `{ markers, latSum, lonSum }` for each occupied cell of a world-aligned grid. */
function groupMarkersByCell(markers, zoom) {
  const columnCount = (TILE_SIZE_PT * 2 ** zoom) / CELL_SIZE_PT;
  const lonStep = 360 / columnCount;
  const latStep = lonStep * CELL_LATITUDE_SCALE;
  const cellsByIndex = new Map();
  markers.forEach((marker) => {
    const { lat, lon } = marker;
    const cellIndex = Math.floor(lat / latStep) * columnCount + Math.floor(lon / lonStep);
    let cell = cellsByIndex.get(cellIndex);
    if (!cell) {
      cell = { markers: [], latSum: 0, lonSum: 0 };
      cellsByIndex.set(cellIndex, cell);
    }
    cell.markers.push(marker);
    cell.latSum += lat;
    cell.lonSum += lon;
  });
  return [...cellsByIndex.values()];
}

export function compareMarkerIds(first, second) {
  return compareText(first.id, second.id);
}

// Supercluster seeds clusters in input order. In a spatial order, such as by distance, a cell that
// leaves the frame would shift a chain of clusters across the whole map.
function compareCellPriority({ markers: first }, { markers: second }) {
  return second.length - first.length || compareMarkerIds(first[0], second[0]);
}

function createCellFeature({ markers, latSum, lonSum }) {
  return {
    type: 'Feature',
    properties: { markers },
    geometry: { type: 'Point', coordinates: [lonSum / markers.length, latSum / markers.length] },
  };
}

function createCluster({ geometry, properties: { markers } }) {
  const [lon, lat] = geometry.coordinates;
  // Unlike supercluster's id, this key depends only on the members.
  const lowestId = markers.reduce((minId, { id }) => (id < minId ? id : minId), markers[0].id);
  return { key: `cluster:${lowestId}:${markers.length}`, lat, lon, markers };
}

/** Clusters grid cells rather than markers, so the frame's size bounds supercluster's input. */
function clusterMarkers(markers, zoom) {
  const cells = groupMarkersByCell(markers, zoom).sort(compareCellPriority);
  const clusterIndex = new Supercluster({
    radius: CLUSTER_RADIUS_PT,
    extent: TILE_SIZE_PT,
    minZoom: zoom,
    maxZoom: zoom,
    nodeSize: 16,
    reduce(cluster, neighbor) {
      cluster.markers = cluster.markers.concat(neighbor.markers);
    },
  }).load(cells.map(createCellFeature));
  return clusterIndex.getClusters(WORLD_BOUNDS, zoom).map(createCluster);
}

/**
 * Returns at most `maxCount` clusters, `{ key, lat, lon, markers }`, for the frame, merging them
 * further if there are too many. A lone marker is a cluster of one.
 */
export function findClusters(markers, { camera, viewport, maxCount }) {
  const initialZoom = Math.min(Math.floor(camera.zoom + ZOOM_TOLERANCE), MAX_CLUSTER_ZOOM);
  let clusters = [];
  for (let zoom = Math.max(0, initialZoom); zoom >= 0; zoom -= 1) {
    // The margin grows with the clusters, so that one at the frame's edge has all its members.
    const margin = OVERSCAN_PT * 2 ** (camera.zoom - zoom);
    clusters = clusterMarkers(filterPointsInFrame(markers, { camera, viewport, margin }), zoom);
    if (clusters.length <= maxCount) break;
  }
  return clusters.slice(0, maxCount);
}

/** Returns the lowest zoom at which a marker is beyond the cluster radius from the first. */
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
