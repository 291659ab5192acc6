import { useEffect, useRef, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

const ANIMATION_DURATION_MS = 350;

function convertToNativeRegion({ lat, lon, latDelta, lonDelta }) {
  return { latitude: lat, longitude: lon, latitudeDelta: latDelta, longitudeDelta: lonDelta };
}

function convertFromNativeRegion({ latitude, longitude, latitudeDelta, longitudeDelta }) {
  // Android reports a negative span across the antimeridian.
  const lonDelta = longitudeDelta < 0 ? longitudeDelta + 360 : longitudeDelta;
  return { lat: latitude, lon: longitude, latDelta: latitudeDelta, lonDelta };
}

/** Returns the react-native-maps props that move the camera and report where it stops. */
export function useNativeCamera({
  currentRegion,
  targetRegion,
  viewport,
  hasLayout,
  isInteractive,
  onRegionChange,
}) {
  const mapRef = useRef(null);
  // Apple Maps always reports `isGesture: false`, so gestures are inferred from touch events.
  const hasGestureRef = useRef(false);
  const hasMovedRef = useRef(false);
  const [initialRegion] = useState(() => convertToNativeRegion(currentRegion));
  const [isReady, setIsReady] = useState(false);
  const isMotionReduced = useReducedMotion();
  const isAnimated = isInteractive && !isMotionReduced;

  useEffect(() => {
    // Android drops a move before the map is ready, and throws before it has a size.
    if (!targetRegion || !isReady || !hasLayout) return;
    const durationMs = isAnimated && hasMovedRef.current ? ANIMATION_DURATION_MS : 0;
    hasGestureRef.current = false;
    hasMovedRef.current = true;
    mapRef.current.animateToRegion(convertToNativeRegion(targetRegion), durationMs);
  }, [targetRegion, viewport, isReady, hasLayout, isAnimated]);

  function recordGesture() {
    hasGestureRef.current = true;
  }

  return {
    ref: mapRef,
    initialRegion,
    onMapReady: () => setIsReady(true),
    // On Android, setting the padding dereferences the Google map, which is null until ready.
    mapPadding: isReady ? viewport.padding : undefined,
    onPanDrag: recordGesture,
    onDoublePress: recordGesture,
    onTouchStart({ nativeEvent }) {
      if (nativeEvent.touches.length > 1) recordGesture();
    },
    onRegionChangeComplete(nativeRegion, details) {
      const region = convertFromNativeRegion(nativeRegion);
      if (region.latDelta === 0 || region.lonDelta === 0) return;
      const isGesture = details.isGesture || hasGestureRef.current;
      hasGestureRef.current = false;
      onRegionChange?.(region, { isGesture });
    },
  };
}
