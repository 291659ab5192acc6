import { navigationRef } from '../../common/services/navigation.js';
import { showToast } from '../../common/stores/toastStore.js';
import { updateSettings } from '../../settings/stores/settingsStore.js';
import { DATASET_SCHEMA_VERSION } from '../rules/datasetSchema.js';
import { compareDataVersions } from '../rules/datasetUpdate.js';
import { isUpToDateStatus } from '../rules/datasetUpdateText.js';
import { downloadDataset } from '../services/datasetDownload.js';
import { DATASET_FILE_PATH, readDatasetFile, writeDatasetFile } from '../services/datasetFile.js';
import { useDatasetStore } from '../stores/datasetStore.js';

/** Opens Settings, which starts an update and shows its progress. */
export function openDatasetUpdate() {
  navigationRef.navigate('Settings', { shouldUpdateDataset: true });
}

/** Replaces the bundled dataset with the downloaded one if that is newer. Never rejects. */
export async function loadDownloadedDataset(files) {
  try {
    const dataset = await readDatasetFile(files);
    if (!dataset) return;
    const isUsable =
      dataset.schemaVersion === DATASET_SCHEMA_VERSION &&
      compareDataVersions(dataset, useDatasetStore.getInitialState().dataset) > 0;
    if (isUsable) useDatasetStore.setState({ dataset });
    else await files.deleteFile(DATASET_FILE_PATH);
  } catch {
    showToast("Your last museum update couldn't be read, so the built-in list is shown.", {
      label: 'Update',
      onPress: openDatasetUpdate,
    });
  }
}

/** Resolves to a result of `downloadDataset`, or to `{ status: 'writeFailed' }`. */
export async function updateDataset(files) {
  const result = await downloadDataset(useDatasetStore.getState().dataset);
  if (result.status === 'newer') {
    try {
      await writeDatasetFile(files, result.dataset);
    } catch {
      return { status: 'writeFailed' };
    }
    useDatasetStore.setState({ dataset: result.dataset });
  }
  if (isUpToDateStatus(result.status)) updateSettings({ lastDataCheck: new Date().toISOString() });
  return result;
}
