import { colors } from '../common/theme.js';
import { LAUNCHER_SHORTCUTS } from './rules/launcherShortcuts.js';
import { REFRESH_INTERVAL_MS, WIDGET_NAME } from './rules/widgetConfig.js';

export const PREVIEW_IMAGE_PATH = './widget/assets/preview.png';
// The Android widget is drawn natively and reads fonts only from the APK's assets.
export const ICON_FONT_PATH =
  './node_modules/@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/Ionicons.ttf';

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
  previewImage: PREVIEW_IMAGE_PATH,
  resizeMode: 'horizontal|vertical',
  updatePeriodMillis: REFRESH_INTERVAL_MS,
};

export function getShortcutIconPath(resourceName) {
  return `./widget/assets/${resourceName}.png`;
}

function createShortcutIcons() {
  return Object.fromEntries(
    LAUNCHER_SHORTCUTS.map(({ resourceName }) => [
      resourceName,
      { foregroundImage: getShortcutIconPath(resourceName), backgroundColor: colors.primary },
    ]),
  );
}

/** Returns the Expo config plugin entries of both widgets and the launcher shortcuts. */
export function createWidgetPlugins(applicationId) {
  const iosOptions = {
    groupIdentifier: `group.${applicationId}`,
    bundleIdentifier: `${applicationId}.widget`,
    widgets: [IOS_WIDGET],
  };
  return [
    ['expo-widgets', iosOptions],
    ['react-native-android-widget', { widgets: [ANDROID_WIDGET], fonts: [ICON_FONT_PATH] }],
    ['expo-quick-actions', { androidIcons: createShortcutIcons() }],
  ];
}
