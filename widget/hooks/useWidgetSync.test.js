import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { useMembershipStore } from '../../memberships/stores/membershipStore.js';
import { useDatasetStore } from '../../museums/stores/datasetStore.js';
import { updateSettings } from '../../settings/stores/settingsStore.js';
import { setFakeLocation } from '../../test/support/fakeLocation.js';
import {
  CHICAGO,
  createDataset,
  createMembership,
  createMuseum,
  DENVER,
  moveNorth,
} from '../../test/support/fixtures.js';
import { advanceTime, pressControl, renderApp, setAppState } from '../../test/support/renderApp.js';

const UPDATE_DELAY_MS = 1500;

async function waitForContext(updateWidget) {
  await advanceTime(UPDATE_DELAY_MS);
  return updateWidget.mock.lastCall[0];
}

async function readStoredLocation() {
  return JSON.parse(await AsyncStorage.getItem('rotunda:lastLocation')).state.location;
}

function foregroundApp(location) {
  setFakeLocation(location);
  return setAppState('active');
}

test('updates the widget once, after the launch has finished', async () => {
  const { updateWidget } = await renderApp();
  expect(updateWidget).not.toHaveBeenCalled();

  await advanceTime(UPDATE_DELAY_MS);

  expect(updateWidget).toHaveBeenCalledTimes(1);
});

test.each([
  ['units', () => updateSettings({ units: 'km' }), { items: [{ distance: '0.0 km' }] }],
  [
    'residence',
    () => updateSettings({ residence: { label: 'Denver, CO', ...DENVER } }),
    { residence: DENVER },
  ],
  [
    'memberships',
    () => useMembershipStore.setState({ memberships: [createMembership()] }),
    { memberships: [{ id: 'membership-1' }] },
  ],
  [
    'dataset',
    () => useDatasetStore.setState({ dataset: createDataset([createMuseum({ id: 'new' })]) }),
    { items: [{ museum: { id: 'new' } }] },
  ],
])('updates the widget after a change of %s', async (_title, applyChange, expectedContext) => {
  const { updateWidget } = await renderApp();
  await waitForContext(updateWidget);

  await act(async () => applyChange());

  expect(await waitForContext(updateWidget)).toMatchObject(expectedContext);
});

test('renews the widget on foreground even without a new fix', async () => {
  const { updateWidget } = await renderApp();
  await waitForContext(updateWidget);

  await foregroundApp({ state: 'timedOut' });

  expect((await waitForContext(updateWidget)).items).toHaveLength(1);
  expect(updateWidget).toHaveBeenCalledTimes(2);
});

test('sends a pending update when the app leaves the foreground', async () => {
  const { updateWidget } = await renderApp();

  await setAppState('background');

  expect(updateWidget).toHaveBeenCalledTimes(1);
});

test('erases the location when the permission is revoked', async () => {
  const { updateWidget } = await renderApp();
  expect(await readStoredLocation()).toEqual(CHICAGO);

  await foregroundApp({ state: 'denied' });

  expect(await waitForContext(updateWidget)).toBeNull();
  expect(await readStoredLocation()).toBeNull();
});

test('has no location after Delete all until a new fix arrives', async () => {
  const { updateWidget } = await renderApp({ route: ['Settings'] });

  await pressControl(/Delete all my data/);
  await foregroundApp({ state: 'timedOut' });

  expect(await waitForContext(updateWidget)).toBeNull();
  expect(await readStoredLocation()).toBeNull();

  await foregroundApp(moveNorth(CHICAGO, 8));

  expect((await waitForContext(updateWidget)).items[0].distance).toBe('5.0 mi');
});

test('reports a failed update and retries it on request', async () => {
  const updateWidget = jest.fn().mockRejectedValueOnce(new Error('updateTimeline failed'));
  await renderApp({ services: { updateWidget } });
  await waitForContext(updateWidget);
  await advanceTime();
  expect(screen.getByText("The Home Screen widget couldn't be updated.")).toBeOnTheScreen();

  fireEvent.press(screen.getByText('Retry'));
  await advanceTime();

  expect(updateWidget).toHaveBeenCalledTimes(2);
});
