import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useDebounce } from 'use-debounce';
import { useIsOnline } from '../../common/hooks/useIsOnline.js';
import { describeRequestError } from '../../common/rules/requestErrors.js';
import { hideToast, showRetryToast, useToastStore } from '../../common/stores/toastStore.js';
import { MAX_PLACE_QUERY_LENGTH, MIN_PLACE_QUERY_LENGTH } from '../rules/placeSchema.js';
import { fetchPlaces } from '../services/geocoder.js';

const DEBOUNCE_DELAY_MS = 250;
const NO_PLACES = [];

function findBlockingStatus(query, isOnline) {
  if (query.length < MIN_PLACE_QUERY_LENGTH) return 'idle';
  if (query.length > MAX_PLACE_QUERY_LENGTH) return 'tooLong';
  return isOnline ? undefined : 'offline';
}

/** Returns `places`, or the last defined value while `places` is undefined. */
function useLatestPlaces(places) {
  const [latestPlaces, setLatestPlaces] = useState(NO_PLACES);
  if (places && places !== latestPlaces) setLatestPlaces(places);
  return places ?? latestPlaces;
}

/**
 * Geocodes `text` as it is typed. Returns `{ status, places, retrySearch }`, where `status` is
 * `idle`, `tooLong`, `offline`, `pending`, `success` or `error`. While pending and after an error,
 * `places` holds the previous results.
 */
export function usePlaceSearch(text) {
  const query = text.trim();
  const [debouncedQuery] = useDebounce(query, DEBOUNCE_DELAY_MS);
  const blockingStatus = findBlockingStatus(query, useIsOnline());

  // The key follows every keystroke, which aborts a superseded request before the debounce ends.
  const { data, error, status, isFetchedAfterMount, refetch } = useQuery({
    queryKey: ['geocode', query],
    queryFn: ({ signal }) => fetchPlaces(query, signal),
    enabled: !blockingStatus && query === debouncedQuery,
    staleTime: Infinity,
  });
  const places = useLatestPlaces(blockingStatus ? NO_PLACES : data);

  useEffect(() => {
    if (!error || !isFetchedAfterMount) return undefined;
    showRetryToast(describeRequestError(error, 'Place search'), () => refetch());
    const { toast } = useToastStore.getState();
    // Once the text changes, Retry would request a different query from the one that failed.
    return () => {
      if (useToastStore.getState().toast === toast) hideToast();
    };
  }, [error, isFetchedAfterMount, refetch]);

  return { status: blockingStatus ?? status, places, retrySearch: () => refetch() };
}
