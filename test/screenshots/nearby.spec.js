import { SIMULATED_LOCATION_KEY } from '../../dev/frame/simulatedLocation.js';
import { createSampleStates } from '../../dev/sampleData.js';
import { CHICAGO, createMembership, NOW } from '../support/fixtures.js';
import { dragMapSheet } from '../support/nearbyPreview.js';
import {
  captureScreen,
  clickButton,
  openApp,
  selectTab,
  setOffline,
  test,
} from '../support/preview.js';

const LOCATIONS_BY_SCREEN_NAME = {
  'not-asked': { ...CHICAGO, state: 'prompt' },
  locating: { state: 'locating' },
  'services-off': { state: 'servicesOff' },
  'timed-out': { state: 'timedOut' },
  approximate: { ...CHICAGO, accuracyM: 5000 },
};

test('list and map', async ({ page }) => {
  await openApp(page, { states: createSampleStates(NOW) });
  await page.getByTestId('museum-row').first().waitFor();
  await captureScreen(page, 'nearby-list');
  await page.getByRole('button', { name: 'Show map' }).click();
  await captureScreen(page, 'nearby-map');
  await page
    .getByRole('button', { name: /Conservatory.*map pin/ })
    .first()
    .click();
  await captureScreen(page, 'nearby-map-selected');

  await page.mouse.move(30, 200);
  await page.mouse.down();
  await page.mouse.move(90, 240, { steps: 20 });
  await page.mouse.up();
  await captureScreen(page, 'nearby-map-moved');
  await page.getByRole('button', { name: 'Search this area' }).click();
  await page.getByRole('checkbox', { name: 'Covered only' }).click();
  await captureScreen(page, 'nearby-map-area');
  await setOffline(page, true);
  await captureScreen(page, 'nearby-map-offline');
});

test('a whole state and the sheet positions', async ({ page }) => {
  await openApp(page, { states: createSampleStates(NOW) });
  await clickButton(page, /Change place/);
  await page.getByLabel('Enter a place').fill('Texas');
  await clickButton(page, 'Texas');
  await captureScreen(page, 'nearby-state');
  await clickButton(page, 'Show map');
  await captureScreen(page, 'nearby-state-map');
  await dragMapSheet(page, 0);
  await captureScreen(page, 'nearby-sheet-expanded');
  await dragMapSheet(page, page.viewportSize().height - 1);
  await captureScreen(page, 'nearby-sheet-collapsed');
});

test('expired position', async ({ page }) => {
  await openApp(page, { states: createSampleStates(NOW) });
  await page.getByTestId('museum-row').first().waitFor();
  await page.evaluate(
    (storageKey) => localStorage.setItem(storageKey, JSON.stringify({ state: 'timedOut' })),
    SIMULATED_LOCATION_KEY,
  );
  await page.clock.fastForward('01:00:00');
  await page.getByText('Last location').waitFor();
  await captureScreen(page, 'nearby-last-location');
});

test('one card and another place', async ({ page }) => {
  await openApp(page, { states: createSampleStates(NOW) });
  await page.getByRole('button', { name: 'Change place' }).click();
  await page.getByLabel('Enter a place').fill('Philadel');
  await page.getByRole('button', { name: 'Philadelphia, PA' }).click();
  await captureScreen(page, 'nearby-chosen-place');
  await page.getByRole('button', { name: 'Change place' }).click();
  await captureScreen(page, 'nearby-change-place');
  await page.getByRole('button', { name: 'Use current location' }).click();
  await selectTab(page, 'Card');
  await page.getByRole('button', { name: 'Where this card works' }).click();
  await captureScreen(page, 'nearby-one-card');
});

test('denied location and no membership', async ({ page }) => {
  await openApp(page, { location: { state: 'denied' } });
  await captureScreen(page, 'nearby-denied');
  await setOffline(page, true);
  await page.getByLabel('Enter a place').fill('Springf');
  await captureScreen(page, 'nearby-denied-offline');
  await setOffline(page, false);
  await page.getByLabel('Enter a place').fill('Springfi');
  await page.getByRole('button', { name: 'Springfield, IL' }).waitFor();
  await captureScreen(page, 'nearby-place-suggestions');
  await page.getByRole('button', { name: 'Springfield, IL' }).click();
  await captureScreen(page, 'nearby-no-membership');
  await page.getByRole('checkbox', { name: 'Covered only' }).click();
  await captureScreen(page, 'nearby-empty');
});

test('expired membership', async ({ page }) => {
  const memberships = [createMembership({ expiry: '2027-01-07' })];
  await openApp(page, { states: { memberships: { memberships } } });
  await captureScreen(page, 'nearby-expired');
  await page.getByRole('checkbox', { name: 'Covered only' }).click();
  await captureScreen(page, 'nearby-expired-empty');
});

for (const [screenName, location] of Object.entries(LOCATIONS_BY_SCREEN_NAME)) {
  test(`location ${screenName}`, async ({ page }) => {
    await openApp(page, { states: createSampleStates(NOW), location });
    await captureScreen(page, `nearby-${screenName}`);
  });
}
