import configPlugins from 'expo/config-plugins.js';
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import vm from 'node:vm';
import plist from 'plist';
import { getReleaseBuildSettings } from '../plugins/withReleaseSourceMap.js';
import { WIDGET_TARGET_NAME } from '../plugins/withWidgetExtension.js';

const { getPbxproj, unquote } = configPlugins.IOSConfig.XcodeUtils;

const APP_GROUP = 'group.org.example.rotunda';

const getComments = (references) => references.map(({ comment }) => comment);

export function registerXcodeChecks(iosRoot) {
  const project = getPbxproj(path.dirname(iosRoot));
  const appTarget = project.getFirstTarget().firstTarget;

  test('has the app and its widget extension as targets', () => {
    const { targets } = project.getFirstProject().firstProject;
    assert.deepEqual(getComments(targets), ['Rotunda', WIDGET_TARGET_NAME]);
  });

  test('compiles the intents and the inline modules into the app', () => {
    const directories = getComments(appTarget.fileSystemSynchronizedGroups);
    assert.deepEqual(directories, ['native/intents', 'native/modules']);
  });

  test('compiles the widget, the control and its intent into the extension', () => {
    const { files } = project.pbxSourcesBuildPhaseObj(project.findTargetKey(WIDGET_TARGET_NAME));
    assert.deepEqual(getComments(files), [
      'index.swift in Sources',
      'NearbyMuseums.swift in Sources',
      'CurrentTimelineProvider.swift in Sources',
      'NearbyMuseumsView.swift in Sources',
      'ShowCardControl.swift in Sources',
      'ShowCardIntent.swift in Sources',
    ]);
  });

  test("resolves each of the extension's file references", () => {
    for (const { value } of project.pbxGroupByName(WIDGET_TARGET_NAME).children) {
      const filePath = unquote(project.pbxFileReferenceSection()[value].path);
      assert.ok(existsSync(path.join(iosRoot, WIDGET_TARGET_NAME, filePath)), filePath);
    }
  });

  test('lists the control in the widget bundle from iOS 18', () => {
    const source = readFileSync(path.join(iosRoot, WIDGET_TARGET_NAME, 'index.swift'), 'utf8');
    assert.match(source, /if #available\(iOS 18\.0, \*\) \{ ShowCardControl\(\) \}/);
  });

  test("gives the widget the app's timeline provider and entry view", () => {
    const source = readFileSync(
      path.join(iosRoot, WIDGET_TARGET_NAME, 'NearbyMuseums.swift'),
      'utf8',
    );
    assert.match(source, /provider: CurrentTimelineProvider\(.*\s+NearbyMuseumsView\(/);
  });

  test("passes a cold start's launcher shortcut to expo-quick-actions", () => {
    const source = readFileSync(path.join(iosRoot, 'Rotunda/AppDelegate.swift'), 'utf8');
    assert.equal(source.match(/ExpoQuickActionsAppDelegate\(\)/g).length, 1);
  });

  test("writes a release bundle's debug information to a source map", () => {
    const { SOURCEMAP_FILE } = getReleaseBuildSettings(project);
    assert.equal(unquote(SOURCEMAP_FILE), '$(DERIVED_FILE_DIR)/main.jsbundle.map');
  });

  test('has exactly one build phase for the intent bundle', () => {
    const phaseNames = getComments(appTarget.buildPhases);
    assert.equal(phaseNames.filter((name) => name === 'Bundle intents').length, 1);
  });

  test('embeds a runnable intent bundle when its build phase runs', () => {
    const { value } = appTarget.buildPhases.find(({ comment }) => comment === 'Bundle intents');
    const { shellScript } = project.hash.project.objects.PBXShellScriptBuildPhase[value];
    const buildDirectory = path.join(iosRoot, 'Build Products');
    execFileSync('sh', ['-c', JSON.parse(shellScript)], {
      env: {
        PATH: process.env.PATH,
        PROJECT_DIR: iosRoot,
        TARGET_BUILD_DIR: buildDirectory,
        UNLOCALIZED_RESOURCES_FOLDER_PATH: 'Rotunda.app',
      },
    });

    const script = readFileSync(path.join(buildDirectory, 'Rotunda.app/intentBundle.js'), 'utf8');
    const responseJson = vm.runInNewContext(
      `${script} IntentBundle.runIntent('{}', 'null', 'null')`,
    );
    assert.match(JSON.parse(responseJson).reply, /^Open Rotunda/);
  });
}

export function registerPropertyListChecks(iosRoot) {
  const readPlist = (filePath) => plist.parse(readFileSync(path.join(iosRoot, filePath), 'utf8'));
  const infoPlist = readPlist('Rotunda/Info.plist');

  for (const targetName of ['Rotunda', WIDGET_TARGET_NAME]) {
    test(`gives ${targetName} only the app group entitlement`, () => {
      const entitlements = readPlist(`${targetName}/${targetName}.entitlements`);
      assert.deepEqual(entitlements, { 'com.apple.security.application-groups': [APP_GROUP] });
    });
  }

  test('registers the rotunda URL scheme', () => {
    const schemes = infoPlist.CFBundleURLTypes.flatMap((urlType) => urlType.CFBundleURLSchemes);
    assert.ok(schemes.includes('rotunda'));
  });

  test('describes its use of the camera, location and photos, and of nothing else', () => {
    // The development client adds this key and strips it from release builds.
    const { NSLocalNetworkUsageDescription, ...releasePlist } = infoPlist;
    const keys = Object.keys(releasePlist).filter((key) => key.endsWith('UsageDescription'));

    assert.deepEqual(keys.sort(), [
      'NSCameraUsageDescription',
      'NSLocationWhenInUseUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
    keys.forEach((key) => assert.match(infoPlist[key], /^Rotunda uses /));
    assert.match(NSLocalNetworkUsageDescription, /^Expo Dev Launcher /);
  });

  test('declares no background mode, Live Activity or file sharing', () => {
    const keys = ['UIBackgroundModes', 'NSSupportsLiveActivities', 'UIFileSharingEnabled'];
    keys.forEach((key) => assert.equal(infoPlist[key], undefined, key));
  });

  test('allows plain HTTP only on the local network', () => {
    assert.deepEqual(infoPlist.NSAppTransportSecurity, {
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: true,
    });
  });

  test('adopts the scene life cycle', () => {
    assert.match(JSON.stringify(infoPlist.UIApplicationSceneManifest), /EXExpoAppSceneDelegate/);
  });

  test('has the keys that the backup exclusions read', () => {
    assert.equal(infoPlist.RCTAsyncStorageExcludeFromBackup, true);
    assert.equal(infoPlist.ExpoWidgetsAppGroupIdentifier, APP_GROUP);
  });

  test('declares no tracking or collected data in its privacy manifest', () => {
    const manifest = readPlist('Rotunda/PrivacyInfo.xcprivacy');
    assert.equal(manifest.NSPrivacyTracking, false);
    assert.deepEqual(manifest.NSPrivacyCollectedDataTypes, []);
    assert.equal(manifest.NSPrivacyAccessedAPITypes.length, 4);
  });
}
