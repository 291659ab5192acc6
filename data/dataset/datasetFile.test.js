import assert from 'node:assert/strict';
import { test } from 'node:test';

import { getDataVersion, serializeDataset } from './datasetFile.js';

const MUSEUMS = [{ id: 'a' }, { id: 'b' }];

function getVersion(...knownDatasets) {
  return getDataVersion({ museums: MUSEUMS, knownDatasets, now: new Date('2027-01-09T00:00Z') });
}

test('keeps the version when the museums are unchanged', () => {
  const dataset = { dataVersion: '2026-10-01T00:00:00.000Z', museums: MUSEUMS };

  assert.equal(getVersion(dataset), '2026-10-01T00:00:00.000Z');
});

test('uses the current time when the museums change', () => {
  const dataset = { dataVersion: '2026-10-01T00:00:00.000Z', museums: [] };

  assert.equal(getVersion(dataset), '2027-01-09T00:00:00.000Z');
});

test('exceeds the known version when the clock is behind it', () => {
  const dataset = { dataVersion: '2028-01-01T00:00:00.000Z', museums: [] };

  assert.equal(getVersion(dataset), '2028-01-01T00:00:01.000Z');
});

test('advances an unchanged roster build past a newer bundled dataset', () => {
  const previousOutput = { dataVersion: '2026-10-01T00:00:00.000Z', museums: MUSEUMS };
  const bundledDataset = { dataVersion: '2026-11-01T00:00:00.000Z', museums: [] };

  assert.equal(getVersion(previousOutput, bundledDataset), '2027-01-09T00:00:00.000Z');
});

test('serializes one museum per line', () => {
  assert.equal(
    serializeDataset({ schemaVersion: 1, dataVersion: 'v', museums: MUSEUMS }),
    '{"schemaVersion":1,"dataVersion":"v","museums":[\n{"id":"a"},\n{"id":"b"}\n]}\n',
  );
});
