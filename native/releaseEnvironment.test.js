import { assertReleaseEnvironment } from './releaseEnvironment.js';

function createEnvironment(overrides) {
  return { NODE_ENV: 'production', ...overrides };
}

test.each([undefined, '', 'api.example.org', 'http://api.example.org', 'https://'])(
  'refuses a release build with the backend URL %p',
  (apiUrl) => {
    const environment = createEnvironment({ EXPO_PUBLIC_API_URL: apiUrl });

    expect(() => assertReleaseEnvironment(environment)).toThrow('must be an https URL');
  },
);

test.each([
  ['a release build with an https backend', { EXPO_PUBLIC_API_URL: 'https://api.example.org' }],
  ['a development build', { NODE_ENV: 'development' }],
  [
    'the widget runtime',
    { EXPO_OVERRIDE_METRO_CONFIG: 'node_modules/expo-widgets/metro.config.js' },
  ],
])('accepts %s', (_title, overrides) => {
  expect(() => assertReleaseEnvironment(createEnvironment(overrides))).not.toThrow();
});
