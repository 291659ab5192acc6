import configPlugins from 'expo/config-plugins.js';

const { IOSConfig, withXcodeProject } = configPlugins;

/** Returns the build settings of the app target's Release configuration in the Xcode `project`. */
export function getReleaseBuildSettings(project) {
  const [, configuration] = IOSConfig.XcodeUtils.getBuildConfigurationForListIdAndName(project, {
    configurationListId: project.getFirstTarget().firstTarget.buildConfigurationList,
    buildConfiguration: 'Release',
  });
  return configuration.buildSettings;
}

/** Moves the iOS bundle's debug information to a source map, as Android does by default. */
export function withReleaseSourceMap(config) {
  return withXcodeProject(config, (modConfig) => {
    const buildSettings = getReleaseBuildSettings(modConfig.modResults);
    buildSettings.SOURCEMAP_FILE = '"$(DERIVED_FILE_DIR)/main.jsbundle.map"';
    return modConfig;
  });
}
