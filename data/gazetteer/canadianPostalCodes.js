// The source has one record per forward sortation area: the first three characters of a code.
import zipcodes from 'zipcodes';

import { getDistanceKm, hasCoordinates } from '../../common/rules/geometry.js';
import { joinTokens, getSearchKey, tokenizeText } from './searchKey.js';
import { findNearestRecord, groupRecords } from '../collections.js';

const PREFIX_PATTERN_BY_REGION_CODE = {
  NL: /^A/,
  NS: /^B/,
  PE: /^C/,
  NB: /^E/,
  QC: /^[GHJ]/,
  ON: /^[KLMNP]/,
  MB: /^R/,
  SK: /^S/,
  AB: /^T/,
  BC: /^V/,
  NU: /^X0[ABC]/,
  NT: /^X/,
  YT: /^Y/,
};
// Here urban codes also cover villages, which the source often locates in a distant city.
const UNRELIABLE_REGION_CODES = ['NB', 'NL', 'NS'];
// The source locates these in a suburb, too near the city for the radius check to detect.
const MISLOCATED_DOWNTOWN_CODES = ['K1N', 'M5C'];
const BASE_TOWN_RADIUS_KM = 10;
const TOWN_RADIUS_KM_PER_SQRT_POPULATION = 0.02;
const MAX_SIBLING_DISTANCE_KM = 40;
const MAX_RURAL_TOWN_DISTANCE_KM = 300;
const DECISIVE_DISTANCE_RATIO = 3;

// The source has U+FFFD in place of every accented letter.
const removeNonAscii = (text) => text.replace(/[^ -~]/g, '');
const isRural = ({ code }) => code[1] === '0';
const getSiblingPrefix = ({ code }) => code.slice(0, 2);

function readRecords() {
  const patternEntries = Object.entries(PREFIX_PATTERN_BY_REGION_CODE);
  return Object.values(zipcodes.codes)
    .filter(({ country }) => country === 'Canada')
    .map(({ zip, city, latitude, longitude }) => ({
      code: zip,
      description: removeNonAscii(city),
      regionCode: patternEntries.find(([, pattern]) => pattern.test(zip))[0],
      lat: latitude,
      lon: longitude,
    }));
}

function isWithinTown(point, town) {
  const radiusKm =
    BASE_TOWN_RADIUS_KM + TOWN_RADIUS_KM_PER_SQRT_POPULATION * Math.sqrt(town.population);
  return getDistanceKm(point, town) <= radiusKm;
}

/** Returns the towns whose names occur in `text`, longest name first. */
function findNamedTowns(text, towns) {
  const tokens = tokenizeText(text);
  const ngramKeys = new Set(
    tokens.flatMap((startToken, startIndex) =>
      tokens.map((endToken, endIndex) => joinTokens(tokens.slice(startIndex, endIndex + 1))),
    ),
  );
  return towns
    .filter((town) => town.keys.some((key) => ngramKeys.has(key)))
    .sort((first, second) => second.name.length - first.name.length);
}

// Codes that share a prefix are adjacent, which tells a wrong point from a homonymous town.
function isConfirmedBySiblings(record, namedTowns, siblings) {
  if (UNRELIABLE_REGION_CODES.includes(record.regionCode)) return false;
  const getSiblingDistanceKm = (point) => findNearestRecord(point, siblings).distanceKm;
  const distanceKm = getSiblingDistanceKm(record);
  return (
    distanceKm <= MAX_SIBLING_DISTANCE_KM &&
    namedTowns.every((town) => getSiblingDistanceKm(town) > distanceKm * DECISIVE_DISTANCE_RATIO)
  );
}

// A description reads "Ottawa (Lower Town / Sandy Hill)" or "Kamloops North".
function locateUrbanArea(record, towns, siblings) {
  const namedTowns = findNamedTowns(record.description.split('(')[0], towns);
  if (!hasCoordinates(record) || MISLOCATED_DOWNTOWN_CODES.includes(record.code)) {
    return { townName: namedTowns[0]?.name, point: namedTowns[0] };
  }
  const town = namedTowns.find((namedTown) => isWithinTown(record, namedTown));
  if (town) return { townName: town.name, point: record };
  if (!isConfirmedBySiblings(record, namedTowns, siblings)) return {};
  return { townName: findNearestRecord(record, towns).record.name, point: record };
}

// A rural area can span hundreds of kilometers, so it has no town.
function locateRuralArea(record, towns) {
  const isPlausible =
    hasCoordinates(record) &&
    findNearestRecord(record, towns).distanceKm <= MAX_RURAL_TOWN_DISTANCE_KM;
  return isPlausible ? { townName: '', point: record } : {};
}

/** Returns `{ record, townName, point }` per area; `point` is undefined if none is reliable. */
export function locateCanadianPostalCodes(towns) {
  const records = readRecords();
  const canadianTowns = towns
    .filter((town) => town.regionCode in PREFIX_PATTERN_BY_REGION_CODE)
    .map((town) => ({ ...town, keys: [town.name, removeNonAscii(town.name)].map(getSearchKey) }));
  const townsByRegionCode = groupRecords(canadianTowns, (town) => town.regionCode);
  const recordsByPrefix = groupRecords(records.filter(hasCoordinates), getSiblingPrefix);

  return records.map((record) => {
    const regionTowns = townsByRegionCode.get(record.regionCode);
    if (isRural(record)) return { record, ...locateRuralArea(record, regionTowns) };
    const siblings = recordsByPrefix
      .get(getSiblingPrefix(record))
      .filter((sibling) => sibling !== record);
    return { record, ...locateUrbanArea(record, regionTowns, siblings) };
  });
}
