import { useExclusiveAction } from '../../common/hooks/useExclusiveAction.js';
import { useServices } from '../../common/hooks/useServices.js';
import { formatList } from '../../common/rules/formatList.js';
import { queryClient } from '../../common/services/apiClient.js';
import { navigationRef } from '../../common/services/navigation.js';
import { eraseStores } from '../../common/services/persistence.js';
import { hideToast, showToast } from '../../common/stores/toastStore.js';
import { PERSONAL_INTENT_DIRECTORY } from '../../intents/rules/intentPaths.js';
import { choosePlace } from '../../map/stores/locationStore.js';
import { CARD_PHOTO_DIRECTORY } from '../../memberships/services/cardPhotos.js';
import { WALLET_PASS_DIRECTORY } from '../../memberships/services/walletPass.js';

const CONFIRMATION = {
  title: 'Delete all your data?',
  message:
    "This removes your cards and their photos, lists, visits, trips, home town, recent searches and last location from Rotunda. It can't be undone. Passes already in your wallet and backups you exported stay where they are.",
  confirmLabel: 'Delete all',
  isDestructive: true,
};

async function eraseRecords() {
  if (!(await eraseStores())) throw new Error('eraseStores could not erase every store');
}

/** Runs every step even if one fails, and resolves to the labels of those that failed. */
async function deletePersonalData({ files, fileTransfer }) {
  // A pending Undo would restore a record.
  hideToast();
  choosePlace(null);
  const steps = [
    // Before the stores, whose change makes the app import pending voice check-ins.
    ['voice action data', () => files.deleteDirectory(PERSONAL_INTENT_DIRECTORY)],
    ['saved records', eraseRecords],
    ['card photos', () => files.deleteDirectory(CARD_PHOTO_DIRECTORY)],
    ['pass files', () => files.deleteDirectory(WALLET_PASS_DIRECTORY)],
    ['temporary files', () => fileTransfer.deleteCachedFiles()],
  ];
  const failedLabels = [];
  for (const [label, runStep] of steps) await runStep().catch(() => failedLabels.push(label));
  queryClient.clear();
  return failedLabels;
}

function createRetryPrompt(failedLabels) {
  return {
    title: "Some data wasn't deleted",
    message: `Your ${formatList(failedLabels)} may still be on this phone. Removing the app deletes everything it has stored.`,
    confirmLabel: 'Try again',
    cancelLabel: 'Not now',
  };
}

export function useDeleteAllData() {
  const services = useServices();

  async function deleteDataAfterConfirmation(prompt) {
    if (!(await services.confirmAction(prompt))) return;
    const failedLabels = await deletePersonalData(services);
    // Remounting the tabs drops the open trip, typed text and filters.
    navigationRef.resetRoot({ routes: [{ name: 'Tabs' }] });
    if (failedLabels.length > 0) await deleteDataAfterConfirmation(createRetryPrompt(failedLabels));
    else showToast('All your data was deleted');
  }

  const [deleteAllData, isDeleting] = useExclusiveAction(() =>
    deleteDataAfterConfirmation(CONFIRMATION),
  );
  return { deleteAllData, isDeleting };
}
