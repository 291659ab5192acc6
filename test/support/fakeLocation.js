const PERMISSION_STATUSES = {
  prompt: 'undetermined',
  refused: 'undetermined',
  denied: 'denied',
  expiredGrant: 'denied',
};
const STATES_AFTER_PROMPT = { prompt: 'granted', refused: 'denied', expiredGrant: 'granted' };

let location = { state: 'denied' };

/**
 * Takes `{ lat, lon, accuracyM?, state? }`, with the states of dev/frame/simulatedLocation.js and
 * `expiredGrant`, which follows Android's "Only this time".
 */
export function setFakeLocation(nextLocation) {
  location = nextLocation;
}

async function getPermission() {
  return {
    status: PERMISSION_STATUSES[location.state] ?? 'granted',
    canAskAgain: location.state !== 'denied',
  };
}

/** Replaces expo-location in Jest. */
export const fakeLocationModule = {
  Accuracy: { Balanced: 3, High: 4 },
  hasServicesEnabledAsync: async () => location.state !== 'servicesOff',
  getForegroundPermissionsAsync: getPermission,
  requestForegroundPermissionsAsync() {
    location = { ...location, state: STATES_AFTER_PROMPT[location.state] ?? location.state };
    return getPermission();
  },
  getLastKnownPositionAsync: async () => null,
  async getCurrentPositionAsync() {
    const { state, lat, lon, accuracyM = 10 } = location;
    if (state === 'locating') return new Promise(() => {});
    if (state === 'timedOut') throw new Error('The fake location provider has no position');
    return { coords: { latitude: lat, longitude: lon, accuracy: accuracyM } };
  },
};
