import { createHours, createMembership, NOW } from '../../test/support/fixtures.js';
import { createPlan, createRouteMuseum, createStop } from '../../test/support/tripFixtures.js';
import { hasScheduleConflict } from './arrival.js';
import { filterEntries } from './tripPlan.js';

const MUSEUMS = [createRouteMuseum('A', 100), createRouteMuseum('B', 300)];

const getNames = (entries) => entries.map(({ museum }) => museum.name);
const getTimes = ({ entries }) => entries.map(({ localArrival }) => localArrival.time);

describe('arrival times', () => {
  test('are proportional to the distance along the route, plus 5 minutes for parking', () => {
    expect(getTimes(createPlan({ museums: MUSEUMS }))).toEqual(['13:05', '15:05']);
  });

  test('start from the departure time', () => {
    const plan = createPlan({ museums: MUSEUMS, departureAt: '2027-01-09T14:00:00.000Z' });

    expect(plan.entries[0].localArrival).toEqual({ date: '2027-01-09', time: '09:05' });
  });

  test('start from now once the scheduled trip has ended', () => {
    const plan = createPlan({ museums: MUSEUMS, departureAt: '2027-01-02T14:00:00.000Z' });

    expect(plan.departureDate).toEqual(NOW);
  });

  test('keep the departure while the trip is in progress', () => {
    const plan = createPlan({
      museums: MUSEUMS,
      departureAt: '2027-01-07T18:00:00.000Z',
      itineraryItems: [createStop('A', { isOvernight: true })],
    });

    expect(plan.entries[1].localArrival).toEqual({ date: '2027-01-08', time: '11:05' });
  });

  test('allow 10 minutes for a leg of 500 m', () => {
    const museums = [createRouteMuseum('A', 0, { offRouteKm: 0.5 })];

    expect(createPlan({ museums }).entries[0].leg.minutes).toBe(10);
  });

  test('include the detour to a museum, which delays no other until it is a stop', () => {
    const museums = [createRouteMuseum('A', 100, { offRouteKm: 7.5 }), MUSEUMS[1]];

    expect(getTimes(createPlan({ museums }))).toEqual(['13:20', '15:05']);
  });

  test('shift after a stop by its visit length and its detour in both directions', () => {
    const museums = [createRouteMuseum('A', 100, { offRouteKm: 7.5 }), MUSEUMS[1]];

    const plan = createPlan({ museums, itineraryItems: [createStop('A', { visitMinutes: 60 })] });

    expect(getTimes(plan)).toEqual(['13:20', '16:40']);
    expect(plan.destination.arrivalAt).toEqual(new Date('2027-01-08T17:40:00-06:00'));
  });

  test('do not return to the route between two museums in one town', () => {
    const museums = [100, 101].map((km) => createRouteMuseum(`km ${km}`, km, { offRouteKm: 7.5 }));

    const plan = createPlan({ museums, itineraryItems: [createStop('km 100')] });

    expect(getTimes(plan)).toEqual(['13:20', '15:00']);
  });

  test("resume at 9 AM in the stop's time zone after an overnight stay", () => {
    const museums = [createRouteMuseum('A', 100, { timeZone: 'America/Denver' }), MUSEUMS[1]];

    const plan = createPlan({ museums, itineraryItems: [createStop('A', { isOvernight: true })] });

    expect(plan.entries[1].localArrival).toEqual({ date: '2027-01-09', time: '12:05' });
  });

  test.each([
    ['starts', '2027-03-13T18:00:00.000Z', '2027-03-14'],
    ['ends', '2027-11-06T17:00:00.000Z', '2027-11-07'],
  ])('resume at 9 AM on the morning that daylight saving %s', (_event, departureAt, date) => {
    const itineraryItems = [createStop('A', { isOvernight: true })];

    const plan = createPlan({ museums: MUSEUMS, departureAt, itineraryItems });

    expect(plan.entries[1].localArrival).toEqual({ date, time: '11:05' });
  });

  test('move to the next opening for a stop that waits for it', () => {
    const plan = createPlan({
      museums: MUSEUMS,
      departureAt: '2027-01-09T01:00:00.000Z',
      itineraryItems: [createStop('A', { waitsForOpening: true })],
    });

    expect(getTimes(plan)).toEqual(['10:00', '13:35']);
    expect(plan.stops[0].openStatus.status).toBe('open');
  });

  test('do not wait for an opening later than the next day', () => {
    const museums = [createRouteMuseum('A', 100, { hours: createHours({ weekdays: [2] }) })];

    const plan = createPlan({
      museums,
      itineraryItems: [createStop('A', { waitsForOpening: true })],
    });

    expect(getTimes(plan)).toEqual(['13:05']);
  });
});

