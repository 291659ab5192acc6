// Usage: npm run check:bundles. Builds both release bundles and checks their size and contents.
import assert from 'node:assert/strict';
import path from 'node:path';
import { describe, test } from 'node:test';
import { buildReleaseBundle } from './checks/releaseBundle.js';

const BYTES_PER_MB = 1_000_000;
const MAX_BUNDLE_MB = 7;
const REPORTED_PACKAGE_COUNT = 12;
const FONT_EXTENSIONS = ['.otf', '.ttf'];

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

for (const platform of ['ios', 'android']) {
  describe(`${platform} bundle`, () => {
    const { byteCount, sourceMap, assetPaths } = buildReleaseBundle(platform);

    test(`is at most ${MAX_BUNDLE_MB} MB of Hermes bytecode`, (context) => {
      context.diagnostic(`Bytecode: ${formatSize(byteCount)}`);
      for (const [packageName, sourceLength] of findLargestPackages(sourceMap)) {
        context.diagnostic(`${packageName}: ${formatSize(sourceLength)} of source`);
      }

      assert.ok(byteCount <= MAX_BUNDLE_MB * BYTES_PER_MB, `Bytecode is ${formatSize(byteCount)}`);
    });

    test('has exactly one icon font', () => {
      const fontPaths = assetPaths.filter((assetPath) =>
        FONT_EXTENSIONS.includes(path.extname(assetPath)),
      );

      assert.equal(fontPaths.length, 1);
    });

    test('has no module from dev/ or test/', () => {
      const forbiddenPaths = sourceMap.sources.filter((source) => /^\/(dev|test)\//.test(source));

      assert.ok(sourceMap.sources.includes('/App.js'), 'Expected root-relative source paths');
      assert.deepEqual(forbiddenPaths, []);
    });
  });
}
