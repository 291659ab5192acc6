import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useDebouncedCallback } from 'use-debounce';
import { useForegroundEffect } from '../../common/hooks/useForegroundEffect.js';
import { useServices } from '../../common/hooks/useServices.js';
import { showRetryToast } from '../../common/stores/toastStore.js';
import { useLocationStore } from '../../map/stores/locationStore.js';
import { selectLastLocation } from '../rules/lastLocation.js';
import { transformLastLocation } from '../stores/lastLocationStore.js';
import { getWidgetContext, WIDGET_STORES } from './widgetState.js';

// Lets the launch, or the transition that follows a save, finish before the widget is computed.
const UPDATE_DELAY_MS = 1500;

function recordLocation(state, previousState) {
  transformLastLocation((location) => selectLastLocation(location, state, previousState));
}

async function publishContext(updateWidget) {
  try {
    await updateWidget(getWidgetContext());
  } catch {
    showRetryToast("The Home Screen widget couldn't be updated.", () =>
      publishContext(updateWidget),
    );
  }
}

/** Records the last known location and keeps the Home Screen widget current. */
export function useWidgetSync() {
  const { updateWidget } = useServices();
  const scheduleUpdate = useDebouncedCallback(() => publishContext(updateWidget), UPDATE_DELAY_MS);

  useForegroundEffect(scheduleUpdate);

  useEffect(() => {
    // Timers stop in the background, which is when the widget becomes visible.
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState !== 'active') scheduleUpdate.flush();
    });
    const unsubscribers = [
      () => subscription.remove(),
      useLocationStore.subscribe(recordLocation),
      ...WIDGET_STORES.map((store) => store.subscribe(scheduleUpdate)),
    ];
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
  }, [scheduleUpdate]);
}
