import { useImperativeHandle } from 'react';
import { useServices } from '../../common/hooks/useServices.js';
import { useClusteredPins } from '../hooks/useClusteredPins.js';
import { useMapCamera } from '../hooks/useMapCamera.js';
import { getRegionForPoints } from '../rules/region.js';
import { getRegionForCamera } from '../rules/viewport.js';
import { createPinDescriptor } from './pinDescriptors.js';

export function InteractiveMap({
  ref,
  baseProps,
  initialRegion,
  markers,
  referencePins,
  selectedMarkerId,
  onMarkerPress,
  onRegionChange,
  onPress,
}) {
  const { BaseMapView } = useServices();
  const { viewport, maxZoom } = baseProps;
  const { camera, targetRegion, moveToRegion, releaseTarget, recordRegion } = useMapCamera({
    initialRegion: initialRegion ?? getRegionForPoints(markers),
    viewport,
    maxZoom,
  });
  const { pins, expandCluster, collapseCluster } = useClusteredPins({
    markers,
    selectedMarkerId,
    camera,
    viewport,
    maxZoom,
  });

  useImperativeHandle(
    ref,
    () => ({
      moveToRegion,
      fitToPoints(points) {
        if (points.length > 0) moveToRegion(getRegionForPoints(points));
      },
    }),
    [moveToRegion],
  );

  const pressHandlers = {
    onMarkerPress(markerId) {
      releaseTarget();
      onMarkerPress?.(markerId);
    },
    onClusterPress: (cluster) => moveToRegion(expandCluster(cluster)),
  };

  function handleRegionChange(region, { isGesture }) {
    recordRegion(region);
    if (isGesture) releaseTarget();
    onRegionChange?.(region, { isGesture });
  }

  function handlePress() {
    collapseCluster();
    onPress?.();
  }

  return (
    <BaseMapView
      {...baseProps}
      isInteractive
      currentRegion={getRegionForCamera(camera, viewport)}
      targetRegion={targetRegion}
      pins={[...referencePins, ...pins].map((pin) => createPinDescriptor(pin, pressHandlers))}
      onRegionChange={handleRegionChange}
      onPress={handlePress}
    />
  );
}
