import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '../theme.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

/** A button, or a toggle when `isSelected` is a boolean. */
export function Pill({ label, icon, trailingIcon, isSelected, style, ...props }) {
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      aria-label={label}
      style={[styles.touchTarget, style]}
      {...props}
    >
      <View style={[styles.pill, isSelected && styles.selectedPill]}>
        {icon && <Icon name={icon} size={15} />}
        <Text variant="label" color={colors.text} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={15} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchTarget: { justifyContent: 'center', minHeight: sizes.touchTarget, maxWidth: '100%' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: 36,
    paddingHorizontal: spacing.card,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.card,
  },
  selectedPill: { borderColor: colors.primary, backgroundColor: colors.primary },
  label: { flexShrink: 1 },
});
