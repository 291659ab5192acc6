import { StyleSheet } from 'react-native';
import { colors, radii, shadows, sizes } from '../theme.js';
import { Icon } from './Icon.js';
import { Touchable } from './Touchable.js';

/** A round button. `label` is its accessible name; `variant` is a key of `variantStyles`. */
export function IconButton({ icon, label, variant = 'filled', color, style, ...props }) {
  return (
    <Touchable aria-label={label} style={[styles.button, variantStyles[variant], style]} {...props}>
      <Icon name={icon} size={22} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.pill,
  },
});

const variantStyles = StyleSheet.create({
  filled: { backgroundColor: colors.control },
  primary: { backgroundColor: colors.primary },
  floating: { backgroundColor: colors.overlay, boxShadow: shadows.floating },
  plain: { backgroundColor: 'transparent' },
});
