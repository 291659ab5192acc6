import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing, tones } from '../theme.js';
import { Text } from './Text.js';

/** Lays out a form control with its label above and its error, or else its hint, below. */
export function Field({ label, hint, error, labelAccessory, children, style }) {
  const footnote = error || hint;
  return (
    <View style={[styles.field, style]}>
      {label && (
        <View style={styles.labelRow}>
          <Text variant="label" style={styles.label}>
            {label}
          </Text>
          {labelAccessory}
        </View>
      )}
      {children}
      {footnote ? (
        <Text
          variant="secondary"
          role={error ? 'alert' : undefined}
          aria-live="polite"
          color={error ? tones.negative.foreground : undefined}
        >
          {footnote}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  labelRow: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  label: { flex: 1 },
});

export const controlStyles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.button,
    paddingHorizontal: spacing.card,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.link },
  invalid: { borderColor: tones.negative.foreground },
});
