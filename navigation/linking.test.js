import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { navigationRef } from '../common/services/navigation.js';
import { createMuseum } from '../test/support/fixtures.js';
import { advanceTime, renderApp } from '../test/support/renderApp.js';
import { linking } from './linking.js';

const MUSEUMS = [createMuseum(), createMuseum({ id: 'harbor-museum', name: 'Harbor Museum' })];
const HARBOR_LINK = 'rotunda://museum/harbor-museum';
const HARBOR_ROUTE = { name: 'MuseumDetail', params: { museumId: 'harbor-museum' } };
const FIRST_RUN_STATES = { settings: { hasCompletedFirstRun: false } };

function launchApp(url, options) {
  Linking.getInitialURL.mockResolvedValue(url);
  return renderApp({ museums: MUSEUMS, ...options });
}

async function openLink(url) {
  const [, listener] = Linking.addEventListener.mock.lastCall;
  await act(async () => listener({ url }));
  await advanceTime();
}

function getCurrentRoute() {
  const { name, params } = navigationRef.getCurrentRoute();
  return { name, params };
}

/** Goes back as far as possible and resolves to the names of the screens that this reveals. */
async function unwindBackStack() {
  const routeNames = [];
  while (navigationRef.canGoBack()) {
    await act(async () => navigationRef.goBack());
    routeNames.push(getCurrentRoute().name);
  }
  return routeNames;
}

async function launchWithTypedReport(shouldDiscard) {
  await launchApp(null, {
    route: ['Report', { museumId: 'lakeside-gallery' }],
    services: { confirmAction: async () => shouldDiscard },
  });
  fireEvent.changeText(screen.getByDisplayValue(''), 'Closed on Mondays');
  await advanceTime();
}

test.each([
  [HARBOR_LINK, HARBOR_ROUTE, ['Nearby']],
  ['rotunda://card', { name: 'Card' }, ['Nearby']],
  ['rotunda://nearby', { name: 'Nearby' }, []],
])(
  '%s opens from a cold start with a back stack',
  async (url, expectedRoute, expectedBackStack) => {
    await launchApp(url);

    expect(getCurrentRoute()).toEqual(expectedRoute);
    expect(await unwindBackStack()).toEqual(expectedBackStack);
  },
);

test('waits for a slow launch URL', async () => {
  await launchApp(new Promise((resolve) => setTimeout(resolve, 1000, HARBOR_LINK)));

  await advanceTime(1000);

  expect(getCurrentRoute()).toEqual(HARBOR_ROUTE);
});

test('a museum link replaces the open museum', async () => {
  await launchApp('rotunda://museum/lakeside-gallery');

  await openLink(HARBOR_LINK);

  expect(getCurrentRoute()).toEqual(HARBOR_ROUTE);
  expect(await unwindBackStack()).toEqual(['Nearby']);
});

test('a museum link has Nearby behind it even if that tab was never shown', async () => {
  await launchApp('rotunda://card');

  await openLink(HARBOR_LINK);

  expect(await unwindBackStack()).toEqual(['Nearby']);
});

test('the same link works again after going back', async () => {
  await launchApp(null);
  await openLink(HARBOR_LINK);
  await unwindBackStack();

  await openLink(HARBOR_LINK);

  expect(getCurrentRoute()).toEqual(HARBOR_ROUTE);
});

test('the card link closes a museum that covers the card', async () => {
  await launchApp(null, { tab: 'Card', route: ['MuseumDetail', { museumId: 'harbor-museum' }] });

  await openLink('rotunda://card');

  expect(getCurrentRoute()).toEqual({ name: 'Card' });
  expect(await unwindBackStack()).toEqual(['Nearby']);
});

test('a link keeps typed text when the user chooses to keep editing', async () => {
  await launchWithTypedReport(false);

  await openLink(HARBOR_LINK);

  expect(screen.getByDisplayValue('Closed on Mondays')).toBeOnTheScreen();
});

test('a link closes a modal once the user discards its text', async () => {
  await launchWithTypedReport(true);

  await openLink(HARBOR_LINK);

  expect(getCurrentRoute()).toEqual(HARBOR_ROUTE);
  expect(await unwindBackStack()).toEqual(['Nearby']);
});

test('a launch link opens before the first run is finished', async () => {
  await launchApp(HARBOR_LINK, { states: FIRST_RUN_STATES });

  expect(getCurrentRoute()).toEqual(HARBOR_ROUTE);
});

test('a link leaves First run without writing anything', async () => {
  await launchApp(null, { states: FIRST_RUN_STATES });
  AsyncStorage.setItem.mockClear();

  await openLink(HARBOR_LINK);

  expect(getCurrentRoute()).toEqual(HARBOR_ROUTE);
  expect(AsyncStorage.setItem).not.toHaveBeenCalled();
  expect(await unwindBackStack()).toEqual(['Nearby']);
});

test('a query reaches no other screen or param', async () => {
  await launchApp('rotunda://nearby?screen=Settings&membershipId=1&params[shouldUpdateDataset]=1');
  expect(getCurrentRoute()).toEqual({ name: 'Nearby' });

  await openLink('rotunda://Museum/harbor%2Dmuseum/?museumId=lakeside-gallery#Desk');

  expect(getCurrentRoute()).toEqual(HARBOR_ROUTE);
});

test.each([
  '',
  '?screen=Desk',
  'museum',
  'museum/%E0%A4%A',
  'museum/a/b',
  'card/Desk',
  'Settings',
  'Tabs',
  '%',
  '__proto__',
])('ignores the path "%s"', (path) => {
  expect(linking.getStateFromPath(path, linking.config)).toBeUndefined();
});
