import { createSampleStates } from '../../dev/sampleData.js';
import { NOW } from '../support/fixtures.js';
import { pressToast } from '../support/gestures.js';
import { expect, expectNoAccessibilityViolations, openApp, test } from '../support/preview.js';

test.beforeEach(({ page }) =>
  openApp(page, { states: createSampleStates(NOW), path: '/museum/american-writers-museum-il' }),
);

test('a check-in and its rating survive a reload', async ({ page }) => {
  await expect(page.getByRole('heading', { name: 'Covered', exact: true })).toBeVisible();
  await expectNoAccessibilityViolations(page);

  await page.getByRole('button', { name: 'Check in' }).click();
  await pressToast(page, 'Checked in at American Writers Museum');
  await page.getByRole('radio', { name: '5 stars' }).click();
  await page.getByRole('textbox', { name: 'Note' }).fill('Try the typewriters');
  await expectNoAccessibilityViolations(page);
  await page.getByRole('button', { name: 'Save visit' }).click();
  await page.getByText('Visit saved').waitFor();
  await page.reload();

  await expect(
    page.getByLabel('Visit on Jan 8, 2027, 5 of 5 stars, Try the typewriters'),
  ).toBeVisible();
});

test('a report keeps its text after the share sheet closes', async ({ page }) => {
  await page.getByRole('button', { name: 'Report a problem' }).click();
  await page.getByRole('textbox', { name: 'Details' }).fill('50% off & free #tours 🎨');
  await page.getByRole('button', { name: 'Review and send' }).click();
  await expect(page.getByText("Choose what's wrong.")).toBeVisible();
  await expectNoAccessibilityViolations(page);

  await page.getByRole('radio', { name: 'Benefits' }).click();
  await page.getByRole('button', { name: 'Review and send' }).click();
  await expect(page.getByText('Museum ID: american-writers-museum-il')).toBeVisible();
  await page.getByRole('button', { name: 'Done' }).click();

  await expect(page.getByRole('textbox', { name: 'Details' })).toHaveValue(
    '50% off & free #tours 🎨',
  );
});
