import { find as findTimeZones } from 'geo-tz';

import { getDistanceKm } from '../../common/rules/geometry.js';
import { compareText } from '../../common/rules/sorting.js';
import { museumSchema } from '../../museums/rules/datasetSchema.js';
import { groupRecords } from '../collections.js';
import { findProbableDuplicates } from './findProbableDuplicates.js';
import { inferCategory } from './inferCategory.js';
import { markConflictingDuplicates } from './markConflictingDuplicates.js';
import { getRegionKey } from './matchKeys.js';
import { matchRecords } from './matchRecords.js';
import { getScope, getScopeKey, mergeListings } from './mergeListings.js';
import { getBenefit, getExclusions } from './programTerms.js';

const DETAIL_FIELDS = ['otherNames', 'address', 'category', 'phone', 'website', 'description'];
const MAX_MATCH_DISTANCE_KM = 50;

function isRecordOmitted(record) {
  return Boolean(record?.isPermanentlyClosed || record?.omittedReason);
}

/** Returns the records that describe the operating museum, in order of precedence for details. */
function listRecords({ catalogRecord, rosterRecords }) {
  return [catalogRecord, ...rosterRecords].filter((record) => record && !isRecordOmitted(record));
}

function isGroupOmitted({ catalogRecord, rosterRecords }) {
  if (isRecordOmitted(catalogRecord)) return true;
  return rosterRecords.some(
    (record) =>
      isRecordOmitted(record) &&
      record.updatedAt === rosterRecords[0].updatedAt &&
      (!catalogRecord || record.updatedAt > catalogRecord.updatedAt),
  );
}

function mergeDetails(records) {
  const findValue = (field) => records.find((record) => record[field]?.length > 0)?.[field];
  return Object.fromEntries(DETAIL_FIELDS.map((field) => [field, findValue(field)]));
}

function selectHours(records) {
  const { hours, appointmentOnly, hoursSourceUrl, hoursUpdatedAt } =
    records.find((record) => record.hours?.length > 0 || record.appointmentOnly?.length > 0) ??
    records[0];
  return { hours, appointmentOnly, hoursSourceUrl, hoursUpdatedAt };
}

// Dropping any file's closure could show a closed museum as open.
function mergeClosures(records) {
  const closures = records.flatMap((record) => record.closures ?? []);
  return [...groupRecords(closures, ({ date }) => date).values()]
    .map(([closure]) => closure)
    .sort((first, second) => compareText(first.date, second.date));
}

function createMuseum(group, listings) {
  const records = listRecords(group);
  const [primaryRecord] = records;
  // A catalog cell is blank where no source was reliable, so a roster must not fill it in.
  const details = mergeDetails(group.catalogRecord ? [group.catalogRecord] : records);
  const { lat, lon, locationPrecision } =
    group.catalogRecord ??
    records.find((record) => record.locationPrecision === 'building') ??
    primaryRecord;
  return museumSchema.parse({
    ...primaryRecord,
    ...details,
    ...selectHours(records),
    closures: mergeClosures(records),
    id: group.id,
    lat,
    lon,
    locationPrecision,
    timeZone: findTimeZones(lat, lon)[0],
    category: details.category ?? inferCategory(primaryRecord),
    programs: listings.map(({ program }) => program),
    benefits: listings.map(getBenefit),
    exclusions: listings.flatMap(getExclusions),
    requiresProofOfResidence:
      listings.some((listing) => listing.requiresProofOfResidence) || undefined,
    updatedAt: records
      .map(({ updatedAt }) => updatedAt)
      .sort()
      .at(-1),
  });
}

function findDistantMatches(group) {
  const [primaryRecord, ...otherRecords] = listRecords(group);
  return otherRecords
    .filter((record) => getDistanceKm(record, primaryRecord) > MAX_MATCH_DISTANCE_KM)
    .map(
      (record) =>
        `${record.location}: "${record.name}" is merged with ${primaryRecord.location}, ` +
        `${Math.round(getDistanceKm(record, primaryRecord))} km away. Check lat and lon.`,
    );
}

// Absence removes nothing: the roster may be partial, or may list the museum under another name.
function findUnlistedRecords(groups, rosters) {
  const summaries = rosters.map((records) => ({
    scope: getScope(records, getRegionKey),
    oldestDate: records.map(({ updatedAt }) => updatedAt).sort()[0],
  }));
  const isExpected = (record, { scope, oldestDate }) =>
    oldestDate >= record.updatedAt &&
    record.listings.some(({ program }) => scope.has(getScopeKey(program, getRegionKey(record))));
  const isUnlisted = ({ catalogRecord, rosterRecords }) =>
    summaries.some(
      (summary, index) =>
        isExpected(catalogRecord, summary) &&
        rosterRecords.every(({ rosterIndex }) => rosterIndex !== index),
    );
  return groups
    .filter((group) => group.catalogRecord && isUnlisted(group))
    .map(({ catalogRecord }) => catalogRecord);
}

/**
 * Merges `catalog` records with `rosters` (one record array per file). Returns `museums` in id
 * order, and for the report: `warnings`, `duplicatePairs`, `omittedRecords`, and `unlistedRecords`,
 * the catalog records that a current roster should list.
 */
export function mergeRecords({ catalog, rosters }) {
  const { groups, warnings: matchWarnings } = matchRecords(catalog, rosters);
  const includedGroups = groups.filter((group) => !isGroupOmitted(group));
  const rosterScopes = rosters.map((records) => getScope(records, ({ country }) => country));
  const mergedMuseums = includedGroups
    .map((group) => createMuseum(group, mergeListings(group, rosterScopes)))
    .filter(({ programs }) => programs.length > 0);
  const duplicatePairs = findProbableDuplicates(mergedMuseums);
  const { museums, warnings: conflictWarnings } = markConflictingDuplicates({
    museums: mergedMuseums,
    duplicatePairs,
    catalogIds: new Set(catalog.map(({ id }) => id)),
  });
  return {
    museums,
    warnings: [
      ...matchWarnings,
      ...includedGroups.flatMap(findDistantMatches),
      ...conflictWarnings,
    ],
    duplicatePairs,
    omittedRecords: catalog.filter(({ omittedReason }) => omittedReason),
    unlistedRecords: findUnlistedRecords(includedGroups, rosters),
  };
}
