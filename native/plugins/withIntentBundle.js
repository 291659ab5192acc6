import configPlugins from 'expo/config-plugins.js';

const { withXcodeProject } = configPlugins;

const PHASE_NAME = 'Bundle intents';

/** Appends the build phase that embeds intentBundle.js to the app target. */
export function withIntentBundle(config) {
  return withXcodeProject(config, (modConfig) => {
    const project = modConfig.modResults;
    const { uuid, firstTarget } = project.getFirstTarget();
    if (firstTarget.buildPhases.some(({ comment }) => comment === PHASE_NAME)) return modConfig;

    project.addBuildPhase([], 'PBXShellScriptBuildPhase', PHASE_NAME, uuid, {
      shellPath: '/bin/sh',
      shellScript: 'bash "$PROJECT_DIR/../native/bundleIntents.sh"',
      // A declared output makes Xcode sign the app again when only the bundle has changed.
      outputPaths: ['"$(TARGET_BUILD_DIR)/$(UNLOCALIZED_RESOURCES_FOLDER_PATH)/intentBundle.js"'],
      alwaysOutOfDate: true,
    });
    return modConfig;
  });
}
