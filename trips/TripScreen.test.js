import { act, fireEvent, screen } from '@testing-library/react-native';
import { openTab } from '../common/services/navigation.js';
import { setFakeLocation } from '../test/support/fakeLocation.js';
import { CHICAGO, moveNorth } from '../test/support/fixtures.js';
import { advanceTime, backend, pressControl, setIsOnline } from '../test/support/renderApp.js';
import {
  MUSEUMS,
  renderOpenTrip,
  renderTripTab,
  replyWithRoute,
} from '../test/support/renderTrip.js';
import { createRoute, createRouteMuseum, createSavedTrip } from '../test/support/tripFixtures.js';
import { useTripStore } from './stores/tripStore.js';

const getRowLabels = () =>
  screen.queryAllByTestId('corridor-row').map(({ props }) => props.accessibilityLabel);
const getRowNames = () => getRowLabels().map((label) => label.split(',')[0]);
const getMapProps = () => screen.getByTestId('base-map').props;

async function selectEndpoint(fieldName, resultName) {
  await pressControl(fieldName);
  fireEvent.changeText(screen.getByLabelText('Town, ZIP code or museum'), resultName);
  await advanceTime(300);
  await advanceTime(10);
  fireEvent.press(screen.getAllByText(resultName)[0]);
  await advanceTime(10);
  // The request starts only once the Trip screen has rendered the selection.
  await advanceTime(10);
}

const selectDestination = (name) => selectEndpoint(/^Destination:|^Choose a destination/, name);

describe('planning', () => {
  test('acceptance check 7: closing a museum sheet leaves the route and list unchanged', async () => {
    await renderTripTab();
    await selectDestination('Northport, MI');
    const pannedRegion = { ...moveNorth(CHICAGO, 100), latDelta: 1, lonDelta: 1 };
    fireEvent(screen.getByTestId('base-map'), 'regionChange', pannedRegion, { isGesture: true });
    const { route, region } = getMapProps();
    const rowLabels = getRowLabels();

    await pressControl(/^1\. Harbor Museum, Chicago/);
    expect(screen.getByRole('button', { name: 'Directions' })).toBeOnTheScreen();
    await pressControl('Close');

    expect(getRowNames()).toEqual(['1. Harbor Museum', '2. Pine Garden']);
    expect(getRowLabels()).toEqual(rowLabels);
    expect(getMapProps()).toMatchObject({ route, region });
    expect(backend.history.post).toHaveLength(1);
  });

  test('sends only coordinates for a destination museum', async () => {
    await renderTripTab();

    await selectDestination('Harbor Museum');

    const { lat, lon } = MUSEUMS[1];
    expect(JSON.parse(backend.history.post[0].data)).toEqual({ start: CHICAGO, end: { lat, lon } });
  });

  test('plans a trip each time destinationMuseumId is sent, without a duplicate', async () => {
    await renderTripTab();
    async function sendDestination() {
      await act(async () => openTab('Trip', { destinationMuseumId: 'Pine Garden' }));
      await advanceTime(10);
    }

    await sendDestination();
    await pressControl('Add stop at Harbor Museum');
    await pressControl('Back to saved trips');
    await sendDestination();

    expect(screen.getByLabelText('Destination: Pine Garden')).toBeOnTheScreen();
    expect(screen.getByText('Itinerary · 2 stops')).toBeOnTheScreen();
    expect(useTripStore.getState().trips).toHaveLength(1);
  });

  test('asks for a start when location is denied', async () => {
    await renderTripTab({ location: { state: 'denied' } });

    await selectDestination('Midway, WI');
    await selectEndpoint('Choose a start', 'Chicago, IL');

    expect(getRowNames()).toEqual(['1. Harbor Museum']);
  });

  test('closes the open route for a destination museum when location is denied', async () => {
    await renderOpenTrip({}, { location: { state: 'denied' } });

    await act(async () => openTab('Trip', { destinationMuseumId: 'Pine Garden' }));
    await advanceTime(10);

    expect(screen.getByLabelText('Destination: Pine Garden')).toBeOnTheScreen();
    expect(getRowNames()).toEqual([]);
  });

  test('asks for permission when Current location is chosen', async () => {
    await renderOpenTrip({}, { location: { ...moveNorth(CHICAGO, 90), state: 'prompt' } });

    await pressControl('Start: Chicago, IL');
    await pressControl(/Tap to allow location access/);
    await advanceTime(10);

    expect(screen.getByLabelText('Start: Current location')).toBeOnTheScreen();
    expect(useTripStore.getState().trips[0].startLabel).toBe('Chicago area');
  });

  test('opens the system settings from Current location while services are off', async () => {
    const { openSystemSettings } = await renderTripTab({ location: { state: 'servicesOff' } });

    await pressControl('Choose a start');
    await pressControl(/Location services are off/);

    expect(openSystemSettings).toHaveBeenCalledTimes(1);
  });

  test('explains a position that cannot be found', async () => {
    await renderTripTab({ location: { state: 'timedOut' } });

    await selectDestination('Midway, WI');

    expect(screen.getByText("Your location isn't available")).toBeOnTheScreen();
  });

  test('explains an equal start and destination without a request', async () => {
    await renderOpenTrip();

    await selectDestination('Chicago, IL');

    expect(screen.getByText('Start and destination are the same')).toBeOnTheScreen();
    expect(backend.history.post).toHaveLength(0);
  });

  test('ignores a response that a later request has superseded', async () => {
    await renderTripTab();
    let resolveFirstRequest;
    backend.onPost('/route').reply(() => new Promise((resolve) => (resolveFirstRequest = resolve)));
    await selectDestination('Northport, MI');
    backend.onPost('/route').reply(replyWithRoute);
    await selectDestination('Midway, WI');

    resolveFirstRequest([200, createRoute(400)]);
    await advanceTime(10);

    expect(getRowNames()).toEqual(['1. Harbor Museum']);
    expect(useTripStore.getState().trips).toMatchObject([{ endLabel: 'Midway, WI' }]);
  });
});

