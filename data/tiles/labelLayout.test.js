import assert from 'node:assert/strict';
import { test } from 'node:test';
import { unprojectPoint } from '../../map/rules/projection.js';
import { createLabelLayout } from './labelLayout.js';

const ZOOM = 10;
const TILE = { x: 262, y: 380 };

function createTown(name, offsetX) {
  const position = { x: TILE.x * 256 + offsetX, y: TILE.y * 256 + 128 };
  return { name, population: 2000, ...unprojectPoint(position, ZOOM) };
}

const listTexts = (towns) => createLabelLayout(towns, ZOOM)(TILE).map(({ text }) => text);

test('lists a label that crosses a tile edge in both tiles', () => {
  const listTileLabels = createLabelLayout([createTown('Berwyn', 250)], ZOOM);

  assert.equal(Math.round(listTileLabels(TILE)[0].x), 250);
  assert.equal(Math.round(listTileLabels({ ...TILE, x: TILE.x + 1 })[0].x), -6);
});

test('keeps the earlier of two colliding labels', () => {
  assert.deepEqual(listTexts([createTown('Chicago', 50), createTown('Cicero', 110)]), ['Chicago']);
});

test('omits the suburb of a city whose label collided', () => {
  const towns = [createTown('Chicago', 50), createTown('Cicero', 120), createTown('Berwyn', 150)];

  assert.deepEqual(listTexts(towns), ['Chicago']);
});

test('omits small towns at a low zoom', () => {
  assert.deepEqual(createLabelLayout([createTown('Berwyn', 0)], 0)({ x: 0, y: 0 }), []);
});
