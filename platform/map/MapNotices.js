import { StyleSheet, View } from 'react-native';
import { Icon } from '../../common/components/Icon.js';
import { Text } from '../../common/components/Text.js';
import { colors, radii, spacing } from '../../common/theme.js';

const MAX_FONT_SCALE = 1.3;
const OFFLINE_CAPTIONS = {
  pending: 'Preparing the offline map…',
  ready: 'Offline map · Natural Earth, GeoNames',
  failed: 'Offline map unavailable. Check your free storage.',
};

export function MapUnavailableNotice({ viewport, isInteractive }) {
  return (
    <View style={[styles.viewport, styles.centered, viewport.padding]}>
      <Icon name="map-outline" size={28} color={colors.secondary} />
      <Text variant="label" maxFontSizeMultiplier={MAX_FONT_SCALE} style={styles.text}>
        This version has no map
      </Text>
      {isInteractive && (
        <Text variant="secondary" style={styles.text}>
          Museum lists, distances and directions all still work.
        </Text>
      )}
    </View>
  );
}

export function OfflineCaption({ viewport, status }) {
  return (
    <View style={[styles.viewport, viewport.padding]}>
      <View style={styles.caption}>
        <Text variant="badge" maxFontSizeMultiplier={MAX_FONT_SCALE} style={styles.text}>
          {OFFLINE_CAPTIONS[status]}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'flex-end',
    padding: spacing.xl,
    pointerEvents: 'none',
  },
  centered: { justifyContent: 'center', gap: spacing.xs, paddingVertical: 0 },
  caption: {
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.badge,
    backgroundColor: colors.overlay,
  },
  text: { textAlign: 'center' },
});
