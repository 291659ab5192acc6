import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Polyline } from 'react-native-svg';
import { colors, mapColors, radii, tones } from '../../common/theme.js';
import { getScreenOffset } from '../../map/rules/projection.js';
import { getCameraForRegion } from '../../map/rules/viewport.js';
import { getRouteRegion } from '../rules/routeGeometry.js';

const THUMBNAIL_SIZE = 56;
const DRAWING_SIZE = 48;
const SAMPLE_COUNT = 40;

function projectRoute(geometry) {
  const stride = Math.ceil(geometry.length / SAMPLE_COUNT);
  const samples = geometry.filter(
    (_, index) => index % stride === 0 || index === geometry.length - 1,
  );
  const viewport = { width: DRAWING_SIZE, height: DRAWING_SIZE };
  const camera = getCameraForRegion(getRouteRegion(samples), viewport);
  return samples.map(([lon, lat]) => getScreenOffset(camera, { lat, lon }, camera.zoom));
}

export const RouteThumbnail = memo(function RouteThumbnail({ geometry }) {
  const offsets = projectRoute(geometry);
  return (
    <View aria-hidden style={styles.tile}>
      <Svg
        width={THUMBNAIL_SIZE}
        height={THUMBNAIL_SIZE}
        viewBox={`${-THUMBNAIL_SIZE / 2} ${-THUMBNAIL_SIZE / 2} ${THUMBNAIL_SIZE} ${THUMBNAIL_SIZE}`}
      >
        <Polyline
          points={offsets.map(({ x, y }) => `${x.toFixed(1)},${y.toFixed(1)}`).join(' ')}
          fill="none"
          stroke={mapColors.route}
          strokeWidth={2.5}
          strokeLinejoin="round"
        />
        <Circle cx={offsets[0].x} cy={offsets[0].y} r={3} fill={mapColors.route} />
        <Circle cx={offsets.at(-1).x} cy={offsets.at(-1).y} r={3.5} fill={colors.text} />
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  tile: { borderRadius: radii.control, backgroundColor: tones.info.background },
});
