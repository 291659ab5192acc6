// Usage: npm run data:gazetteer. Writes the tables that server/geocode/gazetteer.js reads.
import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { locateCanadianPostalCodes } from './gazetteer/canadianPostalCodes.js';
import { buildRegions } from './gazetteer/regions.js';
import { buildTowns } from './gazetteer/towns.js';
import { buildZipOnlyTowns, locateZipCodes, readZipRecords } from './gazetteer/zipCodes.js';

const COORDINATE_DECIMAL_COUNT = 4;

function formatPoint({ lat, lon }) {
  return [lat, lon].map((degrees) => Number(degrees.toFixed(COORDINATE_DECIMAL_COUNT)));
}

function writeTable(fileName, rows) {
  const lines = rows.map((row) => `${row.join('\t')}\n`).sort();
  writeFileSync(path.join(import.meta.dirname, 'gazetteer', fileName), lines.join(''));
  console.log(`${fileName}: ${rows.length} rows`);
}

function countOutcomes(postalCodes) {
  return {
    sourcePoint: postalCodes.filter(({ record, point }) => point === record).length,
    movedToTown: postalCodes.filter(({ record, point }) => point && point !== record).length,
    omitted: postalCodes.filter(({ point }) => !point).length,
  };
}

const zipRecords = readZipRecords();
const geoNamesTowns = buildTowns(zipRecords);
const towns = [...geoNamesTowns, ...buildZipOnlyTowns(zipRecords, geoNamesTowns)];
const zipCodes = locateZipCodes(zipRecords, towns);
const canadianCodes = locateCanadianPostalCodes(towns);

writeTable(
  'regions.tsv',
  buildRegions(towns).map((region) => [
    region.country,
    region.code,
    region.name,
    ...formatPoint(region),
  ]),
);
writeTable(
  'towns.tsv',
  towns.map((town) => [town.regionCode, town.name, ...formatPoint(town), town.population]),
);
writeTable(
  'postalCodes.tsv',
  [...zipCodes, ...canadianCodes]
    .filter(({ point }) => point)
    .map(({ record, townName, point }) => [
      record.code,
      record.regionCode,
      townName,
      ...formatPoint(point),
    ]),
);
console.table({
  'ZIP codes': countOutcomes(zipCodes),
  'Canadian areas': countOutcomes(canadianCodes),
});
