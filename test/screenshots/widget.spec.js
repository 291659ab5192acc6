import { createSampleStates } from '../../dev/sampleData.js';
import { NOW } from '../support/fixtures.js';
import { captureScreen, expect, openApp, test } from '../support/preview.js';

const DESKTOP_VIEWPORT = { width: 1100, height: 900 };

test('widget beside the phone', async ({ page }) => {
  await openApp(page, { states: createSampleStates(NOW) });
  await page.setViewportSize(DESKTOP_VIEWPORT);
  await page.goto('/');
  const widget = page.getByRole('region', { name: 'Home Screen widget' });

  await expect(widget).toContainText('Covered');
  await captureScreen(page, 'widget-full');

  await page.getByRole('checkbox', { name: 'Denied' }).click();
  await expect(widget).toContainText('Open the app to set location');
  await captureScreen(page, 'widget-no-location');
});
