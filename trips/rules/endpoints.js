import { getDistanceKm, hasCoordinates } from '../../common/rules/geometry.js';
import { findNearestMuseums } from '../../museums/rules/lookup.js';
import { SAME_ENDPOINT_RADIUS_KM } from './savedTrips.js';

const MAX_LOCALITY_DISTANCE_KM = 40;
const MIN_TRIP_DISTANCE_KM = 0.05;

export const ENDPOINT_FIELDS = {
  start: { name: 'Start', prompt: 'Choose a start', icon: 'radio-button-on' },
  end: { name: 'Destination', prompt: 'Choose a destination', icon: 'flag' },
};

/** An endpoint whose coordinates are read from the device when the route is requested. */
export const CURRENT_LOCATION = { label: 'Current location', isDevicePosition: true };

export function createPlaceEndpoint({ label, lat, lon }) {
  return { label, lat, lon };
}

export function createMuseumEndpoint({ id, name, lat, lon }) {
  return { label: name, lat, lon, museumId: id };
}

/** Labels `position` by the nearest museum's town, since a saved trip outlives the position. */
export function createPositionEndpoint({ lat, lon }, museums) {
  const [nearest] = findNearestMuseums(museums, { lat, lon }, { limit: 1 });
  const label =
    nearest?.distanceKm <= MAX_LOCALITY_DISTANCE_KM
      ? `${nearest.museum.city} area`
      : `Saved location (${lat.toFixed(1)}, ${lon.toFixed(1)})`;
  return { label, lat, lon, isDevicePosition: true };
}

export function getTripEndpoints({ startLabel, start, endLabel, end }) {
  return { start: { ...start, label: startLabel }, end: { ...end, label: endLabel } };
}

/** Returns the distinct places and museums among the endpoints of `trips`, most recent first. */
export function getRecentEndpoints(trips) {
  const endpoints = trips
    .map(getTripEndpoints)
    .flatMap(({ start, end }) => [end, start])
    .filter(({ isDevicePosition }) => !isDevicePosition);
  return [...new Map(endpoints.map((endpoint) => [endpoint.label, endpoint])).values()];
}

/** True if `endpoint` came from the device and the device, at `position` or null, is still there. */
export function isCurrentLocation(endpoint, position) {
  if (!endpoint.isDevicePosition) return false;
  if (!hasCoordinates(endpoint)) return true;
  return position !== null && getDistanceKm(endpoint, position) <= SAME_ENDPOINT_RADIUS_KM;
}

export function isSamePlace(start, end) {
  return getDistanceKm(start, end) < MIN_TRIP_DISTANCE_KM;
}

/** True if only the system settings can make the device's location available. */
export function isLocationBlocked(locationStatus) {
  return locationStatus === 'denied' || locationStatus === 'servicesOff';
}
