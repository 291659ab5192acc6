import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Icon } from '../../../common/components/Icon.js';
import { Text } from '../../../common/components/Text.js';
import { Touchable } from '../../../common/components/Touchable.js';
import { colors, radii, spacing } from '../../../common/theme.js';
import { MapView } from '../../../map/components/MapView.js';
import { useDevicePosition } from '../../../map/hooks/useLocation.js';

const WINDOW_HEIGHT_RATIO = 0.17;
const MAX_CAPTION_FONT_SCALE = 1.3;
// Keeps the nearest museums and the provider's logo and legal link clear of the widest caption.
const MAP_PADDING = { top: 6, bottom: 6, left: 12, right: 100 };

export function MapPreview({ region, markers, onPress }) {
  const { height } = useWindowDimensions();
  const position = useDevicePosition();
  return (
    <Touchable aria-label="Show map" style={styles.preview} onPress={onPress}>
      <View aria-hidden>
        <MapView
          isInteractive={false}
          region={region}
          markers={markers}
          userLocation={position}
          padding={MAP_PADDING}
          style={{ height: Math.round(height * WINDOW_HEIGHT_RATIO) }}
        />
      </View>
      <View style={styles.caption}>
        <Icon name="map-outline" size={15} />
        <Text variant="label" color={colors.text} maxFontSizeMultiplier={MAX_CAPTION_FONT_SCALE}>
          Map
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  preview: {
    overflow: 'hidden',
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.border,
  },
  caption: {
    position: 'absolute',
    right: 10,
    bottom: 10,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.card,
    paddingVertical: spacing.sm,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.overlay,
  },
});
