import { useEffect, useMemo, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from '../../common/components/IconButton.js';
import { spacing } from '../../common/theme.js';
import { MapView } from '../../map/components/MapView.js';
import { useDevicePosition } from '../../map/hooks/useLocation.js';
import { createMuseumMarker } from '../../museums/rules/museumItems.js';
import { getRouteRegion } from '../rules/routeGeometry.js';

function createMarker(entry, index) {
  return { ...createMuseumMarker(entry), label: String(index + 1) };
}

export function RouteMap({ geometry, entries, padding, onOpenMuseum }) {
  const mapRef = useRef(null);
  const position = useDevicePosition();
  const markers = useMemo(() => entries.map(createMarker), [entries]);
  const region = useMemo(() => getRouteRegion(geometry), [geometry]);

  useEffect(() => {
    mapRef.current.moveToRegion(region);
  }, [region]);

  return (
    <>
      <MapView
        ref={mapRef}
        accessibilityLabel="Route map"
        style={StyleSheet.absoluteFill}
        initialRegion={region}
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
        onPress={() => mapRef.current.moveToRegion(getRouteRegion(geometry))}
      />
    </>
  );
}

const styles = StyleSheet.create({
  fitButton: { position: 'absolute', right: spacing.gutter },
});
