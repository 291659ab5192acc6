import {
  createPlan,
  createRouteMuseum,
  createSavedTrip,
  createStop,
} from '../../test/support/tripFixtures.js';
import { formatItinerary } from './itineraryText.js';

test('the shared text has the time, status and coverage of each stop', () => {
  const plan = createPlan({
    museums: [
      createRouteMuseum('Harbor Museum', 100),
      createRouteMuseum('Pine Garden', 200, { timeZone: 'America/Detroit', programs: ['AHS'] }),
    ],
    itineraryItems: [createStop('Pine Garden', { isOvernight: true }), createStop('Harbor Museum')],
  });

  const { message } = formatItinerary({ trip: createSavedTrip(), plan, units: 'km' });

  expect(message).toBe(`Chicago, IL to Northport, MI
2 stops · 400 km · 4 h 15 min of driving

Start: Chicago, IL
Fri, Jan 8 · 12 PM your time

1. Harbor Museum
1 Example Street, Chicago, IL
Fri, Jan 8 · 1:05 PM – 2:35 PM
Open when you arrive · Covered

2. Pine Garden
1 Example Street, Chicago, IL
Fri, Jan 8 · 4:40 PM – 6:10 PM local time
Near closing when you arrive · Not in your programs
Closes at 5 PM, before your visit ends
Stay the night, leave at 9 AM

Arrive: Northport, MI
Sat, Jan 9 · 10:05 AM your time

Planned with Rotunda. Times are estimates that allow for parking, but not for traffic or breaks. Details, hours and benefits can change. Confirm with the museum before you visit.`);
});
