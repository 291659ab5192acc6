import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, radii, sizes, spacing, tones } from '../theme.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

const VARIANT_COLORS = {
  primary: { foreground: colors.text, background: colors.primary },
  secondary: { foreground: colors.text, background: colors.control },
  positive: { foreground: colors.textOnBright, background: tones.positive.foreground },
  warning: { foreground: colors.textOnBright, background: tones.warning.foreground },
  destructive: tones.negative,
  black: { foreground: colors.text, background: colors.black, border: colors.borderStrong },
  link: { foreground: colors.link, background: 'transparent' },
};

export function Button({ label, icon, variant = 'primary', isBusy, disabled, style, ...props }) {
  const { foreground, background, border = background } = VARIANT_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      style={[styles.button, { backgroundColor: background, borderColor: border }, style]}
      {...props}
    >
      {isBusy && <ActivityIndicator color={foreground} aria-hidden />}
      {!isBusy && icon && <Icon name={icon} size={18} color={foreground} />}
      <Text variant="rowTitle" color={foreground} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.button,
    paddingHorizontal: spacing.card,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    borderWidth: 1,
  },
  label: { flexShrink: 1, textAlign: 'center', fontWeight: '700' },
});