describe('a failed request', () => {
  const UNAVAILABLE_MESSAGE_PATTERN = /^Route planning isn't available right now\. Your previous/;

  test.each([
    ['no connection', () => setIsOnline(false), 'Needs a connection'],
    ['a timeout', () => backend.onPost('/route').timeout(), /took too long\. Your previous/],
    ['status 500', () => backend.onPost('/route').reply(500), UNAVAILABLE_MESSAGE_PATTERN],
    [
      'an HTML response',
      () => backend.onPost('/route').reply(200, '<html>'),
      UNAVAILABLE_MESSAGE_PATTERN,
    ],
  ])(
    'keeps the previous route and offers a retry after %s',
    async (_cause, causeFailure, message) => {
      await renderOpenTrip();
      const { route } = getMapProps();
      await causeFailure();

      await selectDestination('Harbor Museum');

      expect(screen.getByText(message)).toBeOnTheScreen();
      expect(getMapProps().route).toBe(route);

      await setIsOnline(true);
      backend.onPost('/route').reply(200, createRoute(100));
      await pressControl('Try again');

      expect(getRowNames()).toEqual(['1. Harbor Museum']);
      expect(screen.queryByText('Retry')).toBeNull();
    },
  );

  test('can be retried from the toast', async () => {
    await renderOpenTrip();
    backend.onPost('/route').reply(503);
    await pressControl('Swap start and destination');
    await advanceTime(10);
    backend.onPost('/route').reply(replyWithRoute);

    fireEvent.press(screen.getByText('Retry'));
    await advanceTime(10);

    expect(useTripStore.getState().trips[0].startLabel).toBe('Northport, MI');
  });

  test.each([
    ['ROUTE_TOO_LONG', /Split it into two trips/],
    ['NO_ROAD_CONNECTION', 'No road connects these places'],
    ['NO_ROAD_NEARBY', 'No road near one of these places'],
  ])('explains %s and can return to the previous endpoints', async (code, message) => {
    await renderOpenTrip();
    backend.onPost('/route').reply(422, { code });

    await pressControl('Swap start and destination');
    expect(screen.getByText(message)).toBeOnTheScreen();
    await pressControl('Keep previous route');

    expect(screen.getByLabelText('Destination: Northport, MI')).toBeOnTheScreen();
  });
});

describe('a saved trip', () => {
  test('opens offline and leaves now once its schedule has ended', async () => {
    await renderOpenTrip({ departureAt: '2027-01-02T15:00:00.000Z' }, { isOnline: false });

    expect(screen.getByLabelText('Departure: Now')).toBeOnTheScreen();
    expect(getRowLabels()[0]).toBe(
      '1. Harbor Museum, Chicago · mile 62 · on the route, Open when you arrive, about 1:05 PM, Covered, NARM',
    );
  });

  test('keeps its arrival times while it is in progress', async () => {
    await renderOpenTrip({ departureAt: '2027-01-08T16:00:00.000Z' });

    expect(screen.getByLabelText('Departure: Left 10 AM')).toBeOnTheScreen();
    expect(getRowLabels()[1]).toContain('about 1:05 PM');
  });

  test('renumbers rows and pins on the device when the corridor or a filter changes', async () => {
    await renderOpenTrip();

    await pressControl('Within 6 mi');
    await pressControl(/Within 16 mi/, 'radio');
    await pressControl('Covered only', 'checkbox');

    expect(getRowNames()).toEqual(['1. Harbor Museum', '2. Hill Gallery']);
    expect(screen.getByLabelText('2. Hill Gallery, Covered, map pin')).toBeOnTheScreen();
    expect(backend.history.post).toHaveLength(0);
  });

  test('labels a cluster with the row numbers of its museums', async () => {
    const museums = [...MUSEUMS, createRouteMuseum('Pine Annex', 301)];

    await renderOpenTrip({}, { museums });

    expect(screen.getByLabelText(/^Group of 2 museums/)).toHaveTextContent('2–3');
  });

  test('shows coverage for a chosen departure date and can return to now', async () => {
    await renderOpenTrip();

    await pressControl('Departure: Now');
    await pressControl('Choose a date and time');
    fireEvent(screen.getByTestId('date-picker'), 'confirm', new Date('2027-10-02T10:00'));
    expect(getRowLabels()[0]).toContain(
      'Your NARM card expires Sep 30, before you arrive, Expired',
    );

    await pressControl('Departure: Oct 2, 10 AM');
    await pressControl('Leave now', 'radio');
    expect(getRowLabels()[0]).toContain('about 1:05 PM, Covered');
  });

  test('can be deleted and restored', async () => {
    await renderTripTab({ trips: [createSavedTrip()] });

    await pressControl('Delete Chicago, IL to Northport, MI');
    expect(screen.queryByTestId('saved-trip')).toBeNull();
    fireEvent.press(screen.getByText('Undo'));
    await advanceTime();

    expect(screen.getByTestId('saved-trip')).toBeOnTheScreen();
  });
});

test('a trip starts from a new fix if the last position is outdated', async () => {
  await renderTripTab();
  setFakeLocation({ lat: 42.5, lon: -87.6233 });
  jest.setSystemTime(new Date('2027-01-08T13:00-06:00'));

  await act(async () => openTab('Trip', { destinationMuseumId: 'Pine Garden' }));
  await advanceTime(10);

  expect(JSON.parse(backend.history.post[0].data).start).toEqual({ lat: 42.5, lon: -87.6233 });
});
