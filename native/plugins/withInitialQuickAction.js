import configPlugins from 'expo/config-plugins.js';

const { CodeGenerator, withAppDelegate } = configPlugins;

const INSERTIONS = [
  {
    tag: 'quick-action-import',
    anchor: /^import React$/,
    newSrc: 'internal import ExpoQuickActions',
  },
  {
    tag: 'quick-action-override',
    anchor: /\/\/ Linking API/,
    newSrc: `  override func application(
    _ application: UIApplication,
    performActionFor shortcutItem: UIApplicationShortcutItem,
    completionHandler: @escaping (Bool) -> Void
  ) {
    _ = ExpoQuickActionsAppDelegate().application(
      application, didFinishLaunchingWithOptions: [.shortcutItem: shortcutItem])
    super.application(
      application, performActionFor: shortcutItem, completionHandler: completionHandler)
  }`,
  },
];

/**
 * expo-quick-actions reads the shortcut of a cold start from the launch options, which omit it
 * under the scene life cycle. This passes it the shortcut before JavaScript starts.
 */
export function withInitialQuickAction(config) {
  return withAppDelegate(config, (modConfig) => {
    modConfig.modResults.contents = INSERTIONS.reduce(
      (src, insertion) =>
        CodeGenerator.mergeContents({ ...insertion, src, offset: 0, comment: '//' }).contents,
      modConfig.modResults.contents,
    );
    return modConfig;
  });
}
