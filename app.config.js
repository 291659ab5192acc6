import { colors } from './common/theme.js';

const APPLICATION_ID = process.env.ROTUNDA_APPLICATION_ID ?? 'app.rotunda.mobile';
const ANDROID_MAPS_KEY = process.env.ANDROID_MAPS_API_KEY;

export default {
  name: 'Rotunda',
  slug: 'rotunda',
  scheme: 'rotunda',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: colors.background,
  icon: './assets/icon.png',
  ios: { bundleIdentifier: APPLICATION_ID },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      backgroundImage: './assets/adaptive-background.png',
      monochromeImage: './assets/monochrome-icon.png',
    },
  },
  extra: { hasAndroidMapsKey: Boolean(ANDROID_MAPS_KEY) },
  plugins: [
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 120, backgroundColor: colors.background },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: ANDROID_MAPS_KEY }],
  ],
};
