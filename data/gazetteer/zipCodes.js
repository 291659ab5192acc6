import zipcodes from 'zipcodes';

import { getDistanceKm } from '../../common/rules/geometry.js';
import { findNearestRecord, groupRecords } from '../collections.js';
import { getRegionCode } from './regions.js';
import { DEFAULT_POPULATION, getTownKey } from './towns.js';

const LARGE_CITY_POPULATION = 200_000;
const MAX_LARGE_CITY_DISTANCE_KM = 50;
const MAX_TOWN_DISTANCE_KM = 35;
const MAX_NEIGHBOR_DISTANCE_KM = 60;
const MAX_SPARSE_NEIGHBOR_DISTANCE_KM = 250;
const SPARSE_AREA_MAX_LONGITUDE = -100;
const TOWN_RADIUS_KM = 15;

const getPointKey = ({ lat, lon }) => `${lat},${lon}`;
const getZipPrefix = ({ code }) => code.slice(0, 3);

// Records with two-decimal coordinates are mostly retired codes, often named after a company.
function hasCoarseCoordinates({ lat, lon }) {
  return [lat, lon].every((degrees) => Number(degrees.toFixed(2)) === degrees);
}

// The source gives a code that it cannot locate the centroid of its county.
function isCountyCentroid(recordsAtPoint) {
  return (
    !hasCoarseCoordinates(recordsAtPoint[0]) && new Set(recordsAtPoint.map(getTownKey)).size > 1
  );
}

function isIsolated(record, regionRecords) {
  const isSparseArea = record.lon < SPARSE_AREA_MAX_LONGITUDE;
  const maxDistanceKm = isSparseArea ? MAX_SPARSE_NEIGHBOR_DISTANCE_KM : MAX_NEIGHBOR_DISTANCE_KM;
  return !regionRecords.some((other) => {
    const distanceKm = getDistanceKm(record, other);
    return distanceKm > 0 && distanceKm <= maxDistanceKm;
  });
}

/** Returns the civilian ZIP records. `isPlausible` is false where the point must not be used. */
export function readZipRecords() {
  const records = Object.values(zipcodes.codes)
    .map(({ zip, city, state, country, latitude, longitude }) => ({
      code: zip,
      name: city.replace(/\bMc ?(\w)/g, (match, letter) => `Mc${letter.toUpperCase()}`),
      regionCode: getRegionCode({ country, admin1: state }) ?? getRegionCode({ country: state }),
      lat: latitude,
      lon: longitude,
    }))
    .filter((record) => record.regionCode);
  const recordsByPoint = groupRecords(records, getPointKey);
  const recordsByRegionCode = groupRecords(records, (record) => record.regionCode);
  return records.map((record) => ({
    ...record,
    isPlausible:
      !isCountyCentroid(recordsByPoint.get(getPointKey(record))) &&
      !isIsolated(record, recordsByRegionCode.get(record.regionCode)),
  }));
}

/** Returns the towns that have a ZIP code but are absent from `knownTowns`. */
export function buildZipOnlyTowns(zipRecords, knownTowns) {
  const knownKeys = new Set(knownTowns.map(getTownKey));
  const records = zipRecords.filter(
    (record) =>
      record.isPlausible && !hasCoarseCoordinates(record) && !knownKeys.has(getTownKey(record)),
  );
  const recordsByPrefix = groupRecords(zipRecords, getZipPrefix);
  const getNeighborDistanceKm = (record) => {
    const prefixRecords = recordsByPrefix.get(getZipPrefix(record));
    const neighbors = prefixRecords.filter((other) => other.name !== record.name);
    return findNearestRecord(record, neighbors).distanceKm;
  };
  // A town's codes can disagree; the one far from all other codes is the county centroid.
  return [...groupRecords(records, getTownKey).values()].map((townRecords) => {
    const [record] = townRecords.toSorted(
      (first, second) => getNeighborDistanceKm(first) - getNeighborDistanceKm(second),
    );
    return { ...record, population: DEFAULT_POPULATION };
  });
}

function selectZipPoint(record, town, prefixRecords) {
  const sourcePoint = record.isPlausible ? record : undefined;
  if (!town) return sourcePoint;

  // The center of a large city is no substitute for one of its ZIP codes.
  const [maxDistanceKm, townPoint] =
    town.population >= LARGE_CITY_POPULATION
      ? [MAX_LARGE_CITY_DISTANCE_KM, undefined]
      : [MAX_TOWN_DISTANCE_KM, town];
  if (getDistanceKm(record, town) <= maxDistanceKm) return sourcePoint ?? townPoint;

  // A distant town with no code of the same prefix around it is a homonym.
  const townRecords = prefixRecords.filter((other) => getDistanceKm(other, town) <= TOWN_RADIUS_KM);
  if (townRecords.length === 0) return sourcePoint;
  return townRecords.some((other) => other.name === record.name) ? townPoint : undefined;
}

/** Returns `{ record, townName, point }` per ZIP code; `point` is undefined if none is reliable. */
export function locateZipCodes(zipRecords, towns) {
  const townByKey = new Map(towns.map((town) => [getTownKey(town), town]));
  const townsByRegionCode = groupRecords(towns, (town) => town.regionCode);
  const recordsByPrefix = groupRecords(zipRecords, getZipPrefix);
  return zipRecords.map((record) => {
    const town = townByKey.get(getTownKey(record));
    const point = selectZipPoint(record, town, recordsByPrefix.get(getZipPrefix(record)));
    const { name } =
      town ?? findNearestRecord(record, townsByRegionCode.get(record.regionCode)).record;
    return { record, townName: name, point };
  });
}
