import { useMemo } from 'react';
import { useServices } from '../../common/hooks/useServices.js';
import { layOutClusteredPins, layOutDotPins } from '../rules/pinLayout.js';
import { getCameraForRegion, limitRegionZoom } from '../rules/viewport.js';
import { createPinDescriptor } from './pinDescriptors.js';

export function StaticMap({ baseProps, region, markers, referencePins }) {
  const { BaseMapView } = useServices();
  const { viewport, maxZoom } = baseProps;
  const { lat, lon, latDelta, lonDelta } = region;

  const targetRegion = useMemo(
    () => limitRegionZoom({ lat, lon, latDelta, lonDelta }, viewport, maxZoom),
    [lat, lon, latDelta, lonDelta, viewport, maxZoom],
  );
  const museumPins = useMemo(() => {
    const view = { camera: getCameraForRegion(targetRegion, viewport), viewport };
    return markers[0]?.label ? layOutClusteredPins(markers, view) : layOutDotPins(markers, view);
  }, [markers, targetRegion, viewport]);

  return (
    <BaseMapView
      {...baseProps}
      isInteractive={false}
      currentRegion={targetRegion}
      targetRegion={targetRegion}
      pins={[...referencePins, ...museumPins].map((pin) => createPinDescriptor(pin))}
    />
  );
}
