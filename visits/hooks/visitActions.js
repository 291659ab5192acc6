// User actions on the visit log. They combine stores but hold no React state, so memoized rows can
// take them as stable callbacks.
import { randomUUID } from 'expo-crypto';
import * as Haptics from 'expo-haptics';
import { navigationRef } from '../../common/services/navigation.js';
import { saveStore } from '../../common/services/persistence.js';
import { showRetryToast, showToast } from '../../common/stores/toastStore.js';
import {
  addWantEntry,
  deleteVisit,
  getRemovedRecords,
  mergeVisitLogs,
  recordVisit,
  removeWantEntry,
  updateVisit,
} from '../rules/visitLog.js';
import {
  findListEntry,
  findVisitById,
  findVisitOnDate,
  getMuseumDate,
} from '../rules/visitQueries.js';
import { useVisitStore } from '../stores/visitStore.js';

/** Shows `message` only once the log is in storage; a failed write offers a retry instead. */
async function reportSaveOutcome(message, action) {
  if (await saveStore(useVisitStore)) {
    showToast(message, action);
    return;
  }
  showRetryToast("This change couldn't be saved on your phone.", () =>
    reportSaveOutcome(message, action),
  );
}

function removeRecordsWithUndo(transition, message) {
  const log = useVisitStore.getState();
  const nextLog = transition(log);
  if (nextLog === log) return;

  useVisitStore.setState(nextLog);
  // Undo is offered even if the write fails, which the storage fault notice then reports.
  showToast(message, {
    label: 'Undo',
    onPress: () =>
      useVisitStore.setState((currentLog) =>
        mergeVisitLogs(currentLog, getRemovedRecords(log, nextLog)),
      ),
  });
}

export function openVisitEditor({ museumId, id }, { hasMuseumLink } = {}) {
  navigationRef.navigate('VisitEditor', { museumId, visitId: id, hasMuseumLink });
}

function addBookmark(museum) {
  useVisitStore.setState((log) => addWantEntry(log, { museum, id: randomUUID(), now: new Date() }));
  return reportSaveOutcome('Added to Want to visit');
}

export function removeBookmark(museumId) {
  removeRecordsWithUndo((log) => removeWantEntry(log, museumId), 'Removed from Want to visit');
}

export function toggleBookmark(museum) {
  Haptics.selectionAsync();
  const isBookmarked = findListEntry(useVisitStore.getState(), museum.id, 'want') !== undefined;
  return isBookmarked ? removeBookmark(museum.id) : addBookmark(museum);
}

export function removeVisit(visitId) {
  removeRecordsWithUndo((log) => deleteVisit(log, visitId), 'Visit deleted');
}

/** Records today's visit to `museum`, confirms it with `message` and offers a rating. */
export function markVisited(museum, message = 'Marked as visited today') {
  const now = new Date();
  useVisitStore.setState((log) => recordVisit(log, { museum, id: randomUUID(), now }));
  const visit = findVisitOnDate(useVisitStore.getState(), museum.id, getMuseumDate(museum, now));
  Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
  return reportSaveOutcome(message, {
    label: visit.rating ? 'Edit' : 'Rate',
    onPress: () => openVisitEditor(visit),
  });
}

/** Saves `fields` (`localDate`, `rating`, `note`) to the visit `visitId`, or else to a new visit. */
export function saveVisit({ museum, visitId, fields }) {
  useVisitStore.setState((log) =>
    findVisitById(log, visitId)
      ? updateVisit(log, visitId, fields)
      : recordVisit(log, { museum, id: randomUUID(), now: new Date(), ...fields }),
  );
  Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
  return reportSaveOutcome('Visit saved');
}
