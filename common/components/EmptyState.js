import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing, tones } from '../theme.js';
import { Button } from './Button.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';

/** An empty, offline or error state. `action` holds the props of its primary `Button`. */
export function EmptyState({ icon, tone = 'info', title, message, action, children, style }) {
  const { foreground, background, border } = tones[tone];
  return (
    <View style={[styles.container, style]}>
      <View style={[styles.iconTile, { backgroundColor: background, borderColor: border }]}>
        <Icon name={icon} size={32} color={foreground} />
      </View>
      <Text variant="section" role="heading" style={styles.text}>
        {title}
      </Text>
      <Text color={colors.secondary} style={styles.text}>
        {message}
      </Text>
      {action && <Button {...action} style={styles.action} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm, paddingVertical: spacing.lg },
  iconTile: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    width: 72,
    height: 72,
    marginBottom: spacing.sm,
    borderRadius: radii.sheet,
    borderWidth: 1,
  },
  text: { alignSelf: 'center', maxWidth: 320, textAlign: 'center' },
  action: { alignSelf: 'center', minWidth: 220, marginTop: spacing.md },
});
