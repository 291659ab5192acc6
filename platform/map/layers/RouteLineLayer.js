import { useMemo } from 'react';
import { Polyline } from 'react-native-maps';
import { ROUTE_STROKES } from '../../../map/routeStrokes.js';
import { ROUTE_Z_INDEX } from './zIndexes.js';

export function RouteLineLayer({ route }) {
  const coordinates = useMemo(
    () => route.map(([longitude, latitude]) => ({ latitude, longitude })),
    [route],
  );

  return ROUTE_STROKES.map(({ color, width }, index) => (
    <Polyline
      key={color}
      coordinates={coordinates}
      strokeColor={color}
      strokeWidth={width}
      lineCap="round"
      lineJoin="round"
      zIndex={ROUTE_Z_INDEX + index}
    />
  ));
}
