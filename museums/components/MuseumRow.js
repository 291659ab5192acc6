import { memo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Text } from '../../common/components/Text.js';
import { Touchable } from '../../common/components/Touchable.js';
import { spacing, surfaces } from '../../common/theme.js';
import { COVERAGE_BADGES } from '../../memberships/rules/coverageBadges.js';
import { useUnits } from '../../settings/hooks/useSettings.js';
import { useOpenStatusText } from '../hooks/useOpenStatusText.js';
import { formatLocality, formatMuseumDistance } from '../rules/museumText.js';
import { CategoryTile } from './CategoryTile.js';
import { MuseumBadges } from './MuseumBadges.js';
import { OpenStatusLine } from './OpenStatusLine.js';

// Beyond this distance a town's name alone is ambiguous, so the row adds its state or province.
const LOCAL_RADIUS_KM = 80;
// Above this scale, a distance beside the name leaves too little width for one word of it.
const MAX_INLINE_DISTANCE_FONT_SCALE = 1.3;

/** `distanceKm` is optional. `onPress` receives the museum and must be a stable function. */
export const MuseumRow = memo(function MuseumRow({
  museum,
  coverageStatus,
  distanceKm,
  onPress,
  style,
  ...touchableProps
}) {
  const units = useUnits();
  const isDistanceInline = useWindowDimensions().fontScale <= MAX_INLINE_DISTANCE_FONT_SCALE;
  const statusText = useOpenStatusText(museum);
  const locality = distanceKm <= LOCAL_RADIUS_KM ? museum.city : formatLocality(museum);
  const distance = Number.isFinite(distanceKm) && formatMuseumDistance(museum, distanceKm, units);
  const spokenParts = [
    museum.name,
    locality,
    distance,
    statusText.label + statusText.detail,
    COVERAGE_BADGES[coverageStatus].label,
    ...museum.programs,
  ];

  return (
    <Touchable
      testID="museum-row"
      aria-label={spokenParts.filter(Boolean).join(', ')}
      style={[styles.row, style]}
      onPress={() => onPress(museum)}
      {...touchableProps}
    >
      <CategoryTile category={museum.category} />
      <View style={styles.content}>
        <View style={isDistanceInline && styles.titleRow}>
          <Text variant="rowTitle" style={isDistanceInline && styles.name}>
            {museum.name}
          </Text>
          {distance && <Text variant="secondary">{distance}</Text>}
        </View>
        <OpenStatusLine prefix={locality} statusText={statusText} />
        <MuseumBadges coverageStatus={coverageStatus} programs={museum.programs} />
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: { ...surfaces.card, flexDirection: 'row', gap: spacing.md, padding: spacing.card },
  content: { flex: 1, gap: 1 },
  titleRow: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
  name: { flex: 1 },
});
