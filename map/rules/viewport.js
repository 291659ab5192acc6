import { getScreenOffset, translatePoint } from './projection.js';
import { getRegionBounds, getRegionForBounds } from './region.js';

const MIN_VIEWPORT_LENGTH_PT = 96;

function getPaddingScale(paddingLength, frameLength) {
  const maxPaddingLength = Math.max(0, frameLength - MIN_VIEWPORT_LENGTH_PT);
  return paddingLength > maxPaddingLength ? maxPaddingLength / paddingLength : 1;
}

/**
 * Returns the part of the map's frame that overlays leave uncovered. Padding that would cover
 * nearly the whole frame is reduced, because Google Maps throws when fitting to an empty area.
 */
export function getViewport(frameSize, { top = 0, bottom = 0, left = 0, right = 0 } = {}) {
  const horizontalScale = getPaddingScale(left + right, frameSize.width);
  const verticalScale = getPaddingScale(top + bottom, frameSize.height);
  return {
    width: frameSize.width - (left + right) * horizontalScale,
    height: frameSize.height - (top + bottom) * verticalScale,
    padding: {
      top: top * verticalScale,
      bottom: bottom * verticalScale,
      left: left * horizontalScale,
      right: right * horizontalScale,
    },
  };
}

/** Returns the camera, `{ lat, lon, zoom }`, at which `region` just fits the viewport. */
export function getCameraForRegion(region, { width, height }) {
  const [west, south, east, north] = getRegionBounds(region);
  const northWest = { lat: north, lon: west };
  const span = getScreenOffset(northWest, { lat: south, lon: east }, 0);
  return {
    ...translatePoint(northWest, { x: span.x / 2, y: span.y / 2 }, 0),
    zoom: Math.log2(Math.min(width / span.x, height / span.y)),
  };
}

export function getRegionForCamera(camera, { width, height }) {
  const northWest = translatePoint(camera, { x: -width / 2, y: -height / 2 }, camera.zoom);
  const southEast = translatePoint(camera, { x: width / 2, y: height / 2 }, camera.zoom);
  return getRegionForBounds([northWest.lon, southEast.lat, southEast.lon, northWest.lat]);
}

/** Widens `region` if fitting it to the viewport would exceed `maxZoom`. */
export function limitRegionZoom(region, viewport, maxZoom) {
  const camera = getCameraForRegion(region, viewport);
  if (camera.zoom <= maxZoom) return region;
  return getRegionForCamera({ ...camera, zoom: maxZoom }, viewport);
}

/** Returns `[west, south, east, north]` of the whole frame, extended by `margin` points. */
function getFrameBounds(camera, { width, height, padding }, margin) {
  const northWest = translatePoint(
    camera,
    { x: -(width / 2 + padding.left + margin), y: -(height / 2 + padding.top + margin) },
    camera.zoom,
  );
  const southEast = translatePoint(
    camera,
    { x: width / 2 + padding.right + margin, y: height / 2 + padding.bottom + margin },
    camera.zoom,
  );
  return [northWest.lon, southEast.lat, southEast.lon, northWest.lat];
}

/** Keeps the `{ lat, lon }` `points` inside the whole frame or within `margin` points of it. */
export function filterPointsInFrame(points, { camera, viewport, margin = 0 }) {
  const [west, south, east, north] = getFrameBounds(camera, viewport, margin);
  // The remainder handles a frame that crosses the antimeridian.
  return points.filter(
    ({ lat, lon }) => lat >= south && lat <= north && (lon - west + 360) % 360 <= east - west,
  );
}
