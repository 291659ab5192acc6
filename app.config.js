import { colors } from './common/theme.js';
import { withAndroidStorage } from './native/plugins/withAndroidStorage.js';
import { withInitialQuickAction } from './native/plugins/withInitialQuickAction.js';
import { withIntentBundle } from './native/plugins/withIntentBundle.js';
import { withLegacyCameraPermission } from './native/plugins/withLegacyCameraPermission.js';
import { withoutLiveActivities } from './native/plugins/withoutLiveActivities.js';
import { withReleaseSourceMap } from './native/plugins/withReleaseSourceMap.js';
import { withWidgetExtension } from './native/plugins/withWidgetExtension.js';
import { privacyManifest } from './native/privacyManifest.js';
import { assertReleaseEnvironment } from './native/releaseEnvironment.js';
import { createWidgetPlugins } from './widget/widgetPlugins.js';

const DEFAULT_APPLICATION_ID = 'app.rotunda.mobile';

// Expo's template and the libraries add these, and the app uses none of them.
const BLOCKED_ANDROID_PERMISSIONS = [
  'android.permission.ACCESS_WIFI_STATE',
  'android.permission.FOREGROUND_SERVICE',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.WRITE_SETTINGS',
];

const LOCATION_OPTIONS = {
  locationWhenInUsePermission:
    'Rotunda uses your location to show museums near you, start trips and check you in.',
  locationAlwaysPermission: false,
  locationAlwaysAndWhenInUsePermission: false,
  motionUsagePermission: false,
};

const IMAGE_PICKER_OPTIONS = {
  cameraPermission:
    'Rotunda uses the camera to photograph your membership card. Photos stay on this phone.',
  photosPermission:
    'Rotunda uses the photo you choose to show your membership card. Photos stay on this phone.',
  microphonePermission: false,
};

const SPLASH_OPTIONS = {
  image: './assets/splash-icon.png',
  imageWidth: 120,
  backgroundColor: colors.background,
};

// The environment is read on each call, because Expo can import this file before it loads .env.
export default function createConfig() {
  assertReleaseEnvironment(process.env);
  const applicationId = process.env.ROTUNDA_APPLICATION_ID || DEFAULT_APPLICATION_ID;
  const androidMapsKey = process.env.ANDROID_MAPS_API_KEY;

  return {
    name: 'Rotunda',
    slug: 'rotunda',
    scheme: 'rotunda',
    version: '1.0.0',
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'dark',
    backgroundColor: colors.background,
    icon: './assets/icon.png',
    ios: {
      bundleIdentifier: applicationId,
      appleTeamId: process.env.APPLE_TEAM_ID,
      config: { usesNonExemptEncryption: false },
      infoPlist: { RCTAsyncStorageExcludeFromBackup: true },
      privacyManifests: privacyManifest,
    },
    android: {
      package: applicationId,
      allowBackup: false,
      blockedPermissions: BLOCKED_ANDROID_PERMISSIONS,
      adaptiveIcon: {
        foregroundImage: './assets/adaptive-icon.png',
        backgroundImage: './assets/adaptive-background.png',
        monochromeImage: './assets/monochrome-icon.png',
      },
    },
    experiments: { inlineModules: { watchedDirectories: ['native/intents', 'native/modules'] } },
    extra: { hasAndroidMapsKey: Boolean(androidMapsKey) },
    plugins: [
      // Expo runs the mods of the last plugin first, and these two must follow expo-widgets.
      withWidgetExtension,
      withoutLiveActivities,
      ...createWidgetPlugins(applicationId),
      withInitialQuickAction,
      withIntentBundle,
      withReleaseSourceMap,
      withAndroidStorage,
      withLegacyCameraPermission,
      ['expo-build-properties', { ios: { enableSceneSupport: true } }],
      ['expo-image-picker', IMAGE_PICKER_OPTIONS],
      ['expo-location', LOCATION_OPTIONS],
      ['expo-splash-screen', SPLASH_OPTIONS],
      ['react-native-maps', { androidGoogleMapsApiKey: androidMapsKey }],
    ],
  };
}
