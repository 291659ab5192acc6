import { useEffect } from 'react';
import { useServices } from '../../common/hooks/useServices.js';
import { showToast } from '../../common/stores/toastStore.js';
import { WALLET_PASS_DIRECTORY } from '../services/walletPass.js';

/**
 * Deletes the temporary pass file on mount and on unmount. Android's share sheet can resolve before
 * the receiving app reads the file, so deletion waits until the user is back in this app.
 */
export function usePassFileCleanup() {
  const { files } = useServices();

  useEffect(() => {
    function deletePassFiles() {
      files
        .deleteDirectory(WALLET_PASS_DIRECTORY)
        .catch(() => showToast("A temporary copy of your Wallet pass couldn't be removed."));
    }
    deletePassFiles();
    return deletePassFiles;
  }, [files]);
}
