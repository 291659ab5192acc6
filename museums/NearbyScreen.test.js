import { act, fireEvent, screen } from '@testing-library/react-native';
import * as WebBrowser from 'expo-web-browser';
import { BackHandler, Platform } from 'react-native';
import { openTab } from '../common/services/navigation.js';
import { useMembershipStore } from '../memberships/stores/membershipStore.js';
import { createDataset, createMembership, DENVER } from '../test/support/fixtures.js';
import { getRowNames } from '../test/support/museumLists.js';
import { advanceTime, pressControl } from '../test/support/renderApp.js';
import {
  MEMBERSHIPS,
  MUSEUMS,
  NAMES_FROM_CHICAGO,
  renderNearby,
} from '../test/support/renderNearby.js';
import { createListEntry } from '../test/support/visitFixtures.js';
import { useVisitStore } from '../visits/stores/visitStore.js';
import { CategoryTile } from './components/CategoryTile.js';
import { useDatasetStore } from './stores/datasetStore.js';

jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn() }));
// Every render of a row renders its tile, so the mock's calls identify the rows that rendered.
jest.mock('./components/CategoryTile.js', () => ({ CategoryTile: jest.fn(() => null) }));

async function showScienceCard() {
  await act(async () => openTab('Nearby', { membershipId: 'science-card' }));
  await advanceTime();
}

describe('filters', () => {
  test('an empty result links to the directories and can clear the filters', async () => {
    await renderNearby();
    await pressControl('Covered only', 'checkbox');
    await pressControl('AHS', 'checkbox');

    await pressControl('AHS directory', 'link');
    await pressControl('Clear filters');

    expect(WebBrowser.openBrowserAsync.mock.lastCall[0]).toBe('https://ahsgardening.org/');
    expect(getRowNames()).toEqual(NAMES_FROM_CHICAGO);
  });

  test('"Open now" drops a museum when it closes', async () => {
    await renderNearby();
    await pressControl('Open now', 'checkbox');
    expect(getRowNames()).toEqual(['Lakeside Gallery', 'Rose Garden']);

    await advanceTime(120_000);

    expect(getRowNames()).toEqual(['Rose Garden']);
  });

  test.each([
    ['Add a membership first', []],
    ['Your Foothills Museum card has expired', [createMembership({ expiry: '2027-01-07' })]],
  ])('"Covered only" explains an empty list with "%s"', async (title, memberships) => {
    await renderNearby({ memberships });

    await pressControl('Covered only', 'checkbox');

    expect(screen.getByText(title)).toBeOnTheScreen();
  });

  test('membershipId shows one card until its pill is removed', async () => {
    await renderNearby();
    await showScienceCard();
    expect(getRowNames()).toEqual(['Peak Hall']);

    await pressControl('Only your Orbit Center card', 'checkbox');

    expect(getRowNames()).toEqual(NAMES_FROM_CHICAGO);
  });

  test('deleting the card drops its filter', async () => {
    await renderNearby();
    await showScienceCard();

    await act(async () => useMembershipStore.setState({ memberships: [MEMBERSHIPS[0]] }));

    expect(getRowNames()).toEqual(NAMES_FROM_CHICAGO);
  });
});

test('mounts the update prompt for data older than six months', async () => {
  await renderNearby();

  const dataset = createDataset(MUSEUMS, { dataVersion: '2026-05-01T12:00:00.000Z' });
  await act(async () => useDatasetStore.setState({ dataset }));

  expect(screen.getByRole('button', { name: /^Update/ })).toBeOnTheScreen();
});

describe('map', () => {
  test('shares its filters with the list', async () => {
    await renderNearby();
    await pressControl('Show map');

    await pressControl('AHS', 'checkbox');
    expect(screen.getAllByRole('button', { name: /map pin/ })).toHaveLength(1);
    await pressControl('Show list');

    expect(getRowNames()).toEqual(['Rose Garden']);
  });

  test('a pin moves its museum to the top of the sheet', async () => {
    await renderNearby();
    await pressControl('Show map');

    await pressControl(/^Rose Garden.*map pin/);

    expect(getRowNames()).toEqual(['Rose Garden', 'Lakeside Gallery', 'Peak Hall']);
  });

  test('"Search this area" lists the visible museums until the map is recentered', async () => {
    await renderNearby();
    await pressControl('Show map');

    const region = { ...DENVER, latDelta: 1, lonDelta: 1 };
    fireEvent(screen.getByTestId('base-map'), 'regionChange', region, { isGesture: true });
    await pressControl('Search this area');
    expect(getRowNames()).toEqual(['Peak Hall']);
    await pressControl('Recentre map');

    expect(getRowNames()).toEqual(NAMES_FROM_CHICAGO);
    expect(screen.queryByText('Search this area')).toBeNull();
  });

  if (Platform.OS === 'android') {
    test('the back action returns to the list', async () => {
      const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
      await renderNearby();
      await pressControl('Show map');

      await act(async () => addEventListener.mock.lastCall[1]());

      expect(screen.getByRole('button', { name: 'Show map' })).toBeOnTheScreen();
    });
  }
});

describe('rendering', () => {
  const getRenderedCategories = () => CategoryTile.mock.calls.map(([{ category }]) => category);

  test('a clock tick renders only the rows whose text changes', async () => {
    await renderNearby();
    CategoryTile.mockClear();

    await advanceTime(60_000);
    expect(getRenderedCategories()).toEqual([]);
    await advanceTime(60_000);

    expect(getRenderedCategories()).toEqual(['art']);
  });

  test('a bookmark renders no row', async () => {
    await renderNearby();
    CategoryTile.mockClear();

    await act(async () => useVisitStore.setState({ listEntries: [createListEntry()] }));

    expect(getRenderedCategories()).toEqual([]);
  });
});
