import configPlugins from 'expo/config-plugins.js';
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { WIDGET_NAME } from '../../widget/rules/widgetConfig.js';

const { IOSConfig, withDangerousMod, withPlugins, withXcodeProject } = configPlugins;

export const WIDGET_TARGET_NAME = 'ExpoWidgetsTarget';

const SOURCE_PATHS = [
  'native/widget/CurrentTimelineProvider.swift',
  'native/widget/NearbyMuseumsView.swift',
  'native/widget/ShowCardControl.swift',
  'native/intents/ShowCardIntent.swift',
];
// expo-widgets has no option for a control, a timeline provider or an entry view.
const REPLACEMENTS = [
  {
    fileName: 'index.swift',
    searchText: 'WidgetLiveActivity()',
    replacementText: 'if #available(iOS 18.0, *) { ShowCardControl() }',
  },
  {
    fileName: `${WIDGET_NAME}.swift`,
    searchText: 'WidgetsTimelineProvider(name: name)',
    replacementText: 'CurrentTimelineProvider(name: name)',
  },
  {
    fileName: `${WIDGET_NAME}.swift`,
    searchText: 'WidgetsEntryView(entry: entry)',
    replacementText: 'NearbyMuseumsView(entry: entry)',
  },
];

function withExtensionSources(config) {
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

function applyReplacement(targetDirectory, { fileName, searchText, replacementText }) {
  const filePath = path.join(targetDirectory, fileName);
  const source = readFileSync(filePath, 'utf8');
  if (!source.includes(searchText)) throw new Error(`Expected "${searchText}" in ${filePath}`);
  writeFileSync(filePath, source.replace(searchText, replacementText));
}

function withSourceReplacements(config) {
  return withDangerousMod(config, [
    'ios',
    (modConfig) => {
      const { platformProjectRoot } = modConfig.modRequest;
      const targetDirectory = path.join(platformProjectRoot, WIDGET_TARGET_NAME);
      REPLACEMENTS.forEach((replacement) => applyReplacement(targetDirectory, replacement));
      return modConfig;
    },
  ]);
}

/** Adds the sources in native/widget to the extension that expo-widgets generates. */
export function withWidgetExtension(config) {
  return withPlugins(config, [withExtensionSources, withSourceReplacements]);
}
