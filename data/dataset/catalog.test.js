import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';

import { getDistanceKm } from '../../common/rules/geometry.js';
import { createDataset } from './createDataset.js';
import { BUNDLED_DATASET_PATH, readDataset, serializeDataset } from './datasetFile.js';
import { listCatalogPaths } from './readSources.js';

const STATE_CODES = (
  'AK AL AR AZ CA CO CT DC DE FL GA HI IA ID IL IN KS KY LA MA MD ME MI MN MO MS MT NC ND NE ' +
  'NH NJ NM NV NY OH OK OR PA RI SC SD TN TX UT VA VT WA WI WV WY'
).split(' ');
const METRO_RADIUS_KM = 60;
const METRO_CENTERS = {
  'New York': [40.71, -74.01],
  'Los Angeles': [34.05, -118.24],
  Chicago: [41.88, -87.63],
  Dallas: [32.78, -96.8],
  Houston: [29.76, -95.37],
  Miami: [25.76, -80.19],
  Washington: [38.91, -77.04],
  Atlanta: [33.75, -84.39],
  Philadelphia: [39.95, -75.17],
  Phoenix: [33.45, -112.07],
  Boston: [42.36, -71.06],
  Riverside: [33.98, -117.38],
  'San Francisco': [37.77, -122.42],
  Detroit: [42.33, -83.05],
  Seattle: [47.61, -122.33],
  Minneapolis: [44.98, -93.27],
  Tampa: [27.95, -82.46],
  'San Diego': [32.72, -117.16],
  Denver: [39.74, -104.99],
  Orlando: [28.54, -81.38],
  Charlotte: [35.23, -80.84],
  Baltimore: [39.29, -76.61],
  'St. Louis': [38.63, -90.2],
  'San Antonio': [29.42, -98.49],
  Austin: [30.27, -97.74],
  Portland: [45.52, -122.68],
  Sacramento: [38.58, -121.49],
  Pittsburgh: [40.44, -80],
  'Las Vegas': [36.17, -115.14],
  Cincinnati: [39.1, -84.51],
  'Kansas City': [39.1, -94.58],
  Columbus: [39.96, -83],
  Indianapolis: [39.77, -86.16],
  Cleveland: [41.5, -81.69],
  Nashville: [36.16, -86.78],
  'San Jose': [37.34, -121.89],
  Norfolk: [36.85, -76.29],
  Jacksonville: [30.33, -81.66],
  Providence: [41.82, -71.41],
  Milwaukee: [43.04, -87.91],
};

const committedDataset = readDataset(BUNDLED_DATASET_PATH);

function countMuseums(predicate) {
  return committedDataset.museums.filter(predicate).length;
}

test('data/museums.json matches the catalog', () => {
  const { dataset } = createDataset({
    catalogPaths: listCatalogPaths(),
    rosterPaths: [],
    knownDatasets: [committedDataset],
    now: new Date(),
  });

  assert.ok(
    serializeDataset(dataset) === readFileSync(BUNDLED_DATASET_PATH, 'utf8'),
    'data/museums.json is stale. Run "npm run data:build".',
  );
});

for (const [title, minimumCount, predicate] of [
  ['in total', 500, () => true],
  ['with hours', 200, ({ hours }) => hours.length > 0],
  ['in Canada', 20, ({ country }) => country === 'CA'],
  ['in ASTC', 100, ({ programs }) => programs.includes('ASTC')],
  ['in AHS', 60, ({ programs }) => programs.includes('AHS')],
  ['in CAMM', 8, ({ programs }) => programs.includes('CAMM')],
]) {
  test(`the catalog has at least ${minimumCount} museums ${title}`, () => {
    const museumCount = countMuseums(predicate);

    assert.ok(museumCount >= minimumCount, `museumCount is ${museumCount}`);
  });
}

test('every CAMM listing is unconfirmed', () => {
  const isConfirmed = ({ program, isUnconfirmed }) => program === 'CAMM' && !isUnconfirmed;

  assert.equal(
    countMuseums(({ benefits }) => benefits.some(isConfirmed)),
    0,
  );
});

test('the catalog covers every state and DC', () => {
  const missingCodes = STATE_CODES.filter(
    (code) => countMuseums(({ region }) => region === code) === 0,
  );

  assert.deepEqual(missingCodes, []);
});

test('the catalog has at least 3 museums in each of the 40 largest metro areas', () => {
  const sparseAreas = Object.entries(METRO_CENTERS).filter(
    ([, [lat, lon]]) =>
      countMuseums((museum) => getDistanceKm(museum, { lat, lon }) <= METRO_RADIUS_KM) < 3,
  );

  assert.deepEqual(sparseAreas, []);
});
