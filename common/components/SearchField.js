import { StyleSheet } from 'react-native';
import { colors, spacing } from '../theme.js';
import { IconButton } from './IconButton.js';
import { TextField } from './TextField.js';

/** A `TextField` for look-ups: no autocorrection, a search key and a clear button. */
export function SearchField({ value, onChangeText, ...fieldProps }) {
  const clearButton = (
    <IconButton
      icon="close-circle"
      label="Clear text"
      variant="plain"
      color={colors.secondary}
      style={styles.clearButton}
      onPress={() => onChangeText('')}
    />
  );
  return (
    <TextField
      icon="search"
      autoCorrect={false}
      autoComplete="off"
      enterKeyHint="search"
      value={value}
      onChangeText={onChangeText}
      accessory={value ? clearButton : null}
      {...fieldProps}
    />
  );
}

const styles = StyleSheet.create({
  clearButton: { marginLeft: -spacing.sm, marginRight: -spacing.md },
});
