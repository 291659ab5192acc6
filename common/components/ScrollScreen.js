import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../theme.js';

// Leaves room above the keyboard for a field's error or its first suggestions.
const KEYBOARD_CLEARANCE = 130;

/** The body of a screen above the tabs: scrolls, and keeps clear of the keyboard and home bar. */
export function ScrollScreen({ contentContainerStyle, ...scrollViewProps }) {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      contentContainerStyle={[
        styles.content,
        { paddingBottom: insets.bottom + spacing.gutter },
        contentContainerStyle,
      ]}
      {...scrollViewProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.gutter, padding: spacing.gutter },
});
