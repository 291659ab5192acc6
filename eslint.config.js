import expoConfig from 'eslint-config-expo/flat.js';
import prettierConfig from 'eslint-config-prettier';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';

const FEATURES = '{museums,memberships,trips,visits,settings,map,widget,intents}';
const LAYERED_DIRECTORIES = '{museums,memberships,trips,visits,settings,map,widget,intents,common}';
const TEST_FILES = ['**/*.test.js', 'test/**'];
const NODE_FILES = ['{server,data,dev,native,test,assets}/**', '**/build*.js', '*.config.{js,cjs}'];

const createZone = (target, from, message) => ({ target, from, message });
const getLayerGlob = (layers) => `./${LAYERED_DIRECTORIES}/${layers}/**`;

// Import direction: screen → component → hook → store → rules.
const IMPORT_ZONES = [
  createZone('./**', './{dev,test}/**', 'Production code must not import dev/ or test/.'),
  createZone('./common/**', `./${FEATURES}/**`, 'common/ must not import a feature.'),
  createZone(
    `./${LAYERED_DIRECTORIES}/**`,
    `./${FEATURES}/*Screen.js`,
    'Only navigation/ imports screens.',
  ),
  createZone(
    `./${LAYERED_DIRECTORIES}/**`,
    './{platform,navigation,server}/**',
    'A feature must not import platform/, navigation/ or server/.',
  ),
  createZone(
    getLayerGlob('{hooks,stores,services,rules}'),
    getLayerGlob('components'),
    'Only screens and components import components.',
  ),
  createZone(
    getLayerGlob('{stores,services,rules}'),
    getLayerGlob('{hooks,stores}'),
    'Stores, services and rules must not import a hook or a store; combine stores in a hook.',
  ),
  createZone(getLayerGlob('rules'), getLayerGlob('services'), 'Rules must not import services.'),
];

export default defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', 'ios/', 'android/', 'test-results/']),
  expoConfig,
  prettierConfig,
  {
    languageOptions: { ecmaVersion: 'latest', parserOptions: { ecmaVersion: 'latest' } },
    rules: {
      complexity: ['error', 10],
      'max-depth': ['error', 4],
      'max-lines': ['error', 300],
      'max-lines-per-function': ['error', 120],
      'no-console': ['error', { allow: ['warn', 'error'] }],
      'no-empty': 'error',
      'no-nested-ternary': 'error',
      // Node runs the shared rules unbundled, so relative imports need their extension.
      'import/extensions': ['error', 'ignorePackages'],
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    ignores: ['dev/**', '*.config.{js,cjs}', ...TEST_FILES],
    rules: { 'import/no-restricted-paths': ['error', { zones: IMPORT_ZONES }] },
  },
  {
    files: [`${LAYERED_DIRECTORIES}/**`, 'navigation/**', 'platform/**', 'App.js'],
    ignores: ['common/theme.js', ...TEST_FILES],
    rules: {
      'no-restricted-globals': ['error', 'document', 'window', 'localStorage', 'navigator'],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\()/]',
          message: 'Colour literals belong in common/theme.js.',
        },
      ],
    },
  },
  {
    files: ['*/rules/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: '^@?(react|expo|zustand)', message: 'Rules are pure functions.' }] },
      ],
    },
  },
  { files: NODE_FILES, languageOptions: { globals: globals.node }, rules: { 'no-console': 'off' } },
  { files: TEST_FILES, languageOptions: { globals: { ...globals.jest, ...globals.node } } },
]);
