import { useMemo } from 'react';
import { usePlaceSearch } from '../../map/hooks/usePlaceSearch.js';
import { useMuseums } from '../../museums/hooks/useMuseums.js';
import { useSearchIndexPreload } from '../../museums/hooks/useSearchIndexPreload.js';
import { filterRelevantPlaces } from '../../museums/rules/placeQuery.js';
import { searchMuseums } from '../../museums/rules/search.js';
import { createMuseumEndpoint } from '../rules/endpoints.js';

const MAX_MUSEUM_COUNT = 8;

/** Returns the `placeSearch` and `museumEndpoints` for `query`; `placeSearch` may be undefined. */
export function useEndpointSearch(query) {
  useSearchIndexPreload();
  const museums = useMuseums();
  const matches = useMemo(
    () => searchMuseums(museums, query, { limit: MAX_MUSEUM_COUNT }),
    [museums, query],
  );
  const placeSearch = usePlaceSearch(query);
  const places = filterRelevantPlaces(placeSearch.places, query, matches[0]);
  const hasOnlyMuseums =
    placeSearch.status === 'success' && places.length === 0 && matches.length > 0;

  return {
    placeSearch: hasOnlyMuseums ? undefined : { ...placeSearch, places },
    museumEndpoints: matches.map(createMuseumEndpoint),
  };
}
