import { createSampleStates } from '../../dev/sampleData.js';
import { createMembership, NOW } from '../support/fixtures.js';
import { pressToast } from '../support/gestures.js';
import { addCardPhoto, pickExpiry } from '../support/membershipPreview.js';
import {
  captureScreen,
  clickButton,
  enlargeText,
  openApp,
  selectTab,
  setOffline,
  test,
} from '../support/preview.js';

const AMERICAN_WRITERS_MUSEUM = { lat: 41.8855, lon: -87.6249 };
const ADLER_PLANETARIUM = { lat: 41.8663, lon: -87.6068 };
const ADVENTURE_SCIENCE_CENTER = { lat: 36.1466, lon: -86.7755 };

async function openCardTab(page, options) {
  await openApp(page, { states: createSampleStates(NOW), ...options });
  await selectTab(page, 'Card');
}

function createEdgeCaseMemberships() {
  return [
    createMembership({
      id: 'long',
      programs: ['NARM', 'ROAM', 'CAMM', 'AHS', 'ASTC'],
      homeMuseumName: 'The Northern Foothills Museum of Natural History, Science and Fine Arts',
      memberNumber: 'MW48203957104826395017482639501748263950',
      nameOnCard: 'Alexandria Rivera-Montgomery and Household',
      expiry: '2027-01-20',
    }),
    createMembership({ id: 'expired', homeMuseumName: 'Harbor Museum', expiry: '2027-01-07' }),
    createMembership({
      id: 'unresolved',
      homeMuseumName: 'Prairie Pottery House',
      homeMuseumId: undefined,
      homeTown: 'Springfield',
      homeLat: undefined,
      homeLon: undefined,
    }),
  ];
}

test('first run and form', async ({ page }) => {
  await openApp(page, { states: { settings: { hasCompletedFirstRun: false } } });
  await captureScreen(page, 'memberships-first-run');
  await clickButton(page, 'Add membership');
  await captureScreen(page, 'memberships-form-empty');
  await page.getByLabel('Home museum').fill('milwaukee');
  await captureScreen(page, 'memberships-form-suggestions');
  await clickButton(page, /^Milwaukee Art Museum/);
  await captureScreen(page, 'memberships-form-picked');
  await clickButton(page, 'My card shows NARM and ROAM');
  await page.getByLabel('Member number').fill('2048 7731');
  await page.getByLabel('Name on card').fill('Alex Rivera');
  await pickExpiry(page, '2027-09-30');
  await captureScreen(page, 'memberships-form-complete');
  await page.getByRole('checkbox', { name: 'ASTC' }).click();
  await page.getByLabel('Home museum').fill('Prairie Pottery House');
  await setOffline(page, true);
  await page.getByLabel("Museum's town").fill('Galena, IL');
  await captureScreen(page, 'memberships-form-unlisted-offline');
});

test('empty card and form errors', async ({ page }) => {
  await openCardTab(page, { states: {} });
  await captureScreen(page, 'memberships-card-empty');
  await clickButton(page, 'Add membership');
  await clickButton(page, 'Save');
  await captureScreen(page, 'memberships-form-errors');
});

test('card, photos and desk', async ({ page }) => {
  await openCardTab(page, { location: AMERICAN_WRITERS_MUSEUM });
  await captureScreen(page, 'memberships-card');
  await clickButton(page, /^Photos of your card/);
  await captureScreen(page, 'memberships-photos-empty');
  await addCardPhoto(page, 'back');
  await addCardPhoto(page, 'front');
  await captureScreen(page, 'memberships-photos');
  await clickButton(page, 'Close');
  await clickButton(page, 'Show at desk');
  await captureScreen(page, 'memberships-desk');
  await page.getByRole('radio', { name: 'Somewhere else' }).click();
  await captureScreen(page, 'memberships-desk-no-museum');
  await clickButton(page, 'Enlarge the back of your card');
  await captureScreen(page, 'memberships-desk-photo');
  await clickButton(page, 'Rotate photo');
  await captureScreen(page, 'memberships-desk-photo-rotated');
});

test('desk at an excluded museum', async ({ page }) => {
  await openCardTab(page, { location: ADLER_PLANETARIUM });
  await clickButton(page, 'Show Discovery World card');
  await clickButton(page, 'Show at desk');
  await captureScreen(page, 'memberships-desk-excluded');
});

test('long, expired and unresolved cards', async ({ page }) => {
  await openCardTab(page, {
    states: { memberships: { memberships: createEdgeCaseMemberships() } },
    location: ADVENTURE_SCIENCE_CENTER,
  });
  await captureScreen(page, 'memberships-card-long-expiring');
  await clickButton(page, 'Show at desk');
  await captureScreen(page, 'memberships-desk-conditional');
  await page.getByText('Add photos of your card').scrollIntoViewIfNeeded();
  await captureScreen(page, 'memberships-desk-details');
  await clickButton(page, 'Close');
  await clickButton(page, 'Add to Wallet');
  await captureScreen(page, 'memberships-pass-long');
  await page.getByTestId('pass-museum').last().scrollIntoViewIfNeeded();
  await captureScreen(page, 'memberships-pass-conditional');
  await clickButton(page, 'Close');
  await clickButton(page, 'Show Prairie Pottery House card');
  await captureScreen(page, 'memberships-card-unresolved');
  await clickButton(page, 'Show Harbor Museum card');
  await captureScreen(page, 'memberships-card-expired');
  await clickButton(page, 'Show at desk');
  await page.getByRole('radio', { name: 'Somewhere else' }).click();
  await captureScreen(page, 'memberships-desk-expired');
  await clickButton(page, 'Renew');
  await captureScreen(page, 'memberships-form-renewal');
});

test('wallet pass', async ({ page }) => {
  await openCardTab(page);
  await clickButton(page, 'Add to Wallet');
  await captureScreen(page, 'memberships-pass');
  await setOffline(page, true);
  await captureScreen(page, 'memberships-pass-offline');
  await setOffline(page, false);
  await page.route('**/pass', (route) => route.abort(), { times: 1 });
  await clickButton(page, 'Create pass');
  await captureScreen(page, 'memberships-pass-failed');
  await pressToast(page, 'Retry');
  await clickButton(page, 'Add pass');
  await captureScreen(page, 'memberships-pass-added');
});

test('wallet pass and desk without a location', async ({ page }) => {
  await openCardTab(page, { location: { state: 'denied' } });
  await clickButton(page, 'Add to Wallet');
  await captureScreen(page, 'memberships-pass-no-location');
  await clickButton(page, 'Close');
  await clickButton(page, 'Show at desk');
  await captureScreen(page, 'memberships-desk-no-location');
});

test('large text and an approximate position', async ({ page }) => {
  await openCardTab(page, { location: { ...AMERICAN_WRITERS_MUSEUM, accuracyM: 3000 } });
  await clickButton(page, 'Show at desk');
  await captureScreen(page, 'memberships-desk-approximate');
  await enlargeText(page);
  await page.getByRole('radio', { name: 'American Writers Museum' }).click();
  await captureScreen(page, 'memberships-large-text-desk');
  await clickButton(page, 'Close');
  await captureScreen(page, 'memberships-large-text-card');
  await clickButton(page, 'Add to Wallet');
  await setOffline(page, true);
  await captureScreen(page, 'memberships-large-text-pass');
  await clickButton(page, 'Close');
  await clickButton(page, /^Edit membership/);
  await captureScreen(page, 'memberships-large-text-form');
  await clickButton(page, 'Close');
  await clickButton(page, 'Settings');
  await captureScreen(page, 'settings-large-text');
});
