import { addRecentSearch, clearRecentSearches, useRecentSearchStore } from './recentSearchStore.js';

function addTextSearches(labels) {
  labels.forEach((label) => addRecentSearch({ type: 'text', label }));
}

function getLabels() {
  return useRecentSearchStore.getState().searches.map(({ label }) => label);
}

beforeEach(() => clearRecentSearches());

test('keeps the 5 newest searches', () => {
  addTextSearches(['a', 'b', 'c', 'd', 'e', 'f']);

  expect(getLabels()).toEqual(['f', 'e', 'd', 'c', 'b']);
});

test('moves a repeated search to the front, ignoring letter case', () => {
  addTextSearches(['art', 'boats', 'Art']);

  expect(getLabels()).toEqual(['Art', 'boats']);
});
