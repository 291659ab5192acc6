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
// On iOS a native modal covers the root view.
const IS_IN_OVERLAY = Platform.OS === 'ios';

/** Returns the `ToastContainer` position that clears the tab bar or the keyboard. */
function useToastPosition() {
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState(({ isVisible, height }) => (isVisible ? height : 0));
  const bottomOffset = Math.max(keyboardHeight, insets.bottom + sizes.tabBar) + spacing.md;
  // The container is a SafeAreaView, which adds its provider's insets. An overlay has no provider.
  const containerPadding = IS_IN_OVERLAY ? 0 : insets.bottom;
  // A negative position is measured from the bottom.
  return containerPadding - bottomOffset;
}

function Toast({ message, action }) {
  const position = useToastPosition();

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(
      action ? `${message}, ${action.label} available` : message,
    );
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
      keyboardAvoiding={false}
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
  if (!IS_IN_OVERLAY) return toastElement;
  // An overlay mounted per toast is above the newest modal.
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
