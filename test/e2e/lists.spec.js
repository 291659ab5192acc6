import { createSampleStates } from '../../dev/sampleData.js';
import { NOW } from '../support/fixtures.js';
import { dragLeft, pressToast } from '../support/gestures.js';
import {
  expect,
  expectNoAccessibilityViolations,
  openApp,
  selectTab,
  test,
} from '../support/preview.js';

test.beforeEach(async ({ page }) => {
  await openApp(page, { states: createSampleStates(NOW) });
  await selectTab(page, 'Lists');
});

test('a swipe deletes one visit and Undo restores it', async ({ page }) => {
  await page.getByRole('radio', { name: 'Visited' }).click();
  await expectNoAccessibilityViolations(page);
  const row = page.getByRole('button', { name: /^Children's Discovery Museum/ });

  await dragLeft(row, 220);
  await page.mouse.up();
  await expect(page.getByRole('group', { name: '8 Visits' })).toBeVisible();
  await pressToast(page, 'Undo');

  await expect(row).toContainText('Allow two hours.');
});

test('a visited museum can be bookmarked again from its visit', async ({ page }) => {
  await expectNoAccessibilityViolations(page);
  const smartMuseum = page.getByRole('button', { name: /^Smart Museum of Art/ });
  await page.getByRole('radio', { name: 'Visited' }).click();
  await smartMuseum.click();
  await page.getByRole('button', { name: 'Save visit' }).waitFor();
  await smartMuseum.click();

  await page.getByRole('button', { name: 'Add to Want to visit' }).click();
  await page.getByRole('button', { name: 'Close', exact: true }).click();

  await expect(smartMuseum).toContainText('Dec 19');
  await page.getByRole('radio', { name: 'Want to visit' }).click();
  await expect(smartMuseum).toContainText('Covered');
});
