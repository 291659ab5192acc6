import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { Logo } from '../../common/components/Logo.js';
import { membershipCardColors, radii, shadows, sizes } from '../../common/theme.js';

/** The gradient and watermark of a card. `isCompact` drops its minimum, card-shaped height. */
export function CardSurface({ gradient: [startColor, endColor], isCompact, style, children }) {
  const gradientId = useId();
  return (
    <View style={[styles.card, style]}>
      <View style={styles.artwork} aria-hidden>
        <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
          <Defs>
            <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
              <Stop offset="0" stopColor={startColor} />
              <Stop offset="1" stopColor={endColor} />
            </LinearGradient>
          </Defs>
          <Rect width="100" height="100" fill={`url(#${gradientId})`} />
        </Svg>
        <View style={styles.watermark}>
          <Logo size="100%" color={membershipCardColors.watermark} />
        </View>
      </View>
      {!isCompact && <View style={styles.aspectRatioSpacer} />}
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', borderRadius: radii.sheet, boxShadow: shadows.stackedCard },
  artwork: { position: 'absolute', inset: 0, overflow: 'hidden', borderRadius: radii.sheet },
  watermark: { position: 'absolute', top: 28, right: '-12%', width: '58%', aspectRatio: 1 },
  // Percentage padding is relative to the width; unlike `aspectRatio`, it lets long text add height.
  aspectRatioSpacer: { paddingTop: `${100 / sizes.cardAspectRatio}%` },
  content: { flex: 1, gap: 10, padding: 18 },
});
