import configPlugins from 'expo/config-plugins.js';
import { cpSync } from 'node:fs';
import path from 'node:path';

const { AndroidConfig, withAndroidManifest, withDangerousMod, withGradleProperties, withPlugins } =
  configPlugins;

const RULES_RESOURCE_NAME = 'data_extraction_rules';
// 5,000 visits with full notes take up to 9 MB, and a rewrite holds the old and the new copy.
// The limit is 6 MB by default, and reserves no storage.
const DATABASE_LIMIT_MB = 100;

function withDatabaseLimit(config) {
  return withGradleProperties(config, (modConfig) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      modConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(DATABASE_LIMIT_MB),
    );
    return modConfig;
  });
}

function withExtractionRulesFile(config) {
  return withDangerousMod(config, [
    'android',
    (modConfig) => {
      const fileName = `${RULES_RESOURCE_NAME}.xml`;
      cpSync(
        path.join(import.meta.dirname, fileName),
        path.join(modConfig.modRequest.platformProjectRoot, 'app/src/main/res/xml', fileName),
      );
      return modConfig;
    },
  ]);
}

// From Android 12, `allowBackup="false"` no longer prevents device-to-device transfer.
function withExtractionRulesAttribute(config) {
  return withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:dataExtractionRules'] = `@xml/${RULES_RESOURCE_NAME}`;
    return modConfig;
  });
}

/** Raises AsyncStorage's size limit and keeps the app's data on the device. */
export function withAndroidStorage(config) {
  return withPlugins(config, [
    withDatabaseLimit,
    withExtractionRulesFile,
    withExtractionRulesAttribute,
  ]);
}
