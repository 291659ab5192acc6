import {
  expect,
  expectNoAccessibilityViolations,
  openApp,
  selectTab,
  setOffline,
  test,
} from '../support/preview.js';

const FIELD_LABEL = 'Search museums and places';

test('a picked place opens Nearby and is still recent after a restart', async ({ page }) => {
  const place = page.getByRole('button', { name: 'St. Louis, MO', exact: true });
  await openApp(page);
  await selectTab(page, 'Search');
  await page.getByLabel(FIELD_LABEL).fill('saint louis');
  await place.click();
  await expect(page.getByRole('button', { name: /^St. Louis, MO.*Change place/ })).toBeVisible();

  await page.reload();
  await selectTab(page, 'Search');

  await expect(place).toBeVisible();
  await expectNoAccessibilityViolations(page);
});

test('offline, a misspelled name finds its museum', async ({ page }) => {
  await openApp(page);
  await selectTab(page, 'Search');
  await setOffline(page, true);

  await page.getByLabel(FIELD_LABEL).pressSequentially('exploratorum');

  await expect(page.getByRole('button', { name: /^Exploratorium/ })).toBeVisible();
  await expect(page.getByText('Needs a connection')).toBeVisible();
  await expectNoAccessibilityViolations(page);
});
