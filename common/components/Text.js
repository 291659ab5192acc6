import { Text as NativeText, StyleSheet } from 'react-native';
import { colors, typography } from '../theme.js';

export const MAX_FONT_SCALE = 2;

/** `variant` is a key of the theme's `typography`. */
export function Text({ variant = 'body', color, style, 'aria-live': liveRegion, ...textProps }) {
  return (
    <NativeText
      // Unlike View, React Native's Text ignores `aria-live`.
      accessibilityLiveRegion={liveRegion}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[styles[variant], color && { color }, style]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  title: { ...typography.title, color: colors.text },
  heading: { ...typography.heading, color: colors.text },
  section: { ...typography.section, color: colors.text },
  rowTitle: { ...typography.rowTitle, color: colors.text },
  body: { ...typography.body, color: colors.body },
  label: { ...typography.label, color: colors.body },
  secondary: { ...typography.secondary, color: colors.secondary },
  badge: { ...typography.badge, color: colors.secondary },
});
