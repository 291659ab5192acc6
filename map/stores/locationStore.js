import { create } from 'zustand';
import {
  getCurrentPosition,
  getLocationAccess,
  getRecentPosition,
} from '../services/deviceLocation.js';

/**
 * The app's one location source. `status` is `notAsked`, `locating`, `granted`, `denied`,
 * `servicesOff` or `timedOut`. `position` keeps the previous fix while locating and after a
 * timeout. `chosenPlace` is a `{ label, lat, lon }` that the user picked instead.
 */
export const useLocationStore = create(() => ({
  status: 'locating',
  position: null,
  chosenPlace: null,
}));

let lastRequestId = 0;

async function locateDevice(options, reportProgress) {
  try {
    const access = await getLocationAccess(options.shouldAsk);
    if (access !== 'granted') return { status: access, position: null };

    reportProgress({ status: 'locating' });
    const recentPosition = await getRecentPosition();
    if (recentPosition) reportProgress({ position: recentPosition });
    return { status: 'granted', position: await getCurrentPosition(options) };
  } catch {
    // A timeout and a provider error both mean no fix, and offer the user the same next step.
    return { status: 'timedOut' };
  }
}

/**
 * Updates the store and resolves to `{ status, position }`, where `position` is a new fix and is
 * set only if `status` is `granted`. `shouldAsk` allows the system's permission prompt.
 */
export async function refreshLocation({ shouldAsk = false, isPrecise = false } = {}) {
  lastRequestId += 1;
  const requestId = lastRequestId;
  const applyIfLatest = (changes) => {
    if (requestId === lastRequestId) useLocationStore.setState(changes);
  };

  const result = await locateDevice({ shouldAsk, isPrecise }, applyIfLatest);
  applyIfLatest(result);
  return result;
}

/** Measures distances from `place`; null returns to the device's position. */
export function choosePlace(place) {
  useLocationStore.setState({ chosenPlace: place });
}
