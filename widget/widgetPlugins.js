import { REFRESH_INTERVAL_MS, WIDGET_NAME } from './rules/widgetConfig.js';

const TITLE = 'Nearby museums';
const DESCRIPTION = 'The three nearest museums, their hours and whether your card is honoured.';

const IOS_WIDGET = {
  name: WIDGET_NAME,
  displayName: TITLE,
  description: DESCRIPTION,
  ios: { supportedFamilies: ['systemMedium'], contentMarginsDisabled: true },
};

const ANDROID_WIDGET = {
  name: WIDGET_NAME,
  label: TITLE,
  description: DESCRIPTION,
  minWidth: '250dp',
  minHeight: '110dp',
  targetCellWidth: 4,
  targetCellHeight: 2,
  resizeMode: 'horizontal|vertical',
  updatePeriodMillis: REFRESH_INTERVAL_MS,
};

/** Returns the Expo config plugin entries of both widgets. */
export function createWidgetPlugins(applicationId) {
  const iosOptions = {
    groupIdentifier: `group.${applicationId}`,
    bundleIdentifier: `${applicationId}.widget`,
    widgets: [IOS_WIDGET],
  };
  return [
    ['expo-widgets', iosOptions],
    ['react-native-android-widget', { widgets: [ANDROID_WIDGET] }],
  ];
}
