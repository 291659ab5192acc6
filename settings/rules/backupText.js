import { formatCount } from '../../common/rules/format.js';
import { MAX_SAVED_TRIP_COUNT } from '../../trips/rules/savedTrips.js';
import { MAX_BACKUP_MB } from './backupFile.js';
import { describeStores } from './storageFaults.js';

const CORRUPT_FILE_ADVICE = 'Export a new backup and import it without editing it.';
const IMPORT_FAILURE_REASONS = {
  notBackup: "It isn't a Rotunda backup. Look for a file whose name starts with “Rotunda backup”.",
  corrupt: `It is damaged or incomplete. ${CORRUPT_FILE_ADVICE}`,
  newerVersion: 'It was made by a newer version of Rotunda. Update the app and try again.',
  tooLarge: `It is over ${MAX_BACKUP_MB} MB, which is larger than any Rotunda backup.`,
  readFailed: "It couldn't be opened. If it's in a cloud drive, download it to this phone first.",
};

const RECORD_LABELS = {
  memberships: 'Card',
  photos: 'Photo',
  listEntries: 'List entry',
  visits: 'Visit',
  trips: 'Trip',
};

export function describeImportFailure({ status, issuePath: [collection, index] = [] }) {
  const reason = Number.isInteger(index)
    ? `${RECORD_LABELS[collection]} ${index + 1} in it is damaged. ${CORRUPT_FILE_ADVICE}`
    : IMPORT_FAILURE_REASONS[status];
  return `${reason} Nothing was changed.`;
}

/** Returns "3 new, 1 updated", or the empty string if nothing changes. */
export function describeChanges({ addedCount, updatedCount }) {
  return [
    addedCount > 0 && formatCount(addedCount, 'new', 'new'),
    updatedCount > 0 && formatCount(updatedCount, 'updated', 'updated'),
  ]
    .filter(Boolean)
    .join(', ');
}

export function describeSkippedTrips(skippedTripCount) {
  return `${formatCount(skippedTripCount, 'trip')} won't fit, because Rotunda keeps ${MAX_SAVED_TRIP_COUNT}. Delete some, then import again.`;
}

/** Returns what an export leaves out and why, or the empty string if it is complete. */
export function describeOmissions({ unloadedStoreNames, missingPhotoCount, isOverLimit }) {
  return [
    unloadedStoreNames.length > 0 &&
      `Your ${describeStores(unloadedStoreNames)} couldn't be read and will be left out.`,
    missingPhotoCount > 0 &&
      `${formatCount(missingPhotoCount, 'card photo')} couldn't be read and will be left out.`,
    isOverLimit && `Card photos will be left out to keep the file under ${MAX_BACKUP_MB} MB.`,
  ]
    .filter(Boolean)
    .join(' ');
}
