import { useEffect, useEffectEvent } from 'react';
import { useForegroundEffect } from '../../common/hooks/useForegroundEffect.js';
import { useServices } from '../../common/hooks/useServices.js';
import { navigationRef, openTab } from '../../common/services/navigation.js';
import { saveStore } from '../../common/services/persistence.js';
import { showRetryToast } from '../../common/stores/toastStore.js';
import { useMembershipStore } from '../../memberships/stores/membershipStore.js';
import { useDatasetStore } from '../../museums/stores/datasetStore.js';
import { useSettingsStore } from '../../settings/stores/settingsStore.js';
import { useVisitStore } from '../../visits/stores/visitStore.js';
import { applyMutations } from '../rules/mutations.js';
import { serializeSnapshot } from '../rules/snapshot.js';
import { readMutationFiles, writeIntentFiles } from '../services/intentFiles.js';

const EXPORTED_STORES = [useDatasetStore, useMembershipStore, useSettingsStore];

let lastOperation = Promise.resolve();

/** Runs file operations one at a time, so that an older snapshot never replaces a newer one. */
function enqueueOperation(operation) {
  lastOperation = lastOperation.then(operation).catch(() => {
    showRetryToast("Siri and Shortcuts couldn't be updated.", () => enqueueOperation(operation));
  });
}

function exportState(files) {
  const { memberships } = useMembershipStore.getState();
  const { residence, units } = useSettingsStore.getState();
  return writeIntentFiles(files, {
    snapshotJson: serializeSnapshot({ memberships, residence, units }),
    dataset: useDatasetStore.getState().dataset,
  });
}

/** While the visit store has a fault, which its own notice reports, every file is kept. */
async function importMutations(files) {
  const mutationFiles = await readMutationFiles(files);
  if (mutationFiles.length === 0 || !(await saveStore(useVisitStore))) return;

  const mutations = mutationFiles.map(({ mutation }) => mutation);
  useVisitStore.setState((state) => applyMutations(state, mutations));
  if (!(await saveStore(useVisitStore))) return;
  await Promise.all(mutationFiles.map(({ path }) => files.deleteFile(path)));
}

/** Gives voice actions the app's state and applies what they did. Only iOS has `intentBridge`. */
export function useIntentSync() {
  const { files, intentBridge } = useServices();

  function synchronizeIntents() {
    if (!intentBridge) return;
    if (navigationRef.isReady() && intentBridge.takeCardRequest()) openTab('Card');
    enqueueOperation(() => importMutations(files));
    enqueueOperation(() => exportState(files));
  }

  useForegroundEffect(synchronizeIntents);

  const handleChange = useEffectEvent(synchronizeIntents);
  useEffect(() => {
    if (!intentBridge) return undefined;
    const listener = () => handleChange();
    const subscription = intentBridge.addListener('onIntentPerformed', listener);
    const unsubscribers = [
      () => subscription.remove(),
      navigationRef.addListener('ready', listener),
      ...EXPORTED_STORES.map((store) => store.subscribe(listener)),
    ];
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
  }, [intentBridge]);
}
