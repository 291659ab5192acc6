import { useEffect } from 'react';
import { useServices } from '../../common/hooks/useServices.js';
import { showToast } from '../../common/stores/toastStore.js';

/** At launch, deletes the temporary backup file that an earlier export left for the share sheet. */
export function useBackupCleanup() {
  const { fileTransfer } = useServices();

  useEffect(() => {
    fileTransfer
      .deleteCachedFiles()
      .catch(() => showToast("A temporary copy of your backup couldn't be removed."));
  }, [fileTransfer]);
}
