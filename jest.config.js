// Packages that publish only ES modules or untranspiled React Native source.
const UNTRANSPILED_PACKAGE_PREFIXES = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  '@gorhom',
  'standard-navigation',
  'supercluster',
  'kdbush',
  'flatbush',
  'flatqueue',
  'p-timeout',
];
// These directories run under `node --test` or Playwright.
const NON_JEST_PATHS = ['/node_modules/', '<rootDir>/(server|data|dev)/'];
// Their code does not depend on the platform, so one run covers them.
const PLATFORM_INDEPENDENT_PATHS = ['/rules/', '/stores/', '/services/'];

function createProject(platform, ignoredPaths) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    resolver: 'react-native-worklets/jest/resolver',
    // Metro resolves this entry point's `react-native` field; its CommonJS build has no worklets.
    moduleNameMapper: {
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        'react-native-gesture-handler/src/components/ReanimatedSwipeable',
    },
    testMatch: ['**/*.test.js'],
    testPathIgnorePatterns: ignoredPaths,
    setupFilesAfterEnv: ['<rootDir>/test/support/setupJest.js'],
    transformIgnorePatterns: [
      `/node_modules/(?!(${UNTRANSPILED_PACKAGE_PREFIXES.join('|')}))`,
      '/node_modules/(react-native-reanimated/plugin|@react-native/babel-preset)/',
    ],
  };
}

// Expiry dates and "today" follow the device's time zone, so the tests fix it.
process.env.TZ = 'America/Chicago';

export default {
  testTimeout: 60_000,
  projects: [
    createProject('ios', NON_JEST_PATHS),
    createProject('android', [...NON_JEST_PATHS, ...PLATFORM_INDEPENDENT_PATHS]),
  ],
};
