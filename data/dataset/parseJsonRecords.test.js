import assert from 'node:assert/strict';
import { test } from 'node:test';

import { mergeRecords } from './mergeRecords.js';
import { parseJsonRecords } from './parseJsonRecords.js';

const MINIMAL_RECORD = {
  id: 'm-102',
  name: 'City Science Hall',
  city: 'Dayton',
  lat: 39.76,
  lon: -84.19,
  programs: ['ASTC'],
  hours: [{ weekday: 2, open: '10:00', close: '17:00' }],
  appointmentOnly: [{ weekday: 1 }],
  closures: [],
  updatedAt: '2024-05-01',
};

function buildMuseum(input) {
  const { records } = parseJsonRecords(JSON.stringify(input), { filePath: 'roster.json' });
  return JSON.parse(JSON.stringify(mergeRecords({ catalog: [], rosters: [records] }).museums[0]));
}

test('fills in what a minimal record lacks', () => {
  const { benefits, ...museum } = buildMuseum(MINIMAL_RECORD);

  assert.match(benefits[0].text, /^Free general admission/);
  assert.deepEqual(museum, {
    ...MINIMAL_RECORD,
    address: '',
    region: 'OH',
    country: 'US',
    locationPrecision: 'building',
    timeZone: 'America/New_York',
    category: 'science',
    exclusions: [{ program: 'ASTC', radiusKm: 144.841, origins: ['homeMuseum', 'residence'] }],
  });
});

test('reads exclusionRadiusKm as one home museum exclusion per program', () => {
  const record = { ...MINIMAL_RECORD, programs: ['NARM', 'CAMM'], exclusionRadiusKm: 40 };

  assert.deepEqual(buildMuseum([record]).exclusions, [
    { program: 'NARM', radiusKm: 40, origins: ['homeMuseum'] },
    { program: 'CAMM', radiusKm: 40, origins: ['homeMuseum'] },
  ]);
});

test('keeps the benefit text of a record', () => {
  const benefits = [{ program: 'ASTC', text: 'Free for two adults.' }];

  assert.deepEqual(buildMuseum({ ...MINIMAL_RECORD, benefits }).benefits, benefits);
});

test('returns a built museum unchanged', () => {
  const museum = buildMuseum({ ...MINIMAL_RECORD, exclusionRadiusKm: 40 });

  assert.deepEqual(buildMuseum(museum), museum);
});

test('reports the file, record and field of an invalid value', () => {
  assert.throws(
    () => buildMuseum([MINIMAL_RECORD, { ...MINIMAL_RECORD, lat: 95 }]),
    /roster.json, record 2, field lat/,
  );
});

test('requires region and country when the city is unknown', () => {
  assert.throws(() => buildMuseum({ ...MINIMAL_RECORD, city: 'Xanadu' }), /Add region and country/);
});

test('reports the file of invalid JSON', () => {
  assert.throws(() => parseJsonRecords('[{', { filePath: 'roster.json' }), /roster.json: /);
});

test('infers the region of a border town within the given country', () => {
  const locality = { city: 'Niagara Falls', country: 'US', lat: 43.1, lon: -79.07 };

  assert.equal(buildMuseum({ ...MINIMAL_RECORD, ...locality }).region, 'NY');
});
