import { StyleSheet, View } from 'react-native';
import { useIsOnline } from '../../common/hooks/useIsOnline.js';
import { mapColors } from '../../common/theme.js';
import { useMapViewport } from '../hooks/useMapViewport.js';
import { layOutReferencePins } from '../rules/pinLayout.js';
import { MAX_OFFLINE_ZOOM, MAX_ONLINE_ZOOM } from '../rules/zoomLimits.js';
import { InteractiveMap } from './InteractiveMap.js';
import { StaticMap } from './StaticMap.js';

const NO_MARKERS = [];

/**
 * The only map that screens import; docs/maps.md lists its props. Memoize `markers` and `route`:
 * a new array recomputes the clusters or redraws the line.
 */
export function MapView({
  style,
  isInteractive = true,
  padding,
  markers = NO_MARKERS,
  route,
  userLocation,
  accessibilityLabel = 'Map',
  ...modeProps
}) {
  const isOnline = useIsOnline();
  const { viewport, hasLayout, handleLayout } = useMapViewport(padding);
  const maxZoom = isOnline ? MAX_ONLINE_ZOOM : MAX_OFFLINE_ZOOM;
  const MapComponent = isInteractive ? InteractiveMap : StaticMap;

  return (
    <View
      role={isInteractive ? 'group' : 'img'}
      accessible={!isInteractive}
      aria-label={accessibilityLabel}
      style={[styles.container, !isInteractive && styles.nonInteractive, style]}
      onLayout={handleLayout}
    >
      <MapComponent
        {...modeProps}
        baseProps={{ viewport, hasLayout, route, isOnline, maxZoom }}
        markers={markers}
        referencePins={layOutReferencePins({ route, userLocation })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { overflow: 'hidden', backgroundColor: mapColors.land },
  nonInteractive: { pointerEvents: 'none' },
});
