import SearchableMap from 'minisearch/SearchableMap';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { COUNTRY_NAMES, REGION_ALIASES, TOWN_ALIASES } from './aliases.js';
import { getQualifierKey, getSearchKey, removeOptionalPrefix } from './searchKey.js';

const GAZETTEER_DIRECTORY = path.join(import.meta.dirname, '../../data/gazetteer');
export const MAJOR_TOWN_POPULATION = 50_000;
// Ranks a region below a large namesake (New York, NY) and above a small one (Indiana, PA).
const REGION_RANKING_POPULATION = 200_000;
const SINGLE_TOWN_REGION_CODES = ['DC', 'CDMX'];

function readTable(fileName) {
  const text = readFileSync(path.join(GAZETTEER_DIRECTORY, fileName), 'utf8');
  return text
    .trimEnd()
    .split('\n')
    .map((line) => line.split('\t'));
}

function addToIndex(index, key, value) {
  index.update(key, (values = []) => (values.includes(value) ? values : values.concat(value)));
}

function getRegionKeys({ code, name, country }) {
  return [code, name, ...(REGION_ALIASES[code] ?? [])].flatMap((regionName) =>
    ['', ...COUNTRY_NAMES[country]].map((countryName) =>
      getQualifierKey(`${regionName} ${countryName}`),
    ),
  );
}

function indexTowns(nameIndex) {
  for (const [regionCode, name, lat, lon, population] of readTable('towns.tsv')) {
    const label = `${name}, ${regionCode}`;
    const entry = {
      label,
      lat: Number(lat),
      lon: Number(lon),
      kind: 'town',
      regionCode,
      population: Number(population),
    };
    const names = [name, removeOptionalPrefix(name), ...(TOWN_ALIASES[label] ?? [])];
    for (const townName of new Set(names)) addToIndex(nameIndex, getSearchKey(townName), entry);
  }
}

function indexRegions(nameIndex, regions) {
  for (const region of regions.filter(({ code }) => !SINGLE_TOWN_REGION_CODES.includes(code))) {
    const { name, country, lat, lon } = region;
    const hasLargerNamesake = nameIndex
      .get(getSearchKey(name))
      ?.some((town) => town.population > REGION_RANKING_POPULATION);
    const regionType = country === 'CA' ? 'Province' : 'State';
    const label = hasLargerNamesake ? `${name} ${regionType}` : name;
    const entry = { label, lat, lon, kind: 'region', population: REGION_RANKING_POPULATION };
    for (const key of [getSearchKey(label), ...getRegionKeys(region)]) {
      addToIndex(nameIndex, key, entry);
    }
  }
}

/** Maps the key of a qualifier, the region or country after a town's name, to region codes. */
function createQualifierIndex(regions) {
  const qualifierIndex = new SearchableMap();
  for (const region of regions) {
    // On its own, CA is California.
    const countryNames = COUNTRY_NAMES[region.country].filter((name) => name !== 'CA');
    for (const key of [...getRegionKeys(region), ...countryNames.map(getQualifierKey)]) {
      addToIndex(qualifierIndex, key, region.code);
    }
  }
  return qualifierIndex;
}

function createPostalIndex(regions) {
  const regionNameByCode = new Map(regions.map(({ code, name }) => [code, name]));
  return new Map(
    readTable('postalCodes.tsv').map(([code, regionCode, townName, lat, lon]) => {
      // A rural Canadian area is too large to stand for an address, so it is a region.
      const [areaName, kind] = townName
        ? [`${townName}, ${regionCode}`, 'postalCode']
        : [`Rural ${regionNameByCode.get(regionCode)}`, 'region'];
      return [
        code,
        { label: `${areaName} ${code}`, lat: Number(lat), lon: Number(lon), kind, regionCode },
      ];
    }),
  );
}

/** Reads the tables that data/buildGazetteer.js writes and builds the search indexes. */
export function loadGazetteer() {
  const regions = readTable('regions.tsv').map(([country, code, name, lat, lon]) => ({
    country,
    code,
    name,
    lat: Number(lat),
    lon: Number(lon),
  }));
  const nameIndex = new SearchableMap();
  indexTowns(nameIndex);
  indexRegions(nameIndex, regions);
  const majorNameIndex = SearchableMap.from(
    [...nameIndex].filter(([, entries]) =>
      entries.some((entry) => entry.population >= MAJOR_TOWN_POPULATION),
    ),
  );
  return {
    nameIndex,
    majorNameIndex,
    qualifierIndex: createQualifierIndex(regions),
    postalIndex: createPostalIndex(regions),
  };
}
