import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';
import { IconButton } from '../../../common/components/IconButton.js';
import { Text } from '../../../common/components/Text.js';
import { colors, sizes, spacing } from '../../../common/theme.js';

export const TOP_BAR_HEIGHT = sizes.touchTarget + 2 * spacing.sm;

const FADE_DISTANCE = 32;

function useFadeInStyle(scrollOffset, startOffset) {
  return useAnimatedStyle(() => ({
    opacity: interpolate(
      scrollOffset.get(),
      [startOffset, startOffset + FADE_DISTANCE],
      [0, 1],
      'clamp',
    ),
  }));
}

/**
 * Floats over a scroll view. Its background is opaque once the shared value `scrollOffset` reaches
 * `collapseOffset`, where the content passes under it; `title` fades in from there.
 */
export function TopBar({ title, accessory, isSheet, topInset, scrollOffset, collapseOffset }) {
  const navigation = useNavigation();
  const backgroundStyle = useFadeInStyle(scrollOffset, collapseOffset - FADE_DISTANCE);
  const titleStyle = useFadeInStyle(scrollOffset, collapseOffset);
  return (
    <View style={[styles.bar, { paddingTop: topInset, height: topInset + TOP_BAR_HEIGHT }]}>
      <Animated.View style={[styles.background, backgroundStyle]} />
      <IconButton
        variant="floating"
        icon={isSheet ? 'close' : 'chevron-back'}
        label={isSheet ? 'Close' : 'Back'}
        onPress={() => navigation.goBack()}
      />
      <Animated.View aria-hidden style={[styles.title, titleStyle]}>
        <Text variant="rowTitle" numberOfLines={1} style={styles.titleText}>
          {title}
        </Text>
      </Animated.View>
      {accessory}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    zIndex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
  },
  background: {
    position: 'absolute',
    inset: 0,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.bar,
  },
  title: { flex: 1 },
  titleText: { textAlign: 'center' },
});
