import { Platform } from 'react-native';
import { HAS_ANDROID_MAPS_KEY } from '../../common/services/config.js';
import { MapUnavailableNotice, OfflineCaption } from './MapNotices.js';
import { MapSurface } from './MapSurface.js';
import { useMapInstanceKey } from './useMapInstanceKey.js';
import { useOfflineTiles } from './useOfflineTiles.js';

function AvailableMap({ isOnline, ...surfaceProps }) {
  const { pins, viewport, isInteractive } = surfaceProps;
  const { status, directoryUri } = useOfflineTiles(isOnline);
  const tileDirectoryUri = isOnline ? undefined : directoryUri;
  const instanceKey = useMapInstanceKey([tileDirectoryUri, ...pins.map(({ key }) => key)].join());

  return (
    <>
      <MapSurface key={instanceKey} {...surfaceProps} tileDirectoryUri={tileDirectoryUri} />
      {!isOnline && isInteractive && <OfflineCaption viewport={viewport} status={status} />}
    </>
  );
}

/** The phone's `BaseMapView`: Apple Maps on iOS, Google Maps on Android, bundled tiles offline. */
export function NativeMapView(props) {
  // The Google Maps SDK throws a fatal exception if the manifest has no API key.
  if (Platform.OS === 'android' && !HAS_ANDROID_MAPS_KEY) {
    return <MapUnavailableNotice viewport={props.viewport} isInteractive={props.isInteractive} />;
  }
  return <AvailableMap {...props} />;
}
