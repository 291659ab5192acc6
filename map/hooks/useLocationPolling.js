import { useFocusEffect } from '@react-navigation/native';
import {
  LOCATION_REFRESH_INTERVAL_MS,
  refreshLocation,
  refreshOutdatedLocation,
  useLocationStore,
} from '../stores/locationStore.js';

function startPolling() {
  refreshOutdatedLocation();
  const intervalId = setInterval(() => {
    // Any other status has a banner, which an automatic retry would hide and show again.
    if (useLocationStore.getState().status === 'granted') refreshLocation();
  }, LOCATION_REFRESH_INTERVAL_MS);
  return () => clearInterval(intervalId);
}

/** Keeps the device's position current while the calling screen is focused. */
export function useLocationPolling() {
  useFocusEffect(startPolling);
}
