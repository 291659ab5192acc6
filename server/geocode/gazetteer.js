import SearchableMap from 'minisearch/SearchableMap';

import {
  readPostalCodeTable,
  readRegionTable,
  readTownTable,
} from '../../data/gazetteer/tables.js';
import {
  COUNTRY_NAMES,
  NAMED_AREAS,
  REGION_ALIASES,
  TOWN_ALIASES,
} from '../../data/gazetteer/aliases.js';
import {
  getQualifierKey,
  getSearchKey,
  removeOptionalPrefix,
} from '../../data/gazetteer/searchKey.js';

export const MAJOR_TOWN_POPULATION = 50_000;
// Ranks a region below a large homonym (New York, NY) and above a small one (Indiana, PA).
const REGION_RANKING_POPULATION = 200_000;
const NAMED_AREA_RANKING_POPULATION = 50_000;
const SINGLE_TOWN_REGION_CODES = ['DC', 'CDMX'];
// Each is located at its capital.
const COUNTRIES = [
  { label: 'United States', lat: 38.8951, lon: -77.0364, areaCode: 'US' },
  { label: 'Canada', lat: 45.4112, lon: -75.6981, areaCode: 'CA' },
  { label: 'Mexico', lat: 19.4285, lon: -99.1277, areaCode: 'MX' },
];

function addToIndex(index, key, value) {
  index.update(key, (values = []) => (values.includes(value) ? values : values.concat(value)));
}

function getRegionNames({ code, name }) {
  return [code, name, ...(REGION_ALIASES[code] ?? [])];
}

function getRegionKeys(region) {
  return getRegionNames(region).map(getQualifierKey);
}

function getRegionWithCountryKeys(region) {
  return getRegionNames(region).flatMap((regionName) =>
    COUNTRY_NAMES[region.country].map((countryName) =>
      getQualifierKey(`${regionName} ${countryName}`),
    ),
  );
}

function indexNames(nameIndex, names, entry) {
  for (const name of new Set([...names, removeOptionalPrefix(names[0])])) {
    addToIndex(nameIndex, getSearchKey(name), entry);
  }
}

function indexNamedArea(nameIndex, names, town) {
  const label = `${names[0]}, ${town.regionCode}`;
  const entry = { ...town, label, kind: 'region', population: NAMED_AREA_RANKING_POPULATION };
  indexNames(nameIndex, names, entry);
}

function indexTowns(nameIndex) {
  for (const { regionCode, name, lat, lon, population } of readTownTable()) {
    const label = `${name}, ${regionCode}`;
    const entry = { label, lat, lon, kind: 'town', regionCode, population };
    indexNames(nameIndex, [name, ...(TOWN_ALIASES[label] ?? [])], entry);
    if (label in NAMED_AREAS) indexNamedArea(nameIndex, NAMED_AREAS[label], entry);
  }
}

function createAreaEntry(area) {
  return { ...area, kind: 'region', population: REGION_RANKING_POPULATION };
}

function indexRegions(nameIndex, regionWithCountryIndex, regions) {
  for (const region of regions.filter(({ code }) => !SINGLE_TOWN_REGION_CODES.includes(code))) {
    const { code, name, country, lat, lon } = region;
    const hasLargerHomonym = nameIndex
      .get(getSearchKey(name))
      ?.some((town) => town.population > REGION_RANKING_POPULATION);
    const regionType = country === 'CA' ? 'Province' : 'State';
    const label = hasLargerHomonym ? `${name} ${regionType}` : name;
    const entry = createAreaEntry({ label, lat, lon, areaCode: `${country}-${code}` });
    for (const key of [getSearchKey(label), ...getRegionKeys(region)]) {
      addToIndex(nameIndex, key, entry);
    }
    // In nameIndex, "WA, US" would match the start of Wausau.
    for (const key of getRegionWithCountryKeys(region)) {
      addToIndex(regionWithCountryIndex, key, entry);
    }
  }
}

// On its own, CA is California.
function getStandaloneCountryNames(country) {
  return COUNTRY_NAMES[country].filter((name) => name !== 'CA');
}

function indexCountries(nameIndex) {
  for (const entry of COUNTRIES.map(createAreaEntry)) {
    for (const name of getStandaloneCountryNames(entry.areaCode)) {
      addToIndex(nameIndex, getSearchKey(name), entry);
    }
  }
}

/** Maps the key of a qualifier, the region or country after a town's name, to region codes. */
function createQualifierIndex(regions) {
  const qualifierIndex = new SearchableMap();
  for (const region of regions) {
    const countryKeys = getStandaloneCountryNames(region.country).map(getQualifierKey);
    for (const key of [
      ...getRegionKeys(region),
      ...getRegionWithCountryKeys(region),
      ...countryKeys,
    ]) {
      addToIndex(qualifierIndex, key, region.code);
    }
  }
  return qualifierIndex;
}

function createPostalIndex(regions) {
  const regionNameByCode = new Map(regions.map(({ code, name }) => [code, name]));
  return new Map(
    readPostalCodeTable().map(({ code, regionCode, townName, lat, lon }) => {
      // A rural Canadian area is too large to stand for an address, so it is a region.
      const [areaName, kind] = townName
        ? [`${townName}, ${regionCode}`, 'postalCode']
        : [`Rural ${regionNameByCode.get(regionCode)}`, 'region'];
      return [code, { label: `${areaName} ${code}`, lat, lon, kind, regionCode }];
    }),
  );
}

/** Reads the tables that data/buildGazetteer.js writes and builds the search indexes. */
export function loadGazetteer() {
  const regions = readRegionTable();
  const nameIndex = new SearchableMap();
  const regionWithCountryIndex = new SearchableMap();
  indexTowns(nameIndex);
  indexRegions(nameIndex, regionWithCountryIndex, regions);
  indexCountries(nameIndex);
  const majorNameIndex = SearchableMap.from(
    [...nameIndex].filter(([, entries]) =>
      entries.some((entry) => entry.population >= MAJOR_TOWN_POPULATION),
    ),
  );
  return {
    nameIndex,
    majorNameIndex,
    regionWithCountryIndex,
    qualifierIndex: createQualifierIndex(regions),
    postalIndex: createPostalIndex(regions),
  };
}
