import { compareMarkerIds, findClusters } from './clustering.js';
import { getScreenOffset, projectPoint, translatePoint } from './projection.js';
import { filterPointsInFrame } from './viewport.js';

const MAX_PIN_COUNT = 150;
const MAX_REFERENCE_PIN_COUNT = 3;
const MAX_MUSEUM_PIN_COUNT = MAX_PIN_COUNT - MAX_REFERENCE_PIN_COUNT;
const SELECTED_PIN_CLEARANCE_PT = 34;
const MIN_DOT_CELL_SIZE_PT = 14;
const SPIDER_RING_SPACING_PT = 46;
const SPIDER_OFFSETS = [6, 12, 18].flatMap((slotCount, ringIndex) =>
  Array.from({ length: slotCount }, (_, slotIndex) =>
    getPolarOffset((ringIndex + 1) * SPIDER_RING_SPACING_PT, (slotIndex / slotCount) * 2 * Math.PI),
  ),
);

function getPolarOffset(radius, bearing) {
  return { x: radius * Math.sin(bearing), y: -radius * Math.cos(bearing) };
}

function createMarkerPin(marker, type) {
  return { key: `marker:${marker.id}`, type, lat: marker.lat, lon: marker.lon, marker };
}

function createClusterPin(cluster, markers) {
  const countByStatus = (status) =>
    markers.filter(({ coverageStatus }) => coverageStatus === status).length;
  return {
    key: cluster.key,
    type: 'cluster',
    lat: cluster.lat,
    lon: cluster.lon,
    cluster,
    markers,
    count: markers.length,
    coveredCount: countByStatus('covered'),
    conditionalCount: countByStatus('conditional'),
  };
}

function movePinClearOf(pin, point, zoom) {
  const { x, y } = getScreenOffset(point, pin, zoom);
  if (Math.hypot(x, y) >= SELECTED_PIN_CLEARANCE_PT) return pin;
  const offset = getPolarOffset(SELECTED_PIN_CLEARANCE_PT, Math.atan2(x, -y));
  return { ...pin, ...translatePoint(point, offset, zoom) };
}

function layOutCluster(cluster, selectedMarker, zoom) {
  const markers = cluster.markers.filter((marker) => marker !== selectedMarker);
  if (markers.length === 0) return [];
  const pin =
    markers.length === 1
      ? createMarkerPin(markers[0], 'marker')
      : createClusterPin(cluster, markers);
  return [selectedMarker ? movePinClearOf(pin, selectedMarker, zoom) : pin];
}

function layOutSpiderfiedCluster(cluster, pageIndex, selectedMarker, zoom) {
  const startIndex = pageIndex * SPIDER_OFFSETS.length;
  const markerPins = [...cluster.markers]
    .sort(compareMarkerIds)
    .slice(startIndex, startIndex + SPIDER_OFFSETS.length)
    .map((marker, slotIndex) => ({
      ...createMarkerPin(marker, marker === selectedMarker ? 'selectedMarker' : 'spiderfiedMarker'),
      ...translatePoint(cluster, SPIDER_OFFSETS[slotIndex], zoom),
    }));
  return [createClusterPin(cluster, cluster.markers), ...markerPins];
}

/** Returns the state after pressing an inseparable cluster: its next page, or null after the last. */
export function getNextSpiderState(spiderState, cluster) {
  const pageIndex = spiderState?.clusterKey === cluster.key ? spiderState.pageIndex + 1 : 0;
  if (pageIndex * SPIDER_OFFSETS.length >= cluster.markers.length) return null;
  return { clusterKey: cluster.key, pageIndex };
}

/** Returns an interactive map's museum pins. The selected marker always has a pin of its own. */
export function layOutClusteredPins(markers, { camera, viewport, selectedMarker, spiderState }) {
  const reservedCount = 1 + (spiderState ? SPIDER_OFFSETS.length : 0);
  const maxCount = MAX_MUSEUM_PIN_COUNT - reservedCount;
  const pins = findClusters(markers, { camera, viewport, maxCount }).flatMap((cluster) =>
    cluster.key === spiderState?.clusterKey
      ? layOutSpiderfiedCluster(cluster, spiderState.pageIndex, selectedMarker, camera.zoom)
      : layOutCluster(cluster, selectedMarker, camera.zoom),
  );
  if (!selectedMarker || pins.some(({ marker }) => marker === selectedMarker)) return pins;
  return [...pins, createMarkerPin(selectedMarker, 'selectedMarker')];
}

function sampleMarkersByGrid(markers, zoom, cellSize) {
  const markersByCell = new Map();
  for (const marker of markers) {
    const { x, y } = projectPoint(marker, zoom);
    const cellKey = `${Math.floor(x / cellSize)}:${Math.floor(y / cellSize)}`;
    if (markersByCell.get(cellKey)?.coverageStatus !== 'covered')
      markersByCell.set(cellKey, marker);
  }
  const sample = [...markersByCell.values()];
  if (sample.length <= MAX_MUSEUM_PIN_COUNT) return sample;
  return sampleMarkersByGrid(sample, zoom, cellSize * 2);
}

/** Returns a non-interactive map's dots. Where dots would coincide, a covered museum wins. */
export function layOutDotPins(markers, { camera, viewport }) {
  const visibleMarkers = filterPointsInFrame(markers, { camera, viewport });
  return sampleMarkersByGrid(visibleMarkers, camera.zoom, MIN_DOT_CELL_SIZE_PT).map((marker) =>
    createMarkerPin(marker, 'dot'),
  );
}

/** Returns the pins that are not museums: the route's ends and the user's location. */
export function layOutReferencePins({ route, userLocation }) {
  const createPin = (type, [lon, lat]) => ({ key: type, type, lat, lon });
  const pins = [];
  if (route?.length > 1) {
    pins.push(createPin('routeStart', route[0]), createPin('routeEnd', route.at(-1)));
  }
  if (userLocation) pins.push(createPin('userLocation', [userLocation.lon, userLocation.lat]));
  return pins;
}
