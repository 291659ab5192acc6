import { UrlTile } from 'react-native-maps';
import { TILE_SIZE_PX } from '../../../map/rules/projection.js';
import { MAX_ARCHIVE_ZOOM } from '../../../map/rules/zoomLimits.js';
import { TILE_Z_INDEX } from './zIndexes.js';

export function OfflineTileLayer({ directoryUri }) {
  const tileCachePath = directoryUri.replace(/\/$/, '');
  return (
    <UrlTile
      // The template is required but unused in offline mode; a file URL cannot reach a network.
      urlTemplate={`${tileCachePath}/{z}/{x}/{y}`}
      tileCachePath={tileCachePath}
      offlineMode
      shouldReplaceMapContent
      tileSize={TILE_SIZE_PX}
      maximumNativeZ={MAX_ARCHIVE_ZOOM}
      zIndex={TILE_Z_INDEX}
    />
  );
}
