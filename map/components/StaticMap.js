import { useMemo } from 'react';
import { useServices } from '../../common/hooks/useServices.js';
import { layOutDotPins } from '../rules/pinLayout.js';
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
  const dotPins = useMemo(
    () => layOutDotPins(markers, { camera: getCameraForRegion(targetRegion, viewport), viewport }),
    [markers, targetRegion, viewport],
  );

  return (
    <BaseMapView
      {...baseProps}
      isInteractive={false}
      currentRegion={targetRegion}
      targetRegion={targetRegion}
      pins={[...referencePins, ...dotPins].map((pin) => createPinDescriptor(pin, {}))}
    />
  );
}
