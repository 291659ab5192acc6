import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { queryClient } from '../common/services/apiClient.js';
import { openTab } from '../common/services/navigation.js';
import { eraseStores, useStorageFaults } from '../common/services/persistence.js';
import { showToast } from '../common/stores/toastStore.js';
import { createFakeFiles } from '../dev/fakes/fakeFiles.js';
import { choosePlace, useLocationStore } from '../map/stores/locationStore.js';
import { useMembershipStore } from '../memberships/stores/membershipStore.js';
import { useRecentSearchStore } from '../museums/stores/recentSearchStore.js';
import storageV1 from '../test/fixtures/storageV1.json';
import { setFakeLocation } from '../test/support/fakeLocation.js';
import { DENVER } from '../test/support/fixtures.js';
import { advanceTime, pressControl, renderApp } from '../test/support/renderApp.js';
import { useTripStore } from '../trips/stores/tripStore.js';
import { useVisitStore } from '../visits/stores/visitStore.js';
import { useLastLocationStore } from '../widget/stores/lastLocationStore.js';
import { useSettingsStore } from './stores/settingsStore.js';

const V1_STATES = Object.fromEntries(
  Object.entries(storageV1).map(([key, { state }]) => [key.split(':')[1], state]),
);

function openSettings(options) {
  return renderApp({ route: ['Settings'], states: V1_STATES, ...options });
}

async function selectTab(tabName) {
  await act(async () => openTab(tabName));
  await advanceTime();
}

async function readStoredStates() {
  const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  return Object.fromEntries(entries.map(([key, text]) => [key, JSON.parse(text).state]));
}

describe('the version 1 fixture', () => {
  test('loads every field without a fault', async () => {
    await renderApp({ states: V1_STATES, location: { state: 'timedOut' } });

    expect(useStorageFaults.getState()).toEqual({});
    expect(useSettingsStore.getState()).toEqual(V1_STATES.settings);
    expect(useMembershipStore.getState()).toEqual(V1_STATES.memberships);
    expect(useVisitStore.getState()).toEqual(V1_STATES.visits);
    expect(useTripStore.getState()).toEqual(V1_STATES.trips);
    expect(useRecentSearchStore.getState()).toEqual(V1_STATES.recentSearches);
    expect(useLastLocationStore.getState()).toEqual(V1_STATES.lastLocation);
  });

  test('has an entry for every persistent store', async () => {
    // Erasing writes the initial state of every store.
    await eraseStores();

    expect((await AsyncStorage.getAllKeys()).sort()).toEqual(Object.keys(storageV1).sort());
  });
});

