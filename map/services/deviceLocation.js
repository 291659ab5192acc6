import * as Location from 'expo-location';
import pTimeout from 'p-timeout';
import { Platform } from 'react-native';
import { MS_PER_MINUTE } from '../../common/rules/calendar.js';

const POSITION_TIMEOUT_MS = 15_000;
const MAX_RECENT_POSITION_AGE_MS = 5 * MS_PER_MINUTE;

function convertToPosition({ coords }) {
  return { lat: coords.latitude, lon: coords.longitude, accuracyM: coords.accuracy };
}

/** Resolves to `granted`, `notAsked`, `denied` or `servicesOff`; prompts only if `shouldAsk`. */
export async function getLocationAccess(shouldAsk) {
  // iOS reports the permission as denied while services are off, so services are checked first.
  if (!(await Location.hasServicesEnabledAsync())) return 'servicesOff';

  const { status } = shouldAsk
    ? await Location.requestForegroundPermissionsAsync()
    : await Location.getForegroundPermissionsAsync();
  return status === 'undetermined' ? 'notAsked' : status;
}

/** Only Android prompts after `denied`, which is also its status for an expired one-time grant. */
export async function canAskForAccessAgain() {
  if (Platform.OS !== 'android') return false;
  const { canAskAgain } = await Location.getForegroundPermissionsAsync();
  return canAskAgain;
}

/** Resolves at once to the system's cached position, or null if it has no recent one. */
export async function getRecentPosition() {
  const location = await Location.getLastKnownPositionAsync({ maxAge: MAX_RECENT_POSITION_AGE_MS });
  return location && convertToPosition(location);
}

/** Resolves to a new `{ lat, lon, accuracyM }`; rejects after `POSITION_TIMEOUT_MS`. */
export async function getCurrentPosition({ shouldAsk, isPrecise }) {
  const request = Location.getCurrentPositionAsync({
    accuracy: isPrecise ? Location.Accuracy.High : Location.Accuracy.Balanced,
    // Android's dialog backgrounds the app, so an unprompted one would reopen on every dismissal.
    mayShowUserSettingsDialog: shouldAsk,
  });
  return convertToPosition(await pTimeout(request, { milliseconds: POSITION_TIMEOUT_MS }));
}
