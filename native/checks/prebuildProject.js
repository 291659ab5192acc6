import { cpSync, symlinkSync } from 'node:fs';
import path from 'node:path';
import { createTemporaryDirectory, REPOSITORY_ROOT, runExpo } from './expoCli.js';

const SKIPPED_PATHS = ['.git', 'android', 'ios', 'node_modules', 'screenshots', 'test-results'];
const ENVIRONMENT = {
  ROTUNDA_APPLICATION_ID: 'org.example.rotunda',
  APPLE_TEAM_ID: 'EXAMPLE123',
  ANDROID_MAPS_API_KEY: 'example-maps-key',
};

/** Generates ios/ and android/ in a temporary copy of the repository and returns its path. */
export function prebuildProject() {
  const projectRoot = createTemporaryDirectory();
  cpSync(REPOSITORY_ROOT, projectRoot, {
    recursive: true,
    filter: (sourcePath) => !SKIPPED_PATHS.includes(path.relative(REPOSITORY_ROOT, sourcePath)),
  });
  symlinkSync(path.join(REPOSITORY_ROOT, 'node_modules'), path.join(projectRoot, 'node_modules'));

  const options = { cwd: projectRoot, environment: ENVIRONMENT };
  runExpo(['prebuild', '--no-install'], options);
  // A second run over the same files reveals a plugin that is not idempotent.
  runExpo(['prebuild', '--no-install', '--no-clean'], options);
  return projectRoot;
}
