import { StyleSheet, View } from 'react-native';
import { Icon } from '../../common/components/Icon.js';
import { Text } from '../../common/components/Text.js';
import { colors, mapColors, radii, tones } from '../../common/theme.js';
import { COVERAGE_BADGES } from '../../memberships/rules/coverageBadges.js';

const GLYPH_SIZE = 30;
const SELECTED_GLYPH_SIZE = 38;

function getCoverageColor(coverageStatus) {
  return tones[COVERAGE_BADGES[coverageStatus].tone].foreground;
}

export function MapPin({ coverageStatus, label, isSelected }) {
  const color = getCoverageColor(coverageStatus);
  const pinStyle = [styles.pin, isSelected && styles.selectedPin];

  if (label) {
    return (
      <View style={[pinStyle, { backgroundColor: color }]}>
        <Text variant="badge" color={colors.textOnBright} allowFontScaling={false}>
          {label}
        </Text>
      </View>
    );
  }

  const size = isSelected ? SELECTED_GLYPH_SIZE : GLYPH_SIZE;
  return (
    <View style={pinStyle}>
      <Icon
        name={COVERAGE_BADGES[coverageStatus].icon}
        size={size}
        color={color}
        style={[styles.glyph, { width: size, height: size, lineHeight: size }]}
      />
    </View>
  );
}

export function DotPin({ coverageStatus }) {
  return <View style={[styles.dot, { backgroundColor: getCoverageColor(coverageStatus) }]} />;
}

const styles = StyleSheet.create({
  pin: {
    width: 30,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: mapColors.routeOutline,
    backgroundColor: mapColors.routeOutline,
  },
  selectedPin: { width: 42, height: 42, borderWidth: 3, borderColor: colors.text },
  glyph: { includeFontPadding: false, textAlign: 'center' },
  dot: {
    width: 17,
    height: 17,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: mapColors.routeOutline,
  },
});
