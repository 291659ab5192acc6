import { createMembership, createMuseum, DENVER } from '../../test/support/fixtures.js';
import { syncHomeLocation } from './homeLocation.js';

test('copies the coordinates and precision of a moved home museum', () => {
  const museums = [createMuseum({ id: 'foothills-museum', lat: 40, lon: -105 })];

  const membership = syncHomeLocation(createMembership({ homeLocationPrecision: 'city' }), museums);

  expect(membership).toMatchObject({
    homeLat: 40,
    homeLon: -105,
    homeLocationPrecision: 'building',
  });
});

test('returns the same object when the home museum has not moved', () => {
  const membership = createMembership({ homeLocationPrecision: 'building' });
  const museums = [createMuseum({ id: 'foothills-museum', ...DENVER })];

  expect(syncHomeLocation(membership, museums)).toBe(membership);
});

test('keeps the coordinates of a home museum that left the dataset', () => {
  const membership = createMembership();

  expect(syncHomeLocation(membership, [createMuseum()])).toBe(membership);
});
