import { useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from '../../common/components/IconButton.js';
import { spacing } from '../../common/theme.js';
import { MapView } from '../../map/components/MapView.js';
import { useDevicePosition } from '../../map/hooks/useLocation.js';
import { getRouteRegion } from '../rules/routeGeometry.js';
import { createNumberedMarkers } from '../rules/tripPlan.js';

export function RouteMap({ geometry, entries, padding, onOpenMuseum }) {
  const mapRef = useRef(null);
  const position = useDevicePosition();
  const markers = useMemo(() => createNumberedMarkers(entries), [entries]);
  const [initialRegion] = useState(() => getRouteRegion(geometry, markers));
  const fitRoute = () => mapRef.current.moveToRegion(getRouteRegion(geometry, markers));

  // Only a new route moves the camera; `markers` also change with every filter and clock tick.
  const handleRouteChange = useEffectEvent(fitRoute);
  useEffect(() => {
    handleRouteChange();
  }, [geometry]);

  return (
    <>
      <MapView
        ref={mapRef}
        accessibilityLabel="Route map"
        style={StyleSheet.absoluteFill}
        initialRegion={initialRegion}
        route={geometry}
        markers={markers}
        userLocation={position}
        padding={padding}
        onMarkerPress={onOpenMuseum}
      />
      <IconButton
        icon="scan-outline"
        label="Show the whole route"
        variant="floating"
        style={[styles.fitButton, { bottom: padding.bottom + spacing.md }]}
        onPress={fitRoute}
      />
    </>
  );
}

const styles = StyleSheet.create({
  fitButton: { position: 'absolute', right: spacing.gutter },
});
