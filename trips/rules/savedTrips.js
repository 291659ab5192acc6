import { getDistanceKm } from '../../common/rules/geometry.js';
import { simplifyGeometry } from './routeGeometry.js';
import { DEFAULT_CORRIDOR_KM, DEFAULT_VISIT_MINUTES } from './tripSchema.js';

export const MAX_SAVED_TRIP_COUNT = 10;
// Two position fixes taken at one address differ by less than this.
export const SAME_ENDPOINT_RADIUS_KM = 0.5;

export function createItineraryItem(museumId, museumName) {
  return { museumId, museumName, visitMinutes: DEFAULT_VISIT_MINUTES };
}

/** Returns the `departureAt` of the optional `trip` if it is after the `Date` `now`. */
export function getUpcomingDeparture(trip, now) {
  return trip?.departureAt && new Date(trip.departureAt) > now ? trip.departureAt : undefined;
}

/**
 * Builds a trip from a `/route` response and the `{ label, lat, lon }` endpoints of its request.
 * The corridor and departure come from the optional `previousTrip`. A museum at `end` is a stop.
 */
export function createTrip({ id, now, route, previousTrip, ...endpoints }) {
  const { label: startLabel, ...start } = endpoints.start;
  const { label: endLabel, ...end } = endpoints.end;
  return {
    id,
    startLabel,
    start,
    endLabel,
    end,
    corridorKm: previousTrip?.corridorKm ?? DEFAULT_CORRIDOR_KM,
    // `route.geometry` ends on the nearest known road, which can be a corridor's width away.
    geometry: simplifyGeometry([[start.lon, start.lat], ...route.geometry, [end.lon, end.lat]]),
    distanceM: route.distanceM,
    durationS: route.durationS,
    createdAt: now.toISOString(),
    departureAt: getUpcomingDeparture(previousTrip, now),
    itineraryItems: end.museumId ? [createItineraryItem(end.museumId, endLabel)] : [],
  };
}

function hasSameEndpoints(first, second) {
  return (
    first.startLabel === second.startLabel &&
    first.endLabel === second.endLabel &&
    getDistanceKm(first.start, second.start) <= SAME_ENDPOINT_RADIUS_KM &&
    getDistanceKm(first.end, second.end) <= SAME_ENDPOINT_RADIUS_KM
  );
}

export function findDuplicateTrip(trips, trip) {
  return trips.find((candidate) => candidate.id === trip.id || hasSameEndpoints(candidate, trip));
}

/** Puts `trip` first. It replaces a duplicate and takes that trip's id, settings and stops. */
export function addTrip(trips, trip) {
  const duplicate = findDuplicateTrip(trips, trip);
  const { id, corridorKm, itineraryItems } = duplicate ?? trip;
  const departureAt = getUpcomingDeparture(duplicate, new Date(trip.createdAt)) ?? trip.departureAt;
  return [
    { ...trip, id, corridorKm, departureAt, itineraryItems },
    ...trips.filter((savedTrip) => savedTrip !== duplicate),
  ].slice(0, MAX_SAVED_TRIP_COUNT);
}

/** Returns the newest trips of both lists. Of two duplicates, the one in `currentTrips` is kept. */
export function mergeTrips(currentTrips, importedTrips) {
  const trips = [...currentTrips];
  for (const trip of importedTrips) {
    if (!findDuplicateTrip(trips, trip)) trips.push(trip);
  }
  return trips
    .sort((first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt))
    .slice(0, MAX_SAVED_TRIP_COUNT);
}
