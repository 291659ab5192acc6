import fc from 'fast-check';
import { getDistanceKm } from '../../common/rules/geometry.js';
import catalog from '../../data/museums.json';
import { CHICAGO, createMuseum, DENVER, MILWAUKEE } from '../../test/support/fixtures.js';
import { findNearestMuseums } from './lookup.js';

const MUSEUMS = [
  createMuseum({ id: 'denver', ...DENVER }),
  createMuseum({ id: 'chicago', ...CHICAGO }),
  createMuseum({ id: 'milwaukee', ...MILWAUKEE }),
];

function findNearestIds(museums, origin, options) {
  return findNearestMuseums(museums, origin, options).map(({ museum }) => museum.id);
}

test('returns every museum, nearest first, if there are fewer than limit', () => {
  expect(findNearestIds(MUSEUMS, CHICAGO, { limit: 5 })).toEqual([
    'chicago',
    'milwaukee',
    'denver',
  ]);
});

test('does not count a museum that predicate rejects toward limit', () => {
  const options = { limit: 2, predicate: ({ id }) => id !== 'milwaukee' };

  expect(findNearestIds(MUSEUMS, CHICAGO, options)).toEqual(['chicago', 'denver']);
});

test('agrees with a full sort of the catalog from any origin', () => {
  const originArbitrary = fc.record({
    lat: fc.integer({ min: -90, max: 90 }),
    lon: fc.integer({ min: -180, max: 180 }),
  });
  const property = fc.property(originArbitrary, fc.nat(25), (origin, limit) => {
    const expectedIds = catalog.museums
      .map((museum) => ({ id: museum.id, distanceKm: getDistanceKm(origin, museum) }))
      .sort((first, second) => first.distanceKm - second.distanceKm)
      .slice(0, limit)
      .map(({ id }) => id);

    expect(findNearestIds(catalog.museums, origin, { limit })).toEqual(expectedIds);
  });
  fc.assert(property, { seed: 1, numRuns: 50 });
});
