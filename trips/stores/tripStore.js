import { z } from 'zod';
import { createPersistentStore } from '../../common/services/persistence.js';
import { addTrip, mergeTrips } from '../rules/savedTrips.js';
import { tripSchema } from '../rules/tripSchema.js';

/** `trips` is ordered from the most recently planned. */
export const useTripStore = createPersistentStore({
  name: 'trips',
  version: 1,
  schema: z.object({ trips: z.array(tripSchema) }),
  initialState: { trips: [] },
  mergeStates: (storedState, unsavedState) => ({
    trips: mergeTrips(unsavedState.trips, storedState.trips),
  }),
});

function updateTrips(transformTrips) {
  useTripStore.setState(({ trips }) => ({ trips: transformTrips(trips) }));
}

function updateTrip(tripId, getChanges) {
  updateTrips((trips) =>
    trips.map((trip) => (trip.id === tripId ? { ...trip, ...getChanges(trip) } : trip)),
  );
}

function updateItinerary(tripId, transformItems) {
  updateTrip(tripId, ({ itineraryItems }) => ({ itineraryItems: transformItems(itineraryItems) }));
}

function omitItem(items, museumId) {
  return items.filter((item) => item.museumId !== museumId);
}

/** Returns the stored id, which is that of the replaced trip if `trip` is a duplicate. */
export function saveTrip(trip) {
  updateTrips((trips) => addTrip(trips, trip));
  return useTripStore.getState().trips[0].id;
}

export function deleteTrip(tripId) {
  updateTrips((trips) => trips.filter(({ id }) => id !== tripId));
}

export function restoreTrip(trip) {
  updateTrips((trips) => mergeTrips(trips, [trip]));
}

export function setCorridorWidth(tripId, corridorKm) {
  updateTrip(tripId, () => ({ corridorKm }));
}

/** An undefined `departureDate` means leaving now. */
export function setDeparture(tripId, departureDate) {
  updateTrip(tripId, () => ({ departureAt: departureDate?.toISOString() }));
}

export function addStop(tripId, item) {
  updateItinerary(tripId, (items) => [...omitItem(items, item.museumId), item]);
}

export function updateStop(tripId, museumId, changes) {
  updateItinerary(tripId, (items) =>
    items.map((item) => (item.museumId === museumId ? { ...item, ...changes } : item)),
  );
}

export function removeStop(tripId, museumId) {
  updateItinerary(tripId, (items) => omitItem(items, museumId));
}
