import { Map as PigeonMap } from 'pigeon-maps';
import { useReducedMotion } from 'react-native-reanimated';
import { API_URL } from '../../common/services/config.js';
import { mapColors } from '../../common/theme.js';
import { MIN_ZOOM } from '../../map/rules/zoomLimits.js';
import { PinOverlay } from './PinOverlay.js';
import { RouteOverlay } from './RouteOverlay.js';
import { usePigeonCamera } from './usePigeonCamera.js';

// pigeon-maps has a light background, which shows until tiles load, and no prop to change it.
const BACKGROUND_CSS = `div:has(> .fake-map-tiles) { background: ${mapColors.land} !important; }`;

const CONTAINER_STYLE = { position: 'absolute', inset: 0, zIndex: 0 };

function hideFailedTile({ target }) {
  target.style.visibility = 'hidden';
}

const getTileUrl = (x, y, z) => `${API_URL}/tiles/${z}/${x}/${y}.png`;

/** The browser preview's `BaseMapView`, which shows the development backend's tiles. */
export function FakeMapView({
  viewport,
  hasLayout,
  targetRegion,
  pins,
  route,
  isInteractive,
  maxZoom,
  onRegionChange,
  onPress,
}) {
  const isMotionReduced = useReducedMotion();
  const cameraProps = usePigeonCamera({ targetRegion, viewport, onRegionChange });
  if (!hasLayout) return null;

  return (
    <div style={CONTAINER_STYLE} data-testid="base-map" onErrorCapture={hideFailedTile}>
      <style href="fake-map" precedence="default">
        {BACKGROUND_CSS}
      </style>
      <PigeonMap
        {...cameraProps}
        provider={getTileUrl}
        boxClassname="fake-map-tiles"
        attribution={false}
        animate={isInteractive && !isMotionReduced}
        mouseEvents={isInteractive}
        touchEvents={isInteractive}
        zoomSnap={false}
        minZoom={MIN_ZOOM}
        maxZoom={maxZoom}
        onClick={onPress}
      >
        {route && <RouteOverlay route={route} />}
        {pins.map((pin) => (
          <PinOverlay key={pin.key} anchor={[pin.lat, pin.lon]} pin={pin} />
        ))}
      </PigeonMap>
    </div>
  );
}
