import { useRoute } from '@react-navigation/native';
import { Platform, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedScrollHandler, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../../../common/theme.js';
import { TITLE_OFFSET } from './MapHeader.js';
import { TOP_BAR_HEIGHT, TopBar } from './TopBar.js';

/** The scrolling frame of Museum detail. `renderMap(topInset)` returns its optional `MapHeader`. */
export function DetailLayout({ title, accessory, renderMap, children }) {
  const isSheet = useRoute().name === 'MuseumSheet';
  const insets = useSafeAreaInsets();
  // An iOS sheet starts below the status bar. In a tab, the tab bar covers the bottom inset.
  const topInset = isSheet && Platform.OS === 'ios' ? spacing.sm : insets.top;
  const bottomInset = isSheet ? insets.bottom : 0;
  const scrollOffset = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler((event) => scrollOffset.set(event.contentOffset.y));

  return (
    <View style={styles.screen}>
      <TopBar
        title={title}
        accessory={accessory}
        isSheet={isSheet}
        topInset={topInset}
        scrollOffset={scrollOffset}
        collapseOffset={renderMap ? TITLE_OFFSET - TOP_BAR_HEIGHT : 0}
      />
      <Animated.ScrollView
        testID="museum-detail"
        contentContainerStyle={{ paddingBottom: bottomInset + spacing.lg }}
        scrollEventThrottle={16}
        onScroll={handleScroll}
      >
        {renderMap ? (
          renderMap(topInset)
        ) : (
          <View style={{ height: topInset + TOP_BAR_HEIGHT + spacing.lg }} />
        )}
        <View style={styles.sections}>{children}</View>
      </Animated.ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  sections: { gap: spacing.md, paddingHorizontal: spacing.gutter },
});
