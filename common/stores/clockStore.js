import { create } from 'zustand';
import { getDeviceDate, MS_PER_MINUTE } from '../rules/calendar.js';

/** `now` changes every minute; `today` is an instant that changes only with the device's date. */
export const useClockStore = create(() => ({ now: new Date(), today: new Date() }));

let timeoutId;

export function stopClock() {
  clearTimeout(timeoutId);
}

/** Updates the clock at once and then at the start of every minute. */
export function startClock() {
  stopClock();
  const now = new Date();
  useClockStore.setState(({ today }) => ({
    now,
    today: getDeviceDate(today) === getDeviceDate(now) ? today : now,
  }));
  timeoutId = setTimeout(startClock, MS_PER_MINUTE - (now.getTime() % MS_PER_MINUTE));
}
