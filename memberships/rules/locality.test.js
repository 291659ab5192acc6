import { findUnambiguousPlace, normalizeLocality } from './locality.js';

function createPlace(overrides) {
  return { label: 'St. Louis, MO', lat: 38.63, lon: -90.2, kind: 'town', ...overrides };
}

test('resolves to the town that the geocoder marks as unambiguous', () => {
  expect(findUnambiguousPlace([createPlace({ isUnambiguous: true })]).label).toBe('St. Louis, MO');
});

test.each([
  ['a single unmarked result', [createPlace()]],
  ['a state', [createPlace({ label: 'Missouri', kind: 'region', isUnambiguous: true })]],
  ['text without results', []],
])('leaves %s unresolved', (_description, places) => {
  expect(findUnambiguousPlace(places)).toBeUndefined();
});

test('normalizes a blank locality to undefined', () => {
  expect(normalizeLocality({ label: '  ' })).toBeUndefined();
});
