import { useEffect, useEffectEvent, useRef } from 'react';
import { getScreenOffset, translatePoint } from '../../map/rules/projection.js';
import { getCameraForRegion, getRegionForCamera } from '../../map/rules/viewport.js';

const POSITION_TOLERANCE_PT = 1;
const ZOOM_TOLERANCE = 0.01;

// pigeon-maps has no padding: its center is the frame's, not the viewport's.
function shiftCamera(camera, { top, bottom, left, right }, direction) {
  const offset = { x: (direction * (right - left)) / 2, y: (direction * (bottom - top)) / 2 };
  return { ...translatePoint(camera, offset, camera.zoom), zoom: camera.zoom };
}

function areCamerasEqual(first, second) {
  const { x, y } = getScreenOffset(first, second, first.zoom);
  return (
    Math.hypot(x, y) < POSITION_TOLERANCE_PT && Math.abs(first.zoom - second.zoom) < ZOOM_TOLERANCE
  );
}

/** Returns pigeon-maps' camera props: controlled while there is a target, free otherwise. */
export function usePigeonCamera({ targetRegion, viewport, onRegionChange }) {
  const isAnimatingRef = useRef(false);
  const frameCameraRef = useRef(null);
  const targetCamera =
    targetRegion && shiftCamera(getCameraForRegion(targetRegion, viewport), viewport.padding, 1);

  function reportRegion(isGesture) {
    const camera = shiftCamera(frameCameraRef.current, viewport.padding, -1);
    onRegionChange?.(getRegionForCamera(camera, viewport), { isGesture });
  }

  const handleViewportChange = useEffectEvent(() => {
    if (frameCameraRef.current && !targetCamera) reportRegion(false);
  });
  useEffect(() => handleViewportChange(), [viewport]);

  return {
    ...(targetCamera && { center: [targetCamera.lat, targetCamera.lon], zoom: targetCamera.zoom }),
    onAnimationStart() {
      isAnimatingRef.current = true;
    },
    onAnimationStop() {
      isAnimatingRef.current = false;
    },
    onBoundsChanged({ center: [lat, lon], zoom }) {
      if (isAnimatingRef.current) return;
      frameCameraRef.current = { lat, lon, zoom };
      reportRegion(!targetCamera || !areCamerasEqual(targetCamera, frameCameraRef.current));
    },
  };
}
