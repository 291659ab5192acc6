import { createMuseum, NOW } from '../../test/support/fixtures.js';
import { formatDeparture, formatDuration, formatRoutePosition } from './tripText.js';

test.each([
  [0.2, '1 min'],
  [59.7, '1 h'],
  [280, '4 h 40 min'],
])('formats %d minutes as "%s"', (minutes, expected) => {
  expect(formatDuration(minutes)).toBe(expected);
});

test.each([
  ['Chicago · mile 41 · 5 mi off route', 8, 'mi', 'building'],
  ['Chicago · km 66 · 0.4 km off route', 0.4, 'km', 'building'],
  ['Chicago · km 66 · on the route', 0.1, 'km', 'building'],
  ['Chicago · km 66 · about 1 km off route', 0.1, 'km', 'city'],
])('formats a position as "%s"', (expected, offRouteKm, units, locationPrecision) => {
  const entry = { museum: createMuseum({ locationPrecision }), roadKm: 66, offRouteKm };

  expect(formatRoutePosition(entry, units)).toBe(expected);
});

test.each([
  ['2027-01-07T09:00', 'Left Thu 9 AM'],
  ['2027-01-08T09:00', 'Left 9 AM'],
  ['2027-01-08T15:30', 'Today 3:30 PM'],
  ['2027-01-09T09:00', 'Sat 9 AM'],
  ['2027-01-15T09:00', 'Jan 15, 9 AM'],
])('formats a departure at %s as "%s"', (localDateTime, expected) => {
  expect(formatDeparture(new Date(localDateTime), NOW)).toBe(expected);
});