describe('status on arrival', () => {
  test("uses the museum's time zone", () => {
    const museums = ['America/Chicago', 'America/Detroit'].map((timeZone) =>
      createRouteMuseum(timeZone, 400, { timeZone }),
    );

    const { entries } = createPlan({ museums });

    expect(entries.map(({ openStatus }) => openStatus.status)).toEqual(['open', 'closed']);
  });

  test('is expired for a card that expires during the trip', () => {
    const { entries } = createPlan({
      museums: MUSEUMS,
      memberships: [createMembership({ expiry: '2027-01-08' })],
      itineraryItems: [createStop('A', { isOvernight: true })],
    });

    expect(entries.map(({ coverageStatus }) => coverageStatus)).toEqual(['covered', 'expired']);
  });

  test.each([
    [115, false],
    [120, true],
  ])(
    'for a %i minute visit 115 minutes before closing, hasScheduleConflict is %s',
    (visitMinutes, expected) => {
      const plan = createPlan({
        museums: MUSEUMS,
        itineraryItems: [createStop('B', { visitMinutes })],
      });

      expect(hasScheduleConflict(plan.stops[0])).toBe(expected);
    },
  );

  test.each([
    [10, '12:45', true],
    [10, '12:50', false],
    [400, '16:55', true],
    [400, '17:00', false],
  ])(
    'after %i km to a museum that closes at %s, isNearClosing is %s',
    (routeKm, close, expected) => {
      const museums = [createRouteMuseum('A', routeKm, { hours: createHours({ close }) })];

      expect(createPlan({ museums }).entries[0].isNearClosing).toBe(expected);
    },
  );

  test('has no conflict in a window that closes after midnight', () => {
    const museums = [createRouteMuseum('A', 100, { hours: createHours({ close: '01:00' }) })];

    const plan = createPlan({ museums, itineraryItems: [createStop('A')] });

    expect(hasScheduleConflict(plan.stops[0])).toBe(false);
  });
});

describe('stops', () => {
  test('stay listed, in route order, outside the corridor', () => {
    const museums = [...MUSEUMS, createRouteMuseum('Far', 200, { offRouteKm: 40 })];

    const plan = createPlan({ museums, corridorKm: 5, itineraryItems: [createStop('Far')] });

    expect(getNames(plan.entries)).toEqual(['A', 'Far', 'B']);
  });

  test('are reported and take no time once removed from the dataset', () => {
    const plan = createPlan({ museums: MUSEUMS, itineraryItems: [createStop('Removed')] });

    expect(plan.missingItems).toEqual([createStop('Removed')]);
    expect(getTimes(plan)).toEqual(['13:05', '15:05']);
  });

  test('have no leg before the start museum', () => {
    const museum = createRouteMuseum('Start', 0);
    const start = { lat: museum.lat, lon: museum.lon, museumId: 'Start' };

    const plan = createPlan({ museums: [museum], start, itineraryItems: [createStop('Start')] });

    expect(plan.stops[0].leg).toEqual({ distanceKm: 0, minutes: 0 });
  });

  test('have no further leg after the destination museum', () => {
    const museum = createRouteMuseum('End', 400);
    const end = { lat: museum.lat, lon: museum.lon, museumId: 'End' };

    const plan = createPlan({ museums: [museum], end, itineraryItems: [createStop('End')] });

    expect(plan.destination).toBeUndefined();
  });
});

describe('filterEntries', () => {
  const museums = [
    createRouteMuseum('Covered and open', 50),
    createRouteMuseum('Not covered', 100, { programs: ['AHS'] }),
    createRouteMuseum('No hours', 150, { hours: [] }),
    createRouteMuseum('Stop', 200, { programs: ['AHS'], hours: [] }),
    createRouteMuseum('Near closing', 300, { hours: createHours({ close: '15:15' }) }),
  ];

  test.each([
    ['isCoveredOnly', ['Covered and open', 'No hours', 'Stop', 'Near closing']],
    ['isOpenOnly', ['Covered and open', 'Not covered', 'Stop']],
  ])('%s keeps matching museums and every stop', (filterName, expected) => {
    const { entries } = createPlan({ museums, itineraryItems: [createStop('Stop')] });

    expect(getNames(filterEntries(entries, { [filterName]: true }))).toEqual(expected);
  });
});
