import { defineConfig } from '@playwright/test';
import { availableParallelism } from 'node:os';
import which from 'which';

const TEST_PORT = 8790;
const TEST_URL = `http://127.0.0.1:${TEST_PORT}`;
const BROWSER_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];
// Set PREVIEW_URL to reuse the preview of a running `npm run dev` instead of exporting one.
const PREVIEW_URL = process.env.PREVIEW_URL;

function findChromium() {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    BROWSER_COMMANDS.map((command) => which.sync(command, { nothrow: true })).find(Boolean);
  if (executablePath) return executablePath;
  throw new Error(`None of ${BROWSER_COMMANDS.join(', ')} is on PATH; set CHROMIUM_PATH`);
}

function createScreenshotProject(width, height) {
  return {
    name: `screenshots-${width}`,
    testDir: 'test/screenshots',
    use: { viewport: { width, height }, deviceScaleFactor: 2 },
  };
}

const exportedPreviewServer = {
  cwd: 'dev',
  command: `npx expo export --platform web --no-minify --max-workers ${availableParallelism()} && node server.js`,
  url: `${TEST_URL}/health`,
  timeout: 300_000,
  env: {
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_PUBLIC_API_URL: TEST_URL,
    HOST: '127.0.0.1',
    PORT: TEST_PORT,
    PREVIEW_DIRECTORY: 'dist',
  },
};

export default defineConfig({
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  webServer: PREVIEW_URL ? undefined : exportedPreviewServer,
  use: {
    baseURL: PREVIEW_URL ?? TEST_URL,
    actionTimeout: 15_000,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'America/Chicago',
    launchOptions: { executablePath: findChromium(), args: ['--disable-gpu', '--disable-quic'] },
  },
  projects: [
    { name: 'e2e', testDir: 'test/e2e' },
    createScreenshotProject(320, 568),
    createScreenshotProject(390, 844),
  ],
});
