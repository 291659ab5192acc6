import configPlugins from 'expo/config-plugins.js';

const { withAndroidManifest } = configPlugins;

const PERMISSION_ATTRIBUTES = {
  'android:name': 'android.permission.WRITE_EXTERNAL_STORAGE',
  'android:maxSdkVersion': '28',
  'tools:replace': 'android:maxSdkVersion',
};

/** Declares the storage permission only up to Android 9, where expo-image-picker's camera needs it. */
export function withLegacyCameraPermission(config) {
  return withAndroidManifest(config, (modConfig) => {
    const { manifest } = modConfig.modResults;
    const otherDeclarations = manifest['uses-permission'].filter(
      ({ $ }) => $['android:name'] !== PERMISSION_ATTRIBUTES['android:name'],
    );
    manifest['uses-permission'] = [...otherDeclarations, { $: PERMISSION_ATTRIBUTES }];
    return modConfig;
  });
}
