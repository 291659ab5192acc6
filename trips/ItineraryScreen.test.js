import { fireEvent, screen } from '@testing-library/react-native';
import * as Linking from 'expo-linking';
import { CHICAGO } from '../test/support/fixtures.js';
import { pressControl } from '../test/support/renderApp.js';
import { renderOpenTrip } from '../test/support/renderTrip.js';
import { createStop } from '../test/support/tripFixtures.js';
import { useTripStore } from './stores/tripStore.js';

jest.mock('expo-linking', () => ({ ...jest.requireActual('expo-linking'), openURL: jest.fn() }));

async function renderItinerary(museumNames, tripOverrides) {
  const services = await renderOpenTrip({
    itineraryItems: museumNames.map((name) => createStop(name)),
    ...tripOverrides,
  });
  await pressControl(/^Itinerary/);
  return services;
}

test('flags a stop that a longer earlier visit makes closed, until an overnight stay', async () => {
  await renderItinerary(['Harbor Museum', 'Pine Garden']);
  const getSecondStop = () => screen.getAllByTestId('itinerary-stop')[1];
  expect(getSecondStop()).toHaveTextContent(/Closes at 5 PM, before your visit ends/);

  await pressControl('Longer visit at Harbor Museum');
  expect(getSecondStop()).toHaveTextContent(/5:10 PM – 6:40 PM.*Closed when you arrive/);

  fireEvent.press(screen.getAllByRole('checkbox', { name: /^Stay the night/ })[0]);
  expect(getSecondStop()).toHaveTextContent(/Sat, Jan 9 · 11:05 AM.*Open when you arrive/);
});

test('moves a closed stop to its next opening', async () => {
  await renderItinerary(['Pine Garden'], { departureAt: '2027-01-08T23:00:00.000Z' });

  await pressControl('Go when it opens, Sat 10 AM', 'checkbox');

  expect(screen.getByTestId('itinerary-stop')).toHaveTextContent(/Jan 9 · 10 AM.*Open when/);
});

test('numbers the stops on the map', async () => {
  await renderItinerary(['Pine Garden']);

  expect(screen.getByLabelText('Map of the route and its stops')).toHaveTextContent(/1/);
});

test('has no drive before a stop at the start museum', async () => {
  const start = { ...CHICAGO, museumId: 'Harbor Museum' };

  await renderItinerary(['Harbor Museum'], { start });

  expect(screen.queryByLabelText('Directions to Harbor Museum')).toBeNull();
});

test('shares the itinerary as text', async () => {
  const { shareText } = await renderItinerary(['Harbor Museum']);

  await pressControl('Share itinerary');

  expect(shareText).toHaveBeenCalledWith({
    title: 'Chicago, IL to Northport, MI',
    message: expect.stringContaining('1. Harbor Museum'),
  });
});

test('opens a leg in the maps app, from the previous stop', async () => {
  await renderItinerary(['Harbor Museum', 'Pine Garden']);

  await pressControl('Directions to Pine Garden');

  expect(Linking.openURL).toHaveBeenCalledWith(expect.stringMatching(/=42\.78.*=44\.58/));
});

test('names a stop that left the dataset and lets it be removed', async () => {
  await renderItinerary(['Old Mill']);
  expect(screen.getByText('Old Mill is no longer listed')).toBeOnTheScreen();

  await pressControl('Remove stop');

  expect(useTripStore.getState().trips[0].itineraryItems).toEqual([]);
});
