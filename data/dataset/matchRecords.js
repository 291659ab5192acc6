import { getDistanceKm, hasCityPrecision } from '../../common/rules/geometry.js';
import { compareText } from '../../common/rules/sorting.js';
import { groupRecords } from '../collections.js';
import { InputError } from './errors.js';
import {
  generateId,
  getMatchKey,
  getRegionalNameKey,
  getRegionKey,
  normalizeName,
} from './matchKeys.js';

// Lists disagree on the city of one site, such as Bronx and New York.
const SAME_SITE_RADIUS_KM = 2;

function listNameEntries(record) {
  const names = [record.name, ...(record.otherNames ?? [])];
  const keys = new Set(names.map((name) => getRegionalNameKey(record, name)));
  return [...keys].map((key) => ({ key, record }));
}

function findRepeatedRecords(catalog, column, getKey) {
  return [...groupRecords(catalog, getKey).values()].flatMap(([first, ...duplicateRecords]) =>
    duplicateRecords.map(
      (record) =>
        `${record.location}, column ${column}, value "${record[column]}": ` +
        `${first.location} has the same ${column}. Keep one row per museum.`,
    ),
  );
}

function checkCatalog(catalog) {
  const errorMessages = [
    ...findRepeatedRecords(catalog, 'id', ({ id }) => id),
    ...findRepeatedRecords(catalog, 'name', getMatchKey),
  ];
  if (errorMessages.length > 0) throw new InputError(errorMessages);
}

// "Laguna Art Museum" in "Laguna" is the one in Laguna Beach, wherever its centroid was geocoded.
function hasTruncatedCity(record, candidate) {
  const containsCity = (text) =>
    ` ${normalizeName(text)} `.includes(` ${normalizeName(record.city)} `);
  return hasCityPrecision(record) && containsCity(record.name) && containsCity(candidate.city);
}

/** Returns a function from a roster record to the catalog records of its best kind of match. */
function createCatalogMatcher(catalog) {
  const recordsById = new Map(catalog.map((record) => [record.id, record]));
  const entriesByName = groupRecords(catalog.flatMap(listNameEntries), ({ key }) => key);
  return (record) => {
    if (recordsById.has(record.id)) return [recordsById.get(record.id)];
    const entries = entriesByName.get(getRegionalNameKey(record)) ?? [];
    const candidates = entries.map((entry) => entry.record);
    const matchKey = getMatchKey(record);
    const predicates = [
      (candidate) => getMatchKey(candidate) === matchKey,
      (candidate) => getMatchKey(candidate, record.name) === matchKey,
      (candidate) => getDistanceKm(candidate, record) <= SAME_SITE_RADIUS_KM,
      (candidate) => hasTruncatedCity(record, candidate),
    ];
    const predicate = predicates.find((isMatch) => candidates.some(isMatch));
    return predicate ? candidates.filter(predicate) : [];
  };
}

// The order decides which duplicate supplies details, so it must not depend on the row order.
function sortRosterRecords(records) {
  const getContent = (record) => JSON.stringify({ ...record, location: null, rosterIndex: null });
  return records.toSorted(
    (first, second) =>
      compareText(second.updatedAt, first.updatedAt) ||
      compareText(first.locationPrecision, second.locationPrecision) ||
      compareText(first.name, second.name) ||
      compareText(getContent(first), getContent(second)),
  );
}

/** Returns a function from a roster record to the ids of the museums that it may describe. */
function createIdResolver(catalog, rosterRecords) {
  const findCatalogMatches = createCatalogMatcher(catalog);
  const recordsByMatchKey = groupRecords(rosterRecords, getMatchKey);
  return (record) => {
    const catalogMatches = findCatalogMatches(record);
    if (catalogMatches.length > 0) return catalogMatches.map(({ id }) => id);
    if (record.id) return [record.id];
    const duplicateIds = recordsByMatchKey.get(getMatchKey(record)).flatMap((duplicate) => {
      const matches = findCatalogMatches(duplicate);
      return matches.length > 0 ? matches.map(({ id }) => id) : (duplicate.id ?? []);
    });
    return duplicateIds.length > 0 ? [...new Set(duplicateIds)] : [generateId(record)];
  };
}

function findIdConflicts({ id, catalogRecord, rosterRecords }) {
  const firstRecord = catalogRecord ?? rosterRecords[0];
  // A catalog id is authoritative across a rename; an id that only rosters use is not.
  const getKey = catalogRecord ? getRegionKey : getMatchKey;
  return rosterRecords
    .filter((record) => getKey(record) !== getKey(firstRecord))
    .map(
      ({ location }) =>
        `${location}, column id, value "${id}": ${firstRecord.location} uses this id for ` +
        `"${firstRecord.name}". Change the id or clear the cell.`,
    );
}

// Two buildings of one name and city would get one generated id, so neither merging nor
// separating them is safe.
function findSiteConflicts({ rosterRecords }) {
  const buildings = rosterRecords.filter((record) => record.locationPrecision === 'building');
  return buildings.flatMap((record, index) =>
    buildings
      .slice(0, index)
      .filter(
        (other) =>
          other.rosterIndex === record.rosterIndex &&
          getMatchKey(other) === getMatchKey(record) &&
          getDistanceKm(other, record) > SAME_SITE_RADIUS_KM,
      )
      .map(
        (other) =>
          `${record.location}, column name, value "${record.name}": ${other.location} has the ` +
          'same name and city at another site. Rename one row, or correct its lat and lon.',
      ),
  );
}

/**
 * Returns one `{ id, catalogRecord?, rosterRecords }` group per museum, and `warnings`.
 * `rosterRecords` are sorted newest first, and each has the `rosterIndex` of its file.
 */
export function matchRecords(catalog, rosters) {
  checkCatalog(catalog);
  const rosterRecords = sortRosterRecords(
    rosters.flatMap((records, rosterIndex) => records.map((item) => ({ ...item, rosterIndex }))),
  );
  const resolveIds = createIdResolver(catalog, rosterRecords);
  const groupsById = new Map(
    catalog.map((record) => [
      record.id,
      { id: record.id, catalogRecord: record, rosterRecords: [] },
    ]),
  );
  const warnings = [];
  for (const record of rosterRecords) {
    const [id, ...otherIds] = resolveIds(record);
    if (otherIds.length > 0) {
      warnings.push(
        `${record.location}: "${record.name}" matches ${[id, ...otherIds].join(' and ')}. ` +
          'Put one of them in the id column. Row skipped.',
      );
      continue;
    }
    if (!groupsById.has(id)) groupsById.set(id, { id, rosterRecords: [] });
    groupsById.get(id).rosterRecords.push(record);
  }
  const groups = [...groupsById.values()].sort((first, second) => compareText(first.id, second.id));
  const errorMessages = [...groups.flatMap(findIdConflicts), ...groups.flatMap(findSiteConflicts)];
  if (errorMessages.length > 0) throw new InputError(errorMessages);
  return { groups, warnings };
}
