import assert from 'node:assert/strict';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { test } from 'node:test';
import { readGraphFile, writeGraphFile } from './graphFile.js';

test('reads the columns that were written', async (context) => {
  const outputDirectory = await mkdtemp(path.join(tmpdir(), 'road-graph-'));
  context.after(() => rm(outputDirectory, { recursive: true }));
  const filePath = path.join(outputDirectory, 'graph.json.br');

  await writeGraphFile(filePath, { longitudes: [-876237, -876170, 0, 12] });

  assert.deepEqual(await readGraphFile(filePath), {
    longitudes: Int32Array.of(-876237, -876170, 0, 12),
  });
});
