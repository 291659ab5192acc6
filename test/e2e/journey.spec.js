import { SIMULATED_LOCATION_KEY } from '../../dev/frame/simulatedLocation.js';
import { createSampleStates } from '../../dev/sampleData.js';
import { NOW } from '../support/fixtures.js';
import { pressToast } from '../support/gestures.js';
import { clickButton, expect, openApp, selectTab, setOffline, test } from '../support/preview.js';
import { selectEndpoint, waitForRoute } from '../support/tripPreview.js';

const PUTNAM_MUSEUM = { lat: 41.5313, lon: -90.6005 };
const SATURDAY_NOON = new Date('2027-01-16T12:00-06:00');

test('a member with two cards drives towards Denver and visits a museum offline', async ({
  page,
}) => {
  const { settings, memberships } = createSampleStates(NOW);
  await openApp(page, { states: { settings, memberships } });

  await test.step('plan the trip for next Saturday', async () => {
    await selectTab(page, 'Trip');
    await selectEndpoint(page, 'end', 'Denver, CO');
    await waitForRoute(page);
    await clickButton(page, /^Departure/);
    await clickButton(page, 'Choose a date and time');
    await page.getByLabel('Date picker').fill('2027-01-16T09:00');
    await clickButton(page, 'Done');
    await expect(page.getByRole('button', { name: /^Departure.*Jan 16/ })).toBeVisible();
  });

  await test.step('arrive at a science museum while offline', async () => {
    await page.clock.setSystemTime(SATURDAY_NOON);
    await page.evaluate(
      (entry) => localStorage.setItem(...entry),
      [SIMULATED_LOCATION_KEY, JSON.stringify(PUTNAM_MUSEUM)],
    );
    await page.goto('/card');
    await page.getByRole('button', { name: 'Show at desk' }).waitFor();
    await setOffline(page, true);
  });

  await test.step('the desk view selects the ASTC card', async () => {
    await clickButton(page, 'Show at desk');
    await expect(page.getByText(/member of Discovery World.*ASTC/)).toBeVisible();
  });

  await test.step('the check-in and its rating reach Visited', async () => {
    await clickButton(page, 'Check in');
    await pressToast(page, 'Checked in at Putnam Museum');
    await page.getByRole('radio', { name: '4 stars' }).click();
    await clickButton(page, 'Save visit');
    await page.getByText('Visit saved').waitFor();
    await clickButton(page, 'Close');
    await selectTab(page, 'Lists');
    await page.getByRole('radio', { name: 'Visited' }).click();
    await expect(page.getByRole('button', { name: /^Putnam Museum.*4 of 5 stars/ })).toBeVisible();
  });
});
