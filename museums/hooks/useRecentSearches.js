import { findMuseumById } from '../rules/lookup.js';
import { useRecentSearchStore } from '../stores/recentSearchStore.js';
import { useMuseums } from './useMuseums.js';

/** Returns the recent searches, without museums that a data update has removed. */
export function useRecentSearches() {
  const museums = useMuseums();
  const searches = useRecentSearchStore((state) => state.searches);
  return searches.filter(({ museumId }) => !museumId || findMuseumById(museums, museumId));
}
