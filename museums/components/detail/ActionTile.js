import { ActivityIndicator, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Icon } from '../../../common/components/Icon.js';
import { Text } from '../../../common/components/Text.js';
import { Touchable } from '../../../common/components/Touchable.js';
import { colors, radii, spacing, tones } from '../../../common/theme.js';

const ICON_SIZE = 22;
// Multiplied by the font scale, so that large text wraps the row instead of clipping a label.
const MIN_TILE_WIDTH = 64;
const VARIANT_COLORS = {
  card: { foreground: colors.link, background: colors.card, border: colors.border },
  primary: { foreground: colors.text, background: colors.primary, border: colors.primary },
  inset: { foreground: colors.link, background: colors.control, border: colors.control },
  selected: tones.info,
};

export function ActionTileRow({ children }) {
  return <View style={styles.row}>{children}</View>;
}

export function ActionTile({ label, icon, variant = 'card', isBusy, ...touchableProps }) {
  const { fontScale } = useWindowDimensions();
  const { foreground, background, border } = VARIANT_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      style={[
        styles.tile,
        { flexBasis: MIN_TILE_WIDTH * fontScale, backgroundColor: background, borderColor: border },
      ]}
      {...touchableProps}
    >
      <View style={styles.icon}>
        {isBusy ? (
          <ActivityIndicator color={foreground} aria-hidden />
        ) : (
          <Icon name={icon} size={ICON_SIZE} color={foreground} />
        )}
      </View>
      <Text variant="badge" color={foreground} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 2,
    paddingVertical: 10,
    borderRadius: radii.control,
    borderWidth: 1,
  },
  icon: { justifyContent: 'center', height: ICON_SIZE + 2 },
  label: { textAlign: 'center', fontWeight: '600' },
});
