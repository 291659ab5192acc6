import { Modal, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, spacing, surfaces } from '../theme.js';
import { Button } from './Button.js';
import { Text } from './Text.js';

/** The modal frame around a date picker, with Cancel and Done. */
export function PickerDialog({ title, onConfirm, onCancel, children }) {
  const insets = useSafeAreaInsets();
  return (
    <Modal transparent animationType="fade" aria-label={title} onRequestClose={onCancel}>
      <Pressable accessible={false} style={styles.backdrop} onPress={onCancel} />
      <View style={[styles.dialog, { marginBottom: insets.bottom + spacing.sm }]}>
        <Text variant="section" role="heading">
          {title}
        </Text>
        {children}
        <View style={styles.buttons}>
          <Button label="Cancel" variant="secondary" style={styles.button} onPress={onCancel} />
          <Button label="Done" style={styles.button} onPress={onConfirm} />
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
  dialog: {
    ...surfaces.sheet,
    gap: spacing.md,
    marginTop: 'auto',
    marginHorizontal: spacing.sm,
    padding: spacing.gutter,
  },
  buttons: { flexDirection: 'row', gap: spacing.sm },
  button: { flex: 1 },
});
