// Prints the JavaScript runtime of the iOS widget extension. The sources and substitutions are those
// of expo-widgets' own Metro build, which is too slow for a test.
import { build } from 'esbuild';
import path from 'node:path';

const BUNDLE_DIRECTORY = path.resolve('node_modules/expo-widgets/bundle');
const STUB_FILE_NAMES = {
  expo: 'expo-stub.ts',
  'expo-modules-core': 'expo-modules-core-stub.ts',
  react: 'react-stub.ts',
  'react/jsx-runtime': 'jsx-runtime-stub.ts',
  'react-native': 'react-native-stub.ts',
};

// Each stub is wrapped as CommonJS, where a missing export is undefined, as it is in Metro.
function loadStub({ path: moduleName }) {
  const fileName = STUB_FILE_NAMES[moduleName];
  const exportsSource = fileName ? `require('./${fileName}')` : '{}';
  return { contents: `module.exports = ${exportsSource};`, resolveDir: BUNDLE_DIRECTORY };
}

const stubPlugin = {
  name: 'widget-stubs',
  setup({ onResolve, onLoad }) {
    onResolve({ filter: /^(expo|react)/ }, (request) => ({
      path: request.path,
      namespace: 'stub',
    }));
    onLoad({ filter: /./, namespace: 'stub' }, loadStub);
  },
};

await build({
  entryPoints: [path.join(BUNDLE_DIRECTORY, 'index.ts')],
  bundle: true,
  jsx: 'automatic',
  define: { __DEV__: 'false' },
  logLevel: 'error',
  plugins: [stubPlugin],
});
