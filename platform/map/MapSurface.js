import { Fragment, useRef } from 'react';
import { Platform, StyleSheet } from 'react-native';
import ProviderMapView from 'react-native-maps';
import { MIN_ZOOM } from '../../map/rules/zoomLimits.js';
import { DARK_MAP_STYLE } from './darkMapStyle.js';
import { OfflineTileLayer } from './layers/OfflineTileLayer.js';
import { PinLayer } from './layers/PinLayer.js';
import { RouteLineLayer } from './layers/RouteLineLayer.js';
import { useNativeCamera } from './useNativeCamera.js';

// Apple Maps also reports a pin press as a map press, once the double-tap interval has passed.
const PRESS_SUPPRESSION_MS = 600;

export function MapSurface({ pins, route, tileDirectoryUri, maxZoom, onPress, ...cameraOptions }) {
  const cameraProps = useNativeCamera(cameraOptions);
  const pinPressTimeRef = useRef(-Infinity);
  const hasTiles = Boolean(tileDirectoryUri);
  const hasRoute = route?.length > 1;

  function handlePinPress(pin) {
    pinPressTimeRef.current = performance.now();
    pin.onPress?.();
  }

  function handlePress() {
    if (performance.now() - pinPressTimeRef.current > PRESS_SUPPRESSION_MS) onPress?.();
  }

  return (
    <ProviderMapView
      {...cameraProps}
      style={StyleSheet.absoluteFill}
      mapType={hasTiles && Platform.OS === 'android' ? 'none' : 'standard'}
      userInterfaceStyle="dark"
      customMapStyle={DARK_MAP_STYLE}
      minZoomLevel={MIN_ZOOM}
      maxZoomLevel={maxZoom}
      scrollEnabled={cameraOptions.isInteractive}
      zoomEnabled={cameraOptions.isInteractive}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      showsPointsOfInterests={false}
      showsIndoors={false}
      onPress={handlePress}
    >
      {/* On Android, a child inserted before another overwrites that child's record, which leaves
          it on the map for good. Layers therefore remount together, and pins are only appended. */}
      <Fragment key={`${hasTiles}:${hasRoute}`}>
        {hasTiles && <OfflineTileLayer directoryUri={tileDirectoryUri} />}
        {hasRoute && <RouteLineLayer route={route} />}
        <PinLayer pins={pins} onPinPress={handlePinPress} />
      </Fragment>
    </ProviderMapView>
  );
}
