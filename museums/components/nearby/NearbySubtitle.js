import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../common/components/Icon.js';
import { Text } from '../../../common/components/Text.js';
import { Touchable } from '../../../common/components/Touchable.js';
import { colors, spacing } from '../../../common/theme.js';
import { useChosenPlace, useLocationStatus, useOrigin } from '../../../map/hooks/useLocation.js';

// Extends one line of text to a 44 pt target without moving it.
const TOUCH_PADDING = 13;

/** Names the place that Nearby shows, before `summary`. Pressing it changes the place. */
export function NearbySubtitle({ summary, onPress }) {
  const chosenPlace = useChosenPlace();
  const origin = useOrigin();
  const isOutdated = useLocationStatus() === 'timedOut' || origin?.isStale;
  const deviceLabel = isOutdated ? 'Last location' : 'Current location';
  const originLabel = chosenPlace?.label ?? deviceLabel;
  return (
    <Touchable
      aria-label={`${originLabel}, ${summary}. Change place`}
      style={styles.subtitle}
      onPress={onPress}
    >
      <View style={styles.origin}>
        <Icon name={chosenPlace ? 'location' : 'navigate'} size={13} color={colors.link} />
        <Text variant="secondary" color={colors.link} numberOfLines={1} style={styles.label}>
          {originLabel}
        </Text>
        <Icon name="chevron-down" size={12} color={colors.link} />
      </View>
      <Text variant="secondary">{summary}</Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  subtitle: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 6,
    marginVertical: -TOUCH_PADDING,
    paddingVertical: TOUCH_PADDING,
  },
  origin: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, maxWidth: '100%' },
  label: { flexShrink: 1 },
});
