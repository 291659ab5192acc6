import { getLocales } from 'expo-localization';
import { createPersistentStore } from '../../common/services/persistence.js';
import { settingsSchema } from '../rules/settingsSchema.js';

const MILE_REGION_CODES = ['US', 'GB', 'PR'];

function getLocaleUnits() {
  const [{ measurementSystem, regionCode }] = getLocales();
  if (measurementSystem) return measurementSystem === 'metric' ? 'km' : 'mi';
  return MILE_REGION_CODES.includes(regionCode) ? 'mi' : 'km';
}

export const useSettingsStore = createPersistentStore({
  name: 'settings',
  version: 1,
  schema: settingsSchema,
  initialState: { units: getLocaleUnits(), hasCompletedFirstRun: false },
  impersonalKeys: ['units', 'hasCompletedFirstRun', 'lastDataCheck'],
});

export function updateSettings(changes) {
  useSettingsStore.setState(changes);
}
