import { useMembershipStore } from '../../memberships/stores/membershipStore.js';
import { useDatasetStore } from '../../museums/stores/datasetStore.js';
import { useSettingsStore } from '../../settings/stores/settingsStore.js';
import { createWidgetContext } from '../rules/widgetModel.js';
import { useLastLocationStore } from '../stores/lastLocationStore.js';

export const WIDGET_STORES = [
  useDatasetStore,
  useLastLocationStore,
  useMembershipStore,
  useSettingsStore,
];

/** Returns `createWidgetContext` for the current state of `WIDGET_STORES`. */
export function getWidgetContext() {
  const { residence, units } = useSettingsStore.getState();
  return createWidgetContext({
    museums: useDatasetStore.getState().dataset.museums,
    location: useLastLocationStore.getState().location,
    memberships: useMembershipStore.getState().memberships,
    residence,
    units,
  });
}
