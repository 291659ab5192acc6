import { useSettingsStore } from '../stores/settingsStore.js';

export function useUnits() {
  return useSettingsStore((state) => state.units);
}

export function useResidence() {
  return useSettingsStore((state) => state.residence);
}
