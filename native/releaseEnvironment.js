/** Throws if `environment` bundles the app for release without an https backend. */
export function assertReleaseEnvironment(environment) {
  const { NODE_ENV, EXPO_OVERRIDE_METRO_CONFIG, EXPO_PUBLIC_API_URL: apiUrl = '' } = environment;
  // expo-widgets bundles its own runtime in production mode, in debug builds too.
  const isWidgetRuntime = EXPO_OVERRIDE_METRO_CONFIG?.includes('expo-widgets');
  if (NODE_ENV !== 'production' || isWidgetRuntime) return;

  if (!URL.canParse(apiUrl) || new URL(apiUrl).protocol !== 'https:') {
    throw new Error(
      `EXPO_PUBLIC_API_URL must be an https URL in a release build, received "${apiUrl}"`,
    );
  }
}
