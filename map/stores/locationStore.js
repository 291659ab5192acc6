import { create } from 'zustand';
import { MS_PER_MINUTE } from '../../common/rules/calendar.js';
import {
  canAskForAccessAgain,
  getCurrentPosition,
  getLocationAccess,
  getRecentPosition,
} from '../services/deviceLocation.js';

export const LOCATION_REFRESH_INTERVAL_MS = 2 * MS_PER_MINUTE;

const MAX_POSITION_AGE_MS = 10 * MS_PER_MINUTE;

/**
 * The app's one location source. `status` is `notAsked`, `locating`, `granted`, `denied`,
 * `servicesOff` or `timedOut`. While locating and after a timeout, the previous fix stays in
 * `position`, or in `stalePosition` if it is older than `MAX_POSITION_AGE_MS`. `chosenPlace` is a
 * `{ label, lat, lon, areaCode? }` that the user picked instead.
 */
export const useLocationStore = create(() => ({
  status: 'locating',
  canAskAgain: false,
  position: null,
  positionTimeMs: 0,
  stalePosition: null,
  chosenPlace: null,
}));

let lastRequestId = 0;

function getPositionAgeMs() {
  return Date.now() - useLocationStore.getState().positionTimeMs;
}

function expirePosition() {
  const { position } = useLocationStore.getState();
  if (!position || getPositionAgeMs() <= MAX_POSITION_AGE_MS) return;
  const stalePosition = { ...position, isStale: true };
  useLocationStore.setState({ status: 'locating', position: null, stalePosition });
}

function applyChanges(changes) {
  const positionFields = 'position' in changes && {
    positionTimeMs: Date.now(),
    stalePosition: null,
  };
  useLocationStore.setState({ ...changes, ...positionFields });
}

async function locateDevice(options, reportProgress) {
  try {
    const access = await getLocationAccess(options.shouldAsk);
    if (access !== 'granted') {
      return { status: access, position: null, canAskAgain: await canAskForAccessAgain() };
    }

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
  const applyChangesIfLatest = (changes) => {
    if (requestId === lastRequestId) applyChanges(changes);
  };

  expirePosition();
  const result = await locateDevice({ shouldAsk, isPrecise }, applyChangesIfLatest);
  applyChangesIfLatest(result);
  return result;
}

/** Refreshes a fix older than `LOCATION_REFRESH_INTERVAL_MS`, unless a request is pending. */
export async function refreshOutdatedLocation() {
  const isPending = useLocationStore.getState().status === 'locating';
  if (!isPending && getPositionAgeMs() >= LOCATION_REFRESH_INTERVAL_MS) await refreshLocation();
}

/** Centers Nearby on `place`; null returns to the device's position. */
export function choosePlace(place) {
  useLocationStore.setState({ chosenPlace: place });
}
