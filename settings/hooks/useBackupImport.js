import { useState } from 'react';
import { useExclusiveAction } from '../../common/hooks/useExclusiveAction.js';
import { useServices } from '../../common/hooks/useServices.js';
import { hideToast, showToast } from '../../common/stores/toastStore.js';
import { MAX_BACKUP_BYTES, parseBackup } from '../rules/backupFile.js';
import { mergeBackup, summarizeImport } from '../rules/backupMerge.js';
import { listPhotoFileNames, renamePhotos } from '../rules/membershipMerge.js';
import { describeStores } from '../rules/storageFaults.js';
import { deleteUnusedPhotos, writePhotos } from '../services/backupPhotos.js';
import { getRecords, getUnloadedStoreNames, saveRecords } from './backupRecords.js';

async function readPickedBackup(fileTransfer) {
  const pickedFile = await fileTransfer
    .pickJsonFile(MAX_BACKUP_BYTES)
    .catch(() => ({ status: 'readFailed' }));
  return pickedFile.status === 'picked' ? parseBackup(pickedFile.text) : pickedFile;
}

/** Writes photos first, so that no stored card names a missing file. Resolves to true if saved. */
async function applyBackup(files, backup) {
  const fileNames = await writePhotos(files, backup.photos);
  const memberships = renamePhotos(backup.memberships, fileNames);
  const records = mergeBackup(getRecords(), { ...backup, memberships });
  const isSaved = await saveRecords(records);

  const usedFileNames = listPhotoFileNames(records.memberships);
  const unusedFileNames = [...fileNames.values()].filter((name) => !usedFileNames.includes(name));
  await deleteUnusedPhotos(files, unusedFileNames);
  return isSaved;
}

/** `preview` is the picked file's `parseBackup` result, with a `summary` if it is valid. */
export function useBackupImport() {
  const { files, fileTransfer } = useServices();
  const [preview, setPreview] = useState(null);
  const closePreview = () => setPreview(null);

  const [pickBackup, isReading] = useExclusiveAction(async () => {
    const unloadedStores = describeStores(getUnloadedStoreNames());
    if (unloadedStores) {
      showToast(`Your ${unloadedStores} couldn't be read. Tap the notice above to fix that first.`);
      return;
    }
    hideToast();
    const result = await readPickedBackup(fileTransfer);
    if (result.status === 'canceled') return;
    const summary = result.backup && summarizeImport(getRecords(), result.backup);
    setPreview({ ...result, summary });
  });

  const [importBackup, isImporting] = useExclusiveAction(async () => {
    try {
      const isSaved = await applyBackup(files, preview.backup);
      showToast(isSaved ? 'Backup imported' : "The import isn't saved yet. Keep your backup file.");
    } catch {
      showToast('Nothing was imported. This phone may be out of space.');
    }
    closePreview();
  });

  return { preview, pickBackup, isReading, importBackup, isImporting, closePreview };
}
