import { useExclusiveAction } from '../../common/hooks/useExclusiveAction.js';
import { useServices } from '../../common/hooks/useServices.js';
import { getDeviceDate } from '../../common/rules/calendar.js';
import { showToast } from '../../common/stores/toastStore.js';
import { MAX_BACKUP_MB, serializeBackup } from '../rules/backupFile.js';
import { describeOmissions } from '../rules/backupText.js';
import { listPhotoFileNames } from '../rules/membershipMerge.js';
import { readPhotos } from '../services/backupPhotos.js';
import { getRecords, getUnloadedStoreNames } from './backupRecords.js';

/** Resolves to `{ text, omissions }`. `text` is undefined if the records alone exceed the limit. */
async function createBackup(files, now) {
  const records = getRecords();
  const unloadedStoreNames = getUnloadedStoreNames();
  const photoFileNames = listPhotoFileNames(records.memberships);
  const photos = await readPhotos(files, photoFileNames);
  const completeText = serializeBackup({ records, photos, now });
  return {
    text: completeText ?? serializeBackup({ records, photos: [], now }),
    omissions: describeOmissions({
      unloadedStoreNames,
      missingPhotoCount: photoFileNames.length - photos.length,
      isOverLimit: completeText === undefined,
    }),
  };
}

export function useBackupExport() {
  const { confirmAction, files, fileTransfer } = useServices();

  async function shareBackup() {
    const now = new Date();
    const { text, omissions } = await createBackup(files, now);
    if (!text) {
      showToast(`Your records are over the ${MAX_BACKUP_MB} MB limit, so no backup was made.`);
      return;
    }
    const isConfirmed =
      !omissions ||
      (await confirmAction({
        title: 'Export an incomplete backup?',
        message: omissions,
        confirmLabel: 'Export',
      }));
    if (!isConfirmed) return;
    const fileName = `Rotunda backup ${getDeviceDate(now)}.json`;
    await fileTransfer.shareJsonFile({ fileName, text });
  }

  const [exportBackup, isExporting] = useExclusiveAction(() =>
    shareBackup().catch(() =>
      showToast("The backup couldn't be made. This phone may be out of space."),
    ),
  );
  return { exportBackup, isExporting };
}
