import Constants from 'expo-constants';

const DEVELOPMENT_API_PORT = 8787;

// In a development build the backend runs on the computer that serves the JavaScript bundle.
function getDevelopmentApiUrl() {
  const hostUri = Constants.expoConfig?.hostUri;
  return hostUri && `http://${new URL(`http://${hostUri}`).hostname}:${DEVELOPMENT_API_PORT}`;
}

export const API_URL = process.env.EXPO_PUBLIC_API_URL || getDevelopmentApiUrl();
export const REPORT_EMAIL = process.env.EXPO_PUBLIC_REPORT_EMAIL;
export const APP_VERSION = Constants.expoConfig?.version;
export const HAS_ANDROID_MAPS_KEY = Constants.expoConfig?.extra?.hasAndroidMapsKey === true;
