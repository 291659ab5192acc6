import { createSampleStates } from '../../dev/sampleData.js';
import { createMembership, MILWAUKEE, moveNorth, NOW } from '../support/fixtures.js';
import {
  captureScreen,
  clickButton,
  enlargeText,
  getButton,
  openApp,
  setOffline,
  test,
} from '../support/preview.js';
import { createVisit, createVisitLog } from '../support/visitFixtures.js';

const SAMPLE_STATES = createSampleStates(NOW);

function scrollDetail(page, offset) {
  return page.getByTestId('museum-detail').evaluate((element, scrollTop) => {
    element.scrollTop = scrollTop;
  }, offset);
}

function createMemberStates(overrides) {
  return { memberships: { memberships: [createMembership(overrides)] } };
}

test('covered museum and its report', async ({ page }) => {
  await openApp(page, { states: SAMPLE_STATES, path: '/museum/american-writers-museum-il' });
  await captureScreen(page, 'detail-covered');
  await scrollDetail(page, 640);
  await captureScreen(page, 'detail-benefits');

  await clickButton(page, 'Report a problem');
  await captureScreen(page, 'report-empty');
  await page.getByRole('radio', { name: 'Hours' }).click();
  await page.getByLabel('Details').fill('Closed today.'.repeat(77));
  await captureScreen(page, 'report-too-long');
  await page.getByLabel('Details').fill('It now opens on Tuesdays too.');
  await clickButton(page, 'Review and send');
  await clickButton(page.getByRole('dialog'), 'Done');
  await getButton(page, 'Send again').scrollIntoViewIfNeeded();
  await captureScreen(page, 'report-submitted');
  await clickButton(page, 'Done');

  await clickButton(page, 'Check in');
  await page.getByText('Checked in at').waitFor();
  await scrollDetail(page, 3000);
  await captureScreen(page, 'detail-checked-in');
});

test('conditional museum without hours', async ({ page }) => {
  await openApp(page, {
    states: createMemberStates({ programs: ['ASTC'] }),
    location: { state: 'denied' },
    path: '/museum/cleveland-museum-natural-history-oh',
  });
  await captureScreen(page, 'detail-conditional');
  await scrollDetail(page, 700);
  await captureScreen(page, 'detail-radius-rules');
  await scrollDetail(page, 0);
  await clickButton(page, 'Check in');
  await captureScreen(page, 'detail-location-denied');
});

test('expired card and a long name', async ({ page }) => {
  await openApp(page, {
    states: createMemberStates({ programs: ['NARM', 'ROAM'], expiry: '2027-01-07' }),
    location: moveNorth(MILWAUKEE, 30),
    path: '/museum/louisiana-sports-hall-of-fame-la',
  });
  await captureScreen(page, 'detail-expired-long-name');
  await clickButton(page, 'Check in');
  await captureScreen(page, 'detail-check-in-refused');
});

test('excluded museum, online and offline', async ({ page }) => {
  await openApp(page, { states: SAMPLE_STATES, path: '/museum/adler-planetarium-il' });
  await captureScreen(page, 'detail-excluded');
  await setOffline(page, true);
  await captureScreen(page, 'detail-offline');
});

test('no membership, in another time zone', async ({ page }) => {
  const now = new Date('2027-01-15T18:00:00Z');
  await openApp(page, { now, path: '/museum/clewiston-museum-fl' });
  await captureScreen(page, 'detail-unknown-coverage');
  await scrollDetail(page, 380);
  await captureScreen(page, 'detail-holiday-hours');
});

test('approximate pin and large text', async ({ page }) => {
  await openApp(page, { states: SAMPLE_STATES, path: '/museum/bailey-matthews-shell-museum-fl' });
  await captureScreen(page, 'detail-approximate-pin');
  await enlargeText(page);
  await page.getByText('Wednesday').scrollIntoViewIfNeeded();
  await captureScreen(page, 'detail-large-text');
});

test('delisted museum', async ({ page }) => {
  const visits = createVisitLog({ visits: [createVisit({ rating: 4, note: 'Lovely prints.' })] });
  await openApp(page, { states: { visits }, path: '/museum/lakeside-gallery' });
  await captureScreen(page, 'detail-delisted');
});
