import { useLocationStore } from '../../map/stores/locationStore.js';

// With precise location off, both platforms report an accuracy of 2 km or more.
const MAX_PRECISE_ACCURACY_M = 1500;

function selectLocationIssue({ status, position, stalePosition, chosenPlace }) {
  if (chosenPlace) return undefined;
  if (status === 'denied' || status === 'servicesOff') return status;
  if (status === 'timedOut') return (position ?? stalePosition) ? 'stalePosition' : 'noPosition';
  return position?.accuracyM > MAX_PRECISE_ACCURACY_M ? 'approximatePosition' : undefined;
}

/**
 * Returns why distances are missing or unreliable: `denied`, `servicesOff`, `noPosition`,
 * `stalePosition`, `approximatePosition`, or undefined.
 */
export function useLocationIssue() {
  return useLocationStore(selectLocationIssue);
}
