import { createSampleStates } from '../../dev/sampleData.js';
import { NOW } from '../support/fixtures.js';
import { captureScreen, openApp, selectTab, setOffline, test } from '../support/preview.js';

test('every state', async ({ page }) => {
  const field = page.getByLabel('Search museums and places');
  await openApp(page, { states: createSampleStates(NOW) });
  await selectTab(page, 'Search');
  await captureScreen(page, 'search-idle');

  await field.fill('childrens museum');
  await field.press('Enter');
  await captureScreen(page, 'search-museums');
  await field.fill('denver');
  const place = page.getByRole('button', { name: 'Denver, CO', exact: true });
  await place.waitFor();
  await captureScreen(page, 'search-museums-and-places');
  await place.click();
  await selectTab(page, 'Search');
  await field.fill('');
  await captureScreen(page, 'search-recent');

  await page.getByRole('button', { name: /^Gardens, / }).click();
  await captureScreen(page, 'search-browse');
  await page.getByRole('checkbox', { name: 'Gardens' }).click();
  await field.fill('quokka museum');
  await captureScreen(page, 'search-no-results');

  await page.route('**/geocode?q=84532', () => {});
  await field.fill('84532');
  await captureScreen(page, 'search-loading');
  await page.route('**/geocode?q=Sedona', (route) => route.abort());
  await field.fill('Sedona');
  await page.getByText('Retry').waitFor();
  await captureScreen(page, 'search-error');

  await setOffline(page, true);
  await field.fill('institute');
  await captureScreen(page, 'search-offline');
});
