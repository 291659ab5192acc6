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

/** Returns the chosen place if it is a whole state, province or country, else null. */
export function useChosenArea() {
  const chosenPlace = useChosenPlace();
  return chosenPlace?.areaCode ? chosenPlace : null;
}

/**
 * Returns the point that distances are measured from, or null if there is none: the chosen place
 * (with `label`) unless it is an area, or else the device's last fix (with `isStale` if expired).
 */
export function useOrigin() {
  return useLocationStore(({ chosenPlace, position, stalePosition }) =>
    chosenPlace && !chosenPlace.areaCode ? chosenPlace : (position ?? stalePosition),
  );
}
