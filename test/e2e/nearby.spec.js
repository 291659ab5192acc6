import { createSampleStates } from '../../dev/sampleData.js';
import { NOW } from '../support/fixtures.js';
import { dragMapSheet } from '../support/nearbyPreview.js';
import {
  clickButton,
  expect,
  expectNoAccessibilityViolations,
  openApp,
  test,
} from '../support/preview.js';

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

test('a pin reopens the sheet after it is dragged down', async ({ page }) => {
  const firstRow = page.getByTestId('museum-row').first();
  await openApp(page, { states: createSampleStates(NOW) });
  await clickButton(page, 'Show map');
  await expect(firstRow).toBeInViewport({ ratio: 0.9 });
  await dragMapSheet(page, page.viewportSize().height - 1);
  await expect(firstRow).not.toBeInViewport({ ratio: 0.1 });

  await clickButton(page, /^Garfield Park.*map pin/);

  await expect(firstRow).toContainText('Garfield Park');
  await expect(firstRow).toBeInViewport({ ratio: 0.9 });
});
