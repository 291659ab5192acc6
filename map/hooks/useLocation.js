import { useLocationStore } from '../stores/locationStore.js';

export function useLocationStatus() {
  return useLocationStore((state) => state.status);
}

export function useDevicePosition() {
  return useLocationStore((state) => state.position);
}

export function useChosenPlace() {
  return useLocationStore((state) => state.chosenPlace);
}

/** Returns the point that distances are measured from, or null if there is none. */
export function useOrigin() {
  return useLocationStore((state) => state.chosenPlace ?? state.position);
}
