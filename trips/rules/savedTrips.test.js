import { serializeState } from '../../common/rules/storedState.js';
import { CHICAGO, moveNorth, NOW } from '../../test/support/fixtures.js';
import { createRandom } from '../../test/support/random.js';
import { createRoute, createSavedTrip, createStop } from '../../test/support/tripFixtures.js';
import { findCorridorMuseums } from './corridor.js';
import { addTrip, createTrip, mergeTrips } from './savedTrips.js';
import { tripSchema } from './tripSchema.js';

const getIds = (trips) => trips.map(({ id }) => id);
const createEndpoint = ([lon, lat]) => ({ label: 'Town', lat, lon });

function createTripForRoute(route, overrides) {
  const start = createEndpoint(route.geometry[0]);
  const end = createEndpoint(route.geometry.at(-1));
  return createTrip({ id: 'new', now: NOW, route, start, end, ...overrides });
}

/** Returns trips with the ids `count` down to 1, each created on that day of January. */
function createTrips(count) {
  return Array.from({ length: count }, (_, index) => count - index).map((day) =>
    createSavedTrip({
      id: `${day}`,
      endLabel: `Town ${day}`,
      createdAt: new Date(2027, 0, day).toISOString(),
    }),
  );
}

describe('createTrip', () => {
  test('extends the line to a destination that is off the known roads', () => {
    const end = { label: 'Town', lat: 45.5, lon: -87.4 };

    expect(createTripForRoute(createRoute(), { end }).geometry.at(-1)).toEqual([-87.4, 45.5]);
  });

  test('makes a destination museum a stop', () => {
    const end = { label: 'Gallery', museumId: 'gallery', ...moveNorth(CHICAGO, 400) };

    expect(createTripForRoute(createRoute(), { end }).itineraryItems).toEqual([
      { museumId: 'gallery', museumName: 'Gallery', visitMinutes: 90 },
    ]);
  });

  test('keeps the corridor and departure of the previous trip', () => {
    const settings = { corridorKm: 25, departureAt: '2027-01-09T15:00:00.000Z' };

    const trip = createTripForRoute(createRoute(), { previousTrip: createSavedTrip(settings) });

    expect(trip).toMatchObject(settings);
  });

  test('drops a past departure of the previous trip', () => {
    const previousTrip = createSavedTrip({ departureAt: '2027-01-08T15:00:00.000Z' });

    expect(createTripForRoute(createRoute(), { previousTrip }).departureAt).toBeUndefined();
  });
});

describe('a winding 3,000 km route with 30,000 positions', () => {
  function createWindingGeometry() {
    const getRandom = createRandom(7);
    let [lon, lat, heading] = [-135, 45, 0];
    return Array.from({ length: 30_000 }, () => {
      heading = heading * 0.97 + (getRandom() - 0.5) * 0.5;
      lon += Math.cos(heading) * 0.00127;
      lat += Math.sin(heading) * 0.0009;
      return [lon, lat];
    });
  }
  const geometry = createWindingGeometry();
  const trip = createTripForRoute({ ...createRoute(3000), geometry });
  const roadPoints = geometry.filter((_, index) => index % 37 === 0).map(createEndpoint);

  test('takes less than 500 KB when saved ten times with 20 stops each', () => {
    const itineraryItems = Array(20).fill(createStop('N'.repeat(70)));
    const trips = Array(10).fill({ ...trip, itineraryItems });

    expect(serializeState({ trips }, 1).length).toBeLessThan(500_000);
  });

  test('stays within 250 m of the road', () => {
    const locations = findCorridorMuseums({ ...trip, museums: roadPoints, corridorKm: 0.25 });

    expect(locations).toHaveLength(roadPoints.length);
  });

  test('lists the same museums after it is stored and read back', () => {
    const museums = roadPoints.map(({ lat, lon }) => ({ lat: lat + 0.1, lon }));
    const storedTrip = tripSchema.parse(JSON.parse(JSON.stringify(trip)));

    const expected = findCorridorMuseums({ ...trip, museums });

    expect(expected.length).toBeGreaterThan(100);
    expect(findCorridorMuseums({ ...storedTrip, museums })).toEqual(expected);
  });
});

describe('addTrip', () => {
  test('drops the oldest of eleven trips', () => {
    const trips = addTrip(createTrips(10), createSavedTrip({ id: 'new' }));

    expect(getIds(trips)).toEqual(['new', '10', '9', '8', '7', '6', '5', '4', '3', '2']);
  });

  test('replaces the route of a duplicate and keeps its id, corridor and stops', () => {
    const savedFields = { id: 'saved', corridorKm: 25, itineraryItems: [createStop('A')] };
    const trip = createSavedTrip({ id: 'new', start: moveNorth(CHICAGO, 0.1), durationS: 999 });

    const trips = addTrip([...createTrips(1), createSavedTrip(savedFields)], trip);

    expect(trips).toMatchObject([{ ...savedFields, durationS: 999 }, { id: '1' }]);
  });

  test.each([
    ['keeps the upcoming', '2027-01-09T15:00:00.000Z', '2027-01-09T15:00:00.000Z'],
    ['replaces the past', '2026-12-19T15:00:00.000Z', '2027-01-16T15:00:00.000Z'],
  ])('%s departure of a duplicate', (_description, departureAt, expected) => {
    const trip = createSavedTrip({ departureAt: '2027-01-16T15:00:00.000Z' });

    expect(addTrip([createSavedTrip({ departureAt })], trip)[0].departureAt).toBe(expected);
  });

  test('keeps two trips with equal labels and distant starts', () => {
    const trip = createSavedTrip({ id: 'new', start: moveNorth(CHICAGO, 20) });

    expect(getIds(addTrip([createSavedTrip()], trip))).toEqual(['new', 'trip-1']);
  });
});

describe('mergeTrips', () => {
  test('keeps the ten newest trips of both lists', () => {
    const trips = createTrips(12);

    const merged = mergeTrips(trips.slice(4), trips.slice(0, 6));

    expect(getIds(merged)).toEqual(['12', '11', '10', '9', '8', '7', '6', '5', '4', '3']);
  });

  test('prefers the current trip to an imported duplicate', () => {
    const merged = mergeTrips([createSavedTrip()], [createSavedTrip({ id: 'imported' })]);

    expect(getIds(merged)).toEqual(['trip-1']);
  });
});

test.each([
  ['one position', { geometry: [[-87, 41]] }],
  [
    'a latitude out of range',
    {
      geometry: [
        [-87, 41],
        [41, -97],
      ],
    },
  ],
  ['an unsupported corridor', { corridorKm: 7 }],
  ['a visit of zero minutes', { itineraryItems: [createStop('A', { visitMinutes: 0 })] }],
])('tripSchema rejects a trip with %s', (_description, overrides) => {
  expect(tripSchema.safeParse(createSavedTrip(overrides)).success).toBe(false);
});
