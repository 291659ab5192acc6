import { createSampleStates } from '../../dev/sampleData.js';
import { NOW } from '../support/fixtures.js';
import {
  captureScreen,
  enlargeText,
  expect,
  getButton,
  setOffline,
  test,
} from '../support/preview.js';
import { createSavedTrip, createStop } from '../support/tripFixtures.js';
import { openTripTab, selectEndpoint, toggleSheet, waitForRoute } from '../support/tripPreview.js';

function createExpiringStates(expiry) {
  const states = createSampleStates(NOW);
  const memberships = states.memberships.memberships.map((membership) => ({
    ...membership,
    expiry,
  }));
  return { ...states, memberships: { memberships } };
}

test('trip planning and itinerary', async ({ page }) => {
  await openTripTab(page);
  await captureScreen(page, 'trip-empty');
  await getButton(page, 'Choose a destination').click();
  await captureScreen(page, 'trip-endpoint');
  await page.getByRole('textbox').fill('St. Louis');
  await getButton(page, 'St. Louis, MO').waitFor();
  await captureScreen(page, 'trip-endpoint-results');
  await getButton(page, 'St. Louis, MO').click();
  await waitForRoute(page);

  await getButton(page, /^Departure/).click();
  await expect(getButton(page, 'Choose a date and time')).toBeInViewport();
  await captureScreen(page, 'trip-departure');
  await page.getByRole('radio', { name: 'Tomorrow morning' }).click();
  await getButton(page, 'Within 6 mi').click();
  await expect(page.getByRole('radio', { name: 'Within 16 mi' })).toBeInViewport();
  await captureScreen(page, 'trip-corridor');
  await page.getByRole('radio', { name: 'Within 6 mi' }).click();
  await captureScreen(page, 'trip-route');

  await toggleSheet(page);
  await page.getByRole('checkbox', { name: 'Covered only' }).click();
  await getButton(page, /^Add stop/)
    .first()
    .click();
  await captureScreen(page, 'trip-list');
  await getButton(page, /^Add stop/)
    .last()
    .click();
  await getButton(page, /^Add stop/)
    .last()
    .click();
  await captureScreen(page, 'trip-list-end');

  await getButton(page, /^Itinerary/).click();
  await captureScreen(page, 'trip-itinerary');
  await getButton(page, 'Add stops').scrollIntoViewIfNeeded();
  await captureScreen(page, 'trip-itinerary-end');
  await getButton(page, 'Add stops').click();
  await toggleSheet(page);
  await captureScreen(page, 'trip-route-stops');
});

test('trip failures and saved trips', async ({ page }) => {
  await openTripTab(page);
  await page.route('**/route', () => {});
  await selectEndpoint(page, 'end', 'Denver, CO');
  await captureScreen(page, 'trip-loading');
  await getButton(page, 'Cancel').click();
  await page.unroute('**/route');
  await selectEndpoint(page, 'end', 'Denver, CO');
  await waitForRoute(page);

  await selectEndpoint(page, 'end', 'Los Angeles, CA');
  await page.getByText('That drive is too long').waitFor();
  await captureScreen(page, 'trip-too-long');
  await page.route('**/route', (route) => route.abort());
  await selectEndpoint(page, 'end', 'Boston, MA');
  await getButton(page, 'Try again').waitFor();
  await captureScreen(page, 'trip-error');
  await page.unroute('**/route');
  await getButton(page, 'Try again').click();
  await waitForRoute(page);
  await captureScreen(page, 'trip-route-long');

  await getButton(page, 'Back to saved trips').click();
  await captureScreen(page, 'trip-saved');
  await setOffline(page, true);
  await captureScreen(page, 'trip-offline');
});

test('trip with location denied and an expiring card', async ({ page }) => {
  await openTripTab(page, {
    states: createExpiringStates('2027-01-08'),
    location: { state: 'denied' },
  });
  await getButton(page, 'Choose a start').click();
  await captureScreen(page, 'trip-endpoint-denied');
  await getButton(page, 'Close').click();

  await selectEndpoint(page, 'start', 'Ely, NV');
  await selectEndpoint(page, 'end', 'Tonopah, NV');
  await waitForRoute(page);
  await captureScreen(page, 'trip-no-museums');

  await selectEndpoint(page, 'start', 'Kalamazoo, MI');
  await selectEndpoint(page, 'end', 'Cleveland, OH');
  await waitForRoute(page);
  await getButton(page, /^Departure/).click();
  await page.getByRole('radio', { name: 'Tomorrow morning' }).click();
  await toggleSheet(page);
  await captureScreen(page, 'trip-expired');
});

test('trip with long names, an overnight stay and an unlisted stop', async ({ page }) => {
  const longName = 'The Northern Great Lakes Museum of Maritime History and Decorative Art';
  const trip = createSavedTrip({
    distanceKm: 200,
    endLabel: longName,
    departureAt: '2027-01-09T23:00:00.000Z',
    itineraryItems: [
      createStop(longName),
      createStop('Milwaukee Art Museum', {
        museumId: 'milwaukee-art-museum-wi',
        isOvernight: true,
      }),
    ],
  });
  await openTripTab(page, { states: { ...createSampleStates(NOW), trips: { trips: [trip] } } });
  await captureScreen(page, 'trip-saved-long-text');

  await page.getByTestId('saved-trip').click();
  await getButton(page, /^Itinerary/).click();
  await captureScreen(page, 'trip-itinerary-long-text');
  await getButton(page, 'Share itinerary').scrollIntoViewIfNeeded();
  await captureScreen(page, 'trip-itinerary-overnight');
});

test('trip across a time zone with an overnight stay', async ({ page }) => {
  await openTripTab(page, { states: createExpiringStates('2027-01-16') });
  await selectEndpoint(page, 'start', 'Omaha, NE');
  await selectEndpoint(page, 'end', 'Denver Art Museum');
  await waitForRoute(page);
  await getButton(page, /^Departure/).click();
  await page.getByRole('radio', { name: 'Next Saturday' }).click();
  await toggleSheet(page);
  await getButton(page, 'Add stop at Joslyn Art Museum').click();

  await getButton(page, /^Itinerary/).click();
  await page.getByRole('checkbox', { name: /^Stay the night/ }).click();
  await getButton(page, 'Share itinerary').scrollIntoViewIfNeeded();
  await captureScreen(page, 'trip-itinerary-time-zone');
});

test('trip between two museums in one city, then with large text', async ({ page }) => {
  await openTripTab(page);
  await selectEndpoint(page, 'start', 'American Writers Museum');
  await selectEndpoint(page, 'end', 'Smart Museum of Art');
  await waitForRoute(page);
  await captureScreen(page, 'trip-route-city');
  await getButton(page, 'Add stop at American Writers Museum').click();
  await getButton(page, /^Itinerary/).click();
  await captureScreen(page, 'trip-itinerary-city');

  await enlargeText(page);
  await page.getByRole('checkbox', { name: /^Stay the night/ }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'trip-itinerary-large-text');
  await getButton(page, 'Add stops').click();
  await captureScreen(page, 'trip-route-large-text');
});
