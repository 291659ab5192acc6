import { useExclusiveAction } from '../../common/hooks/useExclusiveAction.js';
import { useServices } from '../../common/hooks/useServices.js';
import {
  archiveUnreadableStores,
  retryStores,
  useStorageFaults,
} from '../../common/services/persistence.js';
import { showToast } from '../../common/stores/toastStore.js';

/** Returns the actions that can clear a notice of `getFaultNotices`. */
export function useStorageRecovery({ fault, subject, title }) {
  const { confirmAction } = useServices();

  function reportOutcome() {
    const hasFault = Object.values(useStorageFaults.getState()).includes(fault);
    showToast(hasFault ? `That didn't work. ${title}.` : `Rotunda is saving your ${subject} again`);
  }

  const [retryStorage, isRetrying] = useExclusiveAction(async () => {
    await retryStores();
    reportOutcome();
  });

  const [archiveStorage] = useExclusiveAction(async () => {
    const isConfirmed = await confirmAction({
      title: `Start your ${subject} over?`,
      message:
        "What couldn't be read is set aside on this phone, where Rotunda no longer shows it, and new changes are saved again. If you have a backup, you can then import it in Settings.",
      confirmLabel: 'Start over',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    // A read that failed only temporarily must not cost the user their records.
    await retryStores();
    await archiveUnreadableStores();
    reportOutcome();
  });

  return { retryStorage, isRetrying, archiveStorage };
}
