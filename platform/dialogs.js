import { Alert } from 'react-native';

/** Shows the system's confirmation dialog and resolves to true if the user confirms. */
export function confirmAction({ title, message, confirmLabel, cancelLabel, isDestructive }) {
  return new Promise((resolve) => {
    const cancel = () => resolve(false);
    const buttons = [
      { text: cancelLabel ?? 'Cancel', style: 'cancel', onPress: cancel },
      {
        text: confirmLabel,
        style: isDestructive ? 'destructive' : 'default',
        onPress: () => resolve(true),
      },
    ];
    Alert.alert(title, message, buttons, { cancelable: true, onDismiss: cancel });
  });
}
