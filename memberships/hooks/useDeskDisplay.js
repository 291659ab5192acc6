import { useFocusEffect } from '@react-navigation/native';
import { useKeepAwake } from 'expo-keep-awake';
import { useCallback } from 'react';
import { AppState } from 'react-native';
import { useServices } from '../../common/hooks/useServices.js';
import { showToast } from '../../common/stores/toastStore.js';

/** Keeps the display awake, and at full brightness while the screen is focused and the app active. */
export function useDeskDisplay() {
  const { setFullBrightness } = useServices();
  // Deactivation rejects if Android has already destroyed the activity.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  useFocusEffect(
    useCallback(() => {
      function applyBrightness(isFull) {
        setFullBrightness(isFull).catch(() => showToast("The brightness couldn't be changed."));
      }
      applyBrightness(true);
      // iOS keeps an app's brightness after it leaves the foreground, so `inactive` restores it.
      const subscription = AppState.addEventListener('change', (appState) =>
        applyBrightness(appState === 'active'),
      );
      return () => {
        subscription.remove();
        applyBrightness(false);
      };
    }, [setFullBrightness]),
  );
}
