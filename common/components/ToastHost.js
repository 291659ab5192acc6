import { useEffect } from 'react';
import { AccessibilityInfo, Platform, StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { ToastContainer } from 'react-native-root-toast';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';
import { hideToast, useToastStore } from '../stores/toastStore.js';
import { colors, radii, shadows, sizes, spacing } from '../theme.js';
import { Text } from './Text.js';

const MESSAGE_DURATION_MS = 4000;
const ACTION_DURATION_MS = 8000;

function Toast({ message, action }) {
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  // The library measures a positive position from the top and a negative one from the bottom.
  const position = isKeyboardVisible
    ? insets.top + spacing.sm
    : -(insets.bottom + sizes.tabBar + spacing.md);

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
    const timeoutId = setTimeout(hideToast, action ? ACTION_DURATION_MS : MESSAGE_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [message, action]);

  function handlePress() {
    hideToast();
    action?.onPress();
  }

  return (
    <ToastContainer
      visible
      duration={0}
      opacity={1}
      shadow={false}
      hideOnPress={false}
      position={position}
      containerStyle={styles.toast}
      accessibilityHint={action && `Double tap to ${action.label.toLowerCase()}`}
      onPress={handlePress}
    >
      <Text color={colors.text} style={styles.message}>
        {message}
      </Text>
      {action && (
        <Text variant="rowTitle" color={colors.link}>
          {action.label}
        </Text>
      )}
    </ToastContainer>
  );
}

export function ToastHost() {
  const toast = useToastStore((state) => state.toast);
  if (!toast) return null;

  const toastElement = <Toast key={toast.id} message={toast.message} action={toast.action} />;
  if (Platform.OS !== 'ios') return toastElement;
  // A native modal covers the root view; an overlay mounted per toast sits above the newest modal.
  return (
    <FullWindowOverlay key={toast.id} unstable_accessibilityContainerViewIsModal={false}>
      {toastElement}
    </FullWindowOverlay>
  );
}

const styles = StyleSheet.create({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gutter,
    minHeight: sizes.button,
    marginHorizontal: spacing.gutter,
    paddingHorizontal: spacing.gutter,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.controlSelected,
    boxShadow: shadows.floating,
  },
  message: { flexShrink: 1 },
});
