import configPlugins from 'expo/config-plugins.js';
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

const { IOSConfig, withDangerousMod, withPlugins, withXcodeProject } = configPlugins;

export const WIDGET_TARGET_NAME = 'ExpoWidgetsTarget';

const SOURCE_PATHS = [
  'native/control/ShowCardControl.swift',
  'native/intents/ShowCardIntent.swift',
];
const LIVE_ACTIVITY_ENTRY = 'WidgetLiveActivity()';
const CONTROL_ENTRY = 'if #available(iOS 18.0, *) { ShowCardControl() }';

function withControlSources(config) {
  return withXcodeProject(config, (modConfig) => {
    const project = modConfig.modResults;
    for (const sourcePath of SOURCE_PATHS) {
      IOSConfig.XcodeUtils.addBuildSourceFileToGroup({
        project,
        filepath: `../../${sourcePath}`,
        groupName: WIDGET_TARGET_NAME,
        targetUuid: project.findTargetKey(WIDGET_TARGET_NAME),
      });
    }
    return modConfig;
  });
}

// expo-widgets has no option for controls, so this one replaces its unused Live Activity.
function withControlBundleEntry(config) {
  return withDangerousMod(config, [
    'ios',
    (modConfig) => {
      const { platformProjectRoot } = modConfig.modRequest;
      const bundlePath = path.join(platformProjectRoot, WIDGET_TARGET_NAME, 'index.swift');
      const source = readFileSync(bundlePath, 'utf8');
      if (!source.includes(LIVE_ACTIVITY_ENTRY)) {
        throw new Error(`Expected "${LIVE_ACTIVITY_ENTRY}" in ${bundlePath}`);
      }
      writeFileSync(bundlePath, source.replace(LIVE_ACTIVITY_ENTRY, CONTROL_ENTRY));
      return modConfig;
    },
  ]);
}

/** Adds the Control Center control to the extension that expo-widgets generates. */
export function withCardControl(config) {
  return withPlugins(config, [withControlSources, withControlBundleEntry]);
}
