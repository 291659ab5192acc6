import { createSampleStates } from '../../dev/sampleData.js';
import { NOW } from './fixtures.js';
import { expect, getButton, openApp, selectTab } from './preview.js';

export async function openTripTab(page, options) {
  await openApp(page, { states: createSampleStates(NOW), ...options });
  await selectTab(page, 'Trip');
}

/** Types `label` into the endpoint picker for `field` and presses the first such result. */
export async function selectEndpoint(page, field, label) {
  const fieldName = field === 'start' ? /^Start:|a start$/ : /^Destination:|a destination$/;
  await getButton(page, fieldName).click();
  await page.getByRole('textbox', { name: 'Town, ZIP code or museum' }).fill(label);
  await getButton(page, new RegExp(`^${label}`))
    .first()
    .click();
}

export async function waitForRoute(page) {
  await expect(getButton(page, /on the way/)).toBeInViewport();
  await expect(page.getByText('Finding the new route…')).toBeHidden();
}

export async function toggleSheet(page) {
  const header = getButton(page, /on the way/);
  const previousState = await header.getAttribute('aria-expanded');
  await header.click();
  await expect(header).not.toHaveAttribute('aria-expanded', previousState);
}
