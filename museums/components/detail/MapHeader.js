import { useId, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { colors, spacing } from '../../../common/theme.js';
import { MapView } from '../../../map/components/MapView.js';
import { getRegionAround } from '../../../map/rules/region.js';

/** The distance from the top safe area edge to the museum's name, which overlaps the map. */
export const TITLE_OFFSET = 150;

const TITLE_OVERLAP = 26;
// Also the map's bottom padding, which keeps the provider's logo and legal link above the fade.
const FADE_HEIGHT = 54;
const REGION_RADII_KM = { building: 2, city: 8 };

function BottomFade() {
  const gradientId = useId();
  return (
    <Svg width="100%" height={FADE_HEIGHT} style={styles.fade} aria-hidden>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={colors.background} stopOpacity={0} />
          <Stop offset="0.25" stopColor={colors.background} stopOpacity={0.25} />
          <Stop offset="0.6" stopColor={colors.background} stopOpacity={0.85} />
          <Stop offset="0.95" stopColor={colors.background} stopOpacity={1} />
        </LinearGradient>
      </Defs>
      <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
    </Svg>
  );
}

export function MapHeader({ museum, coverageStatus, topInset }) {
  const { id, name, lat, lon } = museum;
  const markers = useMemo(
    () => [{ id, lat, lon, title: name, coverageStatus }],
    [id, name, lat, lon, coverageStatus],
  );
  return (
    <View style={styles.header}>
      <MapView
        isInteractive={false}
        accessibilityLabel={`Map showing ${name}`}
        region={getRegionAround(museum, REGION_RADII_KM[museum.locationPrecision])}
        markers={markers}
        padding={{ top: topInset + spacing.gutter, bottom: FADE_HEIGHT }}
        style={{ height: topInset + TITLE_OFFSET + TITLE_OVERLAP }}
      />
      <BottomFade />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { marginBottom: -TITLE_OVERLAP },
  fade: { position: 'absolute', bottom: 0, left: 0 },
});
