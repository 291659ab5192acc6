import { Linking, Platform } from 'react-native';
import { Banner } from '../../../common/components/Banner.js';
import { useServices } from '../../../common/hooks/useServices.js';
import { showToast } from '../../../common/stores/toastStore.js';
import { refreshLocation, useLocationStore } from '../../../map/stores/locationStore.js';

const ANDROID_LOCATION_SETTINGS_ACTION = 'android.settings.LOCATION_SOURCE_SETTINGS';
const BANNERS_BY_ISSUE = {
  denied: {
    icon: 'navigate-outline',
    title: 'Location access is off',
    message: 'Enter a place below, or allow location access.',
  },
  servicesOff: {
    icon: 'navigate-outline',
    title: 'Location is turned off on this phone',
    message: 'Enter a place below, or turn on location services.',
  },
  noPosition: {
    icon: 'alert-circle-outline',
    title: "Couldn't find your location",
    message: 'Enter a place below, or try again near a window or outdoors.',
    isRetryable: true,
  },
  stalePosition: {
    icon: 'time-outline',
    title: "Couldn't update your location",
    message: 'Distances are from where you last were.',
    isRetryable: true,
  },
  approximatePosition: {
    icon: 'locate-outline',
    tone: 'info',
    title: 'Your location is approximate',
    message: 'Turn on precise location for exact distances.',
  },
};

const requestLocation = () => refreshLocation({ shouldAsk: true });

/** `issue` is a result of `useLocationIssue`. */
export function LocationBanner({ issue }) {
  const { openSystemSettings } = useServices();
  const canAskAgain = useLocationStore((state) => state.canAskAgain);
  const { isRetryable, ...bannerProps } = BANNERS_BY_ISSUE[issue];

  async function openSettings() {
    // The app's own settings page lacks the device-wide switch, and only Android can link to it.
    const isDeviceSetting = issue === 'servicesOff' && Platform.OS === 'android';
    try {
      await (isDeviceSetting
        ? Linking.sendIntent(ANDROID_LOCATION_SETTINGS_ACTION)
        : openSystemSettings());
    } catch {
      showToast("The phone's settings couldn't be opened.");
    }
  }

  function getAction() {
    if (isRetryable) return { label: 'Try again', onPress: requestLocation };
    if (issue === 'denied' && canAskAgain)
      return { label: 'Allow access', onPress: requestLocation };
    return { label: 'Open phone settings', onPress: openSettings };
  }

  return <Banner {...bannerProps} action={getAction()} />;
}
