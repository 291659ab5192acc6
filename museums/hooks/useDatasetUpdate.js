import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useExclusiveAction } from '../../common/hooks/useExclusiveAction.js';
import { useServices } from '../../common/hooks/useServices.js';
import { OFFLINE_MESSAGE } from '../../common/rules/requestErrors.js';
import { useConnectionStore } from '../../common/stores/connectionStore.js';
import { hideToast, showRetryToast, showToast } from '../../common/stores/toastStore.js';
import { describeDatasetUpdate, isUpToDateStatus } from '../rules/datasetUpdateText.js';
import { updateDataset } from './datasetActions.js';

/** `outcome` is `{ isUpToDate, message }` once an update has ended. */
export function useDatasetUpdate() {
  const { files } = useServices();
  const [outcome, setOutcome] = useState(null);

  const [runUpdate, isUpdating] = useExclusiveAction(async (onRetry) => {
    setOutcome(null);
    if (!useConnectionStore.getState().isOnline) {
      showToast(OFFLINE_MESSAGE);
      return;
    }
    hideToast();
    const result = await updateDataset(files);
    const isUpToDate = isUpToDateStatus(result.status);
    const message = describeDatasetUpdate(result);
    setOutcome({ isUpToDate, message });
    if (isUpToDate) AccessibilityInfo.announceForAccessibility(message);
    else showRetryToast(message, onRetry);
  });

  function startUpdate() {
    runUpdate(startUpdate);
  }

  return { startUpdate, isUpdating, outcome };
}
