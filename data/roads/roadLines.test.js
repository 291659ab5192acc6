import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createLine, formatLines, parsePath } from '../../test/support/roadFixtures.js';
import { createRoadLines, simplifyLines } from './roadLines.js';

function createFeature(properties, paths = ['0 0, 1 0']) {
  return { properties, geometry: { type: 'MultiLineString', coordinates: paths.map(parsePath) } };
}

test('derives the road class from the feature properties', () => {
  const lines = createRoadLines([
    createFeature({ type: 'Tollway', class: 'Interstate' }),
    createFeature({ type: 'Tollway', class: 'State' }),
    createFeature({ type: 'Primary', divided: 'Divided' }),
    createFeature({ type: 'Other Paved' }),
  ]);

  assert.deepEqual(
    lines.map((line) => line.roadClass),
    ['interstate', 'freeway', 'divided', 'local'],
  );
});

test('omits closed roads, winter roads and ferries', () => {
  const properties = [{ class: 'Closed' }, { type: 'Winter' }, { type: 'Ferry' }];

  assert.deepEqual(createRoadLines(properties.map((values) => createFeature(values))), []);
});

test('omits a part that is shorter than the coordinate grid', () => {
  const lines = createRoadLines([createFeature({}, ['0 0, 1.00001 0', '2 0, 2.00001 0'])]);

  assert.deepEqual(formatLines(lines), ['0 0, 1 0']);
});

test('simplification removes only vertices within the tolerance', () => {
  const lines = simplifyLines([createLine('0 0, 1 0.0001, 2 0, 2 1')]);

  assert.deepEqual(formatLines(lines), ['0 0, 2 0, 2 1']);
});
