export const SIMULATED_LOCATION_KEY = 'preview:location';

const PERMISSION_DENIED_CODE = 1;
const TIMEOUT_CODE = 3;
const CHICAGO = { lat: 41.8827, lon: -87.6233 };

/**
 * `state` is `granted` (default), `prompt` (granted when asked), `refused` (denied when asked),
 * `denied`, `servicesOff`, `timedOut` or `locating` (never answers).
 */
export const LOCATION_PRESETS = {
  Chicago: CHICAGO,
  'New York': { lat: 40.7549, lon: -73.984 },
  'San Francisco': { lat: 37.788, lon: -122.4075 },
  Denver: { lat: 39.7392, lon: -104.9903 },
  Toronto: { lat: 43.6532, lon: -79.3832 },
  'Not asked yet': { ...CHICAGO, state: 'prompt' },
  Denied: { state: 'denied' },
  'Services off': { state: 'servicesOff' },
  'No fix': { state: 'timedOut' },
};

export function readSimulatedLocation() {
  return JSON.parse(localStorage.getItem(SIMULATED_LOCATION_KEY));
}

export function writeSimulatedLocation(location) {
  localStorage.setItem(SIMULATED_LOCATION_KEY, JSON.stringify(location));
}

function getCurrentPosition(onSuccess, onError) {
  const location = readSimulatedLocation();
  const { state, lat, lon, accuracyM = 10 } = location;
  if (state === 'locating') return;
  if (state === 'timedOut') return onError({ code: TIMEOUT_CODE });
  if (state === 'refused' || state === 'denied') {
    writeSimulatedLocation({ state: 'denied' });
    return onError({ code: PERMISSION_DENIED_CODE, PERMISSION_DENIED: PERMISSION_DENIED_CODE });
  }
  writeSimulatedLocation({ ...location, state: undefined });
  onSuccess({
    coords: { latitude: lat, longitude: lon, accuracy: accuracyM },
    timestamp: Date.now(),
  });
}

async function queryPermission() {
  const permissionStates = { prompt: 'prompt', refused: 'prompt', denied: 'denied' };
  return { state: permissionStates[readSimulatedLocation().state] ?? 'granted' };
}

/** Replaces the browser's geolocation, which expo-location reads, if a location is simulated. */
export function installSimulatedLocation() {
  const location = readSimulatedLocation();
  if (!location) return;
  if (location.state === 'servicesOff') {
    delete Navigator.prototype.geolocation;
    return;
  }
  navigator.geolocation.getCurrentPosition = getCurrentPosition;
  navigator.permissions.query = queryPermission;
}
