import expoConfig from 'eslint-config-expo/flat.js';
import prettierConfig from 'eslint-config-prettier';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';

const FEATURE_NAMES = 'museums,memberships,trips,visits,settings,map,widget,intents';
const FEATURES = `{${FEATURE_NAMES}}`;
const LAYERED_DIRECTORIES = `{${FEATURE_NAMES},common}`;
// The code that both the phone and the browser preview run.
const APP_FILES = [`${LAYERED_DIRECTORIES}/**`, 'navigation/**', 'App.js'];
const PHONE_FILES = [...APP_FILES, 'platform/**', 'index.js'];
const TEST_FILES = ['**/*.test.js', 'test/**'];
const NODE_FILES = ['{server,data,dev,native,test,assets}/**', '**/build*.js', '*.config.{js,cjs}'];

const createZone = (target, from, message) => ({ target, from, message });
const getLayerGlob = (layers) => `./${LAYERED_DIRECTORIES}/${layers}/**`;

// Import direction: screen → component → hook → store → rules.
const IMPORT_ZONES = [
  createZone('./**', './{dev,test}/**', 'Production code must not import dev/ or test/.'),
  createZone('./common/**', `./${FEATURES}/**`, 'common/ must not import a feature.'),
  createZone(
    PHONE_FILES.filter((glob) => glob !== 'navigation/**'),
    `./${FEATURES}/*Screen.js`,
    'Only navigation/ imports screens.',
  ),
  createZone(
    `./${LAYERED_DIRECTORIES}/**`,
    './{navigation/**,App.js}',
    'A feature must not import navigation/ or App.js.',
  ),
  createZone(APP_FILES, './platform/**', 'Device services come from useServices().'),
  createZone(PHONE_FILES, './server/**', 'The app must not import server/.'),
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
  createZone(
    [getLayerGlob('rules'), './{server,data}/**'],
    [getLayerGlob('{components,hooks,stores,services}'), `./${FEATURES}/*.js`],
    "Rules, server/ and data/ import only a feature's rules.",
  ),
];

const PHONE_SYNTAX_RESTRICTIONS = [
  {
    selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\()/]',
    message: 'Color literals belong in common/theme.js.',
  },
  {
    selector: "BinaryExpression[left.property.name='OS'][right.value='web']",
    message: 'Browser code belongs in dev/.',
  },
];

const CLOCK_RESTRICTION = {
  selector:
    "NewExpression[callee.name='Date'][arguments.length=0], MemberExpression[object.name='Date'][property.name='now']",
  message: 'Rules take `now` as a parameter.',
};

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
    ignores: ['dev/**', ...TEST_FILES],
    rules: { 'import/no-restricted-paths': ['error', { zones: IMPORT_ZONES }] },
  },
  {
    files: PHONE_FILES,
    ignores: ['common/theme.js', ...TEST_FILES],
    rules: {
      'no-restricted-globals': ['error', 'document', 'window', 'localStorage', 'navigator'],
      'no-restricted-syntax': ['error', ...PHONE_SYNTAX_RESTRICTIONS],
    },
  },
  {
    files: ['*/rules/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-syntax': ['error', ...PHONE_SYNTAX_RESTRICTIONS, CLOCK_RESTRICTION],
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^@?(react|expo|zustand|tanstack|axios)',
              message: 'Rules are pure functions.',
            },
          ],
        },
      ],
    },
  },
  { files: NODE_FILES, languageOptions: { globals: globals.node }, rules: { 'no-console': 'off' } },
  { files: TEST_FILES, languageOptions: { globals: { ...globals.jest, ...globals.node } } },
]);
