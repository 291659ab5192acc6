import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useServices } from './useServices.js';

/**
 * Asks before a screen with `hasUnsavedChanges` closes by button, swipe or Android back.
 * Returns `disableGuard`, which the caller invokes before it navigates away after saving.
 */
export function useDiscardGuard(hasUnsavedChanges) {
  const navigation = useNavigation();
  const { confirmAction } = useServices();
  const isDisabledRef = useRef(false);

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    const canClose =
      isDisabledRef.current ||
      (await confirmAction({
        title: 'Discard your changes?',
        message: "What you've entered here will be lost.",
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
        isDestructive: true,
      }));
    if (canClose) navigation.dispatch(data.action);
  });

  return function disableGuard() {
    isDisabledRef.current = true;
  };
}
