import { useQueries } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useIsOnline } from '../../common/hooks/useIsOnline.js';
import { fetchPlaces } from '../../map/services/geocoder.js';
import { useResidence } from '../../settings/hooks/useSettings.js';
import { updateSettings } from '../../settings/stores/settingsStore.js';
import {
  getUnlistedHomeFields,
  getUnresolvedHomeTown,
  getUnresolvedResidence,
} from '../rules/homeLocation.js';
import { convertPlaceToLocality, findUnambiguousPlace } from '../rules/locality.js';
import { transformMemberships } from '../stores/membershipStore.js';
import { useMemberships } from './useMemberships.js';

const RETRY_INTERVAL_MS = 60_000;

function collectMatches(queryResults) {
  return queryResults.map(({ data }) => data).filter((match) => match?.place);
}

/** Geocodes the residence and home towns that were saved as text, whenever the device is online. */
export function usePendingGeocodes() {
  const isOnline = useIsOnline();
  const residenceText = getUnresolvedResidence(useResidence());
  const homeTownTexts = useMemberships().map(getUnresolvedHomeTown);
  const pendingTexts = new Set([residenceText, ...homeTownTexts].filter(Boolean));

  const matches = useQueries({
    queries: [...pendingTexts].map((text) => ({
      queryKey: ['pendingGeocode', text],
      queryFn: async ({ signal }) => ({
        text,
        place: findUnambiguousPlace(await fetchPlaces(text, signal)),
      }),
      enabled: isOnline,
      staleTime: Infinity,
      refetchInterval: ({ state }) => state.status === 'error' && RETRY_INTERVAL_MS,
    })),
    combine: collectMatches,
  });

  useEffect(() => {
    for (const { text, place } of matches) {
      if (text === residenceText) updateSettings({ residence: convertPlaceToLocality(place) });
      transformMemberships((membership) =>
        getUnresolvedHomeTown(membership) === text
          ? { ...membership, ...getUnlistedHomeFields(place) }
          : membership,
      );
    }
  }, [matches, residenceText]);
}
