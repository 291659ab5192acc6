import { z } from 'zod';
import { pointSchema } from '../../common/rules/pointSchema.js';
import { createPersistentStore } from '../../common/services/persistence.js';

const MAX_RECENT_SEARCH_COUNT = 5;

const recentSearchSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('text'), label: z.string() }),
  z.object({ type: z.literal('museum'), label: z.string(), museumId: z.string() }),
  pointSchema.extend({
    type: z.literal('place'),
    label: z.string(),
    areaCode: z.string().optional(),
  }),
]);

/** Submitted texts and picked museums and places, newest first. */
export const useRecentSearchStore = createPersistentStore({
  name: 'recentSearches',
  version: 1,
  schema: z.object({ searches: z.array(recentSearchSchema) }),
  initialState: { searches: [] },
  mergeStates: (storedState) => storedState,
});

export function getRecentSearchKey({ type, museumId, label }) {
  return `${type}:${museumId ?? label.toLowerCase()}`;
}

export function addRecentSearch(search) {
  const key = getRecentSearchKey(search);
  useRecentSearchStore.setState(({ searches }) => {
    const otherSearches = searches.filter((other) => getRecentSearchKey(other) !== key);
    return { searches: [search, ...otherSearches].slice(0, MAX_RECENT_SEARCH_COUNT) };
  });
}

export function addRecentPlace({ label, lat, lon, areaCode }) {
  addRecentSearch({ type: 'place', label, lat, lon, areaCode });
}

export function clearRecentSearches() {
  useRecentSearchStore.setState({ searches: [] });
}