describe('Delete all my data', () => {
  test('acceptance check 12: empties Lists, Visits, Trips and Card', async () => {
    await openSettings();

    await pressControl('Delete all my data');

    expect(screen.getByText('All your data was deleted')).toBeOnTheScreen();
    await selectTab('Lists');
    expect(screen.getByText('Nothing saved yet')).toBeOnTheScreen();
    await pressControl('Visited', 'radio');
    expect(screen.getByText('No visits yet')).toBeOnTheScreen();
    await selectTab('Trip');
    expect(screen.queryByTestId('saved-trip')).toBeNull();
    await selectTab('Card');
    expect(screen.getByText(/Add your membership to see/)).toBeOnTheScreen();
  });

  test('leaves nothing personal in storage, even after the clock advances', async () => {
    await openSettings();
    // A new fix is new data; the one that is still in memory must not be stored again.
    setFakeLocation({ state: 'timedOut' });

    await pressControl('Delete all my data');
    await advanceTime(120_000);

    expect(await readStoredStates()).toEqual({
      'rotunda:settings': {
        units: 'km',
        hasCompletedFirstRun: true,
        lastDataCheck: '2027-01-03T18:00:00.000Z',
      },
      'rotunda:memberships': { memberships: [] },
      'rotunda:visits': { listEntries: [], visits: [] },
      'rotunda:trips': { trips: [] },
      'rotunda:recentSearches': { searches: [] },
      'rotunda:lastLocation': { location: null },
    });
  });

  test('deletes personal files and keeps museum data', async () => {
    const contentsByPath = new Map();
    const files = createFakeFiles(contentsByPath);
    const { fileTransfer } = await openSettings({ services: { files } });
    fileTransfer.deleteCachedFiles.mockClear();
    await files.writeText('card-photos/front.jpg', '');
    await files.writeText('wallet-passes/Rotunda.pkpass', '');
    await files.writeText('intents/personal/mutations/1.json', '');
    await files.writeText('intents/dataset.json', '');

    await pressControl('Delete all my data');

    expect([...contentsByPath.keys()]).toEqual(['intents/dataset.json']);
    expect(fileTransfer.deleteCachedFiles).toHaveBeenCalledTimes(1);
  });

  test('clears typed text, cached queries and the chosen place', async () => {
    await renderApp({ tab: 'Search' });
    fireEvent.changeText(screen.getByPlaceholderText(/museum/i), 'lakeside');
    await act(async () => choosePlace({ label: 'Denver, CO', ...DENVER }));
    queryClient.setQueryData(['geocode', 'Denver'], []);
    await pressControl('Settings');

    await pressControl('Delete all my data');
    await selectTab('Search');

    expect(screen.getByPlaceholderText(/museum/i)).toHaveDisplayValue('');
    expect(queryClient.getQueryData(['geocode', 'Denver'])).toBeUndefined();
    expect(useLocationStore.getState().chosenPlace).toBeNull();
  });

  test('deletes nothing if the confirmation is canceled', async () => {
    await openSettings({ services: { confirmAction: async () => false } });

    await pressControl('Delete all my data');

    expect((await readStoredStates())['rotunda:visits']).toEqual(V1_STATES.visits);
  });

  test('names the parts that failed, and shows neither success nor a pending Undo', async () => {
    const { confirmAction, fileTransfer } = await openSettings();
    await act(async () => showToast('Visit deleted', { label: 'Undo', onPress: jest.fn() }));
    confirmAction.mockResolvedValueOnce(true).mockResolvedValue(false);
    fileTransfer.deleteCachedFiles.mockRejectedValue(new Error('EIO'));
    AsyncStorage.multiRemove.mockRejectedValueOnce(new Error('EIO'));

    await pressControl('Delete all my data');

    expect(confirmAction.mock.lastCall[0].message).toMatch(
      'Your saved records and temporary files may still be on this phone.',
    );
    expect(screen.queryByText(/All your data was deleted|Undo/)).toBeNull();
  });
});

describe('storage faults', () => {
  test('a failed write shows a toast, and a banner until a retry succeeds', async () => {
    await openSettings();
    AsyncStorage.setItem.mockRejectedValueOnce(new Error('SQLITE_FULL'));
    await pressControl('Miles', 'radio');
    expect(screen.getByText("Changes to your settings aren't saved.")).toBeOnTheScreen();
    await advanceTime(10_000);

    await pressControl("Changes to your settings aren't saved");
    await pressControl('Try again');

    expect(screen.queryByText(/aren't saved/)).toBeNull();
    expect((await readStoredStates())['rotunda:settings'].units).toBe('mi');
  });

  test('a modal shows the banner, which names each unreadable store', async () => {
    await renderApp({ route: ['Residence'], states: { visits: '{', memberships: '{' } });

    expect(
      screen.getByRole('button', { name: "Your cards and lists couldn't be read" }),
    ).toBeOnTheScreen();
  });

  test.each([
    ['unreadable', '{'],
    ['from a newer version', '{"version":99,"state":{}}'],
  ])('card photos are kept while the memberships are %s', async (_description, memberships) => {
    const files = createFakeFiles(new Map([['card-photos/front.jpg', '/9j/']]));

    await renderApp({ tab: 'Card', states: { memberships }, services: { files } });
    await advanceTime(60_000);

    expect(await files.listFileNames('card-photos')).toEqual(['front.jpg']);
  });

  test('starting over archives the unreadable text and clears the banner', async () => {
    await openSettings({ states: { trips: '{"version":1,' } });
    await pressControl("Your trips couldn't be read");

    await pressControl('Start over');

    const archiveKey = (await AsyncStorage.getAllKeys()).find((key) => key.includes(':archive:'));
    expect(await AsyncStorage.getItem(archiveKey)).toBe('{"version":1,');
    expect(screen.queryByText(/couldn't be read/)).toBeNull();
  });

  test('a newer version asks for an app update and cannot be overwritten', async () => {
    await openSettings({ states: { trips: '{"version":99,"state":{}}' } });

    await pressControl('Update Rotunda to see your trips');

    expect(screen.getByText(/until you update from your app store/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Start over' })).toBeNull();
  });
});
