import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createLine, formatLines } from '../../test/support/roadFixtures.js';
import { addFerries, readFerryLines } from './ferries.js';
import { getLengthM } from './polyline.js';

const createFerry = (path) => createLine(path, { roadClass: 'ferry' });

test('connects a terminal to the nearest point of a road', () => {
  const lines = addFerries([createLine('0 0, 0 2')], [createFerry('0.01 1, 1 1')]);

  assert.deepEqual(formatLines(lines), ['0 0, 0 1', '0 1, 0 2', '0.01 1, 0 1', '0.01 1, 1 1']);
});

test('does not split ferries at a shared waypoint', () => {
  const paths = ['1 0, 2 1, 3 0', '1 2, 2 1, 3 2'];

  const lines = addFerries([createLine('0 0, 0 2')], paths.map(createFerry));

  assert.deepEqual(formatLines(lines).slice(1), paths);
});

test('every listed ferry averages between 2 and 35 km/h, including the wait', async () => {
  for (const ferry of await readFerryLines()) {
    const speedKmh = (getLengthM(ferry.points) / ferry.durationS) * 3.6;

    assert.ok(speedKmh > 2 && speedKmh < 35, `${formatLines([ferry])}: ${speedKmh} km/h`);
  }
});
