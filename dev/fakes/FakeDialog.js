import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { create } from 'zustand';
import { Button } from '../../common/components/Button.js';
import { Text } from '../../common/components/Text.js';
import { colors, spacing, surfaces } from '../../common/theme.js';

const useDialogStore = create(() => ({ dialog: null }));

/** Stands in for the system's confirmation dialog. A null `cancelLabel` omits that button. */
export function confirmAction(options) {
  return new Promise((resolve) => useDialogStore.setState({ dialog: { ...options, resolve } }));
}

/** Stands in for the share sheet by showing what would be shared. */
export function shareText({ title, message }) {
  return confirmAction({ title, message, confirmLabel: 'Done', cancelLabel: null });
}

export function FakeDialog() {
  const dialog = useDialogStore((state) => state.dialog);
  if (!dialog) return null;

  const { title, message, confirmLabel, cancelLabel = 'Cancel', isDestructive } = dialog;
  function closeDialog(isConfirmed) {
    useDialogStore.setState({ dialog: null });
    dialog.resolve(isConfirmed);
  }

  return (
    <Modal transparent aria-label={title} onRequestClose={() => closeDialog(false)}>
      <View style={styles.backdrop}>
        <ScrollView style={styles.dialog} contentContainerStyle={styles.content}>
          <Text variant="section">{title}</Text>
          <Text selectable>{message}</Text>
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'destructive' : 'primary'}
            onPress={() => closeDialog(true)}
          />
          {cancelLabel && (
            <Button label={cancelLabel} variant="secondary" onPress={() => closeDialog(false)} />
          )}
        </ScrollView>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    flex: 1,
    justifyContent: 'center',
    padding: spacing.lg,
    backgroundColor: colors.scrim,
  },
  dialog: { ...surfaces.sheet, flexGrow: 0 },
  content: { gap: spacing.md, padding: spacing.gutter },
});
