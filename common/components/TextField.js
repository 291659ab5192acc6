import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { countCharacters } from '../rules/text.js';
import { colors, spacing, tones, typography } from '../theme.js';
import { controlStyles, Field } from './Field.js';
import { Icon } from './Icon.js';
import { MAX_FONT_SCALE, Text } from './Text.js';

function CharacterCounter({ text, limit }) {
  const characterCount = countCharacters(text);
  return (
    <Text
      variant="secondary"
      color={characterCount > limit ? tones.negative.foreground : undefined}
    >
      {`${characterCount} / ${limit}`}
    </Text>
  );
}

/**
 * A labelled `TextInput`; without `label`, pass `aria-label`. `characterLimit` shows a counter but
 * never truncates, so pasted text is not lost.
 */
export function TextField({
  label,
  hint,
  error,
  icon,
  accessory,
  characterLimit,
  style,
  onFocus,
  onBlur,
  ...inputProps
}) {
  const [isFocused, setIsFocused] = useState(false);
  const counter = characterLimit && (
    <CharacterCounter text={inputProps.value} limit={characterLimit} />
  );

  return (
    <Field label={label} hint={hint} error={error} labelAccessory={counter} style={style}>
      <View
        style={[
          controlStyles.box,
          isFocused && controlStyles.focused,
          error && controlStyles.invalid,
        ]}
      >
        {icon && <Icon name={icon} size={18} color={colors.secondary} />}
        <TextInput
          aria-label={label}
          accessibilityHint={error || hint}
          keyboardAppearance="dark"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.placeholder}
          cursorColor={colors.link}
          style={[styles.input, inputProps.multiline && styles.multilineInput]}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        {accessory}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    paddingHorizontal: 0,
    paddingVertical: spacing.md,
    color: colors.text,
    fontSize: typography.rowTitle.fontSize,
    // The surrounding box shows focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multilineInput: { minHeight: 132, maxHeight: 220, textAlignVertical: 'top' },
});
