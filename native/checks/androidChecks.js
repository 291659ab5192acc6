import configPlugins from 'expo/config-plugins.js';
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { REPOSITORY_ROOT } from './expoCli.js';

const { AndroidConfig, XML } = configPlugins;
const { getMainApplicationOrThrow, readAndroidManifestAsync } = AndroidConfig.Manifest;

const EXPECTED_PERMISSIONS = [
  'android.permission.ACCESS_COARSE_LOCATION',
  'android.permission.ACCESS_FINE_LOCATION',
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.CAMERA',
  'android.permission.INTERNET',
  'android.permission.RECEIVE_BOOT_COMPLETED',
  'android.permission.VIBRATE',
  'android.permission.WAKE_LOCK',
  'android.permission.WRITE_EXTERNAL_STORAGE',
];
// The widget library depends on androidx.work, whose manifest only Gradle downloads.
const WORK_MANAGER_PERMISSIONS = [
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.FOREGROUND_SERVICE',
  'android.permission.RECEIVE_BOOT_COMPLETED',
  'android.permission.WAKE_LOCK',
];

function runAutolinking(command) {
  const cliPath = path.join(REPOSITORY_ROOT, 'node_modules/expo/bin/autolinking');
  const commandArguments = [cliPath, command, '--platform', 'android', '--json'];
  return JSON.parse(execFileSync(process.execPath, commandArguments, { cwd: REPOSITORY_ROOT }));
}

/** Returns the release manifests of the autolinked libraries, which Gradle merges into the app's. */
function findLibraryManifestPaths() {
  const projects = [
    ...runAutolinking('resolve').modules.flatMap((expoModule) => expoModule.projects ?? []),
    ...Object.values(runAutolinking('react-native-config').dependencies).flatMap(
      ({ platforms }) => platforms.android ?? [],
    ),
  ];
  return projects
    .map(({ sourceDir }) => path.join(sourceDir, 'src/main'))
    .filter(existsSync)
    .flatMap((directory) => readdirSync(directory).map((name) => path.join(directory, name)))
    .filter((filePath) => /AndroidManifest\w*\.xml$/.test(filePath));
}

function mergePermissions(manifests) {
  const declarations = manifests.flatMap(({ manifest }) => manifest['uses-permission'] ?? []);
  const declaredNames = declarations.map(({ $ }) => $['android:name']);
  const permissions = new Set([...declaredNames, ...WORK_MANAGER_PERMISSIONS]);
  for (const { $: attributes } of declarations) {
    if (attributes['tools:node'] === 'remove') permissions.delete(attributes['android:name']);
  }
  return [...permissions].sort();
}

export async function registerAndroidChecks(androidRoot) {
  const mainDirectory = path.join(androidRoot, 'app/src/main');
  const manifest = await readAndroidManifestAsync(path.join(mainDirectory, 'AndroidManifest.xml'));
  const application = getMainApplicationOrThrow(manifest);

  test("requests exactly the expected permissions, the libraries' included", async () => {
    const libraryManifests = await Promise.all(
      findLibraryManifestPaths().map((manifestPath) => XML.readXMLAsync({ path: manifestPath })),
    );
    assert.deepEqual(mergePermissions([manifest, ...libraryManifests]), EXPECTED_PERMISSIONS);
  });

  test('limits the storage permission to Android 9 and older', () => {
    const declarations = manifest.manifest['uses-permission']
      .map(({ $ }) => $)
      .filter((attributes) => attributes['android:name'].endsWith('WRITE_EXTERNAL_STORAGE'));
    assert.deepEqual(
      declarations.map((attributes) => [
        attributes['android:maxSdkVersion'],
        attributes['tools:replace'],
      ]),
      [['28', 'android:maxSdkVersion']],
    );
  });

  test("passes a new activity's launcher shortcut to expo-quick-actions", () => {
    const activityPath = path.join(mainDirectory, 'java/org/example/rotunda/MainActivity.kt');
    const source = readFileSync(activityPath, 'utf8');
    assert.equal(source.match(/^import .*\.ExpoQuickActionsModule$/gm).length, 1);
    assert.equal(source.match(/handleShortcutIntent\(intent\)/g).length, 1);
  });

  test('registers the rotunda URL scheme', () => {
    assert.ok(AndroidConfig.Scheme.hasScheme('rotunda', manifest));
  });

  test('registers a widget that refreshes every 30 minutes', () => {
    const providerPath = path.join(mainDirectory, 'res/xml/widgetprovider_nearbymuseums.xml');
    assert.match(application.receiver[0].$['android:name'], /\.NearbyMuseums$/);
    assert.match(readFileSync(providerPath, 'utf8'), /updatePeriodMillis="1800000"/);
  });

  test('takes the Maps key from the environment', () => {
    const { getMainApplicationMetaDataValue } = AndroidConfig.Manifest;
    const mapsKey = getMainApplicationMetaDataValue(manifest, 'com.google.android.geo.API_KEY');
    assert.equal(mapsKey, 'example-maps-key');
  });

  test('allows plain HTTP only in debug builds', () => {
    const debugManifestPath = path.join(androidRoot, 'app/src/debug/AndroidManifest.xml');
    assert.equal(application.$['android:usesCleartextTraffic'], undefined);
    assert.match(readFileSync(debugManifestPath, 'utf8'), /usesCleartextTraffic="true"/);
  });

  test('excludes all data from cloud backup and device transfer', async () => {
    const rulesPath = path.join(mainDirectory, 'res/xml/data_extraction_rules.xml');
    const rules = (await XML.readXMLAsync({ path: rulesPath }))['data-extraction-rules'];

    assert.equal(application.$['android:allowBackup'], 'false');
    assert.equal(application.$['android:dataExtractionRules'], '@xml/data_extraction_rules');
    for (const sectionName of ['cloud-backup', 'device-transfer']) {
      const domains = rules[sectionName][0].exclude.map(({ $ }) => $.domain);
      assert.deepEqual(domains, ['root', 'file', 'database', 'sharedpref', 'external']);
    }
  });

  test("raises AsyncStorage's database limit", () => {
    const properties = readFileSync(path.join(androidRoot, 'gradle.properties'), 'utf8');
    assert.deepEqual(properties.match(/^AsyncStorage_.*/gm), ['AsyncStorage_db_size_in_MB=100']);
  });
}
