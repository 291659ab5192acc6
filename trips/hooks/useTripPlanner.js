import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useLocationStatus } from '../../map/hooks/useLocation.js';
import { CURRENT_LOCATION, getTripEndpoints, isLocationBlocked } from '../rules/endpoints.js';
import { describeRouteFailure } from '../rules/routeFailures.js';
import { createTrip } from '../rules/savedTrips.js';
import { saveTrip } from '../stores/tripStore.js';
import { useRetryToast } from './useRetryToast.js';
import { useRouteRequest } from './useRouteRequest.js';
import { useTrip } from './useTrips.js';

/**
 * Holds the open `trip` and the `endpoints` on the card, each an endpoint or null. They differ from
 * those of `trip` only while `isPending` or after a `failure`.
 */
export function useTripPlanner() {
  const [tripId, setTripId] = useState(null);
  const [draft, setDraft] = useState(null);
  const trip = useTrip(tripId);
  const request = useRouteRequest();
  const defaultStart = isLocationBlocked(useLocationStatus()) ? null : CURRENT_LOCATION;
  const endpoints = draft ?? (trip ? getTripEndpoints(trip) : { start: defaultStart, end: null });

  function discardDraft() {
    request.reset();
    setDraft(null);
  }

  function openTrip(nextTripId) {
    discardDraft();
    setTripId(nextTripId);
  }

  function planRoute(nextEndpoints, previousTrip) {
    request.reset();
    setDraft(nextEndpoints);
    if (!nextEndpoints.start || !nextEndpoints.end) return;
    request.mutate(nextEndpoints, {
      onSuccess(result) {
        const nextTrip = createTrip({ ...result, previousTrip, id: randomUUID(), now: new Date() });
        openTrip(saveTrip(nextTrip));
      },
    });
  }

  function planNewTrip(end) {
    // Without a start there is no request, so the open route would stay under the new destination.
    if (!defaultStart) setTripId(null);
    planRoute({ start: defaultStart, end });
  }

  const retryRoute = () => planRoute(endpoints, trip);
  useRetryToast(request.error, retryRoute);

  return {
    trip,
    endpoints,
    isPending: request.isPending,
    failure: request.error && describeRouteFailure(request.error),
    openTrip,
    discardDraft,
    retryRoute,
    closeTrip: () => openTrip(null),
    setEndpoint: (field, endpoint) => planRoute({ ...endpoints, [field]: endpoint }, trip),
    swapEndpoints: () => planRoute({ start: endpoints.end, end: endpoints.start }, trip),
    planNewTrip,
  };
}
