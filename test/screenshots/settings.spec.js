import { createSampleStates } from '../../dev/sampleData.js';
import { NOW } from '../support/fixtures.js';
import { captureScreen, clickButton, openApp, setOffline, test } from '../support/preview.js';
import {
  BACKUP_FIXTURE_PATH,
  goBack,
  openSettings,
  pickBackupFile,
} from '../support/settingsPreview.js';

test('settings, backup, privacy, credits and deletion', async ({ page }) => {
  await openSettings(page, { states: createSampleStates(NOW) });
  await captureScreen(page, 'settings');
  await clickButton(page, /^Update museum data/);
  await page.getByText('You already have the latest data.').waitFor();
  await captureScreen(page, 'settings-up-to-date');
  await pickBackupFile(page, 'package.json');
  await captureScreen(page, 'settings-import-error');
  await pickBackupFile(page, BACKUP_FIXTURE_PATH, 'Choose another file');
  await captureScreen(page, 'settings-import-summary');
  await clickButton(page, 'Import');
  await page.getByText('Backup imported').waitFor();
  await page.getByText('Backup imported').waitFor({ state: 'hidden' });
  await clickButton(page, /^Privacy/);
  await captureScreen(page, 'settings-privacy');
  await goBack(page);
  await clickButton(page, /^Data credits/);
  await captureScreen(page, 'settings-credits');
  await goBack(page);
  await page.getByText('not affiliated').scrollIntoViewIfNeeded();
  await captureScreen(page, 'settings-end');
  await clickButton(page, 'Delete all my data');
  await captureScreen(page, 'settings-delete');
});

test('stale data, a failed update and the residence', async ({ page }) => {
  await page.route('**/museums', (route) =>
    route.fulfill({ body: '{', headers: { 'access-control-allow-origin': '*' } }),
  );
  await openApp(page, { now: new Date('2030-01-08T18:00:00Z') });
  await captureScreen(page, 'settings-stale-prompt');
  await clickButton(page, 'Update now');
  await page.getByText('Retry').waitFor();
  await captureScreen(page, 'settings-update-error');
  await page.getByText('Retry').waitFor({ state: 'hidden' });
  await clickButton(page, /^Where you live/);
  await page.getByLabel('Home ZIP code or town', { exact: true }).fill('Springfield');
  await page.getByRole('button', { name: 'Springfield' }).first().waitFor();
  await captureScreen(page, 'settings-residence');
  await clickButton(page, 'Save');
  await clickButton(page, /^Where you live/);
  await captureScreen(page, 'settings-residence-unresolved');
  await setOffline(page, true);
  await captureScreen(page, 'settings-residence-offline');
});

test('storage faults', async ({ page }) => {
  await openApp(page, { states: { visits: '{', trips: '{"version":99,"state":{}}' } });
  await captureScreen(page, 'settings-fault-banner');
  await clickButton(page, 'Settings');
  await clickButton(page, "Your lists couldn't be read");
  await captureScreen(page, 'settings-fault-details');
});
