import { formatClockTime, formatDate, formatDistance } from './format.js';

test.each([
  [0.644, 'mi', '0.4 mi'],
  [9.96, 'km', '10 km'],
  [1250.4, 'km', '1,250 km'],
])('formats %d km in %s as "%s"', (distanceKm, units, expectedText) => {
  expect(formatDistance(distanceKm, units)).toBe(expectedText);
});

test('rounds an approximate distance up to at least 1', () => {
  expect(formatDistance(0.1, 'mi', { isApproximate: true })).toBe('about 1 mi');
});

test.each([
  ['00:00', '12 AM'],
  ['09:30', '9:30 AM'],
  ['12:00', '12 PM'],
])('formats the time %s as "%s"', (time, expectedText) => {
  expect(formatClockTime(time)).toBe(expectedText);
});

test('does not shift a calendar date west of UTC', () => {
  expect(formatDate('2027-09-30')).toBe('Sep 30, 2027');
});
