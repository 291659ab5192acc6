import assert from 'node:assert/strict';
import path from 'node:path';
import { test } from 'node:test';
import { createTemporaryDirectory } from '../../test/support/temporaryDirectory.js';
import { readGraphFile, writeGraphFile } from './graphFile.js';

test('reads the columns that were written', async (context) => {
  const filePath = path.join(createTemporaryDirectory(context), 'graph.json.br');

  await writeGraphFile(filePath, { longitudes: [-876237, -876170, 0, 12] });

  assert.deepEqual(await readGraphFile(filePath), {
    longitudes: Int32Array.of(-876237, -876170, 0, 12),
  });
});
