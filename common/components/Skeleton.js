import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { colors, radii, sizes, spacing, surfaces } from '../theme.js';

const PULSE_DURATION_MS = 800;

/** Placeholder rows for a loading list. Reanimated stops the pulse under reduced motion. */
export function Skeleton({ label, rowCount = 4 }) {
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.55, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={label}
      style={[styles.list, pulseStyle]}
    >
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={styles.row}>
          <View style={styles.tile} />
          <View style={styles.lines}>
            <View style={[styles.line, styles.titleLine]} />
            <View style={[styles.line, styles.subtitleLine]} />
            <View style={[styles.line, styles.badgeLine]} />
          </View>
        </View>
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  list: { gap: 10 },
  row: { ...surfaces.card, flexDirection: 'row', gap: spacing.md, padding: spacing.card },
  tile: {
    width: sizes.categoryTile,
    height: sizes.categoryTile,
    borderRadius: radii.control,
    backgroundColor: colors.control,
  },
  lines: { flex: 1, gap: 10 },
  line: { borderRadius: radii.badge, backgroundColor: colors.control },
  titleLine: { width: '78%', height: 16 },
  subtitleLine: { width: '52%', height: 12 },
  badgeLine: { width: '36%', height: 22 },
});
