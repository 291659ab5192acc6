import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createLine, parsePath } from '../../test/support/roadFixtures.js';
import { addTravelTime, createUrbanPredicate } from './travelTimes.js';

const RURAL_PATH = '0 0, 0.1 0';
const isUrban = createUrbanPredicate([
  { geometry: { type: 'Polygon', coordinates: [parsePath('4 4, 6 4, 6 6, 4 6, 4 4')] } },
]);

test('a rural primary road has a speed of 82 km/h', () => {
  assert.equal(addTravelTime(createLine(RURAL_PATH), isUrban).durationS, 488);
});

test('an urban primary road has a speed of 48 km/h', () => {
  assert.equal(addTravelTime(createLine('5 5, 5 5.1'), isUrban).durationS, 834);
});

test('a primary road in a sparse region has a speed of 98 km/h', () => {
  assert.equal(addTravelTime(createLine(RURAL_PATH, { region: 'Nevada' }), isUrban).durationS, 408);
});

test('the cost includes the road class factor and the distance', () => {
  assert.equal(addTravelTime(createLine(RURAL_PATH), isUrban).cost, 628);
});

test('a ferry keeps its listed duration', () => {
  const ferry = createLine(RURAL_PATH, { roadClass: 'ferry', durationS: 3600 });

  assert.equal(addTravelTime(ferry, isUrban).durationS, 3600);
});
