import { useMemo } from 'react';
import { useOrigin } from '../../map/hooks/useLocation.js';
import { usePlaceSearch } from '../../map/hooks/usePlaceSearch.js';
import { useCoverageContext } from '../../memberships/hooks/useCoverage.js';
import { createMuseumItems, createSortedMuseumItems } from '../rules/museumItems.js';
import { filterRelevantPlaces, isPlaceQuery } from '../rules/placeQuery.js';
import { searchMuseums } from '../rules/search.js';
import { useMuseums } from './useMuseums.js';

// The screen reports `offline` and `tooLong` beside its field.
const HIDDEN_PLACE_STATUSES = ['idle', 'offline', 'tooLong'];

function filterByScope(museums, scope) {
  if (!scope) return museums;
  return museums.filter(
    ({ category, programs }) => category === scope.category || programs.includes(scope.program),
  );
}

function useMatchingItems(query, scope) {
  const museums = useMuseums();
  const origin = useOrigin();
  const coverageContext = useCoverageContext();

  return useMemo(() => {
    if (!query) {
      return createSortedMuseumItems(filterByScope(museums, scope), origin, coverageContext);
    }
    const matches = filterByScope(searchMuseums(museums, query, { origin }), scope);
    return createMuseumItems(matches, origin, coverageContext);
  }, [museums, query, scope, origin, coverageContext]);
}

/** Returns the part of `placeSearch` to show beside `bestMuseum`, or undefined to show none. */
function selectPlaceResults(placeSearch, query, bestMuseum) {
  if (HIDDEN_PLACE_STATUSES.includes(placeSearch.status)) return undefined;
  if (placeSearch.status === 'error') return placeSearch;

  const places = filterRelevantPlaces(placeSearch.places, query, bestMuseum);
  if (places.length > 0) return { ...placeSearch, places };
  return bestMuseum || placeSearch.status === 'success' ? undefined : placeSearch;
}

/**
 * Returns the museum `items` for `query`, and the `placeSearch` to show, if any. `scope` is an
 * optional `{ category }` or `{ program }`; with an empty `query`, all of its museums match.
 */
export function useSearchResults(query, scope) {
  const items = useMatchingItems(query, scope);
  const placeSearch = usePlaceSearch(!scope && isPlaceQuery(query) ? query : '');
  return { items, placeSearch: selectPlaceResults(placeSearch, query, items[0]?.museum) };
}
