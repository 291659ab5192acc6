import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createLine, formatLines } from '../../test/support/roadFixtures.js';
import { connectComponents, removeSmallComponents } from './components.js';

test('connects components that are 4 km apart', () => {
  const lines = connectComponents([createLine('0 1, 0.96 1'), createLine('1 0, 1 2')]);

  assert.equal(formatLines(lines).at(-1), '0.96 1, 1 1');
});

test('adds no road parallel to a ferry', () => {
  const ferry = createLine('0.98 0, 1 0', { roadClass: 'ferry' });

  const lines = connectComponents([createLine('0.98 0, 0.98 1'), createLine('1 0, 1 2'), ferry]);

  assert.equal(lines.length, 3);
});

test('removes a short line only when it is isolated', () => {
  const paths = ['0 0, 1 0', '1 0, 1.01 0', '5 5, 5.01 5'];

  const lines = removeSmallComponents(paths.map((path) => createLine(path)));

  assert.deepEqual(formatLines(lines), ['0 0, 1 0', '1 0, 1.01 0']);
});
