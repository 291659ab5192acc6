import { act, render, screen } from '@testing-library/react-native';
import { Platform, StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { showToast } from '../stores/toastStore.js';
import { ToastHost } from './ToastHost.js';

const INSETS = { top: 47, right: 0, bottom: 34, left: 0 };
// What the native SafeAreaView around the toast adds on each platform.
const CONTAINER_PADDING = Platform.select({ ios: 0, android: INSETS.bottom });

function renderToast({ action, keyboardHeight = 0 } = {}) {
  jest.useFakeTimers();
  useKeyboardState.mockImplementation((selector) =>
    selector({ isVisible: keyboardHeight > 0, height: keyboardHeight }),
  );
  showToast('Visit deleted', action);
  render(
    <SafeAreaInsetsContext value={INSETS}>
      <ToastHost />
    </SafeAreaInsetsContext>,
  );
}

function getBottomOffset() {
  return StyleSheet.flatten(screen.getByRole('alert').props.style).bottom + CONTAINER_PADDING;
}

test('is 12 pt above the tab bar', () => {
  renderToast();

  expect(getBottomOffset()).toBe(102);
});

test('is 12 pt above an open keyboard', () => {
  renderToast({ keyboardHeight: 300 });

  expect(getBottomOffset()).toBe(312);
});

test('hides a message after 4 seconds', () => {
  renderToast();

  act(() => jest.advanceTimersByTime(4000));

  expect(screen.queryByText('Visit deleted')).toBeNull();
});

test('keeps an action available for longer than a message', () => {
  renderToast({ action: { label: 'Undo', onPress: jest.fn() } });

  act(() => jest.advanceTimersByTime(7000));

  expect(screen.getByText('Undo')).toBeOnTheScreen();
});
