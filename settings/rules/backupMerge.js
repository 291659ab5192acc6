import {
  findDuplicateTrip,
  MAX_SAVED_TRIP_COUNT,
  mergeTrips,
} from '../../trips/rules/savedTrips.js';
import { mergeVisitLogs } from '../../visits/rules/visitLog.js';
import { getWantEntries } from '../../visits/rules/visitQueries.js';
import { listPhotoFileNames, mergeMemberships } from './membershipMerge.js';

// Given both lists whole, `mergeTrips` would evict a current trip for a newer imported one.
function addTripsUpToLimit(currentTrips, importedTrips) {
  return importedTrips.reduce(
    (trips, trip) => (trips.length < MAX_SAVED_TRIP_COUNT ? mergeTrips(trips, [trip]) : trips),
    currentTrips,
  );
}

/** Returns `records` with `backup` merged in. Merging the same backup again changes nothing. */
export function mergeBackup(records, backup) {
  return {
    units: backup.units,
    residence: records.residence ?? backup.residence,
    memberships: mergeMemberships(records.memberships, backup.memberships),
    ...mergeVisitLogs(records, backup),
    trips: addTripsUpToLimit(records.trips, backup.trips),
  };
}

function countChanges(currentItems, mergedItems) {
  const itemsById = new Map(currentItems.map((item) => [item.id, item]));
  const changedItems = mergedItems.filter((item) => itemsById.get(item.id) !== item);
  const updatedCount = changedItems.filter(({ id }) => itemsById.has(id)).length;
  return { addedCount: changedItems.length - updatedCount, updatedCount };
}

function countPhotos({ memberships }) {
  return listPhotoFileNames(memberships).length;
}

/**
 * Returns what `mergeBackup` would change. Each of `collections` is
 * `{ totalCount, addedCount, updatedCount }`; `units` and `residence` are set only if they change.
 */
export function summarizeImport(records, backup) {
  const mergedRecords = mergeBackup(records, backup);
  const summarizeCollection = (getItems) => ({
    totalCount: getItems(backup).length,
    ...countChanges(getItems(records), getItems(mergedRecords)),
  });
  const collections = {
    memberships: summarizeCollection(({ memberships }) => memberships),
    photos: {
      totalCount: countPhotos(backup),
      addedCount: countPhotos(mergedRecords) - countPhotos(records),
      updatedCount: 0,
    },
    wantEntries: summarizeCollection(getWantEntries),
    visits: summarizeCollection(({ visits }) => visits),
    trips: summarizeCollection(({ trips }) => trips),
  };
  const units = mergedRecords.units === records.units ? undefined : mergedRecords.units;
  const residence =
    mergedRecords.residence === records.residence ? undefined : mergedRecords.residence;
  const hasRecordChanges = Object.values(collections).some(
    ({ addedCount, updatedCount }) => addedCount + updatedCount > 0,
  );
  return {
    collections,
    units,
    residence,
    skippedTripCount: backup.trips.filter((trip) => !findDuplicateTrip(mergedRecords.trips, trip))
      .length,
    hasChanges: hasRecordChanges || Boolean(units ?? residence),
  };
}
