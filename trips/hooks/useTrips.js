import { useMemo } from 'react';
import { useNow } from '../../common/hooks/useClock.js';
import { useCoverageContext } from '../../memberships/hooks/useCoverage.js';
import { useMuseums } from '../../museums/hooks/useMuseums.js';
import { findCorridorMuseums } from '../rules/corridor.js';
import { createTripPlan } from '../rules/tripPlan.js';
import { useTripStore } from '../stores/tripStore.js';

export function useSavedTrips() {
  return useTripStore((state) => state.trips);
}

/** Returns undefined if no saved trip has `tripId`. */
export function useTrip(tripId) {
  return useTripStore((state) => state.trips.find(({ id }) => id === tripId));
}

/** Returns `createTripPlan` for now. Stops and departure do not repeat the corridor search. */
export function useTripPlan(trip) {
  const museums = useMuseums();
  const coverageContext = useCoverageContext();
  const now = useNow();
  const { geometry, corridorKm } = trip;

  const corridorMuseums = useMemo(
    () => findCorridorMuseums({ geometry, museums, corridorKm }),
    [geometry, museums, corridorKm],
  );
  return useMemo(
    () => createTripPlan({ trip, museums, corridorMuseums, coverageContext, now }),
    [trip, museums, corridorMuseums, coverageContext, now],
  );
}
