import { createSampleStates } from '../../dev/sampleData.js';
import { NOW } from '../support/fixtures.js';
import { expect, expectNoAccessibilityViolations, openApp, test } from '../support/preview.js';

test('with location denied, an entered ZIP code lists its museums', async ({ page }) => {
  await openApp(page, { location: { state: 'refused' } });
  await page.getByRole('button', { name: 'Use my location' }).click();
  await expect(page.getByText('Location access is off')).toBeVisible();
  await expect(page.getByTestId('museum-row')).toHaveCount(0);
  await expectNoAccessibilityViolations(page);

  await page.getByLabel('Enter a place').fill('80202');
  await page.getByRole('button', { name: 'Denver, CO 80202' }).click();

  await expect(page.getByTestId('museum-row').first()).toContainText('Denver');
  await expectNoAccessibilityViolations(page);
});

test('the map keeps the filters of the list, and a pin selects its museum', async ({ page }) => {
  await openApp(page, { states: createSampleStates(NOW) });
  await page.getByRole('checkbox', { name: 'ASTC' }).click();
  await page.getByRole('button', { name: 'Show map' }).click();

  await page.getByRole('button', { name: /Science and Industry.*map pin/ }).click();

  await expect(page.getByTestId('museum-row').first()).toContainText('Science and Industry');
  await expect(page.getByRole('checkbox', { name: 'ASTC' })).toBeChecked();
  await expectNoAccessibilityViolations(page);
});
