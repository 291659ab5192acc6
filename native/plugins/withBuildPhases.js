import configPlugins from 'expo/config-plugins.js';

const { withXcodeProject } = configPlugins;

const BUILD_PHASES = [
  {
    name: 'Bundle intents',
    fileName: 'bundleIntents.sh',
    // A declared output makes Xcode sign the app again when only the bundle has changed.
    outputPaths: ['"$(TARGET_BUILD_DIR)/$(UNLOCALIZED_RESOURCES_FOLDER_PATH)/intentBundle.js"'],
  },
  {
    name: 'Remove local networking',
    fileName: 'removeLocalNetworking.sh',
    // This input makes Xcode process Info.plist before it runs the script.
    inputPaths: ['"$(TARGET_BUILD_DIR)/$(INFOPLIST_PATH)"'],
  },
];

/** Appends the scripts in native/buildPhases to the app target. */
export function withBuildPhases(config) {
  return withXcodeProject(config, (modConfig) => {
    const project = modConfig.modResults;
    const { uuid, firstTarget } = project.getFirstTarget();
    for (const { name, fileName, ...pathOptions } of BUILD_PHASES) {
      if (firstTarget.buildPhases.some(({ comment }) => comment === name)) continue;
      project.addBuildPhase([], 'PBXShellScriptBuildPhase', name, uuid, {
        shellPath: '/bin/sh',
        shellScript: `bash "$PROJECT_DIR/../native/buildPhases/${fileName}"`,
        ...pathOptions,
        alwaysOutOfDate: true,
      });
    }
    return modConfig;
  });
}
