import { nearestPointOnLine } from '@turf/nearest-point-on-line';
import fc from 'fast-check';
import { CHICAGO } from '../../test/support/fixtures.js';
import { createRoute, createRouteMuseum } from '../../test/support/tripFixtures.js';
import { findCorridorMuseums } from './corridor.js';

function findLocations(museums, { geometry } = createRoute()) {
  return findCorridorMuseums({ geometry, museums, corridorKm: 10 });
}

const getIds = (locations) => locations.map(({ museum }) => museum.id);

test('measures to a segment, far from both of its vertices', () => {
  const [location] = findLocations([createRouteMuseum('A', 130, { offRouteKm: 4 })]);

  expect(location.alongRouteKm).toBeCloseTo(130, 2);
  expect(location.offRouteKm).toBeCloseTo(4, 2);
});

test('includes a museum just inside the corridor and omits one just outside', () => {
  const museums = [
    createRouteMuseum('inside', 50, { offRouteKm: 9.99 }),
    createRouteMuseum('outside', 50, { offRouteKm: -10.01 }),
  ];

  expect(getIds(findLocations(museums))).toEqual(['inside']);
});

test('orders museums along the route, including those beyond its ends', () => {
  const museums = [409, 200, -8, 411, 30].map((km) => createRouteMuseum(`km ${km}`, km));

  expect(getIds(findLocations(museums))).toEqual(['km -8', 'km 30', 'km 200', 'km 409']);
});

test('orders a museum at the start before one behind the start', () => {
  const start = { id: 'start', lat: 41.8855, lon: -87.6249 };
  const museums = [{ id: 'behind', lat: 41.8943, lon: -87.6263 }, start];
  const geometry = [
    [start.lon, start.lat + 1e-9],
    [-87.6249, 41.8],
  ];

  expect(getIds(findLocations(museums, { geometry }))).toEqual(['start', 'behind']);
});

test('accepts a route of zero length', () => {
  const position = [CHICAGO.lon, CHICAGO.lat];

  const [location] = findLocations([createRouteMuseum('A', 3)], { geometry: [position, position] });

  expect(location.alongRouteKm).toBeCloseTo(0);
  expect(location.offRouteKm).toBeCloseTo(3);
});

test('finds a museum beside a segment that crosses the antimeridian', () => {
  const geometry = [
    [179.5, 52],
    [-179.5, 52],
  ];

  expect(getIds(findLocations([{ id: 'A', lat: 52.05, lon: -179.99 }], { geometry }))).toEqual([
    'A',
  ]);
});

describe('compared with a brute-force Turf scan', () => {
  const TOLERANCE_KM = 0.001;
  const createDegreeArbitrary = (min, max) =>
    fc.noBias(fc.integer({ min: min * 1e5, max: max * 1e5 })).map((value) => value / 1e5);
  const createOffsetArbitrary = (limit) =>
    fc.tuple(createDegreeArbitrary(-limit, limit), createDegreeArbitrary(-limit, limit));

  const geometryArbitrary = fc
    .tuple(
      fc.tuple(createDegreeArbitrary(-150, -60), createDegreeArbitrary(15, 65)),
      fc.array(fc.oneof(createOffsetArbitrary(0.01), createOffsetArbitrary(2)), {
        minLength: 1,
        maxLength: 12,
      }),
    )
    .map(([start, steps]) => {
      const geometry = [start];
      for (const [lonStep, latStep] of steps) {
        const [lon, lat] = geometry.at(-1);
        geometry.push([lon + lonStep, lat + latStep]);
      }
      return geometry;
    });
  const placementsArbitrary = fc.array(
    fc.tuple(fc.nat(), createDegreeArbitrary(0, 1), createOffsetArbitrary(0.25)),
    { minLength: 20, maxLength: 20 },
  );

  function createMuseumsNear(geometry, placements) {
    return placements.map(([segmentSeed, fraction, offset], id) => {
      const [from, to] = geometry.slice(segmentSeed % (geometry.length - 1));
      const [lon, lat] = from.map(
        (value, axis) => value + (to[axis] - value) * fraction + offset[axis],
      );
      return { id, lat, lon };
    });
  }

  function expectAgreement(geometry, placements, corridorKm) {
    const museums = createMuseumsNear(geometry, placements);
    const line = { type: 'LineString', coordinates: geometry };
    const locations = findCorridorMuseums({ geometry, museums, corridorKm });

    for (const museum of museums) {
      const expected = nearestPointOnLine(line, [museum.lon, museum.lat]).properties;
      const actual = locations.find((location) => location.museum === museum);
      expect(actual !== undefined).toBe(expected.pointDistance <= corridorKm);
      if (!actual) continue;
      expect(Math.abs(actual.offRouteKm - expected.pointDistance)).toBeLessThan(TOLERANCE_KM);
      expect(Math.abs(actual.alongRouteKm - expected.totalDistance)).toBeLessThan(TOLERANCE_KM);
    }
  }

  test('returns the same museums and distances on random routes', () => {
    fc.assert(
      fc.property(
        geometryArbitrary,
        placementsArbitrary,
        fc.constantFrom(5, 10, 25),
        expectAgreement,
      ),
      { seed: 5, numRuns: 150 },
    );
  });
});
