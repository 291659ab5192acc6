import { StyleSheet, View } from 'react-native';
import { Icon } from '../../common/components/Icon.js';
import { Text } from '../../common/components/Text.js';
import { colors, mapColors, radii, sizes, tones } from '../../common/theme.js';
import { COVERAGE_BADGES } from '../../memberships/rules/coverageBadges.js';

const MAX_DISPLAYED_COUNT = 999;
const HINT_SIZE = 16;

function getHintBadge({ coveredCount, conditionalCount }) {
  if (coveredCount > 0) return COVERAGE_BADGES.covered;
  return conditionalCount > 0 ? COVERAGE_BADGES.conditional : null;
}

export function ClusterPin({ count, coveredCount, conditionalCount }) {
  const hintBadge = getHintBadge({ coveredCount, conditionalCount });
  const { foreground, background } = tones[hintBadge?.tone ?? 'neutral'];

  return (
    <>
      <View style={[styles.circle, { borderColor: foreground, backgroundColor: background }]}>
        <Text variant="badge" color={colors.text} allowFontScaling={false} style={styles.count}>
          {count > MAX_DISPLAYED_COUNT ? `${Math.floor(count / 1000)}k+` : count}
        </Text>
      </View>
      {hintBadge && (
        <View style={styles.hint}>
          <Icon name={hintBadge.icon} size={HINT_SIZE} color={foreground} style={styles.glyph} />
        </View>
      )}
    </>
  );
}

/** A cluster of numbered markers. `label` is their range, such as "4–9". */
export function RangePin({ label, coveredCount, conditionalCount }) {
  const tone = getHintBadge({ coveredCount, conditionalCount })?.tone ?? 'neutral';
  const { foreground, background } = tones[tone];

  return (
    <View style={[styles.capsule, { borderColor: foreground, backgroundColor: background }]}>
      <Text variant="badge" color={colors.text} allowFontScaling={false} style={styles.range}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 2,
  },
  capsule: {
    width: sizes.touchTarget,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 2,
  },
  count: { fontSize: 13 },
  range: { fontSize: 11 },
  hint: {
    position: 'absolute',
    top: 0,
    right: 0,
    borderRadius: radii.pill,
    backgroundColor: mapColors.routeOutline,
  },
  glyph: { lineHeight: HINT_SIZE, includeFontPadding: false },
});
