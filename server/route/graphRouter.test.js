import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { createGraphColumns } from '../../data/roads/graphColumns.js';
import { createLine, parsePath } from '../../test/support/roadFixtures.js';
import { createGraphRouter } from './graphRouter.js';

function createRoad(path, durationS = 1000, roadClass = 'primary') {
  return createLine(path, { durationS, cost: durationS, roadClass });
}

function findRoute(roads, endpointsPath) {
  const [start, end] = parsePath(endpointsPath).map(([lon, lat]) => ({ lat, lon }));
  return createGraphRouter(createGraphColumns(roads))(start, end);
}

test('prefers the faster of two parallel roads to the shorter one', () => {
  const roads = [
    createRoad('0 0, 1 0'),
    createRoad('1 0, 2 0', 5000),
    createRoad('2 0, 1.5 1, 1 0', 2000),
    createRoad('2 0, 3 0'),
  ];

  const route = findRoute(roads, '0 0, 3 0');

  assert.deepEqual(route.geometry, parsePath('0 0, 1 0, 1.5 1, 2 0, 3 0'));
});

test('uses only the part of an edge between the endpoints', () => {
  const route = findRoute([createRoad('0 0, 0.5 0, 1 0')], '0.6 0, 0.4 0');

  assert.deepEqual(route, {
    geometry: parsePath('0.6 0, 0.5 0, 0.4 0'),
    distanceM: 22239,
    durationS: 200,
  });
});

test('prorates the first and the last edge', () => {
  const route = findRoute([createRoad('0 0, 1 0'), createRoad('1 1, 1 0')], '0.9 0, 1 0.2');

  assert.deepEqual(route, {
    geometry: parsePath('0.9 0, 1 0, 1 0.2'),
    distanceM: 33359,
    durationS: 300,
  });
});

test('includes the access distance in the totals but not in the geometry', () => {
  const route = findRoute([createRoad('0 0, 1 0')], '0.4 0.01, 0.6 0');

  assert.deepEqual(route, {
    geometry: parsePath('0.4 0, 0.6 0'),
    distanceM: 23351,
    durationS: 311,
  });
});

test('returns a zero-length line when start equals end', () => {
  const route = findRoute([createRoad('0 0, 1 0')], '0.5 0.01, 0.5 0.01');

  assert.deepEqual(route, { geometry: parsePath('0.5 0, 0.5 0'), distanceM: 0, durationS: 0 });
});

test('keeps a local trip on one road when the nearest roads meet far away', () => {
  const roads = [createRoad('0 0, 1 0', 4000), createRoad('0 0.01, 1 0.01, 1 0', 4000)];

  const route = findRoute(roads, '0.1 0, 0.12 0.009');

  assert.deepEqual(route.geometry, parsePath('0.1 0, 0.12 0'));
});

test('snaps to a ferry only at its terminals', () => {
  const roads = [createRoad('0 0, 1 0'), createRoad('1 0, 2 0', 9000, 'ferry')];

  assert.deepEqual(findRoute(roads, '0 0, 1.9 0').geometry, parsePath('0 0, 1 0, 2 0'));
});

test('rejects endpoints in different components', () => {
  const roads = [createRoad('0 0, 1 0'), createRoad('3 0, 4 0')];

  assert.throws(() => findRoute(roads, '0 0, 4 0'), { code: 'NO_ROAD_CONNECTION' });
});

test('names the endpoint that is more than 30 km from a road', () => {
  assert.throws(() => findRoute([createRoad('0 0, 1 0')], '0 0.26, 1 0.28'), {
    code: 'NO_ROAD_NEARBY',
    message: 'No road is near end.',
  });
});

function createGridRoads(durationsS) {
  return durationsS.map((durationS, index) => {
    const [offset, lineIndex] = [index % 3, Math.floor(index / 3) % 4];
    const rowPath = `${offset} ${lineIndex}, ${offset + 1} ${lineIndex}`;
    const columnPath = `${lineIndex} ${offset}, ${lineIndex} ${offset + 1}`;
    return createRoad(index < 12 ? rowPath : columnPath, durationS);
  });
}

test('a reused router matches the duration of a new router without a heuristic', () => {
  const evenDurationArbitrary = fc.integer({ min: 1, max: 500 }).map((value) => value * 2);
  const point = fc.record({
    lat: fc.nat(3),
    lon: fc.nat(6).map((value) => value / 2),
  });
  const property = fc.property(
    fc.array(evenDurationArbitrary, { minLength: 24, maxLength: 24 }),
    fc.array(fc.tuple(point, point), { minLength: 3 }),
    (durationsS, pairs) => {
      const columns = createGraphColumns(createGridRoads(durationsS));
      const findGuidedRoute = createGraphRouter(columns);
      for (const pair of pairs) {
        const findUnguidedRoute = createGraphRouter({ ...columns, landmarkCosts: [] });
        assert.equal(findGuidedRoute(...pair).durationS, findUnguidedRoute(...pair).durationS);
      }
    },
  );

  fc.assert(property, { seed: 5, numRuns: 60 });
});
