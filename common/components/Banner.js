import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing, tones } from '../theme.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';
import { TextButton } from './TextButton.js';

/** An inline notice. `tone` is a key of the theme's `tones`; `action` is `{ label, onPress }`. */
export function Banner({ tone = 'warning', icon, title, message, action, style }) {
  const { foreground, background, border } = tones[tone];
  return (
    <View
      aria-live="polite"
      style={[styles.banner, { backgroundColor: background, borderColor: border }, style]}
    >
      <Icon name={icon} color={foreground} />
      <View style={styles.content}>
        <Text variant="label" color={foreground}>
          {title}
        </Text>
        {message ? (
          <Text variant="secondary" color={colors.body}>
            {message}
          </Text>
        ) : null}
        {action && <TextButton {...action} style={styles.action} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    gap: 10,
    padding: spacing.md,
    borderRadius: radii.control,
    borderWidth: 1,
  },
  content: { flex: 1, gap: 2 },
  action: { alignSelf: 'flex-start', marginTop: -spacing.xs, marginBottom: -10 },
});
