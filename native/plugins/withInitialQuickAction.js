import configPlugins from 'expo/config-plugins.js';

const { CodeGenerator, withAppDelegate, withMainActivity } = configPlugins;

// The library reads the shortcut from the launch options, which omit it under the scene life cycle.
const APP_DELEGATE_INSERTIONS = [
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

// The library reads the shortcut once per process, so a new activity in a running process emits it
// as an event. The call is a no-op in a new process. A restored activity has a stale intent.
const MAIN_ACTIVITY_INSERTIONS = [
  {
    tag: 'quick-action-import',
    anchor: /^import expo\.modules\.ReactActivityDelegateWrapper$/,
    newSrc: 'import expo.modules.quickactions.ExpoQuickActionsModule',
  },
  {
    tag: 'quick-action-event',
    anchor: /super\.onCreate\(/,
    newSrc:
      '    if (savedInstanceState == null) ExpoQuickActionsModule.handleShortcutIntent(intent)',
  },
];

function createInsertionMod(insertions) {
  return (modConfig) => {
    modConfig.modResults.contents = insertions.reduce(
      (src, insertion) =>
        CodeGenerator.mergeContents({ ...insertion, src, offset: 0, comment: '//' }).contents,
      modConfig.modResults.contents,
    );
    return modConfig;
  };
}

/** Passes expo-quick-actions the shortcut that launches the app, where it would miss it. */
export function withInitialQuickAction(config) {
  return withMainActivity(
    withAppDelegate(config, createInsertionMod(APP_DELEGATE_INSERTIONS)),
    createInsertionMod(MAIN_ACTIVITY_INSERTIONS),
  );
}
