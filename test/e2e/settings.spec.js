import { createSampleStates } from '../../dev/sampleData.js';
import { NOW } from '../support/fixtures.js';
import {
  clickButton,
  expect,
  expectNoAccessibilityViolations,
  selectTab,
  test,
} from '../support/preview.js';
import { goBack, openSettings, pickBackupFile } from '../support/settingsPreview.js';

test('an exported backup restores the records after Delete all', async ({ page }) => {
  await openSettings(page, { states: createSampleStates(NOW) });
  const downloadPromise = page.waitForEvent('download');
  await clickButton(page, /^Export a backup/);
  const download = await downloadPromise;
  expect(download.suggestedFilename()).toBe('Rotunda backup 2027-01-08.json');

  await clickButton(page, 'Delete all my data');
  await clickButton(page, 'Delete all');
  await expect(page.getByText('All your data was deleted')).toBeVisible();
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toMatch(/Rivera|Milwaukee/);

  await clickButton(page, 'Settings');
  await pickBackupFile(page, await download.path());
  await expect(page.getByText('2 cards')).toBeVisible();
  await expectNoAccessibilityViolations(page);
  await clickButton(page, 'Import');
  await expect(page.getByText('Backup imported')).toBeVisible();
  await page.goto('/');
  await selectTab(page, 'Card');
  await expect(page.getByText('2048 7731')).toBeVisible();
});

test('a downloaded dataset is applied at once and after a restart', async ({ page }) => {
  await page.route('**/museums', async (route) => {
    const response = await route.fetch();
    const json = { ...(await response.json()), dataVersion: '2099-01-05T18:00:00.000Z' };
    await route.fulfill({ json, headers: { 'access-control-allow-origin': '*' } });
  });
  await openSettings(page);

  await clickButton(page, /^Update museum data/);
  await expect(page.getByText('Data version Jan 5, 2099')).toBeVisible();

  await page.goto('/');
  await clickButton(page, 'Settings');
  await expect(page.getByText('Data version Jan 5, 2099')).toBeVisible();
});

test('every settings screen is accessible, with a storage fault showing', async ({ page }) => {
  await openSettings(page, { states: { trips: '{' } });
  await clickButton(page, "Your trips couldn't be read");
  await expectNoAccessibilityViolations(page);
  for (const rowName of [/^Privacy/, /^Data credits/]) {
    await clickButton(page, rowName);
    await expectNoAccessibilityViolations(page);
    await goBack(page);
  }

  await clickButton(page, /^Where you live/);
  await page.getByLabel('Home ZIP code or town', { exact: true }).fill('53202');
  await clickButton(page, /^Milwaukee/);
  await expectNoAccessibilityViolations(page);
  await clickButton(page, 'Save');
  await expect(page.getByText('Milwaukee, WI 53202')).toBeVisible();
});
