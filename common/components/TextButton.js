import { StyleSheet } from 'react-native';
import { colors, sizes } from '../theme.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

/** An inline link-colored action that aligns with the text around it. */
export function TextButton({ label, color = colors.link, variant = 'label', style, ...props }) {
  return (
    <Touchable aria-label={label} style={[styles.button, style]} {...props}>
      <Text variant={variant} color={color}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { justifyContent: 'center', minHeight: sizes.touchTarget, minWidth: sizes.touchTarget },
});
