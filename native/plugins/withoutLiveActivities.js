import configPlugins from 'expo/config-plugins.js';

const { withEntitlementsPlist, withInfoPlist } = configPlugins;

function createKeyRemover(keys) {
  return (modConfig) => {
    keys.forEach((key) => delete modConfig.modResults[key]);
    return modConfig;
  };
}

/** Removes the push entitlement and Live Activity flags, which expo-widgets always adds. */
export function withoutLiveActivities(config) {
  return withInfoPlist(
    withEntitlementsPlist(config, createKeyRemover(['aps-environment'])),
    createKeyRemover(['NSSupportsLiveActivities', 'NSSupportsLiveActivitiesFrequentUpdates']),
  );
}
