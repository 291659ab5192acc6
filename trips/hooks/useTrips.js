import { useMemo } from 'react';
import { useNow } from '../../common/hooks/useClock.js';
import { useCoverageContext } from '../../memberships/hooks/useCoverage.js';
import { useMuseums } from '../../museums/hooks/useMuseums.js';
import { roundUpToTimeStep } from '../rules/schedule.js';
import { createTripPlan } from '../rules/tripPlan.js';
import { useTripStore } from '../stores/tripStore.js';

export function useSavedTrips() {
  return useTripStore((state) => state.trips);
}

/** Returns undefined if no saved trip has `tripId`. */
export function useTrip(tripId) {
  return useTripStore((state) => state.trips.find(({ id }) => id === tripId));
}

export function useTripPlan(trip) {
  const museums = useMuseums();
  const coverageContext = useCoverageContext();
  // A clock tick within one time step changes no arrival, so it must not re-render rows or pins.
  const timestamp = roundUpToTimeStep(useNow());
  return useMemo(
    () => createTripPlan({ trip, museums, coverageContext, now: new Date(timestamp) }),
    [trip, museums, coverageContext, timestamp],
  );
}
