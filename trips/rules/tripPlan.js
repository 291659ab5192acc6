import { isCoveredStatus } from '../../memberships/rules/coverage.js';
import { findMuseumById, findNearestMuseums } from '../../museums/rules/lookup.js';
import { createMuseumMarker, isOpenStatus } from '../../museums/rules/museumItems.js';
import { evaluateArrival } from './arrival.js';
import { compareRouteOrder, findCorridorMuseums, getCachedCorridorMuseums } from './corridor.js';
import { scheduleTrip } from './schedule.js';

export const NO_FILTERS = { isCoveredOnly: false, isOpenOnly: false };

// A destination has no time zone of its own, so it takes that of a museum within this distance.
const TIME_ZONE_RADIUS_KM = 10;

/** Returns the locations of the museums in the corridor and of the stops outside it. */
function findTripLocations({ geometry, corridorKm, itineraryItems }, museums) {
  const locations = getCachedCorridorMuseums({ geometry, museums, corridorKm });
  const outlyingMuseums = itineraryItems
    .filter(({ museumId }) => !locations.some(({ museum }) => museum.id === museumId))
    .flatMap(({ museumId }) => findMuseumById(museums, museumId) ?? []);
  return findCorridorMuseums({ geometry, museums: outlyingMuseums, corridorKm: Infinity })
    .concat(locations)
    .sort(compareRouteOrder);
}

/** A trip keeps its `departureAt` until its scheduled end, so its times hold during the drive. */
function createCurrentSchedule(trip, locations, now) {
  if (trip.departureAt) {
    const departureDate = new Date(trip.departureAt);
    const schedule = scheduleTrip({ trip, locations, departureDate });
    if (schedule.destination.arrivalAt >= now) {
      return { ...schedule, departureDate, isLeavingNow: false };
    }
  }
  const schedule = scheduleTrip({ trip, locations, departureDate: now });
  return { ...schedule, departureDate: now, isLeavingNow: true };
}

function findDestinationTimeZone(end, locations) {
  const museums = locations.map(({ museum }) => museum);
  const [nearest] = findNearestMuseums(museums, end, { limit: 1 });
  return nearest?.distanceKm <= TIME_ZONE_RADIUS_KM ? nearest.museum.timeZone : undefined;
}

/**
 * Returns `{ departureDate, isLeavingNow, entries, stops, missingItems, destination? }`. `entries`
 * holds the corridor's museums and every stop in route order; `missingItems` are stops absent from
 * `museums`. `destination` is `{ leg, arrivalAt, timeZone? }`, or undefined if the trip ends at a
 * museum that is one of its stops.
 *
 * @param {object} query
 * @param {{ memberships: object[], residence?: object, now: Date }} query.coverageContext
 */
export function createTripPlan({ trip, museums, coverageContext, now }) {
  const locations = findTripLocations(trip, museums);
  const schedule = createCurrentSchedule(trip, locations, now);
  const entries = schedule.entries.map((entry) => evaluateArrival(entry, coverageContext));
  const stops = entries.filter(({ item }) => item);
  const endsAtStop = stops.some(({ museum }) => museum.id === trip.end.museumId);
  const timeZone = findDestinationTimeZone(trip.end, locations);

  return {
    ...schedule,
    entries,
    stops,
    missingItems: trip.itineraryItems.filter(({ museumId }) => !findMuseumById(museums, museumId)),
    destination: endsAtStop ? undefined : { ...schedule.destination, timeZone },
  };
}

/** Stops pass every filter. */
export function filterEntries(entries, { isCoveredOnly, isOpenOnly }) {
  return entries.filter(({ item, coverageStatus, openStatus, isNearClosing }) => {
    if (item) return true;
    if (isCoveredOnly && !isCoveredStatus(coverageStatus)) return false;
    return !isOpenOnly || (isOpenStatus(openStatus.status) && !isNearClosing);
  });
}

/** Returns `{ distanceKm, minutes }` of all legs, with detours and parking. */
export function getTotalDrive({ stops, destination }) {
  const legs = stops.concat(destination ?? []).map(({ leg }) => leg);
  return {
    distanceKm: legs.reduce((sum, { distanceKm }) => sum + distanceKm, 0),
    minutes: legs.reduce((sum, { minutes }) => sum + minutes, 0),
  };
}

/** Converts `entries` to `MapView` markers that carry their row numbers. */
export function createNumberedMarkers(entries) {
  return entries.map((entry, index) => ({
    ...createMuseumMarker(entry),
    label: String(index + 1),
  }));
}
