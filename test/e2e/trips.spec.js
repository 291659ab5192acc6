import { createSampleStates } from '../../dev/sampleData.js';
import { NOW } from '../support/fixtures.js';
import {
  expect,
  expectNoAccessibilityViolations,
  getButton,
  openApp,
  selectTab,
  setOffline,
  test,
} from '../support/preview.js';
import { openTripTab, selectEndpoint, toggleSheet, waitForRoute } from '../support/tripPreview.js';

async function planTripToStLouis(page) {
  await selectEndpoint(page, 'end', 'St. Louis, MO');
  await waitForRoute(page);
}

test('acceptance check 7: closing a museum keeps the route, camera, list and scroll position', async ({
  page,
}) => {
  await openTripTab(page);
  await expectNoAccessibilityViolations(page);
  await planTripToStLouis(page);
  await expectNoAccessibilityViolations(page);
  await toggleSheet(page);
  const row = page.getByTestId('corridor-row').nth(8);
  await row.scrollIntoViewIfNeeded();
  const readScreenState = async () => ({
    routeBounds: await page.getByTestId('route-line').locator('polyline').first().boundingBox(),
    rowBounds: await row.boundingBox(),
    rowName: (await row.getAttribute('aria-label')).split(' · ')[0],
    summary: await getButton(page, /on the way/).textContent(),
  });
  const expected = await readScreenState();

  await row.click();
  await expect(getButton(page, 'Directions')).toBeVisible();
  await getButton(page, 'Close').click();

  await expect.poll(readScreenState).toEqual(expected);
});

test('an itinerary survives a restart, opens offline and is shared', async ({ page }) => {
  await openTripTab(page);
  await planTripToStLouis(page);
  await getButton(page, /^Add stop/)
    .first()
    .click();
  const expectedSummary = await getButton(page, /on the way/).textContent();

  await page.reload();
  await selectTab(page, 'Trip');
  await setOffline(page, true);
  await expectNoAccessibilityViolations(page);
  await page.getByTestId('saved-trip').click();
  await expect(getButton(page, /on the way/)).toHaveText(expectedSummary);

  await getButton(page, /^Itinerary · 1 stop/).click();
  await getButton(page, /^Longer visit/).click();
  await expect(page.getByText('Visit for 2 h')).toBeVisible();
  await expectNoAccessibilityViolations(page);
  await getButton(page, 'Share itinerary').click();
  await expect(page.getByText('Planned with Rotunda.')).toBeVisible();
});

test('a drive over 3,000 km is refused and the previous route stays', async ({ page }) => {
  await openTripTab(page);
  await planTripToStLouis(page);
  const expectedSummary = await getButton(page, /on the way/).textContent();

  await getButton(page, 'Destination: St. Louis, MO').click();
  await page.getByRole('textbox').fill('Los Angeles');
  await getButton(page, 'Los Angeles, CA').waitFor();
  await expectNoAccessibilityViolations(page);
  await page.keyboard.press('Enter');

  await expect(page.getByText('Split it into two trips')).toBeVisible();
  await expect(getButton(page, /on the way/)).toHaveText(expectedSummary);
});

test('a trip is planned from Museum detail', async ({ page }) => {
  await openApp(page, { states: createSampleStates(NOW), path: '/museum/milwaukee-art-museum-wi' });

  await getButton(page, /^Plan a trip here/).click();

  await expect(getButton(page, 'Destination: Milwaukee Art Museum')).toBeVisible();
  await expect(getButton(page, /^Itinerary · 1 stop/)).toBeVisible();
});
