import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { createTemporaryDirectory, REPOSITORY_ROOT, runExpo } from './expoCli.js';

const HOST_DIRECTORIES = { darwin: 'osx-bin', linux: 'linux64-bin', win32: 'win64-bin' };
const HERMES_COMPILER_PATH = path.join(
  REPOSITORY_ROOT,
  `node_modules/hermes-compiler/hermesc/${HOST_DIRECTORIES[process.platform]}/hermesc`,
);
// The flags of React Native's Gradle plugin, and of its Xcode script when SOURCEMAP_FILE is set.
const HERMES_FLAGS = ['-emit-binary', '-O', '-output-source-map'];

/**
 * Runs the bundling and compilation steps of a release build for `platform`. Returns
 * `{ byteCount, sourceMap, assetPaths }`, where `byteCount` is the size of the Hermes bytecode.
 */
export function buildReleaseBundle(platform) {
  const outputDirectory = createTemporaryDirectory();
  const scriptPath = path.join(outputDirectory, 'main.js');
  const sourceMapPath = path.join(outputDirectory, 'main.js.map');
  const bytecodePath = path.join(outputDirectory, 'main.hbc');
  const assetDirectory = path.join(outputDirectory, 'assets');

  const bundleOptions = {
    '--platform': platform,
    '--dev': 'false',
    '--minify': 'false',
    '--bundle-output': scriptPath,
    '--sourcemap-output': sourceMapPath,
    '--assets-dest': assetDirectory,
  };
  runExpo(['export:embed', ...Object.entries(bundleOptions).flat()], {
    environment: { EXPO_PUBLIC_API_URL: 'https://api.example.org' },
  });
  execFileSync(HERMES_COMPILER_PATH, [...HERMES_FLAGS, '-w', '-out', bytecodePath, scriptPath]);

  return {
    byteCount: statSync(bytecodePath).size,
    sourceMap: JSON.parse(readFileSync(sourceMapPath, 'utf8')),
    assetPaths: readdirSync(assetDirectory, { recursive: true }),
  };
}
