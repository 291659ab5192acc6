import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, spacing } from '../../common/theme.js';

/** A scrolling screen without text input, whose optional `footer` stays above the home bar. */
export function FooterScreen({ footer, children }) {
  const bottomPadding = { paddingBottom: useSafeAreaInsets().bottom + spacing.md };
  return (
    <View style={styles.screen}>
      <ScrollView contentContainerStyle={[styles.content, !footer && bottomPadding]}>
        {children}
      </ScrollView>
      {footer && <View style={[styles.footer, bottomPadding]}>{footer}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { gap: spacing.card, padding: spacing.gutter },
  footer: {
    maxHeight: '50%',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.bar,
  },
});
