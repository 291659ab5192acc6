const ESM_ONLY_PACKAGES = 'supercluster|kdbush|flatbush|flatqueue|p-timeout';
// Prefixes of the packages that publish untranspiled React Native source.
const REACT_NATIVE_PACKAGES = '@?react-native|@?expo|@react-navigation|@gorhom|standard-navigation';
// These directories run under `node --test` or Playwright.
const NON_JEST_PATHS = ['/node_modules/', '<rootDir>/(server|data|dev)/'];
// Their code does not depend on the platform, so one run covers them.
const PLATFORM_INDEPENDENT_PATHS = ['/stores/', '/services/'];

// Rules are plain JavaScript, so they skip the React Native preset and its setup time.
const rulesProject = {
  displayName: 'rules',
  testMatch: ['**/rules/*.test.js'],
  transform: {
    '\\.js$': [
      'babel-jest',
      { configFile: false, plugins: ['@babel/plugin-transform-modules-commonjs'] },
    ],
  },
  transformIgnorePatterns: [`/node_modules/(?!${ESM_ONLY_PACKAGES})`],
};

function createPlatformProject(platform, ignoredPaths = []) {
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
    testPathIgnorePatterns: [...NON_JEST_PATHS, '/rules/', ...ignoredPaths],
    setupFilesAfterEnv: ['<rootDir>/test/support/setupJest.js'],
    transformIgnorePatterns: [
      `/node_modules/(?!(${REACT_NATIVE_PACKAGES}|${ESM_ONLY_PACKAGES}))`,
      '/node_modules/(react-native-reanimated/plugin|@react-native/babel-preset)/',
    ],
  };
}

// Expiry dates and "today" follow the device's time zone, so the tests fix it.
process.env.TZ = 'America/Chicago';

export default {
  maxWorkers: '100%',
  testTimeout: 60_000,
  projects: [
    createPlatformProject('ios'),
    createPlatformProject('android', PLATFORM_INDEPENDENT_PATHS),
    rulesProject,
  ],
};
