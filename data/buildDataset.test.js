import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';

import { createCsv, createRow } from '../test/support/rosterFixtures.js';
import { createTemporaryDirectory } from '../test/support/temporaryDirectory.js';
import { BUNDLED_DATASET_PATH, readDataset } from './dataset/datasetFile.js';

const SCRIPT_PATH = path.join(import.meta.dirname, 'buildDataset.js');
const PREVIOUS_OUTPUT = 'previous output';

function runBuild(context, rosterContent, outputName = 'output.json') {
  const directory = createTemporaryDirectory(context);
  writeFileSync(path.join(directory, outputName), PREVIOUS_OUTPUT);
  writeFileSync(path.join(directory, 'roster.csv'), rosterContent);
  const result = spawnSync(process.execPath, [SCRIPT_PATH, 'roster.csv', '--output', outputName], {
    cwd: directory,
    encoding: 'utf8',
  });
  return { ...result, outputText: readFileSync(path.join(directory, outputName), 'utf8') };
}

test('writes the catalog and a roster as a dataset newer than the bundled one', (context) => {
  const bundledDataset = readDataset(BUNDLED_DATASET_PATH);

  const { stdout, outputText } = runBuild(context, createCsv([createRow()]));

  const dataset = JSON.parse(outputText);
  assert.equal(dataset.museums.length, bundledDataset.museums.length + 1);
  assert.ok(dataset.dataVersion > bundledDataset.dataVersion);
  assert.match(stdout, /NARM: \d+[^]*Building precision: \d+/);
});

test('leaves the output unchanged when a row is invalid', (context) => {
  const { status, stderr, outputText } = runBuild(context, createCsv([createRow({ lat: 'x' })]));

  assert.equal(status, 1);
  assert.match(stderr, /^roster.csv, line 2, column lat, value "x"/);
  assert.equal(outputText, PREVIOUS_OUTPUT);
});

test('refuses to overwrite the roster', (context) => {
  const content = createCsv([createRow()]);

  assert.equal(runBuild(context, content, 'roster.csv').outputText, content);
});
