import { find as findTimeZones } from 'geo-tz';

import { getDistanceKm } from '../../common/rules/geometry.js';
import { museumSchema } from '../../museums/rules/datasetSchema.js';
import { inferCategory } from './inferCategory.js';
import { getRegionKey } from './matchKeys.js';
import { matchRecords } from './matchRecords.js';
import { getScope, getScopeKey, mergeListings } from './mergeListings.js';
import { getBenefit, getExclusions } from './programTerms.js';

const DETAIL_FIELDS = [
  'otherNames',
  'address',
  'category',
  'phone',
  'website',
  'description',
  'closures',
];
const MAX_MATCH_DISTANCE_KM = 50;

/** Returns the records that describe the operating museum, in order of precedence for details. */
function listRecords({ catalogRecord, rosterRecords }) {
  return [catalogRecord, ...rosterRecords].filter(
    (record) => record && !record.isPermanentlyClosed,
  );
}

function isPermanentlyClosed({ catalogRecord, rosterRecords }) {
  if (catalogRecord?.isPermanentlyClosed) return true;
  const closedAt = rosterRecords.find((record) => record.isPermanentlyClosed)?.updatedAt;
  if (!closedAt || closedAt < rosterRecords[0].updatedAt) return false;
  return !catalogRecord || closedAt > catalogRecord.updatedAt;
}

function mergeDetails(records) {
  const details = DETAIL_FIELDS.map((field) => [
    field,
    records.find((record) => record[field]?.length > 0)?.[field],
  ]);
  const { hours, appointmentOnly, hoursSourceUrl, hoursUpdatedAt } =
    records.find((record) => record.hours?.length > 0 || record.appointmentOnly?.length > 0) ??
    records[0];
  return { ...Object.fromEntries(details), hours, appointmentOnly, hoursSourceUrl, hoursUpdatedAt };
}

function createMuseum(group, listings) {
  const records = listRecords(group);
  const [primaryRecord] = records;
  const details = mergeDetails(records);
  const { lat, lon, locationPrecision } =
    group.catalogRecord ??
    records.find((record) => record.locationPrecision === 'building') ??
    primaryRecord;
  return museumSchema.parse({
    ...primaryRecord,
    ...details,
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
 * order, `warnings`, and `unlistedRecords`: catalog records that a current roster should list.
 */
export function mergeRecords({ catalog, rosters }) {
  const { groups, warnings } = matchRecords(catalog, rosters);
  const operatingGroups = groups.filter((group) => !isPermanentlyClosed(group));
  const rosterScopes = rosters.map((records) => getScope(records, ({ country }) => country));
  return {
    museums: operatingGroups
      .map((group) => createMuseum(group, mergeListings(group, rosterScopes)))
      .filter(({ programs }) => programs.length > 0),
    warnings: [...warnings, ...operatingGroups.flatMap(findDistantMatches)],
    unlistedRecords: findUnlistedRecords(operatingGroups, rosters),
  };
}
