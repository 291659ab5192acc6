import { createSampleStates } from '../../dev/sampleData.js';
import { NOW } from '../support/fixtures.js';
import { addCardPhoto, pickExpiry } from '../support/membershipPreview.js';
import {
  clickButton,
  expect,
  expectNoAccessibilityViolations,
  openApp,
  selectTab,
  setOffline,
  test,
} from '../support/preview.js';

async function fillCardDetails(page) {
  await page.getByLabel('Member number').fill('2048 7731');
  await page.keyboard.press('Enter');
  await expect(page.getByLabel('Name on card')).toBeFocused();
  await page.keyboard.type('Alex Rivera');
  await pickExpiry(page, '2027-09-30');
}

test('a membership added on the first run survives a restart', async ({ page }) => {
  await openApp(page, { states: { settings: { hasCompletedFirstRun: false } } });
  await expectNoAccessibilityViolations(page);
  await clickButton(page, 'Add membership');
  await page.getByLabel('Home museum').fill('milwaukee art');
  await clickButton(page, /^Milwaukee Art Museum/);
  await clickButton(page, 'My card shows NARM and ROAM');
  await fillCardDetails(page);
  await expectNoAccessibilityViolations(page);
  await clickButton(page, 'Save');
  await expect(page.getByRole('tab', { name: 'Nearby', selected: true })).toBeVisible();

  await page.reload();
  await selectTab(page, 'Card');

  await expect(page.getByText('Alex Rivera')).toBeVisible();
  await expectNoAccessibilityViolations(page);
});

test('of places saved offline, only the unambiguous one is geocoded', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openApp(page, { path: '/card' });
  await setOffline(page, true);
  await clickButton(page, 'Add membership');
  await page.getByLabel('Home museum').fill('Prairie Pottery House');
  await page.getByRole('checkbox', { name: 'ASTC' }).click();
  await page.getByLabel('Your home ZIP code').fill('Saint Louis MO');
  await fillCardDetails(page);
  await clickButton(page, 'Save');
  await expect(page.getByText("Enter your museum's town.")).toBeInViewport();
  await page.getByLabel("Museum's town").fill('Springfield');
  await clickButton(page, 'Save');
  await expect(page.getByText("isn't located yet")).toHaveCount(2);

  const townResponse = page.waitForResponse(/geocode\?q=Springfield/);
  await setOffline(page, false);
  await townResponse;

  await expect(page.getByText("isn't located yet")).toHaveText(["“Springfield” isn't located yet"]);
});

test('the desk shows a downscaled photo and checks in while offline', async ({ page }) => {
  await openApp(page, { states: createSampleStates(NOW), path: '/card' });
  await setOffline(page, true);
  await clickButton(page, 'Show Discovery World card');
  await clickButton(page, 'Show at desk');
  await expect(page.getByText("I'm a member of Milwaukee Art Museum, visiting")).toBeVisible();
  await expect(page.locator('html')).toHaveAttribute('data-brightness', 'full');
  await clickButton(page, /^Add photos of your card/);
  await addCardPhoto(page, 'front');
  await expectNoAccessibilityViolations(page);
  await clickButton(page, 'Close');
  await expectNoAccessibilityViolations(page);

  await clickButton(page, 'Enlarge the front of your card');
  await expect(page.getByRole('dialog').locator('img')).toHaveJSProperty('naturalWidth', 1600);
  await clickButton(page, 'Close photo');
  await clickButton(page, 'Check in');

  await expect(page.getByText('Checked in at American Writers Museum')).toBeVisible();
});

test('the wallet receives a signed pass with the previewed content', async ({ page }) => {
  await openApp(page, { states: createSampleStates(NOW), path: '/card' });
  await clickButton(page, 'Add to Wallet');
  await expect(page.getByTestId('pass-museum')).toHaveCount(5);
  await expectNoAccessibilityViolations(page);

  await clickButton(page, 'Create pass');

  await expect(page.getByRole('dialog')).toContainText(/MEMBER NUMBER: 2048 7731.*LOCATIONS: 5/s);
  await clickButton(page, 'Add pass');
  await expect(page.getByText('Your pass is in Wallet')).toBeVisible();
});
