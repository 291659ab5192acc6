import { isCoveredStatus } from '../../memberships/rules/coverage.js';
import { findMuseumById } from '../../museums/rules/lookup.js';
import { isOpenStatus } from '../../museums/rules/museumItems.js';
import { evaluateArrival } from './arrival.js';
import { compareRouteOrder, findCorridorMuseums } from './corridor.js';
import { getDepartureDate, scheduleTrip } from './schedule.js';

export const NO_FILTERS = { isCoveredOnly: false, isOpenOnly: false };

function addOutlyingStops({ geometry, itineraryItems }, museums, corridorMuseums) {
  const outlyingMuseums = itineraryItems
    .filter(({ museumId }) => !corridorMuseums.some(({ museum }) => museum.id === museumId))
    .flatMap(({ museumId }) => findMuseumById(museums, museumId) ?? []);
  return findCorridorMuseums({ geometry, museums: outlyingMuseums, corridorKm: Infinity })
    .concat(corridorMuseums)
    .sort(compareRouteOrder);
}

/**
 * Returns `{ departureDate, entries, stops, missingItems, destination? }`. `entries` holds
 * `corridorMuseums` and every stop in route order; `missingItems` are stops absent from `museums`.
 * `destination` is undefined if the trip ends at a museum that is one of its stops.
 *
 * @param {object} query
 * @param {object[]} query.corridorMuseums The result of `findCorridorMuseums` for `trip`.
 * @param {{ memberships: object[], residence?: object, now: Date }} query.coverageContext
 */
export function createTripPlan({ trip, museums, corridorMuseums, coverageContext, now }) {
  const departureDate = getDepartureDate(trip, now);
  const locations = addOutlyingStops(trip, museums, corridorMuseums);
  const schedule = scheduleTrip({ trip, locations, departureDate });
  const entries = schedule.entries.map((entry) => evaluateArrival(entry, coverageContext));
  const stops = entries.filter(({ item }) => item);
  const endsAtStop = stops.some(({ museum }) => museum.id === trip.end.museumId);

  return {
    departureDate,
    entries,
    stops,
    missingItems: trip.itineraryItems.filter(({ museumId }) => !findMuseumById(museums, museumId)),
    destination: endsAtStop ? undefined : schedule.destination,
  };
}

/** Stops pass every filter. */
export function filterEntries(entries, { isCoveredOnly, isOpenOnly }) {
  return entries.filter(({ item, coverageStatus, openStatus }) => {
    if (item) return true;
    if (isCoveredOnly && !isCoveredStatus(coverageStatus)) return false;
    return !isOpenOnly || isOpenStatus(openStatus.status);
  });
}

/** Returns `{ distanceKm, minutes }` of all driving, detours included. */
export function getTotalDrive({ stops, destination }) {
  const legs = stops.concat(destination ?? []).map(({ leg }) => leg);
  return {
    distanceKm: legs.reduce((sum, { distanceKm }) => sum + distanceKm, 0),
    minutes: legs.reduce((sum, { minutes }) => sum + minutes, 0),
  };
}
