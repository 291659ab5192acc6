import { CHICAGO, createMuseum, moveNorth } from '../../test/support/fixtures.js';
import { decideCheckIn } from './checkIn.js';

const MUSEUM = createMuseum();
const CITY_MUSEUM = createMuseum({ id: 'town-museum', locationPrecision: 'city' });

test.each([
  [499, 10, 'accepted'],
  [501, 10, 'noneNearby'],
  [100, null, 'accepted'],
  [100, 300, 'accepted'],
  [400, 300, 'inaccuratePosition'],
  [700, 300, 'inaccuratePosition'],
  [0, 2000, 'inaccuratePosition'],
  [9000, 2000, 'noneNearby'],
])('a distance of %p m with an accuracy of %p m is %s', (distanceM, accuracyM, expectedStatus) => {
  const query = {
    museums: [MUSEUM],
    position: { ...moveNorth(CHICAGO, distanceM / 1000), accuracyM },
  };

  expect(decideCheckIn(query).status).toBe(expectedStatus);
  expect(decideCheckIn({ ...query, museum: MUSEUM }).status).toBe(expectedStatus);
});

test('chooses the nearest museum that has building precision', () => {
  const museums = [
    CITY_MUSEUM,
    createMuseum({ id: 'farther', ...moveNorth(CHICAGO, 0.4) }),
    createMuseum({ id: 'nearer', ...moveNorth(CHICAGO, 0.2) }),
  ];

  expect(decideCheckIn({ museums, position: CHICAGO }).museum.id).toBe('nearer');
});

test('never chooses a city-precision museum', () => {
  expect(decideCheckIn({ museums: [CITY_MUSEUM], position: CHICAGO }).status).toBe('noneNearby');
});

test('accepts the displayed museum although another is nearer', () => {
  const museum = createMuseum({ id: 'displayed', ...moveNorth(CHICAGO, 0.4) });

  const decision = decideCheckIn({ museums: [MUSEUM, museum], position: CHICAGO, museum });

  expect(decision).toMatchObject({ status: 'accepted', museum: { id: 'displayed' } });
});

test('names the other museum if only that one is within the radius', () => {
  const museum = createMuseum({ id: 'displayed', ...moveNorth(CHICAGO, 2) });

  const decision = decideCheckIn({ museums: [MUSEUM, museum], position: CHICAGO, museum });

  expect(decision).toMatchObject({ status: 'otherMuseum', museum: { id: 'lakeside-gallery' } });
});

test.each([
  [0.1, 'approximateMuseum'],
  [3, 'approximateMuseum'],
  [30, 'noneNearby'],
])('a displayed city-precision museum at %p km is %s', (distanceKm, expectedStatus) => {
  const position = moveNorth(CHICAGO, distanceKm);

  const decision = decideCheckIn({ museums: [CITY_MUSEUM], position, museum: CITY_MUSEUM });

  expect(decision.status).toBe(expectedStatus);
});
