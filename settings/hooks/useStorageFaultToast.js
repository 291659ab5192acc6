import { useEffect } from 'react';
import { useStorageFaults } from '../../common/services/persistence.js';
import { showToast } from '../../common/stores/toastStore.js';
import { getFaultNotices } from '../rules/storageFaults.js';

function announceNewFault(faults, previousFaults) {
  const newFaults = Object.keys(faults)
    .filter((storeName) => faults[storeName] !== previousFaults[storeName])
    .map((storeName) => faults[storeName]);
  const notice = getFaultNotices(faults).find(({ fault }) => newFaults.includes(fault));
  if (notice) showToast(`${notice.title}.`);
}

/** Runs for the whole session: shows a toast for a fault found at launch and for each new one. */
export function useStorageFaultToast() {
  useEffect(() => {
    announceNewFault(useStorageFaults.getState(), {});
    return useStorageFaults.subscribe(announceNewFault);
  }, []);
}
