import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createLine, formatLines, parsePath } from '../../test/support/roadFixtures.js';
import { createBarrierPredicate } from './barriers.js';
import { closeGaps } from './gaps.js';

function closeGapsWithRiver(lines, riverPath = '9 0, 9 2') {
  const river = { geometry: { type: 'LineString', coordinates: parsePath(riverPath) } };
  return closeGaps(lines, createBarrierPredicate([river]));
}

function createDeadEndLines(endLongitude, roadClass) {
  return [createLine(`0 1, ${endLongitude} 1`, { roadClass }), createLine('1 0, 1 2')];
}

test('extends a misaligned road with its own road class', () => {
  const lines = closeGapsWithRiver(createDeadEndLines(0.999, 'interstate'));

  assert.deepEqual(lines.at(-1), createLine('0.999 1, 1 1', { roadClass: 'interstate' }));
});

test('closes a 2 km gap with a connector', () => {
  const lines = closeGapsWithRiver(createDeadEndLines(0.98, 'local'));

  assert.deepEqual(lines.at(-1), createLine('0.98 1, 1 1', { roadClass: 'connector' }));
});

test('keeps a gap of more than 3 km', () => {
  assert.equal(closeGapsWithRiver(createDeadEndLines(0.97, 'primary')).length, 2);
});

test('does not extend a local road across a river', () => {
  assert.equal(closeGapsWithRiver(createDeadEndLines(0.98, 'local'), '0.99 0, 0.99 2').length, 2);
});

test('extends a highway across a river', () => {
  const lines = closeGapsWithRiver(createDeadEndLines(0.98, 'primary'), '0.99 0, 0.99 2');

  assert.equal(formatLines(lines).at(-1), '0.98 1, 1 1');
});

test('connects a highway to its continuation when a side road is nearer', () => {
  const paths = ['0 1, 1 1', '1.004 1, 2 1', '0.5 1.001, 1.5 1.001'];

  const lines = closeGapsWithRiver(paths.map((path) => createLine(path)));

  assert.ok(formatLines(lines).includes('1 1, 1.004 1'));
});

test('connects roads that merge on both sides of a border', () => {
  const paths = ['0 0, 1 1', '0 2, 1 1', '1.0002 1, 2 0', '1.0002 1, 2 2'];

  const lines = closeGapsWithRiver(paths.map((path) => createLine(path)));

  assert.ok(formatLines(lines).includes('1 1, 1.0002 1'));
});

test('does not connect a dead end back to its own junction', () => {
  const paths = ['0 1, 1 1', '1 1, 2 1', '1 1, 1 1.01'];

  const lines = closeGapsWithRiver(paths.map((path) => createLine(path)));

  assert.deepEqual(formatLines(lines), paths);
});
