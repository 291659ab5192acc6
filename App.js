import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { QueryClientProvider } from '@tanstack/react-query';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ErrorBoundary } from './common/components/ErrorBoundary.js';
import { loadIconFont } from './common/components/Icon.js';
import { ToastHost } from './common/components/ToastHost.js';
import { useForegroundEffect } from './common/hooks/useForegroundEffect.js';
import { ServicesContext } from './common/hooks/useServices.js';
import { queryClient } from './common/services/apiClient.js';
import { loadStores } from './common/services/persistence.js';
import { startClock, stopClock } from './common/stores/clockStore.js';
import { refreshConnection, watchConnection } from './common/stores/connectionStore.js';
import { colors } from './common/theme.js';
import { useIntentSync } from './intents/hooks/useIntentSync.js';
import { refreshLocation } from './map/stores/locationStore.js';
import { useMembershipMaintenance } from './memberships/hooks/useMembershipMaintenance.js';
import { loadDownloadedDataset } from './museums/hooks/datasetActions.js';
import { RootNavigator } from './navigation/RootNavigator.js';
import { useLauncherShortcuts } from './navigation/useLauncherShortcuts.js';
import { useBackupCleanup } from './settings/hooks/useBackupCleanup.js';
import { useStorageFaultToast } from './settings/hooks/useStorageFaultToast.js';
import { useWidgetSync } from './widget/hooks/useWidgetSync.js';

SplashScreen.preventAutoHideAsync();

/** Mounts the hooks that run for the whole session, apart from the screens they would re-render. */
function SessionEffects() {
  useForegroundEffect(() => {
    startClock();
    refreshConnection();
    refreshLocation();
  });
  useEffect(() => stopClock, []);
  useEffect(() => watchConnection(), []);
  useMembershipMaintenance();
  useIntentSync();
  useStorageFaultToast();
  useBackupCleanup();
  useWidgetSync();
  useLauncherShortcuts();
  return null;
}

function LoadedApp() {
  return (
    <BottomSheetModalProvider>
      <SessionEffects />
      <RootNavigator />
    </BottomSheetModalProvider>
  );
}

export function App({ services }) {
  const [isLoaded, setIsLoaded] = useState(false);

  useEffect(() => {
    Promise.allSettled([loadStores(), loadDownloadedDataset(services.files), loadIconFont()]).then(
      () => {
        setIsLoaded(true);
        SplashScreen.hide();
      },
    );
  }, [services]);

  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar style="light" />
      <SafeAreaProvider>
        {/* Preloading focuses a hidden input on iOS, which can flash the keyboard at launch. */}
        <KeyboardProvider preload={false}>
          <ServicesContext value={services}>
            <QueryClientProvider client={queryClient}>
              <ErrorBoundary>{isLoaded && <LoadedApp />}</ErrorBoundary>
              <ToastHost />
            </QueryClientProvider>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.background },
});
