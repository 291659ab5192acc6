import { createHours, createMembership } from '../../test/support/fixtures.js';
import { createPlan, createRouteMuseum, createStop } from '../../test/support/tripFixtures.js';
import { describeArrival, getArrivalNotes } from './arrivalText.js';

function planArrival(museumOverrides, tripOverrides) {
  return createPlan({ museums: [createRouteMuseum('A', 100, museumOverrides)], ...tripOverrides });
}

const WEEKEND_HOURS = { hours: createHours({ weekdays: [0, 6] }) };
const STALE_HOURS = { hoursUpdatedAt: '2024-01-01' };
const AS_STOP = { itineraryItems: [createStop('A')] };
const NEXT_DAY = { departureAt: '2027-01-09T18:00:00.000Z' };

test.each([
  ['Open when you arrive, about 1 PM', {}, {}],
  ['Open when you arrive, about 2 PM local time', { timeZone: 'America/Detroit' }, {}],
  ['Open when you arrive, about 1 PM', { timeZone: 'America/Menominee' }, NEXT_DAY],
  ['Usually open when you arrive, about 1 PM', STALE_HOURS, {}],
  ['Closed when you pass, about 1 PM', WEEKEND_HOURS, {}],
  ['Closed when you arrive, about 1 PM', WEEKEND_HOURS, AS_STOP],
  ['Usually closed when you pass, about 1 PM', { ...WEEKEND_HOURS, ...STALE_HOURS }, {}],
  ['Closed when you pass, about Sat 12:30 AM', {}, { departureAt: '2027-01-09T05:30:00.000Z' }],
  [
    'By appointment when you arrive, about 1 PM',
    { ...WEEKEND_HOURS, appointmentOnly: [{ weekday: 5 }] },
    {},
  ],
  ['Hours not listed · arrive about 1 PM', { hours: [] }, {}],
  ['Holiday hours may differ · arrive about 1 PM', {}, { departureAt: '2027-01-18T18:00:00.000Z' }],
])('describeArrival returns "%s"', (expected, museumOverrides, tripOverrides) => {
  const { entries, departureDate } = planArrival(museumOverrides, tripOverrides);

  const { label, detail } = describeArrival(entries[0], departureDate);

  expect(label + detail).toBe(expected);
});

const EARLY_CLOSING = { hours: createHours({ close: '14:00' }) };
const EXPIRED_CARD = createMembership({ id: 'expired', expiry: '2026-06-30' });
const EXPIRING_CARD = createMembership({ expiry: '2027-01-08' });

test.each([
  [['Closes at 2 PM'], EARLY_CLOSING, {}],
  [['Closes at 2 PM, before your visit ends'], EARLY_CLOSING, AS_STOP],
  [['Usually closes at 2 PM'], { ...EARLY_CLOSING, ...STALE_HOURS }, {}],
  [['Opens at 1:30 PM'], { hours: createHours({ open: '13:30' }) }, {}],
  [
    ['Your card expires Jan 8, before you arrive'],
    {},
    { ...NEXT_DAY, memberships: [EXPIRED_CARD, EXPIRING_CARD] },
  ],
  [[], {}, { memberships: [EXPIRED_CARD] }],
])('getArrivalNotes returns %j', (expected, museumOverrides, tripOverrides) => {
  const { entries } = planArrival(museumOverrides, tripOverrides);

  expect(getArrivalNotes(entries[0])).toEqual(expected);
});
