import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { addHours } from 'date-fns/addHours';
import { Linking, Platform } from 'react-native';
import { openTab } from '../common/services/navigation.js';
import { setFakeLocation } from '../test/support/fakeLocation.js';
import { CHICAGO, DENVER, NOW } from '../test/support/fixtures.js';
import { DENVER_PLACE, enterSearchText, getRowNames } from '../test/support/museumLists.js';
import { advanceTime, backend, pressControl, setAppState } from '../test/support/renderApp.js';
import { NAMES_FROM_CHICAGO, renderNearby } from '../test/support/renderNearby.js';

const ILLINOIS = { label: 'Illinois', kind: 'region', areaCode: 'US-IL', lat: 41.3, lon: -88.4 };

async function enterPlace(place) {
  backend.onGet('/geocode').reply(200, [place]);
  await enterSearchText('Enter a place', place.label);
  await pressControl(place.label);
}

describe('location access', () => {
  test('acceptance check 1: a denied location shows no list until a place is entered', async () => {
    await renderNearby({ memberships: [], location: { state: 'refused' } });
    await pressControl('Use my location');

    expect(screen.getByText('Location access is off')).toBeOnTheScreen();
    expect(getRowNames()).toEqual([]);

    await enterPlace(DENVER_PLACE);

    expect(getRowNames()[0]).toBe('Peak Hall');
  });

  test('acceptance check 2: rows are in ascending distance with program chips', async () => {
    await renderNearby();

    const rowTexts = screen.getAllByTestId('museum-row').map((row) =>
      within(row)
        .getAllByText(/^[A-Z]{3,4}$| mi$/)
        .map(({ props }) => props.children),
    );

    expect(rowTexts).toEqual([
      ['0.6 mi', 'NARM', 'ROAM'],
      ['7.5 mi', 'AHS'],
      ['919 mi', 'ASTC'],
    ]);
  });

  test.each([
    ['Location access is off', { state: 'denied' }],
    ['Your location is approximate', { ...CHICAGO, accuracyM: 3000 }],
  ])('"%s" opens the settings', async (title, location) => {
    const services = await renderNearby({ location });

    await pressControl('Open phone settings');

    expect(screen.getByText(title)).toBeOnTheScreen();
    expect(services.openSystemSettings).toHaveBeenCalledTimes(1);
  });

  test('with location services off, only Android opens the device-wide setting', async () => {
    const sendIntent = jest.spyOn(Linking, 'sendIntent').mockResolvedValue();
    const { openSystemSettings } = await renderNearby({ location: { state: 'servicesOff' } });

    await pressControl('Open phone settings');

    expect(Platform.select({ android: sendIntent, ios: openSystemSettings })).toHaveBeenCalled();
  });

  test.each(['prompt', 'locating', 'denied', 'servicesOff', 'timedOut'])(
    'shows the place field in device state %s',
    async (state) => {
      await renderNearby({ location: { state } });

      expect(screen.getByLabelText('Enter a place')).toBeOnTheScreen();
    },
  );

  if (Platform.OS === 'android') {
    test('prompts again after a one-time grant expires', async () => {
      await renderNearby({ location: { ...CHICAGO, state: 'expiredGrant' } });

      await pressControl('Allow access');

      expect(getRowNames()).toEqual(NAMES_FROM_CHICAGO);
    });
  }
});

describe('position updates', () => {
  test('labels an hours-old position as the last location while locating', async () => {
    await renderNearby();
    setFakeLocation({ state: 'locating' });
    jest.setSystemTime(addHours(NOW, 3));

    await setAppState('active');

    expect(screen.getByText('Last location')).toBeOnTheScreen();
    expect(getRowNames()).toEqual(NAMES_FROM_CHICAGO);
  });

  test('refreshes the position every 2 minutes while focused', async () => {
    await renderNearby();
    setFakeLocation(DENVER);

    await advanceTime(120_000);

    expect(getRowNames()[0]).toBe('Peak Hall');
  });

  test('refreshes an outdated position on return from another tab', async () => {
    await renderNearby({ tab: 'Lists' });
    await advanceTime(120_000);
    setFakeLocation(DENVER);

    await act(async () => openTab('Nearby'));
    await advanceTime();

    expect(getRowNames()[0]).toBe('Peak Hall');
  });

  test('retries after a timeout', async () => {
    await renderNearby({ location: { state: 'timedOut' } });
    setFakeLocation(CHICAGO);

    await pressControl('Try again');

    expect(getRowNames()).toEqual(NAMES_FROM_CHICAGO);
  });

  test('a failed pull to refresh keeps the list and says that it is outdated', async () => {
    await renderNearby();
    setFakeLocation({ state: 'timedOut' });

    await act(() => screen.getByTestId('museum-list').props.refreshControl.props.onRefresh());

    expect(screen.getByText("Couldn't update your location")).toBeOnTheScreen();
    expect(getRowNames()).toEqual(NAMES_FROM_CHICAGO);
  });

  test('keeps the typed place when a position arrives', async () => {
    await renderNearby({ location: { state: 'timedOut' } });
    fireEvent(screen.getByLabelText('Enter a place'), 'focus');
    await enterSearchText('Enter a place', 'D');

    setFakeLocation(CHICAGO);
    await setAppState('active');

    expect(screen.getByLabelText('Enter a place')).toHaveDisplayValue('D');
  });

  test('returns from a chosen place to the current location', async () => {
    await renderNearby();
    await pressControl('Current location, 1 covered within 25 mi. Change place');
    await enterPlace(DENVER_PLACE);
    expect(getRowNames()[0]).toBe('Peak Hall');

    await pressControl('Back to current location');

    expect(getRowNames()).toEqual(NAMES_FROM_CHICAGO);
  });
});

describe('a whole state', () => {
  test('lists only its museums, with distances from the device', async () => {
    await renderNearby();
    await pressControl(/Change place$/);

    await enterPlace(ILLINOIS);

    expect(getRowNames()).toEqual(['Lakeside Gallery', 'Rose Garden']);
    expect(screen.getByText('0.6 mi')).toBeOnTheScreen();
  });

  test('shows no distances without a position', async () => {
    await renderNearby({ location: { state: 'denied' } });

    await enterPlace(ILLINOIS);

    expect(screen.getByLabelText('Illinois, 1 covered. Change place')).toBeOnTheScreen();
    expect(screen.queryByText(/ mi$/)).toBeNull();
  });

  test('offers the nearest museums if it has none', async () => {
    await renderNearby({ location: { state: 'denied' } });
    await enterPlace({ label: 'Wyoming', areaCode: 'US-WY', lat: 42.8, lon: -106.3 });

    await pressControl('Show the nearest');

    expect(getRowNames()[0]).toBe('Peak Hall');
  });
});
