import { createSampleStates } from '../../dev/sampleData.js';
import { NOW } from '../support/fixtures.js';
import { clickButton, expect, openApp, test } from '../support/preview.js';

const MUSEUM_PATH = '/museum/milwaukee-art-museum-wi';

test('Directions opens the maps site in a new tab', async ({ page }) => {
  await page.context().route('https://www.google.com/**', (route) => route.fulfill({ body: '' }));
  await openApp(page, { states: createSampleStates(NOW), path: MUSEUM_PATH });
  const tabPromise = page.context().waitForEvent('page');

  await clickButton(page, 'Directions');

  await expect(await tabPromise).toHaveURL(/\/maps\/dir\//);
});

test('a link opened on a desktop reaches the framed app', async ({ page }) => {
  await page.setViewportSize({ width: 1280, height: 900 });

  await page.goto(MUSEUM_PATH);

  const app = page.frameLocator('iframe[title="Rotunda"]');
  await expect(app.getByRole('heading', { name: 'Milwaukee Art Museum' })).toBeVisible();
});
