// Usage: npm run check:native. Generates both native projects and checks them without compiling.
import assert from 'node:assert/strict';
import path from 'node:path';
import { describe, test } from 'node:test';
import { registerAndroidChecks } from './checks/androidChecks.js';
import { runExpo } from './checks/expoCli.js';
import { registerPropertyListChecks, registerXcodeChecks } from './checks/iosChecks.js';
import { prebuildProject } from './checks/prebuildProject.js';
import { registerSwiftChecks } from './checks/swiftChecks.js';

const projectRoot = prebuildProject();

describe('Xcode project', () => registerXcodeChecks(path.join(projectRoot, 'ios')));
describe('iOS property lists', () => registerPropertyListChecks(path.join(projectRoot, 'ios')));
describe('Swift sources', () => registerSwiftChecks(projectRoot));
describe('Android project', () => registerAndroidChecks(path.join(projectRoot, 'android')));

test('the bundling step of a release build fails without a backend URL', () => {
  const outputPath = path.join(projectRoot, 'main.jsbundle');
  const command = [
    'export:embed',
    '--platform',
    'ios',
    '--dev',
    'false',
    '--bundle-output',
    outputPath,
  ];
  assert.throws(
    () => runExpo(command, { cwd: projectRoot, environment: { EXPO_PUBLIC_API_URL: '' } }),
    /EXPO_PUBLIC_API_URL must be an https URL/,
  );
});
