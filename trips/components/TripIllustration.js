import { StyleSheet, View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import { Badge } from '../../common/components/Badge.js';
import { mapColors, radii, surfaces } from '../../common/theme.js';
import { MapPin } from '../../map/components/MapPin.js';
import { RouteEndPin, RouteStartPin } from '../../map/components/ReferencePins.js';

const VIEW_BOX_WIDTH = 360;
const VIEW_BOX_HEIGHT = 190;
const ANCHOR_SIZE = 200;
const LAKE_PATH = 'M360 108C328 104 306 122 296 142S262 170 256 190H360Z';
const RIVER_PATH = 'M52 0C60 30 30 44 34 70S14 104 0 108';
const MINOR_ROADS_PATH =
  'M0 40L84 52L150 24L236 34L290 0M84 52L102 118L88 190M150 24L140 0M0 176L122 164L196 176L250 150' +
  'M236 34L262 78L250 150M186 112L196 176L186 190M326 42L360 70M262 78L360 92';
const HIGHWAYS_PATH = 'M0 128L34 148L60 190M176 0L168 62L186 112L250 150L236 190M326 42L346 0';
const ROUTE_PATH = 'M34 148C62 150 72 122 102 118S156 128 186 112S228 80 262 78S304 50 326 42';

function Anchor({ x, y, children }) {
  const position = {
    left: `${(x / VIEW_BOX_WIDTH) * 100}%`,
    top: `${(y / VIEW_BOX_HEIGHT) * 100}%`,
  };
  return <View style={[styles.anchor, position]}>{children}</View>;
}

export function TripIllustration() {
  return (
    <View aria-hidden style={styles.frame}>
      <Svg
        style={StyleSheet.absoluteFill}
        width="100%"
        height="100%"
        viewBox={`0 0 ${VIEW_BOX_WIDTH} ${VIEW_BOX_HEIGHT}`}
        preserveAspectRatio="none"
      >
        <Path d={LAKE_PATH} fill={mapColors.water} />
        <G fill="none" strokeLinecap="round" strokeLinejoin="round">
          <Path d={RIVER_PATH} stroke={mapColors.water} strokeWidth={7} />
          <Path d={MINOR_ROADS_PATH} stroke={mapColors.minorRoad} strokeWidth={1.25} />
          <Path d={HIGHWAYS_PATH} stroke={mapColors.highway} strokeWidth={1.5} />
          <Path d={ROUTE_PATH} stroke={mapColors.routeOutline} strokeWidth={9} />
          <Path d={ROUTE_PATH} stroke={mapColors.route} strokeWidth={5} />
        </G>
      </Svg>
      <Anchor x={34} y={148}>
        <RouteStartPin />
      </Anchor>
      <Anchor x={102} y={118}>
        <MapPin coverageStatus="covered" label="1" />
      </Anchor>
      <Anchor x={186} y={112}>
        <MapPin coverageStatus="covered" label="2" isSelected />
      </Anchor>
      <Anchor x={272} y={76}>
        <MapPin coverageStatus="covered" label="3" />
      </Anchor>
      <Anchor x={326} y={42}>
        <RouteEndPin />
      </Anchor>
      <Anchor x={150} y={58}>
        <Badge label="Open when you arrive" icon="time" tone="positive" />
      </Anchor>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    ...surfaces.card,
    flexGrow: 1,
    minHeight: 126,
    maxHeight: 280,
    overflow: 'hidden',
    borderRadius: radii.sheet,
    backgroundColor: mapColors.land,
  },
  anchor: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    width: ANCHOR_SIZE,
    height: ANCHOR_SIZE,
    margin: -ANCHOR_SIZE / 2,
  },
});
