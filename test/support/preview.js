import { AxeBuilder } from '@axe-core/playwright';
import { test as baseTest, expect } from '@playwright/test';
import { SIMULATED_LOCATION_KEY } from '../../dev/frame/simulatedLocation.js';
import { CHICAGO, createStorageEntries, NOW } from './fixtures.js';

export { expect };

// Screenshots wait for sheet and map animations, which expose no completion event.
const ANIMATION_DURATION_MS = 700;
const SAFE_AREA_INSETS_BY_WIDTH = { 320: { top: 20, bottom: 0 }, 390: { top: 47, bottom: 34 } };
const REMOTE_URL_PATTERN = /^https?:\/\/(?!(localhost|127\.0\.0\.1)[:/])/;

/** Playwright's `test`, which here also fails on an uncaught error or a request to a remote host. */
export const test = baseTest.extend({
  page: async ({ page }, runTest) => {
    const errorMessages = [];
    page.on('pageerror', (error) => errorMessages.push(error.message));
    page.on('request', (request) => {
      if (REMOTE_URL_PATTERN.test(request.url())) errorMessages.push(`Requested ${request.url()}`);
    });
    // Fast Refresh would otherwise reload the page when a file changes during a PREVIEW_URL run.
    await page.routeWebSocket(/\/(hot|message)/, () => {});
    await runTest(page);
    await page.unrouteAll({ behavior: 'ignoreErrors' });
    expect(errorMessages).toEqual([]);
  },
});

/**
 * Opens the preview with the clock running from `now`. `states` maps a store name to its stored
 * state and is written once, so a reload shows what the app saved. `location` is a simulated
 * location of dev/frame/simulatedLocation.js.
 */
export async function openApp(
  page,
  { states = {}, location = CHICAGO, now = NOW, path = '/' } = {},
) {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', {
    insets: SAFE_AREA_INSETS_BY_WIDTH[page.viewportSize().width],
  });
  await page.clock.setSystemTime(now);
  await page.addInitScript(
    (entries) => {
      if (localStorage.length > 0) return;
      entries.forEach(([key, value]) => localStorage.setItem(key, value));
    },
    [...createStorageEntries(states), [SIMULATED_LOCATION_KEY, JSON.stringify(location)]],
  );
  await page.goto(path);
  await page.getByRole('button').first().waitFor();
}

/** A string `name` must equal the whole accessible name; a RegExp may match a part of it. */
export function getButton(page, name) {
  return page.getByRole('button', { name, exact: true });
}

export function clickButton(page, name) {
  return getButton(page, name).click();
}

export function selectTab(page, tabName) {
  return page.getByRole('tab', { name: tabName }).click();
}

export async function setOffline(page, isOffline) {
  // A phone has bundled tiles and images, so the test runner fetches them for the offline page.
  await page.route(/\/(tiles|assets)\b/, async (route) =>
    route.fulfill({ response: await route.fetch() }),
  );
  await page.context().setOffline(isOffline);
  // NetInfo listens to the Network Information API, which offline emulation does not notify.
  await page.evaluate(() => navigator.connection.dispatchEvent(new Event('change')));
}

/**
 * Approximates 200% system text until the page reloads, by doubling every `StyleSheet` font size.
 * The browser ignores `maxFontSizeMultiplier` and `allowFontScaling`, so capped text also doubles.
 */
export async function enlargeText(page) {
  await page.evaluate(() => {
    const { cssRules } = document.getElementById('react-native-stylesheet').sheet;
    for (const { style } of [...cssRules].filter((rule) => rule.style)) {
      for (const property of ['fontSize', 'lineHeight']) {
        if (style[property].endsWith('px')) style[property] = `calc(2 * ${style[property]})`;
      }
    }
  });
  // Tab labels do not scale on a phone.
  await page.addStyleTag({ content: '[role="tab"] > [dir] { zoom: 0.5; }' });
}

export async function expectNoAccessibilityViolations(page) {
  const { violations } = await new AxeBuilder({ page })
    .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'])
    // Keyboard scrolling is a property of the browser preview, not of the phone app.
    .disableRules(['scrollable-region-focusable'])
    .analyze();
  expect(violations.map(({ id, nodes }) => `${id}: ${nodes[0].html}`)).toEqual([]);
}

/** Writes screenshots/<viewport width>/<name>.png once animations and images have finished. */
export async function captureScreen(page, name) {
  await page.waitForTimeout(ANIMATION_DURATION_MS);
  await page.waitForFunction(() =>
    [...document.images].every(
      (image) => image.complete || !image.checkVisibility({ visibilityProperty: true }),
    ),
  );
  await page.screenshot({
    path: `screenshots/${page.viewportSize().width}/${name}.png`,
    animations: 'disabled',
  });
}
