import { useCallback, useMemo, useState } from 'react';
import { getCameraForRegion, getRegionForCamera, limitRegionZoom } from '../rules/viewport.js';

// Within this distance of the limit, the base map's own constraint applies.
const MAX_OVERZOOM = 1;

/**
 * Tracks an interactive map's camera. A requested region stays the `targetRegion` until the user
 * takes over, so it is fitted again when the layout or padding arrives late or changes.
 */
export function useMapCamera({ initialRegion, viewport, maxZoom }) {
  const [request, setRequest] = useState({ region: initialRegion, isActive: true });
  const [reportedCamera, setReportedCamera] = useState(null);

  const requestedRegion = useMemo(
    () => limitRegionZoom(request.region, viewport, maxZoom),
    [request.region, viewport, maxZoom],
  );
  const camera = useMemo(
    () => reportedCamera ?? getCameraForRegion(requestedRegion, viewport),
    [reportedCamera, requestedRegion, viewport],
  );
  // Apple Maps enforces a lowered limit only after the next gesture, as when the connection drops.
  const zoomedOutRegion = useMemo(() => {
    if (camera.zoom <= maxZoom + MAX_OVERZOOM) return null;
    return getRegionForCamera({ ...camera, zoom: maxZoom }, viewport);
  }, [camera, viewport, maxZoom]);
  const moveToRegion = useCallback((region) => setRequest({ region, isActive: true }), []);

  return {
    camera,
    targetRegion: request.isActive ? requestedRegion : zoomedOutRegion,
    moveToRegion,
    releaseTarget: () => setRequest(({ region }) => ({ region, isActive: false })),
    recordRegion: (region) => setReportedCamera(getCameraForRegion(region, viewport)),
  };
}
