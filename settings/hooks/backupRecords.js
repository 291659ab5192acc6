import { saveStore, useStorageFaults } from '../../common/services/persistence.js';
import { useMembershipStore } from '../../memberships/stores/membershipStore.js';
import { useTripStore } from '../../trips/stores/tripStore.js';
import { useVisitStore } from '../../visits/stores/visitStore.js';
import { isLoadFault } from '../rules/storageFaults.js';
import { useSettingsStore } from '../stores/settingsStore.js';

const BACKUP_STORES = [
  { name: 'memberships', store: useMembershipStore, keys: ['memberships'] },
  { name: 'visits', store: useVisitStore, keys: ['listEntries', 'visits'] },
  { name: 'trips', store: useTripStore, keys: ['trips'] },
  { name: 'settings', store: useSettingsStore, keys: ['units', 'residence'] },
];

function pickEntries(object, keys) {
  return keys.map((key) => [key, object[key]]);
}

/** Returns the part of the stores' state that a backup holds. */
export function getRecords() {
  return Object.fromEntries(
    BACKUP_STORES.flatMap(({ store, keys }) => pickEntries(store.getState(), keys)),
  );
}

/** Puts `records` into their stores. Resolves to true once all are in storage. */
export async function saveRecords(records) {
  const results = await Promise.all(
    BACKUP_STORES.map(({ store, keys }) => {
      store.setState(Object.fromEntries(pickEntries(records, keys)));
      return saveStore(store);
    }),
  );
  return results.every(Boolean);
}

/** Returns the names of the stores whose stored records `getRecords` lacks. */
export function getUnloadedStoreNames() {
  const faults = useStorageFaults.getState();
  return BACKUP_STORES.map(({ name }) => name).filter((name) => isLoadFault(faults[name]));
}
