import { useCallback, useMemo, useState } from 'react';
import { getCameraForRegion, limitRegionZoom } from '../rules/viewport.js';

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
  const moveToRegion = useCallback((region) => setRequest({ region, isActive: true }), []);

  return {
    camera,
    targetRegion: request.isActive ? requestedRegion : null,
    moveToRegion,
    releaseTarget: () => setRequest(({ region }) => ({ region, isActive: false })),
    recordRegion: (region) => setReportedCamera(getCameraForRegion(region, viewport)),
  };
}
