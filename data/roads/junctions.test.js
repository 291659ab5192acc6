import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createLine, formatLines } from '../../test/support/roadFixtures.js';
import { splitAtCrossings, splitAtSharedVertices } from './junctions.js';

test('splits a line only at the vertex that another line shares', () => {
  const lines = splitAtSharedVertices([createLine('0 0, 1 0, 2 0, 3 0'), createLine('1 0, 1 1')]);

  assert.deepEqual(formatLines(lines), ['0 0, 1 0', '1 0, 2 0, 3 0', '1 0, 1 1']);
});

test('splits both lines at a crossing', () => {
  const lines = splitAtCrossings([createLine('0 1, 2 1'), createLine('1 0, 1 2')]);

  assert.deepEqual(formatLines(lines), ['0 1, 1 1', '1 1, 2 1', '1 0, 1 1', '1 1, 1 2']);
});

test('orders several crossings along one segment', () => {
  const lines = splitAtCrossings(
    ['0 1, 3 1', '2 0, 2 2', '1 0, 1 2'].map((path) => createLine(path)),
  );

  assert.deepEqual(formatLines(lines).slice(0, 3), ['0 1, 1 1', '1 1, 2 1', '2 1, 3 1']);
});

test('does not split parallel lines with overlapping bounds', () => {
  const lines = splitAtCrossings([createLine('0 0, 2 2'), createLine('0 1, 2 3')]);

  assert.deepEqual(formatLines(lines), ['0 0, 2 2', '0 1, 2 3']);
});
