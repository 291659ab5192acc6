// Usage: npm run dev. Starts the backend, Metro for the phone and the browser preview.
import { concurrently } from 'concurrently';

const BACKEND_PORT = 8787;
const METRO_PORT = 8081;
const PREVIEW_PORT = 8082;
const BACKEND_URL = `http://localhost:${BACKEND_PORT}`;
// Nothing here needs Expo's servers, so the command also works without internet access.
const EXPO_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  BROWSER: 'none',
};

console.log(`
Rotunda
  Browser preview  http://localhost:${PREVIEW_PORT}
  Metro (phone)    http://localhost:${METRO_PORT}
  Backend          ${BACKEND_URL}
`);

const { result } = concurrently(
  [
    {
      name: 'backend',
      command: 'node dev/server.js',
      // A phone reaches the backend over the local network, as it reaches Metro.
      env: { HOST: process.env.HOST ?? '0.0.0.0', PORT: BACKEND_PORT },
    },
    {
      name: 'metro',
      command: `expo start --dev-client --port ${METRO_PORT}`,
      env: EXPO_ENVIRONMENT,
    },
    {
      name: 'preview',
      command: `expo start dev --web --port ${PREVIEW_PORT}`,
      env: { ...EXPO_ENVIRONMENT, EXPO_PUBLIC_API_URL: BACKEND_URL },
    },
  ],
  { killOthersOn: ['failure', 'success'], prefixColors: ['auto'] },
);

result.catch(() => {
  process.exitCode = 1;
});
