// Usage: npm run check:bundles. Exports both release bundles and checks their size and contents.
import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { describe, test } from 'node:test';
import { createTemporaryDirectory, runExpo } from './checks/expoCli.js';

const BYTES_PER_MB = 1_000_000;
const MAX_BUNDLE_MB = 7;
const REPORTED_PACKAGE_COUNT = 12;
const FONT_EXTENSIONS = ['otf', 'ttf'];

const readJson = (filePath) => JSON.parse(readFileSync(filePath, 'utf8'));
const formatSize = (byteCount) => `${(byteCount / BYTES_PER_MB).toFixed(2)} MB`;

function getPackageName(sourcePath) {
  return sourcePath.match(/.*node_modules\/((?:@[^/]+\/)?[^/]+)/)?.[1] ?? 'app';
}

/** Returns `[packageName, sourceLength][]`, largest first. */
function findLargestPackages({ sources, sourcesContent }) {
  const lengthsByPackage = new Map();
  sources.forEach((sourcePath, index) => {
    const packageName = getPackageName(sourcePath);
    const sourceLength = sourcesContent[index]?.length ?? 0;
    lengthsByPackage.set(packageName, (lengthsByPackage.get(packageName) ?? 0) + sourceLength);
  });
  return [...lengthsByPackage]
    .sort(([, firstLength], [, secondLength]) => secondLength - firstLength)
    .slice(0, REPORTED_PACKAGE_COUNT);
}

const outputDirectory = createTemporaryDirectory();
runExpo(['export', '--source-maps', '--output-dir', outputDirectory], {
  environment: { EXPO_PUBLIC_API_URL: 'https://api.example.org' },
});
const { fileMetadata } = readJson(path.join(outputDirectory, 'metadata.json'));

for (const platform of ['ios', 'android']) {
  describe(`${platform} bundle`, () => {
    const { bundle, assets } = fileMetadata[platform];
    const bundlePath = path.join(outputDirectory, bundle);
    const sourceMap = readJson(`${bundlePath}.map`);

    test(`is at most ${MAX_BUNDLE_MB} MB of Hermes bytecode`, (context) => {
      const { size } = statSync(bundlePath);
      context.diagnostic(`Bytecode: ${formatSize(size)}`);
      for (const [packageName, sourceLength] of findLargestPackages(sourceMap)) {
        context.diagnostic(`${packageName}: ${formatSize(sourceLength)} of source`);
      }

      assert.equal(path.extname(bundlePath), '.hbc');
      assert.ok(size <= MAX_BUNDLE_MB * BYTES_PER_MB, `${bundle} is ${formatSize(size)}`);
    });

    test('has exactly one icon font', () => {
      assert.equal(assets.filter(({ ext }) => FONT_EXTENSIONS.includes(ext)).length, 1);
    });

    test('has no module from dev/ or test/', () => {
      const forbiddenPaths = sourceMap.sources.filter((source) => /^\/(dev|test)\//.test(source));

      assert.ok(sourceMap.sources.includes('/App.js'), 'Expected root-relative source paths');
      assert.deepEqual(forbiddenPaths, []);
    });
  });
}
