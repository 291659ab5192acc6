import { fakeLocationModule, setFakeLocation } from '../../test/support/fakeLocation.js';
import { CHICAGO, DENVER } from '../../test/support/fixtures.js';
import {
  choosePlace,
  refreshLocation,
  refreshOutdatedLocation,
  useLocationStore,
} from './locationStore.js';

// Babel copies the exports of a module without `__esModule`, which would bypass the spies below.
jest.mock('expo-location', () =>
  Object.assign(require('../../test/support/fakeLocation.js').fakeLocationModule, {
    __esModule: true,
  }),
);

function refreshFakeLocation(location, options) {
  setFakeLocation(location);
  return refreshLocation(options);
}

/** Starts a refresh whose position request never settles. */
async function startStalledRefresh() {
  refreshFakeLocation({ state: 'locating' });
  await jest.advanceTimersByTimeAsync(0);
}

beforeEach(() => {
  jest.useFakeTimers();
  useLocationStore.setState(useLocationStore.getInitialState());
});

test.each([
  ['prompt', false, 'notAsked'],
  ['prompt', true, 'granted'],
  ['refused', true, 'denied'],
  ['servicesOff', true, 'servicesOff'],
  ['timedOut', false, 'timedOut'],
])(
  'device state %s with shouldAsk %s gives status %s',
  async (state, shouldAsk, expectedStatus) => {
    await refreshFakeLocation({ ...CHICAGO, state }, { shouldAsk });

    expect(useLocationStore.getState().status).toBe(expectedStatus);
  },
);

test('uses the cached position while locating', async () => {
  jest
    .spyOn(fakeLocationModule, 'getLastKnownPositionAsync')
    .mockResolvedValueOnce({ coords: { latitude: DENVER.lat, longitude: DENVER.lon } });

  await startStalledRefresh();

  expect(useLocationStore.getState()).toMatchObject({ status: 'locating', position: DENVER });
});

test('times out after 15 seconds', async () => {
  await startStalledRefresh();

  await jest.advanceTimersByTimeAsync(15_000);

  expect(useLocationStore.getState().status).toBe('timedOut');
});

test('keeps the previous position after a failure but does not return it as new', async () => {
  await refreshFakeLocation(CHICAGO);

  const result = await refreshFakeLocation({ state: 'timedOut' });

  expect(result).toEqual({ status: 'timedOut' });
  expect(useLocationStore.getState().position).toMatchObject(CHICAGO);
});

test('a refresh at once expires a position older than 10 minutes', async () => {
  await refreshFakeLocation(CHICAGO);
  jest.advanceTimersByTime(600_001);

  refreshFakeLocation({ state: 'locating' });

  expect(useLocationStore.getState()).toMatchObject({ position: null, stalePosition: CHICAGO });
});

test('discards an expired position when the permission is revoked', async () => {
  await refreshFakeLocation(CHICAGO);
  jest.advanceTimersByTime(600_001);

  await refreshFakeLocation({ state: 'denied' });

  expect(useLocationStore.getState().stalePosition).toBeNull();
});

test.each([
  ['keeps', 119_999, CHICAGO],
  ['replaces', 120_000, DENVER],
])('refreshOutdatedLocation %s a fix aged %i ms', async (_verb, ageMs, expectedPosition) => {
  await refreshFakeLocation(CHICAGO);
  setFakeLocation(DENVER);
  jest.advanceTimersByTime(ageMs);

  await refreshOutdatedLocation();

  expect(useLocationStore.getState().position).toMatchObject(expectedPosition);
});

test('discards the position when the permission is revoked', async () => {
  await refreshFakeLocation(CHICAGO);

  await refreshFakeLocation({ state: 'denied' });

  expect(useLocationStore.getState().position).toBeNull();
});

test('ignores the result of a superseded refresh', async () => {
  await startStalledRefresh();
  await refreshFakeLocation(DENVER);

  await jest.advanceTimersByTimeAsync(15_000);

  expect(useLocationStore.getState()).toMatchObject({ status: 'granted', position: DENVER });
});

test('keeps the chosen place across a refresh', async () => {
  choosePlace({ label: 'Denver, CO', ...DENVER });

  await refreshFakeLocation(CHICAGO);

  expect(useLocationStore.getState().chosenPlace.label).toBe('Denver, CO');
});
