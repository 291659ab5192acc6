import { useClockStore } from '../stores/clockStore.js';

/** Returns the current time and re-renders the caller every minute. */
export function useNow() {
  return useClockStore((state) => state.now);
}

/** Returns an instant on the device's current date and re-renders the caller once a day. */
export function useToday() {
  return useClockStore((state) => state.today);
}
