import { createHours, createMembership } from '../../test/support/fixtures.js';
import { createPlan, createRouteMuseum, createStop } from '../../test/support/tripFixtures.js';
import { describeArrival, formatDestinationTime, getArrivalNotes } from './arrivalText.js';

function createArrivalPlan(museumOverrides, tripOverrides) {
  return createPlan({ museums: [createRouteMuseum('A', 100, museumOverrides)], ...tripOverrides });
}

const WEEKEND_HOURS = { hours: createHours({ weekdays: [0, 6] }) };
const STALE_HOURS = { hoursUpdatedAt: '2024-01-01' };
const STOP_OVERRIDES = { itineraryItems: [createStop('A')] };
const NEXT_DAY = { departureAt: '2027-01-09T18:00:00.000Z' };

test.each([
  ['Open when you arrive, about 1:05 PM', {}, {}],
  ['Open when you arrive, about 2:05 PM local time', { timeZone: 'America/Detroit' }, {}],
  ['Open when you arrive, about 1:05 PM', { timeZone: 'America/Menominee' }, NEXT_DAY],
  ['Usually open when you arrive, about 1:05 PM', STALE_HOURS, {}],
  ['Near closing when you arrive, about 1:05 PM', { hours: createHours({ close: '13:30' }) }, {}],
  ['Closed when you pass, about 1:05 PM', WEEKEND_HOURS, {}],
  ['Closed when you arrive, about 1:05 PM', WEEKEND_HOURS, STOP_OVERRIDES],
  ['Usually closed when you pass, about 1:05 PM', { ...WEEKEND_HOURS, ...STALE_HOURS }, {}],
  ['Closed when you pass, about Sat 12:35 AM', {}, { departureAt: '2027-01-09T05:30:00.000Z' }],
  [
    'By appointment when you arrive, about 1:05 PM',
    { ...WEEKEND_HOURS, appointmentOnly: [{ weekday: 5 }] },
    {},
  ],
  ['Hours not listed · arrive about 1:05 PM', { hours: [] }, {}],
  [
    'Holiday hours may differ · arrive about 1:05 PM',
    {},
    { departureAt: '2027-01-18T18:00:00.000Z' },
  ],
])('describeArrival returns "%s"', (expected, museumOverrides, tripOverrides) => {
  const { entries, departureDate } = createArrivalPlan(museumOverrides, tripOverrides);

  const { label, detail } = describeArrival(entries[0], departureDate);

  expect(label + detail).toBe(expected);
});

const EARLY_CLOSING = { hours: createHours({ close: '14:00' }) };
const EXPIRED_CARD = createMembership({ id: 'expired', expiry: '2026-06-30' });
const EXPIRING_CARD = createMembership({ expiry: '2027-01-08' });

test.each([
  [['Closes at 2 PM'], EARLY_CLOSING, {}],
  [['Closes at 2 PM, before your visit ends'], EARLY_CLOSING, STOP_OVERRIDES],
  [['Usually closes at 2 PM'], { ...EARLY_CLOSING, ...STALE_HOURS }, {}],
  [['Opens at 1:30 PM'], { hours: createHours({ open: '13:30' }) }, {}],
  [
    ['Your NARM card expires Jan 8, before you arrive'],
    {},
    { ...NEXT_DAY, memberships: [EXPIRED_CARD, EXPIRING_CARD] },
  ],
  [
    ['Most museums are closed at this time'],
    { hours: [] },
    { ...STOP_OVERRIDES, departureAt: '2027-01-08T23:00:00.000Z' },
  ],
  [[], { hours: [] }, STOP_OVERRIDES],
  [[], {}, { memberships: [EXPIRED_CARD] }],
])('getArrivalNotes returns %j', (expected, museumOverrides, tripOverrides) => {
  const { entries } = createArrivalPlan(museumOverrides, tripOverrides);

  expect(getArrivalNotes(entries[0])).toEqual(expected);
});

describe('a card that expires before the arrival', () => {
  const EXCLUDED_FOR_ASTC = {
    programs: ['NARM', 'ASTC'],
    exclusions: [{ program: 'ASTC', radiusKm: 5000, origins: ['homeMuseum'] }],
  };

  test('is named when the remaining card is excluded', () => {
    const memberships = [EXPIRING_CARD, createMembership({ id: 'astc', programs: ['ASTC'] })];

    const { entries } = createArrivalPlan(EXCLUDED_FOR_ASTC, { ...NEXT_DAY, memberships });

    expect(getArrivalNotes(entries[0])).toEqual([
      'Your NARM card expires Jan 8, before you arrive',
    ]);
  });

  test('is not named if it is excluded while valid', () => {
    const memberships = [{ ...EXPIRING_CARD, programs: ['ASTC'] }];

    const { entries } = createArrivalPlan(EXCLUDED_FOR_ASTC, { ...NEXT_DAY, memberships });

    expect(getArrivalNotes(entries[0])).toEqual([]);
  });
});

test.each([
  ['Fri, Jan 8 · 5:05 PM local time', 395],
  ['Fri, Jan 8 · 4:05 PM your time', 350],
])(
  'formatDestinationTime returns "%s" with the last museum at km %i of 400',
  (expected, routeKm) => {
    const museums = [createRouteMuseum('A', routeKm, { timeZone: 'America/Detroit' })];

    expect(formatDestinationTime(createPlan({ museums }))).toBe(expected);
  },
);
