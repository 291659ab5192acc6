import { useEffect } from 'react';
import { useServices } from '../../common/hooks/useServices.js';
import { showToast } from '../../common/stores/toastStore.js';

/** At launch, deletes the temporary files that an export or an interrupted pick left. */
export function useBackupCleanup() {
  const { fileTransfer } = useServices();

  useEffect(() => {
    fileTransfer
      .deleteCachedFiles()
      .catch(() => showToast("A temporary copy of a backup or photo couldn't be removed."));
  }, [fileTransfer]);
}
