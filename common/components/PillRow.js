import { StyleSheet } from 'react-native';
// Gesture Handler's ScrollView also scrolls inside a bottom sheet on Android.
import { ScrollView } from 'react-native-gesture-handler';
import { spacing } from '../theme.js';

/** A horizontally scrolling row of pills that brings its own side gutters. */
export function PillRow({ children, style }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.row, style]}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0 },
  content: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
});
